import {useTranslation} from 'react-i18next';

import {AmountText} from '../../components/AmountText';
import {HeartbeatDot} from '../../components/HeartbeatDot';
import {useFormatter} from '../../context/FormatterContext';
import {getMeltValue} from '../../domain/calculator';
import {PURE_KARAT} from '../../domain/karat';
import {GOLD_SYMBOL} from '../../domain/quote';
import {useAppSelector} from '../../hooks/storeHooks';
import {useQuote, useSpotPrice} from '../../hooks/useMarketData';
import {selectPricingTerms} from '../../store/calculatorSlice';
import {selectCurrency} from '../../store/settingsSlice';

/** The header's price of pure gold in the selected unit. */
export function LiveUnitPrice() {
  const {t} = useTranslation(['calculator', 'common']);
  const {formatMoney} = useFormatter();
  const {unitType} = useAppSelector(selectPricingTerms);
  const currency = useAppSelector(selectCurrency);
  const quote = useQuote(GOLD_SYMBOL);
  const spotPrice = useSpotPrice();

  if (spotPrice === undefined) {
    return null;
  }
  const unitPrice = getMeltValue(1, unitType, PURE_KARAT, spotPrice);
  return (
    <>
      <HeartbeatDot quote={quote} />
      <AmountText
        variant="caption"
        weight="medium"
        color="secondary"
        maxWidthRatio={0.46}>
        {t('unitPrice', {
          price: formatMoney(unitPrice, currency),
          unit: t(`common:units.${unitType}.short`),
        })}
      </AmountText>
    </>
  );
}
