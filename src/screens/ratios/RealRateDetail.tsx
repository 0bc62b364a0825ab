import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Card} from '../../components/Card';
import {DetailRow} from '../../components/DetailRow';
import {SectionHeader} from '../../components/SectionHeader';
import {useFormatter} from '../../context/FormatterContext';
import {useRealRate} from '../../hooks/useMarketData';
import {SPACING} from '../../theme';
import {useRealRateIndicator} from './indicatorData';
import {IndicatorDetail, type RangeProps} from './IndicatorDetail';

export function RealRateDetail(rangeProps: RangeProps) {
  const {t} = useTranslation('ratios');
  const {formatDate} = useFormatter();
  const realRate = useRealRate().data;
  const indicator = useRealRateIndicator(rangeProps.range);
  const caption = realRate
    ? t('realRate.asOf', {date: formatDate(realRate.date)})
    : t('realRate.name');

  return (
    <IndicatorDetail
      kind="realRate"
      indicator={indicator}
      caption={caption}
      {...rangeProps}>
      <SectionHeader title={t('realRate.terms')} />
      <Card style={styles.terms}>
        <DetailRow
          label={t('realRate.treasuryYield')}
          value={indicator.formatValue(realRate?.treasuryYield)}
        />
        <DetailRow
          label={t('realRate.breakeven')}
          value={indicator.formatValue(realRate?.breakevenInflation)}
        />
      </Card>
    </IndicatorDetail>
  );
}

const styles = StyleSheet.create({
  terms: {paddingVertical: SPACING.md},
});
