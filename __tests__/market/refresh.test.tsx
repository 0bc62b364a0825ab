import {screen} from '@testing-library/react-native';
import {AppState} from 'react-native';

import type {ApiStub} from '../../dev/api-stub/ApiStub';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../src/domain/calendarDate';
import {changeAppState} from '../support/appState';
import {advanceTime, relaunchApp, renderApp} from '../support/renderApp';
import {createTestEnvironment, NOW} from '../support/testServices';
import {blockCandleReads} from './support';

function countRequests(stub: ApiStub, path: string): number {
  return stub.requests.filter(({url}) => url.startsWith(path)).length;
}

beforeEach(() => {
  jest.mocked(AppState.addEventListener).mockClear();
});

describe('polling', () => {
  it('requests quotes every 30 seconds', async () => {
    const {services, stub} = createTestEnvironment();
    await renderApp(services);
    stub.requests.length = 0;

    await advanceTime(MINUTE_MS);

    expect(countRequests(stub, '/quotes')).toBe(2);
  });

  it('requests other data every 15 minutes', async () => {
    const {services, stub} = createTestEnvironment();
    await renderApp(services);

    await advanceTime(16 * MINUTE_MS);

    expect(countRequests(stub, '/news')).toBe(2);
  });

  it('retries a failed chart after the next good quote', async () => {
    const {services, stub} = createTestEnvironment();
    stub.setSwitches({fault: 'error', match: '/candles'});
    await renderApp(services);
    stub.setSwitches();

    await advanceTime(30_000);

    expect(screen.getByRole('img', {name: /^Gold chart/})).toBeOnTheScreen();
  });

  it('retries an empty daily history after the next good quote', async () => {
    const {services, stub} = createTestEnvironment();
    stub.setSwitches({fault: 'empty', match: '/candles'});
    await renderApp(services);
    stub.setSwitches();

    await advanceTime(30_000);

    expect(screen.getByRole('img', {name: /^Gold chart/})).toBeOnTheScreen();
  });

  it('requests quotes without waiting for a slow instrument list', async () => {
    const {services, stub} = createTestEnvironment();
    stub.setSwitches({delayMs: 9000, match: '/instruments'});

    await renderApp(services);

    expect(screen.getByTestId('spot-price')).toHaveTextContent('$2,000.00');
  });

  it('requests all quotes as soon as the instrument list arrives', async () => {
    const {services, stub} = createTestEnvironment();
    stub.setSwitches({fault: 'error', match: '/instruments'});
    await renderApp(services);
    stub.setSwitches();

    await advanceTime(30_000);

    expect(screen.getByText('$183.54')).toBeOnTheScreen();
  });

  it('requests expired market hours until the server updates them', async () => {
    const {services, stub} = createTestEnvironment();
    stub.market.hours = {isOpen: true, nextChangeAt: NOW + MINUTE_MS};
    await renderApp(services);
    await advanceTime(MINUTE_MS + 5000);
    stub.market.hours = {isOpen: false, nextChangeAt: NOW + DAY_MS};

    await advanceTime(30_000);

    expect(screen.getByText(/^Market closed/)).toBeOnTheScreen();
  });

  it('requests nothing in the background', async () => {
    const {services, stub} = createTestEnvironment();
    await renderApp(services);
    await changeAppState('background');
    stub.requests.length = 0;

    await advanceTime(HOUR_MS);

    expect(stub.requests).toEqual([]);
  });

  it('requests quotes on return to the foreground while the market is closed', async () => {
    const {services, stub} = createTestEnvironment();
    stub.market.hours = {isOpen: false, nextChangeAt: NOW + DAY_MS};
    await renderApp(services);
    await changeAppState('background');
    stub.requests.length = 0;

    await changeAppState('active');

    expect(countRequests(stub, '/quotes')).toBe(1);
  });

  it('stops the 30-second poll while the market is closed', async () => {
    const {services, stub} = createTestEnvironment();
    stub.market.hours = {isOpen: false, nextChangeAt: NOW + DAY_MS};
    await renderApp(services);
    stub.requests.length = 0;

    await advanceTime(5 * MINUTE_MS);

    expect(countRequests(stub, '/quotes')).toBe(0);
  });

  it('shows the new price when the market opens', async () => {
    const {services, stub} = createTestEnvironment();
    stub.market.hours = {isOpen: false, nextChangeAt: NOW + MINUTE_MS};
    await renderApp(services);
    stub.market.hours = {isOpen: true, nextChangeAt: NOW + DAY_MS};
    stub.market.setQuote('XAU', {price: 2010});

    await advanceTime(MINUTE_MS + 5000);

    expect(screen.getByTestId('spot-price')).toHaveTextContent('$2,010.00');
  });
});

