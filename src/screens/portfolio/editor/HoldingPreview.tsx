import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Card} from '../../../components/Card';
import {DetailRow} from '../../../components/DetailRow';
import {useFormatter} from '../../../context/FormatterContext';
import {MISSING_VALUE} from '../../../domain/formatting/numberFormatter';
import {GOLD_SYMBOL} from '../../../domain/quote';
import {getRelativeChange} from '../../../domain/series';
import {getFineOunces, GRAMS_PER_TROY_OUNCE} from '../../../domain/units';
import {useAppSelector} from '../../../hooks/storeHooks';
import {useQuote, useSpotPrice} from '../../../hooks/useMarketData';
import {selectCurrency} from '../../../store/settingsSlice';
import {SPACING} from '../../../theme';
import {useAmountFormatter} from '../hooks/useAmountFormatter';
import {useSpotOnDate} from '../hooks/useSpotOnDate';
import type {HoldingValues} from './holdingValues';
import type {HoldingDraft} from './useHoldingReader';

const OUNCE_DECIMALS = 4;
const GRAM_DECIMALS = 2;

function multiplyKnown(
  left: number | undefined,
  right: number | undefined,
): number | undefined {
  return left === undefined || right === undefined ? undefined : left * right;
}

interface HoldingPreviewProps {
  values: HoldingValues;
  draft: HoldingDraft;
}

/** The fine weight, today's value, and the premium over the purchase date's spot. */
export function HoldingPreview({
  values: {unitType, currency, purchasedAt, isGift},
  draft: {karat, quantity, remainingQty, pricePerUnit},
}: HoldingPreviewProps) {
  const {t} = useTranslation('portfolio');
  const {formatPercent} = useFormatter();
  const {formatMoney, formatQuantity} = useAmountFormatter();
  const displayCurrency = useAppSelector(selectCurrency);
  const spotPrice = useSpotPrice();
  const livePrice = useQuote(GOLD_SYMBOL)?.price;
  const purchaseSpot = useSpotOnDate(purchasedAt, currency, livePrice);

  const ouncesPerUnit = getFineOunces(1, unitType, karat);
  const fineOunces = multiplyKnown(remainingQty, ouncesPerUnit);
  const cost = multiplyKnown(quantity, pricePerUnit);
  const meltValue = multiplyKnown(
    multiplyKnown(quantity, ouncesPerUnit),
    purchaseSpot,
  );
  const premium =
    cost === undefined || meltValue === undefined
      ? undefined
      : {amount: cost - meltValue, ratio: getRelativeChange(meltValue, cost)};
  const isDiscount = premium !== undefined && premium.amount < 0;

  return (
    <Card style={styles.card}>
      <DetailRow
        label={t(
          remainingQty === quantity
            ? 'editor.fineWeight'
            : 'editor.fineWeightLeft',
        )}
        value={
          fineOunces === undefined
            ? MISSING_VALUE
            : t('editor.fineWeightValue', {
                ounces: formatQuantity(fineOunces, OUNCE_DECIMALS),
                grams: formatQuantity(
                  fineOunces * GRAMS_PER_TROY_OUNCE,
                  GRAM_DECIMALS,
                ),
              })
        }
        testID="holding-fine-weight"
      />
      {!isGift && (
        <DetailRow
          label={t(isDiscount ? 'editor.discount' : 'editor.premium')}
          value={
            premium
              ? `${formatMoney(premium.amount, currency, {sign: 'never'})} (${formatPercent(premium.ratio, {sign: 'never'})})`
              : MISSING_VALUE
          }
          testID="holding-premium"
        />
      )}
      <DetailRow
        isTotal
        label={t('editor.valueToday')}
        value={formatMoney(
          multiplyKnown(fineOunces, spotPrice),
          displayCurrency,
        )}
        testID="holding-value"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: SPACING.md},
});
