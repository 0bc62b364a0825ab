import {useEffect, useMemo, useState} from 'react';
import {useForm} from 'react-final-form';

import {useFormatter} from '../../../context/FormatterContext';
import {
  type CurrencyCode,
  getCurrencyDecimals,
  roundMoney,
} from '../../../domain/currency';
import {getMeanOuncesPerUnit} from '../../../domain/portfolio/spotOnDate';
import {GOLD_SYMBOL} from '../../../domain/quote';
import {useQuote} from '../../../hooks/useMarketData';
import {useSpotOnDate} from '../hooks/useSpotOnDate';
import type {SaleDraft, SaleValues} from './saleForm';

/** Returns the first quote, so that a price cannot change as it is confirmed. */
function useOpeningPrice(): number | undefined {
  const livePrice = useQuote(GOLD_SYMBOL)?.price;
  const [openingPrice, setOpeningPrice] = useState(livePrice);
  if (openingPrice === undefined && livePrice !== undefined) {
    setOpeningPrice(livePrice);
  }
  return openingPrice;
}

/** Keeps `price` at the spot value of one unit, until the user types a price. */
export function useSpotPrefill(
  {soldAt, isPriceTyped}: SaleValues,
  {consumedLots, eligibleLots, errors}: SaleDraft,
  currency: CurrencyCode,
): void {
  const form = useForm<SaleValues>();
  const {decimalSeparator} = useFormatter();
  const spotPrice = useSpotOnDate(soldAt, currency, useOpeningPrice());
  const ouncesPerUnit = useMemo(() => {
    const lots =
      consumedLots ??
      eligibleLots.map(holding => ({holding, qty: holding.remainingQty}));
    return lots.length > 0 ? getMeanOuncesPerUnit(lots) : undefined;
  }, [consumedLots, eligibleLots]);
  const priceText =
    spotPrice === undefined || ouncesPerUnit === undefined || errors.karat
      ? ''
      : roundMoney(spotPrice * ouncesPerUnit, currency)
          .toFixed(getCurrencyDecimals(currency))
          .replace('.', decimalSeparator);

  useEffect(() => {
    if (!isPriceTyped) {
      form.change('price', priceText);
    }
  }, [form, isPriceTyped, priceText]);
}
