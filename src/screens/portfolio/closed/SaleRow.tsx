import {useTranslation} from 'react-i18next';

import {useFormatter} from '../../../context/FormatterContext';
import type {CurrencyCode} from '../../../domain/currency';
import type {ClosedPosition} from '../../../domain/portfolio/sales';
import {getGainColor, useAmountFormatter} from '../hooks/useAmountFormatter';
import {LotRow} from '../components/LotRow';

interface SaleRowProps {
  position: ClosedPosition;
  currency: CurrencyCode;
  onPress: () => void;
}

export function SaleRow({
  position: {sale, gain, runningGain},
  currency,
  onPress,
}: SaleRowProps) {
  const {t} = useTranslation(['portfolio', 'common']);
  const {formatDate} = useFormatter();
  const {formatGain, formatUnits, formatUnitPrice, joinSpokenLabel} =
    useAmountFormatter();
  const title = formatUnits(sale.unitType, sale.quantity);
  const facts = [formatDate(sale.soldAt), formatUnitPrice(sale)];
  const remark = gain?.isEstimated ? t('common:estimated') : undefined;
  const amount = formatGain(gain?.amount, currency);
  const detail = t('closed.runningTotal', {
    amount: formatGain(runningGain?.amount, currency),
  });

  return (
    <LotRow
      unitType={sale.unitType}
      title={title}
      facts={facts}
      remark={remark}
      amount={amount}
      amountColor={getGainColor(gain?.amount, currency)}
      detail={detail}
      detailColor="secondary"
      label={joinSpokenLabel([title, ...facts, remark, amount, detail])}
      onPress={onPress}
    />
  );
}
