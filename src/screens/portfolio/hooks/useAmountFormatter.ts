import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {getSignColor} from '../../../components/AmountText';
import {useFormatter} from '../../../context/FormatterContext';
import {type CurrencyCode, roundMoney} from '../../../domain/currency';
import type {NumberFormatter} from '../../../domain/formatting/numberFormatter';
import type {Holding} from '../../../domain/portfolio/types';
import {UNITS, type UnitType} from '../../../domain/units';
import {useAppSelector} from '../../../hooks/storeHooks';
import {selectAreAmountsHidden} from '../../../store/settingsSlice';
import type {ColorName} from '../../../theme';

export const AMOUNT_MASK = '••••';

type PricedLot = Pick<Holding, 'unitType' | 'pricePerUnit' | 'currency'>;

interface AmountFormatter extends Pick<
  NumberFormatter,
  'formatMoney' | 'formatQuantity'
> {
  isHidden: boolean;
  /** Formats with a sign, such as "+$600.00". */
  formatGain(gain: number | undefined, currency: CurrencyCode): string;
  /** "50 g · 18K" or "2 × 24K". */
  formatLot(holding: Holding, quantity: number): string;
  /** "50 g" or "2 × Krugerrand". */
  formatUnits(unitType: UnitType, quantity: number): string;
  /** "$63.80 per g" or "$1,950.00 each". */
  formatUnitPrice(lot: PricedLot): string;
  /** Joins `parts` for a screen reader, which would spell out the mask. */
  joinSpokenLabel(parts: (string | undefined)[]): string;
}

/** A gain that is displayed as zero has no colour. */
export function getGainColor(
  gain: number | undefined,
  currency: CurrencyCode,
): ColorName {
  return getSignColor(gain && roundMoney(gain, currency));
}

/** Formats the user's own money and quantities, and masks them when hidden. */
export function useAmountFormatter(): AmountFormatter {
  const {t} = useTranslation(['portfolio', 'common']);
  const formatter = useFormatter();
  const isHidden = useAppSelector(selectAreAmountsHidden);

  return useMemo(() => {
    const formatMask = () => AMOUNT_MASK;
    const formatMoney = isHidden ? formatMask : formatter.formatMoney;
    const formatQuantity = isHidden ? formatMask : formatter.formatQuantity;
    const isWeight = (unitType: UnitType) => UNITS[unitType].kind === 'weight';

    return {
      isHidden,
      formatMoney,
      formatQuantity,
      formatGain: (gain, currency) =>
        formatMoney(gain, currency, {sign: 'always'}),
      formatLot: ({unitType, karat}, quantity) =>
        t(isWeight(unitType) ? 'lot.weight' : 'lot.pieces', {
          quantity: formatQuantity(quantity),
          unit: t(`common:units.${unitType}.short`),
          karat,
        }),
      formatUnits: (unitType, quantity) =>
        t(isWeight(unitType) ? 'lot.weightTotal' : 'lot.piecesTotal', {
          quantity: formatQuantity(quantity),
          unit: t(
            `common:units.${unitType}.${isWeight(unitType) ? 'short' : 'name'}`,
          ),
        }),
      formatUnitPrice: ({unitType, pricePerUnit, currency}) =>
        t(isWeight(unitType) ? 'lot.pricePerWeight' : 'lot.pricePerPiece', {
          price: formatMoney(pricePerUnit, currency),
          unit: t(`common:units.${unitType}.short`),
        }),
      joinSpokenLabel: parts =>
        parts
          .filter(Boolean)
          .join(', ')
          .split(AMOUNT_MASK)
          .join(t('hiddenAmount')),
    };
  }, [formatter, isHidden, t]);
}
