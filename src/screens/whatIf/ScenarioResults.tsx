import {useField, useFormState} from 'react-final-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {CardList} from '../../components/Card';
import type {BenchmarkSymbol} from '../../domain/whatIf/assets';
import {useNumberInput} from '../../hooks/useNumberInput';
import {useRefresh} from '../../hooks/useRefresh';
import {SPACING} from '../../theme';
import {BenchmarkChips} from './BenchmarkChips';
import {FinalValue} from './FinalValue';
import type {WhatIfValues} from './formValues';
import {GoldUnavailable} from './GoldUnavailable';
import {LegendRow} from './LegendRow';
import {OverlayChart} from './OverlayChart';
import {PurchaseDetails} from './PurchaseDetails';
import {useAssetOutcomes} from './useAssetOutcomes';

export function ScenarioResults() {
  const {t} = useTranslation(['whatIf', 'common']);
  const {values} = useFormState<WhatIfValues>({subscription: {values: true}});
  // Registered here, because a field that mounts again loses its value.
  const benchmarks = useField<BenchmarkSymbol[]>('benchmarks').input;
  const {outcomes, isEstimated} = useAssetOutcomes(values);
  const {isRefreshing, refreshData} = useRefresh();
  const readNumber = useNumberInput();
  const amount = readNumber(values.amountText, 'price').value || undefined;
  const [gold] = outcomes;

  if (gold.error) {
    return <GoldUnavailable error={gold.error} />;
  }
  return (
    <>
      <FinalValue
        valuation={gold.valuation}
        amount={amount}
        isEstimated={isEstimated}
      />
      <OverlayChart outcomes={outcomes} />
      <BenchmarkChips
        selected={benchmarks.value}
        onChange={benchmarks.onChange}
      />
      <CardList>
        {outcomes.map(outcome => (
          <LegendRow key={outcome.symbol} outcome={outcome} amount={amount} />
        ))}
      </CardList>
      {outcomes.some(({error}) => error?.reason === 'loadFailed') && (
        <Button
          variant="link"
          label={t('common:retry')}
          isBusy={isRefreshing}
          onPress={refreshData}
        />
      )}
      {isEstimated && (
        <Banner
          icon="information-outline"
          message={t('estimateNotice')}
          style={styles.notice}
        />
      )}
      {gold.valuation && amount !== undefined && (
        <PurchaseDetails
          valuation={gold.valuation}
          amount={amount}
          mode={values.mode}
        />
      )}
      <AppText
        variant="caption"
        color="secondary"
        align="center"
        style={styles.notice}>
        {t('disclaimer')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({notice: {marginTop: SPACING.lg}});
