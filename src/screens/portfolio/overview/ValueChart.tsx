import {useCallback, useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {Chart} from '../../../components/chart/Chart';
import type {ChartLine} from '../../../components/chart/types';
import {Skeleton} from '../../../components/Skeleton';
import {toUtcMidnight} from '../../../domain/calendarDate';
import type {CurrencyCode} from '../../../domain/currency';
import type {Portfolio} from '../../../domain/portfolio/types';
import {createValueHistory} from '../../../domain/portfolio/valueHistory';
import {GOLD_SYMBOL} from '../../../domain/quote';
import {appendLivePoint} from '../../../domain/series';
import {useToday} from '../../../hooks/useClock';
import {useDisplaySeries} from '../../../hooks/useDisplaySeries';
import {usePriceStatus} from '../../../hooks/useMarketData';
import {useAmountFormatter} from '../hooks/useAmountFormatter';
import {RetryBanner} from './RetryBanner';

const CHART_HEIGHT = 104;

interface ValueChartProps {
  portfolio: Portfolio;
  /** The live value, which ends the line. */
  marketValue: number | undefined;
  currency: CurrencyCode;
}

export function ValueChart({
  portfolio,
  marketValue,
  currency,
}: ValueChartProps) {
  const {t} = useTranslation('portfolio');
  const {formatMoney, isHidden} = useAmountFormatter();
  const today = useToday();
  const priceStatus = usePriceStatus();
  const {status, data} = useDisplaySeries(GOLD_SYMBOL, 'MAX');

  const history = useMemo(
    () => createValueHistory(portfolio, data?.series ?? [], today),
    [data, portfolio, today],
  );
  const lines = useMemo((): ChartLine[] => {
    const livePoint =
      marketValue === undefined
        ? undefined
        : {t: toUtcMidnight(today), c: marketValue};
    const series = appendLivePoint(history, livePoint);
    return [{name: t('chart.name'), color: 'chartLine', series}];
  }, [history, marketValue, t, today]);
  const formatValue = useCallback(
    (value: number) =>
      isHidden ? t('hiddenAmount') : formatMoney(value, currency),
    [currency, formatMoney, isHidden, t],
  );

  if (priceStatus === 'error') {
    return <RetryBanner message={t('noPrice')} />;
  }
  if (status === 'error') {
    return <RetryBanner message={t('chart.unavailable')} />;
  }
  if (status === 'loading') {
    return <Skeleton height={CHART_HEIGHT} />;
  }
  // Gold that was all bought since the last close has no history to draw.
  return history.length === 0 ? null : (
    <Chart
      lines={lines}
      formatValue={formatValue}
      height={CHART_HEIGHT}
      hasAxes={false}
    />
  );
}
