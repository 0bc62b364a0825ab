import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {getSignColor} from '../../components/AmountText';
import {Card} from '../../components/Card';
import {DetailRow} from '../../components/DetailRow';
import {SectionHeader} from '../../components/SectionHeader';
import {useFormatter} from '../../context/FormatterContext';
import {getWeightDecimals} from '../../domain/calculator';
import {getOuncesPerPriceUnit} from '../../domain/units';
import type {PurchaseMode} from '../../domain/whatIf/schedule';
import type {Valuation} from '../../domain/whatIf/valuation';
import {useAppSelector} from '../../hooks/storeHooks';
import {useMoneyFormatter} from '../../hooks/useMoneyFormatter';
import {selectPriceUnit} from '../../store/settingsSlice';
import {SPACING} from '../../theme';

interface PurchaseDetailsProps {
  valuation: Valuation;
  amount: number;
  mode: PurchaseMode;
}

/** What the scenario bought in gold, in the user's price unit. */
export function PurchaseDetails({
  valuation: {growthFactor, unitsPerAmount, annualReturn, purchaseDays},
  amount,
  mode,
}: PurchaseDetailsProps) {
  const {t} = useTranslation(['whatIf', 'common']);
  const {formatPercent, formatQuantity, formatTradingDay} = useFormatter();
  const formatMoney = useMoneyFormatter();
  const priceUnit = useAppSelector(selectPriceUnit);
  const weightUnit = priceUnit === 'g10' ? 'g' : priceUnit;
  const weight = (amount * unitsPerAmount) / getOuncesPerPriceUnit(weightUnit);
  const unitPrice = getOuncesPerPriceUnit(priceUnit) / unitsPerAmount;
  const gain = amount * (growthFactor - 1);
  const isMonthly = mode === 'monthly';

  return (
    <>
      <SectionHeader title={t('details.title')} />
      <Card style={styles.card}>
        <DetailRow
          label={t(
            isMonthly ? 'details.firstPurchaseDate' : 'details.purchaseDate',
          )}
          value={formatTradingDay(purchaseDays[0])}
        />
        {isMonthly && (
          <DetailRow
            label={t('details.purchases')}
            value={t('details.purchaseSize', {
              purchaseCount: purchaseDays.length,
              amount: formatMoney(amount / purchaseDays.length),
            })}
          />
        )}
        <DetailRow
          label={t(isMonthly ? 'details.averagePrice' : 'details.price', {
            unit: t(`common:priceUnits.${priceUnit}.short`),
          })}
          value={formatMoney(unitPrice)}
        />
        <DetailRow
          label={t('details.goldBought')}
          value={t('details.weight', {
            weight: formatQuantity(weight, getWeightDecimals(weightUnit)),
            unit: t(`common:units.${weightUnit}.short`),
          })}
        />
        {annualReturn !== undefined && (
          <DetailRow
            label={t(
              isMonthly
                ? 'details.moneyWeightedReturn'
                : 'details.annualReturn',
            )}
            value={formatPercent(annualReturn, {sign: 'always'})}
            valueColor={getSignColor(annualReturn)}
          />
        )}
        <DetailRow
          isTotal
          label={t(gain < 0 ? 'details.loss' : 'details.gain')}
          value={formatMoney(gain, {sign: 'always'})}
          valueColor={getSignColor(gain)}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({card: {paddingVertical: SPACING.md}});
