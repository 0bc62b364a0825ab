import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ChartRange} from '../../domain/chart/ranges';
import {SPACING} from '../../theme';
import {ChartStyleToggle, RangeChange, RangeChips} from './chartControls';
import {PriceChart} from './PriceChart';
import {usePriceChart} from './usePriceChart';

const CHART_HEIGHT = 236;

interface PriceChartSectionProps {
  symbol: string;
  name: string;
  range: ChartRange;
  onRangeChange: (range: ChartRange) => void;
  /** A control after the style toggle. */
  action?: ReactNode;
}

/** An instrument's chart in portrait, with its change, style and range controls. */
export function PriceChartSection({
  symbol,
  name,
  range,
  onRangeChange,
  action,
}: PriceChartSectionProps) {
  const chart = usePriceChart(symbol, name, range);

  return (
    <View>
      <View style={styles.toolbar}>
        <RangeChange chart={chart} />
        <ChartStyleToggle />
        {action && <View style={styles.action}>{action}</View>}
      </View>
      <PriceChart chart={chart} height={CHART_HEIGHT} />
      <RangeChips
        range={range}
        onChange={onRangeChange}
        style={styles.ranges}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {flexDirection: 'row', alignItems: 'center', marginTop: SPACING.sm},
  action: {marginRight: -10},
  ranges: {marginTop: SPACING.xs, marginBottom: -SPACING.sm},
});
