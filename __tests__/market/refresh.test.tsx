import {act, screen} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';

import type {ApiStub} from '../../dev/api-stub/ApiStub';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../src/domain/calendarDate';
import {advanceTime, relaunchApp, renderApp} from '../support/renderApp';
import {createTestEnvironment, NOW} from '../support/testServices';

const OFFLINE_BANNER = /^Offline · updated \d\d:\d\d$/;

function countRequests(stub: ApiStub, path: string): number {
  return stub.requests.filter(({url}) => url.startsWith(path)).length;
}

async function changeAppState(appState: AppStateStatus): Promise<void> {
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.filter(([event]) => event === 'change');
  act(() => listeners.forEach(([, listener]) => listener(appState)));
  await advanceTime();
}

beforeEach(() => {
  jest.mocked(AppState.addEventListener).mockClear();
});

describe('polling', () => {
  it('requests quotes every 30 seconds', async () => {
    const {services, stub} = createTestEnvironment();
    await renderApp(services);

    await advanceTime(MINUTE_MS);

    expect(countRequests(stub, '/quotes')).toBe(3);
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

    await changeAppState('active');

    expect(countRequests(stub, '/quotes')).toBe(2);
  });

  it('stops the 30-second poll while the market is closed', async () => {
    const {services, stub} = createTestEnvironment();
    stub.market.hours = {isOpen: false, nextChangeAt: NOW + DAY_MS};
    await renderApp(services);

    await advanceTime(5 * MINUTE_MS);

    expect(countRequests(stub, '/quotes')).toBe(1);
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

describe('offline', () => {
  it.each(['error', 'empty', 'offline'] as const)(
    'shows the banner after an %s reply',
    async fault => {
      const {services, stub} = createTestEnvironment();
      await renderApp(services);
      stub.setSwitches({fault});

      await advanceTime(30_000);

      expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
    },
  );

  it('shows the banner as soon as the connection drops', async () => {
    const {services} = createTestEnvironment();
    await renderApp(services);

    act(() => services.network.setConnected(false));

    expect(await screen.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
  });

  it('adds the date to the banner when the price is from another day', async () => {
    const {services, stub} = createTestEnvironment();
    stub.market.setQuote('XAU', {ts: new Date(2027, 0, 8, 16, 30).getTime()});
    await renderApp(services);
    stub.setSwitches({fault: 'offline'});

    await relaunchApp(services);

    expect(
      screen.getByText('Offline · updated Jan 8, 16:30'),
    ).toBeOnTheScreen();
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
    const readFile = services.files.readFile.bind(services.files);
    jest
      .spyOn(services.files, 'readFile')
      .mockImplementation((directory, name) =>
        name.startsWith('candles')
          ? new Promise(() => {})
          : readFile(directory, name),
      );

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
