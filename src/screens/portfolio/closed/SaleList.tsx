import {FlashList} from '@shopify/flash-list';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../../components/AppText';
import {CardSegment} from '../../../components/Card';
import {HeroAmount} from '../../../components/HeroAmount';
import {CONTENT_PADDING} from '../../../components/ScreenScrollView';
import {SectionHeader} from '../../../components/SectionHeader';
import {listClosedPositions} from '../../../domain/portfolio/sales';
import type {Portfolio} from '../../../domain/portfolio/types';
import {useAppSelector} from '../../../hooks/storeHooks';
import {selectCurrency} from '../../../store/settingsSlice';
import {getGainColor, useAmountFormatter} from '../hooks/useAmountFormatter';
import {useConversion} from '../hooks/useConversion';
import {useEstimatedLabel} from '../hooks/useEstimatedLabel';
import {SaleRow} from './SaleRow';
import {SaleSheet} from './SaleSheet';

interface SaleListProps {
  /** Must have at least one sale. */
  portfolio: Portfolio;
}

export function SaleList({portfolio}: SaleListProps) {
  const {t} = useTranslation('portfolio');
  const {formatGain} = useAmountFormatter();
  const markEstimated = useEstimatedLabel();
  const currency = useAppSelector(selectCurrency);
  const conversion = useConversion(portfolio, currency);
  const [selectedId, setSelectedId] = useState<string>();
  const newestFirst = useMemo(
    () => listClosedPositions(portfolio, conversion).reverse(),
    [conversion, portfolio],
  );
  const total = newestFirst[0].runningGain;
  const totalColor = getGainColor(total?.amount, currency);
  const selected = newestFirst.find(({sale}) => sale.id === selectedId);

  return (
    <>
      <FlashList
        data={newestFirst}
        keyExtractor={({sale}) => sale.id}
        contentContainerStyle={CONTENT_PADDING}
        ListHeaderComponent={
          <>
            <AppText variant="caption" color="secondary">
              {markEstimated(
                t('closed.total', {count: newestFirst.length}),
                total,
              )}
            </AppText>
            <HeroAmount
              text={formatGain(total?.amount, currency)}
              color={totalColor}
              fractionColor={totalColor}
              testID="closed-total"
            />
            <SectionHeader title={t('closed.newestFirst')} />
          </>
        }
        renderItem={({item, index}) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === newestFirst.length - 1}>
            <SaleRow
              position={item}
              currency={currency}
              onPress={() => setSelectedId(item.sale.id)}
            />
          </CardSegment>
        )}
      />
      {selected && (
        <SaleSheet
          position={selected}
          currency={currency}
          onClose={() => setSelectedId(undefined)}
        />
      )}
    </>
  );
}
