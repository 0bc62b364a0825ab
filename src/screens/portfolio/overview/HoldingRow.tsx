import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useFormatter} from '../../../context/FormatterContext';
import {
  type HoldingPosition,
  valuePosition,
} from '../../../domain/portfolio/summary';
import {useAppSelector} from '../../../hooks/storeHooks';
import {useSpotPrice} from '../../../hooks/useMarketData';
import {selectCurrency} from '../../../store/settingsSlice';
import {getGainColor, useAmountFormatter} from '../hooks/useAmountFormatter';
import {LotRow} from '../components/LotRow';

interface HoldingRowProps {
  position: HoldingPosition;
}

/** Subscribes to the spot price itself, so a quote renders only visible rows. */
export function HoldingRow({position}: HoldingRowProps) {
  const {t} = useTranslation(['portfolio', 'common']);
  const navigation = useNavigation();
  const {formatDate, formatPercent} = useFormatter();
  const amounts = useAmountFormatter();
  const currency = useAppSelector(selectCurrency);
  const {marketValue, unrealizedGain, unrealizedRatio} = valuePosition(
    position,
    useSpotPrice(),
  );

  const {holding} = position;
  const {unitType, quantity, remainingQty, isGift} = holding;
  const title = amounts.formatLot(holding, remainingQty);
  const note = holding.note.replace(/\s+/g, ' ');
  const facts = [
    formatDate(holding.purchasedAt),
    isGift ? note : amounts.formatUnitPrice(holding),
  ].filter(Boolean);
  const remark = [
    remainingQty < quantity &&
      t('lot.remaining', {
        remaining: amounts.formatQuantity(remainingQty),
        quantity: amounts.formatQuantity(quantity),
      }),
    position.cost?.isEstimated && t('common:estimated'),
    !isGift && note,
  ]
    .filter(Boolean)
    .join(' · ');
  const amount = amounts.formatMoney(marketValue, currency);
  const detail = isGift
    ? t('gift')
    : formatPercent(unrealizedRatio, {sign: 'always'});

  return (
    <LotRow
      unitType={unitType}
      isGift={isGift}
      title={title}
      facts={facts}
      remark={remark}
      amount={amount}
      detail={detail}
      detailColor={isGift ? 'primary' : getGainColor(unrealizedGain, currency)}
      label={amounts.joinSpokenLabel([
        t(`common:units.${unitType}.name`),
        title,
        ...facts,
        remark,
        amount,
        detail,
      ])}
      onPress={() =>
        navigation.navigate('HoldingEditor', {holdingId: holding.id})
      }
    />
  );
}
