import {useTranslation} from 'react-i18next';

import {AmountText} from '../../components/AmountText';
import {HeartbeatDot} from '../../components/HeartbeatDot';
import {getMeltValue} from '../../domain/calculator';
import {PURE_KARAT} from '../../domain/karat';
import {GOLD_SYMBOL} from '../../domain/quote';
import {useAppSelector} from '../../hooks/storeHooks';
import {useQuote, useSpotPrice} from '../../hooks/useMarketData';
import {useMoneyFormatter} from '../../hooks/useMoneyFormatter';
import {selectPricingTerms} from '../../store/calculatorSlice';

/** The header's price of pure gold in the selected unit. */
export function LiveUnitPrice() {
  const {t} = useTranslation(['calculator', 'common']);
  const {unitType} = useAppSelector(selectPricingTerms);
  const formatMoney = useMoneyFormatter();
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
          price: formatMoney(unitPrice),
          unit: t(`common:units.${unitType}.short`),
        })}
      </AmountText>
    </>
  );
}
