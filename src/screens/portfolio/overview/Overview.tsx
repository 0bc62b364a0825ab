import {FlashList, type ListRenderItemInfo} from '@shopify/flash-list';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Card, CardSegment} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {
  CONTENT_PADDING,
  useRefreshControl,
} from '../../../components/ScreenScrollView';
import {
  type HoldingPosition,
  summarizePortfolio,
  type UnitGroup,
} from '../../../domain/portfolio/summary';
import type {Portfolio} from '../../../domain/portfolio/types';
import type {UnitType} from '../../../domain/units';
import {useAppSelector} from '../../../hooks/storeHooks';
import {selectCurrency} from '../../../store/settingsSlice';
import {SPACING} from '../../../theme';
import {useConversion} from '../hooks/useConversion';
import {SellSheet} from '../sell/SellSheet';
import {GroupHeader} from './GroupHeader';
import {HoldingRow} from './HoldingRow';
import {OverviewHeader} from './OverviewHeader';

type ListItem =
  | {type: 'group'; group: UnitGroup}
  | {
      type: 'holding';
      position: HoldingPosition;
      isFirst: boolean;
      isLast: boolean;
    };

// Groups reorder after a change; anchoring on a row would scroll the totals away.
const NO_SCROLL_ANCHOR = {disabled: true};

function createListItems(groups: readonly UnitGroup[]): ListItem[] {
  return groups.flatMap((group): ListItem[] => [
    {type: 'group', group},
    ...group.positions.map((position, index) => ({
      type: 'holding' as const,
      position,
      isFirst: index === 0,
      isLast: index === group.positions.length - 1,
    })),
  ]);
}

function getItemKey(item: ListItem): string {
  return item.type === 'group'
    ? `group:${item.group.unitType}`
    : `holding:${item.position.holding.id}`;
}

function getItemType(item: ListItem): string {
  return item.type;
}

function renderItem({item}: ListRenderItemInfo<ListItem>) {
  return item.type === 'group' ? (
    <GroupHeader group={item.group} />
  ) : (
    <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
      <HoldingRow position={item.position} />
    </CardSegment>
  );
}

interface OverviewProps {
  portfolio: Portfolio;
}

/** Does not subscribe to quotes, so a new price never walks the lots again. */
export function Overview({portfolio}: OverviewProps) {
  const {t} = useTranslation('portfolio');
  const refreshControl = useRefreshControl();
  const conversion = useConversion(portfolio, useAppSelector(selectCurrency));
  const [sellingUnitType, setSellingUnitType] = useState<UnitType>();
  const summary = useMemo(
    () => summarizePortfolio(portfolio, conversion),
    [conversion, portfolio],
  );
  const items = useMemo(() => createListItems(summary.groups), [summary]);

  return (
    <>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        refreshControl={refreshControl}
        contentContainerStyle={CONTENT_PADDING}
        ListHeaderComponent={
          <OverviewHeader
            portfolio={portfolio}
            summary={summary}
            currency={conversion.currency}
            onSell={() => setSellingUnitType(summary.groups[0].unitType)}
          />
        }
        ListEmptyComponent={
          <Card style={styles.soldOut}>
            <EmptyState
              isCompact
              icon="check-all"
              title={t('soldOut.title')}
              message={t('soldOut.message')}
            />
          </Card>
        }
      />
      {sellingUnitType && (
        <SellSheet
          initialUnitType={sellingUnitType}
          onClose={() => setSellingUnitType(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  soldOut: {marginTop: SPACING.md},
});
