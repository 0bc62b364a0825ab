import {act, screen} from '@testing-library/react-native';
import {createGestureController} from 'react-native-gesture-handler/jest-utils';

import * as chartPlot from '../../src/components/chart/ChartPlot';
import * as screenFrame from '../../src/components/Screen';
import * as seasonality from '../../src/domain/indicators/seasonality';
import * as trend from '../../src/domain/indicators/trend';
import * as instrumentSection from '../../src/screens/market/InstrumentSection';
import * as seasonalityCard from '../../src/screens/market/SeasonalityCard';
import * as spotSummary from '../../src/screens/market/SpotSummary';
import {advanceTime, renderApp} from '../support/renderApp';
import {createTestEnvironment} from '../support/testServices';

// A component spy must exist before the first render, or React would remount it.
const spies = {
  screen: jest.spyOn(screenFrame, 'Screen'),
  chart: jest.spyOn(chartPlot, 'ChartPlot'),
  spot: jest.spyOn(spotSummary, 'SpotSummary'),
  sections: jest.spyOn(instrumentSection, 'InstrumentSection'),
  seasonalityCard: jest.spyOn(seasonalityCard, 'SeasonalityCard'),
  getTrend: jest.spyOn(trend, 'getTrend'),
  getSeasonality: jest.spyOn(seasonality, 'getSeasonality'),
};

function getCallCounts() {
  return Object.fromEntries(
    Object.entries(spies).map(([name, spy]) => [name, spy.mock.calls.length]),
  );
}

async function renderMarket() {
  const environment = createTestEnvironment();
  await renderApp(environment.services);
  Object.values(spies).forEach(spy => spy.mockClear());
  return environment;
}

it('renders neither the chart nor the screen during a scrub', async () => {
  await renderMarket();
  const scrub = createGestureController('chart-scrub');

  act(() => {
    scrub.begin({x: 50, y: 100, absoluteY: 400});
    scrub.activate({x: 50, y: 100, absoluteY: 400});
    scrub.update({x: 200, y: 100, absoluteY: 400});
  });
  await advanceTime();

  expect(screen.getByTestId('chart-callout')).toBeOnTheScreen();
  expect(getCallCounts()).toMatchObject({screen: 0, chart: 0, spot: 0});
});

it('renders only what shows a price on a new quote', async () => {
  const {stub} = await renderMarket();
  stub.market.setQuote('XAU', {price: 2001});

  await advanceTime(30_000);

  expect(getCallCounts()).toMatchObject({
    spot: 1,
    chart: 1,
    screen: 0,
    sections: 0,
    seasonalityCard: 0,
  });
});

it('computes no indicator over daily history on a new quote', async () => {
  const {stub} = await renderMarket();
  stub.market.setQuote('XAU', {price: 2001});

  await advanceTime(30_000);

  expect(getCallCounts()).toMatchObject({
    spot: 1,
    getTrend: 0,
    getSeasonality: 0,
  });
});

it('leaves the gold price and chart alone when another quote changes', async () => {
  const {stub} = await renderMarket();
  stub.market.setQuote('GLD', {price: 190});

  await advanceTime(30_000);

  expect(screen.getByText('$190.00')).toBeOnTheScreen();
  expect(getCallCounts()).toMatchObject({spot: 0, chart: 0});
});