describe('freshness', () => {
  it('turns the dot grey five minutes after the last quote', async () => {
    await renderApp(createTestEnvironment().services);
    expect(screen.getByRole('img', {name: 'Price is live'})).toBeOnTheScreen();

    await advanceTime(5 * MINUTE_MS + 5000);

    expect(
      screen.getByRole('img', {name: 'Price is not live'}),
    ).toBeOnTheScreen();
  });

  it('keeps the newer price when the server answers with an older quote', async () => {
    const {services, stub} = createTestEnvironment();
    await renderApp(services);
    stub.market.setQuote('XAU', {price: 1500, ts: NOW - MINUTE_MS});

    await advanceTime(30_000);

    expect(screen.getByTestId('spot-price')).toHaveTextContent('$2,000.00');
  });

  it('keeps the price when the new quote is malformed', async () => {
    const {services, stub} = createTestEnvironment();
    await renderApp(services);
    stub.market.setQuote('XAU', {price: -1});

    await advanceTime(30_000);

    expect(screen.getByTestId('spot-price')).toHaveTextContent('$2,000.00');
  });

  it('says when a closed market opens, without the offline banner', async () => {
    const {services, stub} = createTestEnvironment();
    const opensAt = new Date(2027, 0, 17, 18).getTime();
    stub.market.hours = {isOpen: false, nextChangeAt: opensAt};
    stub.market.setQuote('XAU', {ts: NOW - DAY_MS});

    await renderApp(services);

    expect(
      screen.getByText('Market closed · opens Sun 18:00'),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/^Offline/)).toBeNull();
  });
});

describe('file cache', () => {
  it('downloads no unchanged history after a relaunch', async () => {
    const {services, stub} = createTestEnvironment();
    await renderApp(services);
    stub.requests.length = 0;

    await relaunchApp(services);

    const candleRequests = stub.requests.filter(({url}) =>
      url.startsWith('/candles'),
    );
    expect(new Set(candleRequests.map(({status}) => status))).toEqual(
      new Set([304]),
    );
  });

  it('shows the cached price while no request or history file has answered', async () => {
    const {services, stub} = createTestEnvironment();
    await renderApp(services);
    stub.setSwitches({delayMs: HOUR_MS});
    blockCandleReads(services.files);

    await relaunchApp(services);

    expect(screen.getByTestId('spot-price')).toHaveTextContent('$2,000.00');
  });

  it('keeps cached history when the server answers with none', async () => {
    const {services, stub} = createTestEnvironment();
    await renderApp(services);
    stub.setSwitches({fault: 'empty', match: '/candles'});

    await relaunchApp(services);

    expect(
      screen.getByRole('img', {name: /^Gold chart from Jan 12, 2026/}),
    ).toBeOnTheScreen();
  });

  it('downloads the price again when its cache file is truncated', async () => {
    const {services} = createTestEnvironment();
    await services.files.writeFile('cache', 'quotes.json', '{"data":[{"sym');

    await renderApp(services);

    expect(screen.getByTestId('spot-price')).toHaveTextContent('$2,000.00');
  });
});
