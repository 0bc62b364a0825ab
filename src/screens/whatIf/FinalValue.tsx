import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {HeroAmount} from '../../components/HeroAmount';
import {Skeleton} from '../../components/Skeleton';
import {getSignTone, Tag} from '../../components/Tag';
import {useFormatter} from '../../context/FormatterContext';
import type {Valuation} from '../../domain/whatIf/valuation';
import {useMoneyFormatter} from '../../hooks/useMoneyFormatter';
import {SPACING, TEXT_VARIANTS} from '../../theme';

interface FinalValueProps {
  /** Undefined while loading. */
  valuation: Valuation | undefined;
  amount: number | undefined;
  isEstimated: boolean;
}

export function FinalValue({valuation, amount, isEstimated}: FinalValueProps) {
  const {t} = useTranslation('whatIf');
  const {formatPercent} = useFormatter();
  const formatMoney = useMoneyFormatter();

  return (
    <View style={styles.section}>
      <AppText variant="caption" weight="medium" color="secondary">
        {t(isEstimated ? 'estimatedFinalValue' : 'finalValue')}
      </AppText>
      {valuation ? (
        <View style={styles.row}>
          <HeroAmount
            testID="what-if-value"
            text={formatMoney(amount && amount * valuation.growthFactor)}
          />
          <Tag
            testID="what-if-return"
            tone={getSignTone(valuation.growthFactor - 1)}
            label={formatPercent(valuation.growthFactor - 1, {sign: 'always'})}
          />
        </View>
      ) : (
        <Skeleton
          width="65%"
          height={TEXT_VARIANTS.hero.fontSize}
          style={styles.skeleton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {marginTop: SPACING.lg, marginBottom: SPACING.sm},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  skeleton: {marginVertical: SPACING.xs},
});
