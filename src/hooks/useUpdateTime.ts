import {useFormatter} from '../context/FormatterContext';
import {useToday} from './useClock';

/** Formats `timestamp` as a time, and adds the date when it was not today. */
export function useUpdateTime(
  timestamp: number | undefined,
): string | undefined {
  const {formatRecentInstant} = useFormatter();
  const today = useToday();
  return timestamp === undefined
    ? undefined
    : formatRecentInstant(timestamp, today);
}
