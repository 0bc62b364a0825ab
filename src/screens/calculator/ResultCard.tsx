import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {HeroAmount} from '../../components/HeroAmount';
import {LoadError} from '../../components/LoadError';
import {Skeleton} from '../../components/Skeleton';
import {useFormatter} from '../../context/FormatterContext';
import {useServices} from '../../context/ServicesContext';
import {
  type Appraisal,
  type CalculatorMode,
  getWeightDecimals,
} from '../../domain/calculator';
import {getFineness, getFinenessLabel} from '../../domain/karat';
import {useAppSelector} from '../../hooks/storeHooks';
import {usePriceStatus} from '../../hooks/useMarketData';
import {useMoneyFormatter} from '../../hooks/useMoneyFormatter';
import {selectPricingTerms} from '../../store/calculatorSlice';
import {GOLD_GRADIENT, RADIUS, SPACING} from '../../theme';

const CARD_HEIGHT = 118;

interface ResultCardProps {
  mode: CalculatorMode;
  appraisal: Appraisal | undefined;
  arePercentagesValid: boolean;
}

export function ResultCard({
  mode,
  appraisal,
  arePercentagesValid,
}: ResultCardProps) {
  const {t} = useTranslation(['calculator', 'common']);
  const {Gradient} = useServices().views;
  const {formatQuantity} = useFormatter();
  const {unitType, karat, adjustmentKind} = useAppSelector(selectPricingTerms);
  const formatMoney = useMoneyFormatter();
  const priceStatus = usePriceStatus();

  if (priceStatus === 'loading') {
    return <Skeleton height={CARD_HEIGHT} style={styles.card} />;
  }
  if (priceStatus === 'error') {
    return (
      <Card>
        <LoadError isCompact title={t('priceUnavailable')} />
      </Card>
    );
  }

  const formatWeight = (weight: number) =>
    t('weight', {
      weight: formatQuantity(weight, getWeightDecimals(unitType)),
      unit: t(`common:units.${unitType}.short`),
    });
  const result =
    appraisal && mode === 'valueToWeight'
      ? formatWeight(appraisal.weight)
      : formatMoney(appraisal?.total);
  const description = appraisal
    ? t('fineContent', {
        weight: formatWeight(appraisal.weight * getFineness(karat)),
        karat,
        fineness: getFinenessLabel(karat),
      })
    : t(`prompts.${arePercentagesValid ? mode : 'percentages'}`);

  return (
    <Gradient colors={GOLD_GRADIENT} direction="diagonal" style={styles.card}>
      <View accessible>
        <AppText variant="caption" weight="semibold" color="onButton">
          {t(`resultTitles.${mode}.${adjustmentKind}`)}
        </AppText>
        <HeroAmount
          testID="calculator-result"
          text={result}
          reservedWidth={4 * SPACING.lg}
          color="onButton"
          fractionColor="onButtonMuted"
        />
        <AppText variant="label" color="onButton">
          {description}
        </AppText>
      </View>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  card: {padding: SPACING.lg, borderRadius: RADIUS.card},
});
