import {useTranslation} from 'react-i18next';

import {AmountText} from '../../../components/AmountText';
import {SectionHeader} from '../../../components/SectionHeader';
import {type UnitGroup, valuePosition} from '../../../domain/portfolio/summary';
import {useAppSelector} from '../../../hooks/storeHooks';
import {useSpotPrice} from '../../../hooks/useMarketData';
import {selectCurrency} from '../../../store/settingsSlice';
import {useAmountFormatter} from '../hooks/useAmountFormatter';

interface GroupHeaderProps {
  group: UnitGroup;
}

export function GroupHeader({group}: GroupHeaderProps) {
  const {t} = useTranslation();
  const {formatMoney, formatQuantity, isHidden} = useAmountFormatter();
  const currency = useAppSelector(selectCurrency);
  const {marketValue} = valuePosition(group, useSpotPrice());

  return (
    <SectionHeader
      title={t(`units.${group.unitType}.name`)}
      trailing={
        !isHidden && (
          <AmountText variant="caption" color="secondary" maxWidthRatio={0.55}>
            {`${formatQuantity(group.quantity)} · ${formatMoney(marketValue, currency)}`}
          </AmountText>
        )
      }
    />
  );
}
