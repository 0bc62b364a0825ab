import {parseArgs} from 'node:util';

import {z} from 'zod';

import {QUOTE_STALE_AFTER_MS} from '../../src/domain/quote';
import {ApiStub} from './ApiStub';
import {MarketFixture} from './MarketFixture';
import {serveStub} from './serveStub';

const optionsSchema = z.object({
  port: z.coerce.number().int().default(8001),
  delay: z.coerce.number().min(0).default(0),
  fault: z.enum(['none', 'error', 'empty', 'offline']).default('none'),
  match: z.string().default(''),
});

async function main(): Promise<void> {
  const {values} = parseArgs({
    options: {
      port: {type: 'string'},
      delay: {type: 'string'},
      fault: {type: 'string'},
      match: {type: 'string'},
    },
  });
  const {data: options, error} = optionsSchema.safeParse(values);
  if (error) {
    console.error(z.prettifyError(error));
    process.exit(2);
  }

  const stub = new ApiStub();
  stub.setSwitches({...options, delayMs: options.delay});
  // A new fixture restamps the quotes before they turn stale.
  setInterval(() => {
    stub.market = new MarketFixture();
  }, QUOTE_STALE_AFTER_MS / 5);
  const {url} = await serveStub(stub, options.port);
  console.log(`Fixture API on ${url}; open the preview with ?apiUrl=${url}`);
}

main();
