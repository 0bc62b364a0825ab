import {useTranslation} from 'react-i18next';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {AmountText, getSignColor} from '../../components/AmountText';
import {AppText} from '../../components/AppText';
import {ChipGroup} from '../../components/ChipGroup';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useFormatter} from '../../context/FormatterContext';
import {
  CHART_RANGES,
  type ChartRange,
  matchesRange,
} from '../../domain/chart/ranges';
import {useAppDispatch, useAppSelector} from '../../hooks/storeHooks';
import {selectChartStyle, settingsChanged} from '../../store/settingsSlice';
import {SPACING} from '../../theme';
import type {PriceChartData} from './usePriceChart';

const RANGE_CHOICES = CHART_RANGES.map(range => ({value: range, label: range}));

interface RangeChipsProps {
  range: ChartRange;
  onChange: (range: ChartRange) => void;
  style?: StyleProp<ViewStyle>;
}

export function RangeChips({range, onChange, style}: RangeChipsProps) {
  const {t} = useTranslation('market');
  return (
    <ChipGroup
      label={t('chart.range')}
      choices={RANGE_CHOICES}
      value={range}
      onChange={onChange}
      style={style}
    />
  );
}

export function ChartStyleToggle() {
  const {t} = useTranslation('market');
  const dispatch = useAppDispatch();
  return (
    <SegmentedControl
      label={t('chart.style')}
      segments={[
        {value: 'line', label: t('chart.line'), icon: 'chart-line-variant'},
        {value: 'dot', label: t('chart.dot'), icon: 'chart-scatter-plot'},
      ]}
      value={useAppSelector(selectChartStyle)}
      onChange={chartStyle => dispatch(settingsChanged({chartStyle}))}
    />
  );
}

interface RangeChangeProps {
  chart: PriceChartData;
}

/** Shows the change over the range, such as "+23.35% past year". */
export function RangeChange({chart}: RangeChangeProps) {
  const {t} = useTranslation(['market', 'common']);
  const {formatPercent, formatTradingDay} = useFormatter();
  const {range, change, isEstimated} = chart;
  const {series} = chart.lines[0];

  if (change === undefined || series.length === 0) {
    return <View style={styles.change} />;
  }
  const period =
    range !== 'MAX' && matchesRange(series, range)
      ? t(`chart.periods.${range}`)
      : t('chart.since', {date: formatTradingDay(series[0].t, 'monthYear')});
  return (
    <View style={styles.change}>
      <AmountText variant="label" color={getSignColor(change)}>
        {formatPercent(change, {sign: 'always'})}
      </AmountText>
      <AppText variant="label" color="secondary">
        {isEstimated ? `${period} · ${t('common:estimated')}` : period}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  change: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.xs,
  },
});
