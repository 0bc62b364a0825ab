import {createHash} from 'node:crypto';

import type {paths} from '../../src/api/schema';
import type {CandleRange} from '../../src/api/types';
import type {CurrencyCode} from '../../src/domain/currency';
import {type FixtureOptions, MarketFixture} from './MarketFixture';

type StubbedPath = Exclude<keyof paths, '/health' | `/news/logos${string}`>;

type ResponseBody<Path extends StubbedPath> =
  paths[Path]['get']['responses'][200]['content']['application/json'];

type Routes = {
  [Path in StubbedPath]: (
    market: MarketFixture,
    query: URLSearchParams,
  ) => ResponseBody<Path> | undefined;
};

const ROUTES: Routes = {
  '/quotes': (market, query) => {
    const symbols = query.get('symbols')?.split(',') ?? [];
    return market.quotes.filter(({symbol}) => symbols.includes(symbol));
  },
  '/candles': (market, query) =>
    market.getCandles(
      query.get('symbol') ?? '',
      query.get('range') as CandleRange,
    ),
  '/fx': market => market.fxRates,
  '/fx/history': (market, query) =>
    market.getFxHistory(query.get('currency') as CurrencyCode),
  '/rates/real': market => market.getRealRate(),
  '/news': market => market.news,
  '/odds': market => market.odds,
  '/instruments': market => market.instruments,
  '/market/hours': market => market.hours,
};

export interface StubSwitches {
  delayMs: number;
  /** `error` answers 500, `empty` answers `[]`, `offline` drops the connection. */
  fault: 'none' | 'error' | 'empty' | 'offline';
  /** The switches apply to requests whose path and query contain this text. */
  match: string;
}

export interface StubResponse {
  /** 0 stands for a dropped connection. */
  status: number;
  body: string;
  etag?: string;
}

/** The fixture API, without a transport. */
export class ApiStub {
  market: MarketFixture;
  readonly requests: {url: string; status: number}[] = [];

  private switches: StubSwitches = {delayMs: 0, fault: 'none', match: ''};

  constructor(options?: FixtureOptions) {
    this.market = new MarketFixture(options);
  }

  /** Replaces all switches; omitted ones are turned off. */
  setSwitches(switches: Partial<StubSwitches> = {}): void {
    this.switches = {delayMs: 0, fault: 'none', match: '', ...switches};
  }

  async handleRequest(url: string, etag?: string): Promise<StubResponse> {
    const isMatch = url.includes(this.switches.match);
    if (isMatch && this.switches.delayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, this.switches.delayMs));
    }
    const response = this.createResponse(
      url,
      isMatch ? this.switches.fault : 'none',
      etag,
    );
    this.requests.push({url, status: response.status});
    return response;
  }

  private createResponse(
    url: string,
    fault: StubSwitches['fault'],
    knownEtag?: string,
  ): StubResponse {
    if (fault === 'offline' || fault === 'error') {
      return {status: fault === 'error' ? 500 : 0, body: ''};
    }
    const [path, query] = url.split('?');
    const data =
      path in ROUTES
        ? ROUTES[path as StubbedPath](this.market, new URLSearchParams(query))
        : undefined;
    if (data === undefined) {
      return {status: 404, body: '{"detail":"Not found"}'};
    }
    const body = JSON.stringify(fault === 'empty' ? [] : data);
    const etag = `"${createHash('sha1').update(body).digest('base64url')}"`;
    return etag === knownEtag
      ? {status: 304, body: '', etag}
      : {status: 200, body, etag};
  }
}
