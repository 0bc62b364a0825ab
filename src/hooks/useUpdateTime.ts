import {useFormatter} from '../context/FormatterContext';
import {toLocalDate} from '../domain/calendarDate';
import {useToday} from './useClock';

/** Formats `timestamp` as a time, and adds the date when it was not today. */
export function useUpdateTime(
  timestamp: number | undefined,
): string | undefined {
  const {formatInstant} = useFormatter();
  const today = useToday();
  if (timestamp === undefined) {
    return undefined;
  }
  const isToday = toLocalDate(timestamp) === today;
  return formatInstant(timestamp, isToday ? 'time' : 'monthDayTime');
}
