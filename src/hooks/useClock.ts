import {useCallback, useSyncExternalStore} from 'react';

import {type IsoDate, MINUTE_MS, toLocalDate} from '../domain/calendarDate';
import {selectIsForeground} from '../store/marketSelectors';
import {useAppSelector} from './storeHooks';

const TICK_INTERVAL_MS = 5_000;

/**
 * Returns `selectValue(now)` and re-renders only when that primitive changes.
 * The clock stops in the background.
 */
export function useClock<T extends string | number | boolean | undefined>(
  selectValue: (now: number) => T,
): T {
  const isForeground = useAppSelector(selectIsForeground);
  const subscribe = useCallback(
    (onTick: () => void) => {
      const timer = isForeground
        ? setInterval(onTick, TICK_INTERVAL_MS)
        : undefined;
      return () => clearInterval(timer);
    },
    [isForeground],
  );
  return useSyncExternalStore(subscribe, () => selectValue(Date.now()));
}

/** Returns the local calendar date. */
export function useToday(): IsoDate {
  return useClock(toLocalDate);
}

/** Returns the current time, rounded down to the minute. */
export function useCurrentMinute(): number {
  return useClock(now => now - (now % MINUTE_MS));
}
