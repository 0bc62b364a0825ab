import {MarketFixture} from '../dev/api-stub/MarketFixture';
import {expect, test} from './support/fixtures';

const SATURDAY = Date.parse('2027-01-16T12:00:00-05:00');
const FRIDAY_CLOSE = Date.parse('2027-01-15T17:00:00-05:00');
const SUNDAY_OPEN = Date.parse('2027-01-17T18:00:00-05:00');

for (const [timezoneId, opensAt] of [
  ['America/Los_Angeles', 'Sun 15:00'],
  ['Pacific/Auckland', 'Mon 12:00'],
]) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({timezoneId});

    test('a daily candle shows its trading date, with no time', async ({
      app,
      page,
    }) => {
      await app.launch();
      await app.chooseRadio('MAX');
      await expect(app.getChart()).toHaveAccessibleName(
        /from Jan 2, 1970 to Jan 11, 2027/,
      );

      await app.scrubChart(0);

      await expect(page.getByTestId('chart-callout')).toHaveText(
        '$18.00Jan 2, 1970',
      );
    });

    test('What-If buys on the picked date', async ({app, page}) => {
      await app.launch({entitlement: 'premium'});
      await app.openTab('What-If');

      await app.pickDate('Into gold on', '2020-08-06');

      await expect(page.getByLabel('Bought on, Aug 6, 2020')).toBeVisible();
    });

    test('a closed market names its opening in local time', async ({
      app,
      page,
      stub,
    }) => {
      stub.market = new MarketFixture({now: FRIDAY_CLOSE});
      stub.market.hours = {isOpen: false, nextChangeAt: SUNDAY_OPEN};
      await page.clock.setSystemTime(SATURDAY);

      await app.launch();

      await expect(
        page.getByText(`Market closed · opens ${opensAt}`),
      ).toBeVisible();
    });
  });
}

test('the chart moves to the next trading date at 18:00 in New York', async ({
  app,
  page,
  stub,
}) => {
  const sessionStart = Date.parse('2027-01-11T18:00:00-05:00');
  await app.launch();
  await expect(app.getChart()).toHaveAccessibleName(/to Jan 11, 2027/);

  stub.market = new MarketFixture({now: sessionStart});
  await page.clock.fastForward('08:19:00');

  await expect(app.getChart()).toHaveAccessibleName(/to Jan 12, 2027/);
});

test('the offline banner gains the date at midnight', async ({
  app,
  page,
  stub,
}) => {
  await app.launch();
  await expect(page.getByTestId('spot-price')).toBeVisible();
  stub.setSwitches({fault: 'offline'});

  await page.clock.fastForward('14:20:00');

  await expect(page.getByText('Offline · updated Jan 11, 09:41')).toBeVisible();
});

test.describe('after travel', () => {
  // Chromium allows one override, so Playwright must not set its own.
  test.use({timezoneId: ''});

  // London and Paris had the same UTC offset at the Unix epoch.
  test('times follow the new time zone', async ({app, page, stub}) => {
    const session = await page.context().newCDPSession(page);
    const setTimeZone = (timezoneId: string) =>
      session.send('Emulation.setTimezoneOverride', {timezoneId});
    await setTimeZone('Europe/London');
    await app.launch();
    await expect(page.getByText('Live spot · 14:41')).toBeVisible();

    await setTimeZone('Europe/Paris');
    stub.market.setQuote('XAU', {price: 2001});
    await page.clock.fastForward(30_000);

    await expect(page.getByText('Live spot · 15:41')).toBeVisible();
  });
});
