import {useFormatter} from '../../context/FormatterContext';
import type {Resolution} from '../../domain/chart/geometry';
import type {DateStyle} from '../../domain/formatting/dateFormatter';

interface ChartDates {
  formatTick(timestamp: number, style: DateStyle): string;
  formatPointDate(timestamp: number): string;
}

/** Daily points show their trading date; intraday points show local time. */
export function useChartDates(resolution: Resolution): ChartDates {
  const {formatTradingDay, formatInstant} = useFormatter();
  if (resolution === 'daily') {
    return {formatTick: formatTradingDay, formatPointDate: formatTradingDay};
  }
  return {
    formatTick: formatInstant,
    formatPointDate: timestamp => formatInstant(timestamp, 'monthDayTime'),
  };
}
