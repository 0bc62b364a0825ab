import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Chart} from '../../components/chart/Chart';
import {LoadError} from '../../components/LoadError';
import {Skeleton} from '../../components/Skeleton';
import {isIntradayRange} from '../../domain/chart/ranges';
import {useAppSelector} from '../../hooks/storeHooks';
import {useMoneyFormatter} from '../../hooks/useMoneyFormatter';
import {selectChartStyle} from '../../store/settingsSlice';
import type {PriceChartData} from './usePriceChart';

interface PriceChartProps {
  chart: PriceChartData;
  height: number;
}

export function PriceChart({chart, height}: PriceChartProps) {
  const {t} = useTranslation('market');
  const chartStyle = useAppSelector(selectChartStyle);
  const formatMoney = useMoneyFormatter();

  if (chart.status === 'loading') {
    return <Skeleton height={height} />;
  }
  if (chart.status === 'error') {
    return (
      <View style={{minHeight: height}}>
        <LoadError isCompact title={t('chart.unavailable')} />
      </View>
    );
  }
  return (
    <Chart
      lines={chart.lines}
      height={height}
      resolution={isIntradayRange(chart.range) ? 'intraday' : 'daily'}
      chartStyle={chartStyle}
      formatValue={formatMoney}
    />
  );
}
