import {toUtcMidnight} from '../src/domain/calendarDate';
import type {AppDriver} from './support/AppDriver';
import {expect, test} from './support/fixtures';

async function openWhatIf(app: AppDriver, parameters = {}): Promise<void> {
  await app.launch({entitlement: 'premium', ...parameters});
  await app.openTab('What-If');
}

test('acceptance 9: 1000 from a date when gold was 1000 is worth 2000', async ({
  app,
  page,
  stub,
}) => {
  const startDay = toUtcMidnight('2020-08-06');
  const history = stub.market.getCandles('XAU', 'MAX') ?? [];
  stub.market.setHistory(
    'XAU',
    history.map(({t, c}) => ({t, c: t === startDay ? 1000 : c})),
  );
  await openWhatIf(app);

  await app.fillField('If I had put', '1000');
  await app.pickDate('Into gold on', '2020-08-06');

  await expect(page.getByTestId('what-if-value')).toHaveText('$2,000.00');
  await expect(page.getByTestId('what-if-return')).toHaveText('+100.00%');
});

test('the callout shows every series, indexed to 100 at the start', async ({
  app,
  page,
}) => {
  await openWhatIf(app);
  await app.getControl('checkbox', 'IAU').click();
  await app.getControl('checkbox', 'SGOL').click();
  for (const symbol of ['SPX', 'GLD', 'IAU', 'SGOL']) {
    await expect(page.getByTestId(`legend-${symbol}`)).toContainText('a year');
  }

  await app.scrubChart(0);

  await expect(page.getByTestId('chart-callout')).toHaveText(
    'Gold100.0S&P 500100.0GLD100.0IAU100.0SGOL100.0Jan 11, 2022',
  );
});

test('a benchmark that did not exist yet says when it starts', async ({
  app,
  page,
}) => {
  await openWhatIf(app);

  await app.pickDate('Into gold on', '1970-01-01');
  await app.chooseRadio('Monthly (DCA)');

  await expect(page.getByTestId('legend-GLD')).toContainText(
    'History starts on Nov 18, 2004',
  );
  await expect(page.getByTestId('legend-SPX')).toContainText('a year');
  await expect(page.getByText('685 × $14.60')).toBeVisible();
});

test('a start date of today buys at the live price', async ({app, page}) => {
  await openWhatIf(app);

  await app.pickDate('Into gold on', '2027-01-11');

  await expect(page.getByTestId('what-if-value')).toHaveText('$10,000.00');
  await expect(page.getByText('5 troy oz')).toBeVisible();
  await expect(page.getByText('Annual return')).toBeHidden();
});

test('offline, cached history works and uncached history says so', async ({
  app,
  page,
  stub,
}) => {
  await openWhatIf(app);
  await expect(page.getByTestId('legend-SPX')).toContainText('a year');
  const onlineValue = await page.getByTestId('what-if-value').innerText();
  stub.setSwitches({fault: 'offline'});

  await openWhatIf(app, {network: 'offline'});
  await app.getControl('checkbox', 'IAU').click();

  await expect(page.getByTestId('what-if-value')).toHaveText(onlineValue);
  await expect(page.getByTestId('legend-IAU')).toContainText(
    'History not saved for offline use',
  );
});
