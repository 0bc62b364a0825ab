import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Divider} from '../../components/Card';
import {DetailRow} from '../../components/DetailRow';
import {useFormatter} from '../../context/FormatterContext';
import type {Appraisal} from '../../domain/calculator';
import {useMoneyFormatter} from '../../hooks/useMoneyFormatter';
import {SPACING} from '../../theme';

interface BreakdownProps {
  appraisal: Appraisal;
}

export function Breakdown({appraisal}: BreakdownProps) {
  const {t} = useTranslation('calculator');
  const {formatQuantity} = useFormatter();
  const formatMoney = useMoneyFormatter();

  return (
    <View style={styles.breakdown}>
      <DetailRow
        label={t('breakdown.meltValue')}
        value={formatMoney(appraisal.meltValue)}
      />
      {appraisal.lineItems.map(({name, percent, amount}) => (
        <DetailRow
          key={name}
          label={t(`breakdown.${name}`, {percent: formatQuantity(percent)})}
          value={formatMoney(amount, {sign: 'always'})}
        />
      ))}
      <View style={styles.divider}>
        <Divider />
      </View>
      <DetailRow
        isTotal
        label={t('breakdown.total')}
        value={formatMoney(appraisal.total)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  breakdown: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm},
  divider: {marginVertical: SPACING.xs},
});
