import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../../components/Button';
import type {CurrencyCode} from '../../../domain/currency';
import {
  type PortfolioSummary,
  valuePosition,
} from '../../../domain/portfolio/summary';
import type {Portfolio} from '../../../domain/portfolio/types';
import {useSpotPrice} from '../../../hooks/useMarketData';
import {SPACING} from '../../../theme';
import {MarketValue} from './MarketValue';
import {TotalsCard} from './TotalsCard';
import {ValueChart} from './ValueChart';

interface OverviewHeaderProps {
  portfolio: Portfolio;
  summary: PortfolioSummary;
  currency: CurrencyCode;
  onSell: () => void;
}

/** Everything above the holdings: totals, chart and the two actions. */
export function OverviewHeader({
  portfolio,
  summary,
  currency,
  onSell,
}: OverviewHeaderProps) {
  const {t} = useTranslation('portfolio');
  const navigation = useNavigation();
  const valuation = valuePosition(summary, useSpotPrice());

  return (
    <View style={styles.header}>
      <MarketValue
        summary={summary}
        valuation={valuation}
        currency={currency}
      />
      <ValueChart
        portfolio={portfolio}
        marketValue={valuation.marketValue}
        currency={currency}
      />
      <TotalsCard
        summary={summary}
        giftValue={valuation.giftValue}
        currency={currency}
      />
      <View style={styles.actions}>
        <Button
          label={t('addPurchase')}
          icon="plus"
          onPress={() => navigation.navigate('HoldingEditor')}
          style={styles.addButton}
        />
        <Button
          label={t('sell')}
          variant="secondary"
          isDisabled={summary.groups.length === 0}
          onPress={onSell}
          style={styles.sellButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {gap: SPACING.md},
  actions: {flexDirection: 'row', gap: SPACING.md},
  addButton: {flex: 3},
  sellButton: {flex: 2},
});
