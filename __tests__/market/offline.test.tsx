import {act, screen} from '@testing-library/react-native';

import {DAY_MS} from '../../src/domain/calendarDate';
import {advanceTime, relaunchApp, renderApp} from '../support/renderApp';
import {createCloses, repeatValue} from '../support/series';
import {createTestEnvironment, NOW} from '../support/testServices';
import {blockCandleReads} from './support';

const OFFLINE_BANNER = /^Offline · updated \d\d:\d\d$/;

describe('the offline banner', () => {
  it.each(['error', 'empty', 'offline'] as const)(
    'shows after an %s reply',
    async fault => {
      const {services, stub} = createTestEnvironment();
      await renderApp(services);
      stub.setSwitches({fault});

      await advanceTime(30_000);

      expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
    },
  );

  it('shows as soon as the connection drops', async () => {
    const {services} = createTestEnvironment();
    await renderApp(services);

    act(() => services.network.setConnected(false));

    expect(await screen.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
  });

  it('adds the date when the price is from another day', async () => {
    const {services, stub} = createTestEnvironment();
    stub.market.setQuote('XAU', {ts: new Date(2027, 0, 8, 16, 30).getTime()});
    await renderApp(services);
    stub.setSwitches({fault: 'offline'});

    await relaunchApp(services);

    expect(
      screen.getByText('Offline · updated Jan 8, 16:30'),
    ).toBeOnTheScreen();
  });

  it.each(['/fx', '/candles?symbol=XAU&range=1Y', '/rates/real'])(
    'shows when only %s fails',
    async match => {
      const {services, stub} = createTestEnvironment();
      await renderApp(services);
      stub.setSwitches({fault: 'error', match});

      await relaunchApp(services);

      expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
    },
  );

  it('does not show on Market when only the news fails', async () => {
    const {services, stub} = createTestEnvironment();
    await renderApp(services);
    stub.setSwitches({fault: 'error', match: '/news'});

    await relaunchApp(services);

    expect(screen.queryByText(/^Offline/)).toBeNull();
  });

  it('hides 30 seconds after recovery while the market is closed', async () => {
    const {services, stub} = createTestEnvironment();
    stub.market.hours = {isOpen: false, nextChangeAt: NOW + DAY_MS};
    await renderApp(services);
    stub.setSwitches({fault: 'error', match: '/fx'});
    await relaunchApp(services);
    const banner = screen.getByText(OFFLINE_BANNER);
    stub.setSwitches();

    await advanceTime(30_000);

    expect(banner).not.toBeOnTheScreen();
  });
});

describe('without a cache', () => {
  it.each([
    ['/quotes', 'No price yet'],
    ['/fx', 'No price yet'],
    ['/candles?symbol=XAU&range=1Y', 'Chart unavailable'],
  ])('keeps the error during a slow retry of %s', async (match, title) => {
    const {services, stub} = createTestEnvironment();
    stub.setSwitches({fault: 'error', match});
    await renderApp({...services, deviceCurrency: 'EUR'});
    stub.setSwitches({delayMs: 9000, match});

    await advanceTime(31_000);

    expect(screen.getAllByText(title)).not.toEqual([]);
  });

  it('shows no chart error while cached rates replace failed ones', async () => {
    const {services, stub} = createTestEnvironment();
    services.deviceCurrency = 'EUR';
    await renderApp(services);
    stub.setSwitches({fault: 'error', match: '/fx'});
    blockCandleReads(services.files);

    await relaunchApp(services);

    expect(screen.queryByText('Chart unavailable')).toBeNull();
  });
});

describe('with a history that is older than the quote', () => {
  async function renderWithHistory(lastDate: string) {
    const {services, stub} = createTestEnvironment();
    const closes = createCloses(repeatValue(1900, 400), lastDate);
    stub.market.setHistory('XAU', closes);
    stub.market.setQuote('XAU', {prevClose: 2010, high: 2010});
    await renderApp(services);
  }

  it('announces no record below the previous close', async () => {
    await renderWithHistory('2027-01-07');

    expect(screen.getByText(/^Gold has ranged/)).toBeOnTheScreen();
  });

  it('keeps the sentiment across a two-day holiday', async () => {
    await renderWithHistory('2027-01-06');

    expect(screen.getByRole('button', {name: /^Sentiment/})).toBeOnTheScreen();
  });

  it('shows no sentiment when three closes are missing', async () => {
    await renderWithHistory('2027-01-05');

    expect(screen.queryByRole('button', {name: /^Sentiment/})).toBeNull();
  });
});
