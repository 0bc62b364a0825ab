import {test as baseTest, expect} from '@playwright/test';

import {ApiStub} from '../../dev/api-stub/ApiStub';
import {serveStub} from '../../dev/api-stub/serveStub';
import {AppDriver} from './AppDriver';

/** Monday 2027-01-11, 09:41 in New York. The browser's clock starts here. */
export const NOW = Date.parse('2027-01-11T14:41:00Z');

/** A spot price for screenshots: `test.use({spot: SHOWCASE_SPOT})`. */
export const SHOWCASE_SPOT = 4218.4;

interface Fixtures {
  spot: number;
  /** This test's own fixture API. */
  stub: ApiStub;
  app: AppDriver;
}

export const test = baseTest.extend<Fixtures>({
  spot: [2000, {option: true}],

  stub: ({spot}, provide) => provide(new ApiStub({now: NOW, spot})),

  app: async ({page, stub}, provide, testInfo) => {
    const server = await serveStub(stub);
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));
    await page.clock.install({time: NOW});

    await provide(new AppDriver(page, server.url, testInfo));

    server.close();
    expect(pageErrors).toEqual([]);
  },
});

export {expect};
