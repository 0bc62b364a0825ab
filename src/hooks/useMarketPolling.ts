import {useEffect} from 'react';

import {marketApi, QUOTE_POLL_INTERVAL_MS} from '../api/marketApi';
import {isMarketClosed} from '../domain/marketHours';
import {
  selectHasFailedQuery,
  selectHasUnquotedInstrument,
  selectMarketHours,
} from '../store/marketSelectors';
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

function getPollingOptions(isFrequent: boolean) {
  return isFrequent
    ? {...LAUNCH_POLLING, pollingInterval: QUOTE_POLL_INTERVAL_MS}
    : LAUNCH_POLLING;
}

/** Keeps quotes, exchange rates, instruments and hours current. Mount it once. */
export function useMarketPolling(): void {
  const isClosed = useIsMarketClosed();
  const hasFailedQuery = useAppSelector(selectHasFailedQuery);
  const hasUnquotedInstrument = useAppSelector(selectHasUnquotedInstrument);
  const nextChangeAt = useAppSelector(selectMarketHours)?.nextChangeAt;
  const areHoursExpired = useClock(now => now >= (nextChangeAt ?? Infinity));

  getInstruments.useQuerySubscription(undefined, LAUNCH_POLLING);
  getFxRates.useQuerySubscription(undefined, LAUNCH_POLLING);
  // The device's clock can be ahead of the server's, so the first reply may be expired too.
  const {refetch: refetchHours} = getMarketHours.useQuerySubscription(
    undefined,
    getPollingOptions(areHoursExpired),
  );
  // Each successful quote request also retries the failed queries.
  const {refetch: refetchQuotes} = getQuotes.useQuerySubscription(
    undefined,
    getPollingOptions(!isClosed || hasFailedQuery),
  );

  useEffect(() => {
    if (areHoursExpired) {
      refetchHours();
      refetchQuotes();
    }
  }, [areHoursExpired, refetchHours, refetchQuotes]);

  // The instrument list can arrive after the quotes, as at the first launch.
  useEffect(() => {
    if (hasUnquotedInstrument) {
      refetchQuotes();
    }
  }, [hasUnquotedInstrument, refetchQuotes]);
}
