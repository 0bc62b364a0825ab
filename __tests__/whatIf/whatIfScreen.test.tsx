import {fireEvent, screen} from '@testing-library/react-native';

import {QUOTE_POLL_INTERVAL_MS} from '../../src/api/marketApi';
import * as comparison from '../../src/domain/whatIf/comparison';
import {
  advanceTime,
  pressControl,
  relaunchApp,
  renderApp,
} from '../support/renderApp';
import {
  createTestEnvironment,
  type TestEnvironment,
} from '../support/testServices';
import {createSeries} from '../support/series';

/** Gold doubles, and the S&P 500 gains 25%, over the default five years. */
function createEnvironment(): TestEnvironment {
  const environment = createTestEnvironment();
  const {market} = environment.stub;
  market.setHistory(
    'XAU',
    createSeries({
      '2022-01-11': 1000,
      '2026-12-01': 1600,
      '2027-01-04': 2500,
      '2027-01-08': 1990,
    }),
  );
  market.setHistory(
    'SPX',
    createSeries({'2022-01-11': 2720, '2027-01-08': 3390}),
  );
  return environment;
}

async function openWhatIf({services}: TestEnvironment) {
  await renderApp(services);
  await pressControl('tab', 'What-If');
}

async function typeAmount(text: string) {
  fireEvent.changeText(screen.getByLabelText('If I had put'), text);
  await advanceTime();
}

async function pickStartDate(date: string) {
  await pressControl('button', /^Into gold/);
  fireEvent.changeText(screen.getByTestId('date-picker'), date);
  await advanceTime();
}

const getFinalValue = () => screen.getByTestId('what-if-value');
const getLegendRow = (symbol: string) => screen.getByTestId(`legend-${symbol}`);

afterEach(() => jest.restoreAllMocks());

it('opens on a worked example', async () => {
  await openWhatIf(createEnvironment());

  expect(getFinalValue()).toHaveTextContent('$20,000.00');
  expect(screen.getByLabelText('Gold bought, 10 troy oz')).toBeOnTheScreen();
  expect(screen.getByLabelText('Annual return, +14.86%')).toBeOnTheScreen();
});

it('lists the result of a benchmark in the legend', async () => {
  await openWhatIf(createEnvironment());

  expect(getLegendRow('SPX')).toHaveTextContent(
    /\$12,500\.00\+25\.0%Without dividends/,
  );
});

it('follows a typed amount without reading the history again', async () => {
  await openWhatIf(createEnvironment());
  const runComparison = jest.spyOn(comparison, 'runComparison');

  await typeAmount('250');

  expect(getFinalValue()).toHaveTextContent('$500.00');
  expect(runComparison).not.toHaveBeenCalled();
});

it('follows a new quote without reading the history again', async () => {
  const environment = createEnvironment();
  await openWhatIf(environment);
  const runComparison = jest.spyOn(comparison, 'runComparison');

  environment.stub.market.setQuote('XAU', {price: 2100});
  await advanceTime(QUOTE_POLL_INTERVAL_MS);

  expect(getFinalValue()).toHaveTextContent('$21,000.00');
  expect(runComparison).not.toHaveBeenCalled();
});

it('reads the history once for a new start date', async () => {
  await openWhatIf(createEnvironment());
  const runComparison = jest.spyOn(comparison, 'runComparison');

  await pickStartDate('2026-12-01');

  expect(getFinalValue()).toHaveTextContent('$12,500.00');
  expect(runComparison).toHaveBeenCalledTimes(1);
});

it.each([
  ['', 'Enter a number'],
  ['0', 'Must be more than 0'],
  ['1e5', 'Use digits only, like 12.5'],
])('shows an error and no value for the amount "%s"', async (text, message) => {
  await openWhatIf(createEnvironment());

  await typeAmount(text);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(getFinalValue()).toHaveTextContent('—');
});

it('shows the number and size of monthly purchases', async () => {
  await openWhatIf(createEnvironment());

  await pickStartDate('2026-12-01');
  await pressControl('radio', 'Monthly (DCA)');

  expect(
    screen.getByLabelText('Monthly purchases, 2 × $5,000.00'),
  ).toBeOnTheScreen();
  expect(getFinalValue()).toHaveTextContent('$10,250.00');
});

it('converts a purchase at the rate of its date', async () => {
  const environment = createEnvironment();
  environment.services.deviceCurrency = 'EUR';
  environment.stub.market.setHistory('EUR', createSeries({'2022-01-10': 0.8}));

  await openWhatIf(environment);

  expect(getFinalValue()).toHaveTextContent('€22,500.00');
});

it('marks the value as estimated without historical rates', async () => {
  const environment = createEnvironment();
  environment.services.deviceCurrency = 'EUR';
  environment.stub.setSwitches({fault: 'error', match: '/fx/history'});

  await openWhatIf(environment);

  expect(screen.getByText('Worth today · estimated')).toBeOnTheScreen();
});

it("offers gold's first date when the start date is earlier", async () => {
  await openWhatIf(createEnvironment());
  await pressControl('radio', '10Y');

  await pressControl('button', 'Start on Jan 11, 2022');

  expect(getFinalValue()).toHaveTextContent('$20,000.00');
});

it('removes a deselected benchmark', async () => {
  await openWhatIf(createEnvironment());

  await pressControl('checkbox', 'S&P 500');

  expect(screen.queryByTestId('legend-SPX')).toBeNull();
});

it('keeps the selected benchmarks across a start date without results', async () => {
  await openWhatIf(createEnvironment());
  await pressControl('checkbox', 'S&P 500');

  await pressControl('radio', '10Y');
  await pressControl('radio', '5Y');

  expect(screen.getByRole('checkbox', {name: 'S&P 500'})).not.toBeChecked();
});

it('keeps the other results when one benchmark fails to load', async () => {
  const environment = createEnvironment();
  environment.stub.setSwitches({fault: 'error', match: 'symbol=GLD'});

  await openWhatIf(environment);

  expect(getLegendRow('GLD')).toHaveTextContent(/History could not be loaded/);
  expect(getLegendRow('SPX')).toHaveTextContent(/\$12,500\.00/);
});

it('loads a failed benchmark on retry', async () => {
  const environment = createEnvironment();
  environment.stub.setSwitches({fault: 'error', match: 'symbol=SPX'});
  await openWhatIf(environment);
  environment.stub.setSwitches();

  await pressControl('button', 'Try again');

  expect(getLegendRow('SPX')).toHaveTextContent(/\$12,500\.00/);
});

it('says that a benchmark has no live price', async () => {
  const environment = createEnvironment();
  const {market} = environment.stub;
  market.quotes = market.quotes.filter(({symbol}) => symbol !== 'SPX');

  await openWhatIf(environment);

  expect(getLegendRow('SPX')).toHaveTextContent(/No live price/);
});

it('works from the cache after a relaunch without a server', async () => {
  const environment = createEnvironment();
  await openWhatIf(environment);
  environment.stub.setSwitches({fault: 'offline'});

  await relaunchApp(environment.services);
  await pressControl('tab', 'What-If');

  expect(getFinalValue()).toHaveTextContent('$20,000.00');
});
