import {type ReactNode, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Chart} from '../../components/chart/Chart';
import {ChipGroup} from '../../components/ChipGroup';
import {DetailRow} from '../../components/DetailRow';
import {HeroAmount} from '../../components/HeroAmount';
import {LoadError} from '../../components/LoadError';
import {SectionHeader} from '../../components/SectionHeader';
import {Skeleton} from '../../components/Skeleton';
import {getStatistics} from '../../domain/indicators/ratio';
import type {RatioKind} from '../../navigation/routes';
import {SPACING} from '../../theme';
import {
  INDICATOR_COLORS,
  type IndicatorData,
  RATIO_RANGES,
  type RatioRange,
} from './indicatorData';

const CHART_HEIGHT = 248;
const RANGE_CHOICES = RATIO_RANGES.map(range => ({value: range, label: range}));
const STATISTIC_NAMES = ['high', 'mean', 'low'] as const;

export function IndicatorMeaning({kind}: {kind: RatioKind}) {
  const {t} = useTranslation('ratios');
  return (
    <>
      <SectionHeader title={t('meaning')} />
      <Card>
        <AppText variant="label">{t(`${kind}.meaning`)}</AppText>
      </Card>
    </>
  );
}

export interface RangeProps {
  range: RatioRange;
  onRangeChange: (range: RatioRange) => void;
}

interface IndicatorDetailProps extends RangeProps {
  kind: RatioKind;
  indicator: IndicatorData;
  /** The line above the latest value. */
  caption: string;
  /** Sections between the explanation and the statistics. */
  children?: ReactNode;
}

export function IndicatorDetail({
  kind,
  indicator: {status, series, latest, formatValue},
  caption,
  range,
  onRangeChange,
  children,
}: IndicatorDetailProps) {
  const {t} = useTranslation('ratios');
  const lines = useMemo(
    () => [{name: t(`${kind}.name`), color: INDICATOR_COLORS[kind], series}],
    [kind, series, t],
  );
  const statistics = useMemo(() => getStatistics(series), [series]);

  return (
    <View>
      <AppText variant="caption" color="secondary">
        {caption}
      </AppText>
      <HeroAmount text={formatValue(latest)} testID="ratio-value" />
      <View style={styles.chart}>
        {status === 'loading' && <Skeleton height={CHART_HEIGHT} />}
        {status === 'error' && <LoadError isCompact title={t('unavailable')} />}
        {status === 'ready' && (
          <Chart
            lines={lines}
            height={CHART_HEIGHT}
            formatValue={formatValue}
            tickSuffix={kind === 'realRate' ? '%' : ''}
          />
        )}
      </View>
      <ChipGroup
        label={t('range')}
        choices={RANGE_CHOICES}
        value={range}
        onChange={onRangeChange}
      />
      <IndicatorMeaning kind={kind} />
      {children}
      <SectionHeader title={t('statistics.title')} />
      <Card style={styles.figures}>
        {STATISTIC_NAMES.map(name => (
          <DetailRow
            key={name}
            label={t(`statistics.${name}`)}
            value={formatValue(statistics?.[name])}
          />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {minHeight: CHART_HEIGHT, marginVertical: SPACING.xs},
  figures: {paddingVertical: SPACING.md},
});
