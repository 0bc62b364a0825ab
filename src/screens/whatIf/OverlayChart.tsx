import {memo, useCallback, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Chart} from '../../components/chart/Chart';
import type {ChartLine} from '../../components/chart/types';
import {Skeleton} from '../../components/Skeleton';
import {useFormatter} from '../../context/FormatterContext';
import {SPACING} from '../../theme';
import {ASSET_COLORS} from './assetColors';
import type {AssetOutcome} from './useAssetOutcomes';

const CHART_HEIGHT = 184;

interface OverlayChartProps {
  /** Gold first. */
  outcomes: readonly AssetOutcome[];
}

export const OverlayChart = memo(function OverlayChartView({
  outcomes,
}: OverlayChartProps) {
  const {t} = useTranslation('whatIf');
  const {formatNumber} = useFormatter();
  const formatIndex = useCallback(
    (value: number) => formatNumber(value, {decimals: 1}),
    [formatNumber],
  );
  const lines = useMemo(
    () =>
      outcomes.map(({symbol, valuation}): ChartLine => ({
        name: t(`assets.${symbol}`),
        color: ASSET_COLORS[symbol],
        series: valuation?.indexSeries ?? [],
      })),
    [outcomes, t],
  );

  return (
    <View style={styles.section}>
      <AppText variant="caption" color="secondary">
        {t('chartCaption')}
      </AppText>
      {outcomes[0].valuation ? (
        <Chart lines={lines} formatValue={formatIndex} height={CHART_HEIGHT} />
      ) : (
        <Skeleton height={CHART_HEIGHT} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({section: {gap: SPACING.xs}});
