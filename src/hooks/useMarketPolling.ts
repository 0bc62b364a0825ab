import {useEffect} from 'react';

import {
  DATA_POLL_INTERVAL_MS,
  marketApi,
  QUOTE_POLL_INTERVAL_MS,
} from '../api/marketApi';
import {isMarketClosed} from '../domain/marketHours';
import {selectMarketHours, selectQuotesQuery} from '../store/marketSelectors';
import {useAppSelector} from './storeHooks';
import {useClock} from './useClock';
import {DATA_POLLING} from './useMarketData';

const {getQuotes, getFxRates, getInstruments, getMarketHours} =
  marketApi.endpoints;

// The launch restores these resources from files, so mounting must request them.
const LAUNCH_POLLING = {...DATA_POLLING, refetchOnMountOrArgChange: true};

export function useIsMarketClosed(): boolean {
  const hours = useAppSelector(selectMarketHours);
  return useClock(now => isMarketClosed(hours, now));
}

/** Keeps quotes, exchange rates, instruments and hours current. Mount it once. */
export function useMarketPolling(): void {
  const isClosed = useIsMarketClosed();
  const hasQuoteError = useAppSelector(
    state => selectQuotesQuery(state).error !== undefined,
  );
  const nextChangeAt = useAppSelector(selectMarketHours)?.nextChangeAt;
  const areHoursExpired = useClock(now => now >= (nextChangeAt ?? Infinity));

  getInstruments.useQuerySubscription(undefined, LAUNCH_POLLING);
  getFxRates.useQuerySubscription(undefined, LAUNCH_POLLING);
  const {refetch: refetchHours} = getMarketHours.useQuerySubscription(
    undefined,
    LAUNCH_POLLING,
  );
  const {refetch: refetchQuotes} = getQuotes.useQuerySubscription(undefined, {
    ...LAUNCH_POLLING,
    pollingInterval:
      isClosed && !hasQuoteError
        ? DATA_POLL_INTERVAL_MS
        : QUOTE_POLL_INTERVAL_MS,
  });

  useEffect(() => {
    if (areHoursExpired) {
      refetchHours();
      refetchQuotes();
    }
  }, [areHoursExpired, refetchHours, refetchQuotes]);
}
