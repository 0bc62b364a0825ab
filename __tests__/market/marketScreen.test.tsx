import {screen} from '@testing-library/react-native';

import {pressControl, renderApp} from '../support/renderApp';
import {createCloses, repeatValue} from '../support/series';
import {createTestEnvironment} from '../support/testServices';

function getChartSummary(): string {
  return screen.getByRole('img', {name: /chart from/}).props['aria-label'];
}

it('shows the change since the previous close', async () => {
  const {services, stub} = createTestEnvironment();
  stub.market.setQuote('XAU', {prevClose: 2020});

  await renderApp(services);

  expect(screen.getByText('▼ $20.00 (0.99%)')).toBeOnTheScreen();
});

it('starts in the currency of the device', async () => {
  const {services} = createTestEnvironment();

  await renderApp({...services, deviceCurrency: 'JPY'});

  expect(screen.getByTestId('spot-price')).toHaveTextContent('¥325,200');
});

it('prices gold in the chosen unit', async () => {
  await renderApp(createTestEnvironment().services);

  await pressControl('button', /^Currency and unit/);
  await pressControl('radio', 'Tael (HK)');

  expect(screen.getByTestId('spot-price')).toHaveTextContent('$2,406.74');
});

it('keeps the share price of an ETF when the unit changes', async () => {
  await renderApp(createTestEnvironment().services);

  await pressControl('button', /^Currency and unit/);
  await pressControl('radio', 'Gram');

  expect(
    screen.getByRole('button', {name: /^GLD,.*\$183\.54/}),
  ).toBeOnTheScreen();
});

it('never shows a future in place of a missing spot price', async () => {
  const {services, stub} = createTestEnvironment();
  stub.market.quotes = stub.market.quotes.filter(
    ({symbol}) => symbol !== 'XAU',
  );

  await renderApp(services);

  expect(screen.getByText('No price yet')).toBeOnTheScreen();
});

it('ends the chart at the live price', async () => {
  const {services, stub} = createTestEnvironment();
  stub.market.setHistory('XAU', createCloses([1600, 1900]));

  await renderApp(services);

  expect(getChartSummary()).toMatch(
    /to Jan 11, 2027. Starts at \$1,600.00, ends at \$2,000.00/,
  );
});

it('shows the change over the range', async () => {
  const {services, stub} = createTestEnvironment();
  stub.market.setHistory('XAU', createCloses(repeatValue(1600, 400)));

  await renderApp(services);

  expect(screen.getByText('+25.00%')).toBeOnTheScreen();
});

it('draws a EUR chart at the rates of its own dates', async () => {
  const {services, stub} = createTestEnvironment();
  stub.market.setHistory('XAU', createCloses([1000, 1900]));
  stub.market.setHistory('EUR', createCloses([0.5, 0.9]));

  await renderApp({...services, deviceCurrency: 'EUR'});

  expect(getChartSummary()).toContain('Starts at €500.00, ends at €1,800.00');
});

it('marks the range change as estimated without the rate history', async () => {
  const {services, stub} = createTestEnvironment();
  stub.setSwitches({fault: 'error', match: '/fx/history'});

  await renderApp({...services, deviceCurrency: 'EUR'});

  expect(screen.getByText('past year · estimated')).toBeOnTheScreen();
});

it('keeps the price when only the chart fails', async () => {
  const {services, stub} = createTestEnvironment();
  stub.setSwitches({fault: 'error', match: '/candles'});

  await renderApp(services);

  expect(screen.getByTestId('spot-price')).toHaveTextContent('$2,000.00');
});

it('loads the price on retry', async () => {
  const {services, stub} = createTestEnvironment();
  stub.setSwitches({fault: 'error'});
  await renderApp(services);
  stub.setSwitches();

  await pressControl('button', 'Try again');

  expect(screen.getByTestId('spot-price')).toHaveTextContent('$2,000.00');
});

it('explains the sentiment badge with its three terms', async () => {
  const {services, stub} = createTestEnvironment();
  stub.market.setHistory('XAU', createCloses(repeatValue(1900, 60)));
  stub.market.news = [];
  await renderApp(services);

  await pressControl('button', 'Sentiment, Bullish');

  expect(screen.getByText('+5.26% over five trading days')).toBeOnTheScreen();
  expect(
    screen.getByText('Above its 50-day average of $1,900.00'),
  ).toBeOnTheScreen();
  expect(
    screen.getByText('No headlines in the last 24 hours'),
  ).toBeOnTheScreen();
});

it('shows no sentiment badge with too little history', async () => {
  const {services, stub} = createTestEnvironment();
  stub.market.setHistory('XAU', createCloses(repeatValue(1900, 49)));

  await renderApp(services);

  expect(screen.queryByRole('button', {name: /^Sentiment/})).toBeNull();
});

it('shows the spread of a future over spot', async () => {
  const {services, stub} = createTestEnvironment();
  stub.market.setQuote('GC=F', {price: 2050});

  await renderApp(services);

  expect(screen.getByText('+2.50% vs spot')).toBeOnTheScreen();
});

it('opens the history of an instrument from its row', async () => {
  await renderApp(createTestEnvironment().services);

  await pressControl('button', /^NEM,/);

  expect(getChartSummary()).toMatch(/^Newmont chart/);
});

it('opens the Gold/Silver ratio at its live value', async () => {
  await renderApp(createTestEnvironment().services);

  await pressControl('button', /^Gold \/ Silver,/);

  expect(screen.getByTestId('ratio-value')).toHaveTextContent('71.43');
});

it('shows the real rate with its two terms', async () => {
  await renderApp(createTestEnvironment().services);

  await pressControl('button', 'Real interest rate, 1.95%');

  expect(
    screen.getByLabelText('10-year Treasury yield, 4.25%'),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Less expected inflation, 2.30%'),
  ).toBeOnTheScreen();
});
