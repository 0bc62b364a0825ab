import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {ChangeLabel} from '../../../components/ChangeLabel';
import {HeroAmount} from '../../../components/HeroAmount';
import {Skeleton} from '../../../components/Skeleton';
import {useFormatter} from '../../../context/FormatterContext';
import type {CurrencyCode} from '../../../domain/currency';
import {
  getTotalOunces,
  type PortfolioSummary,
  type Valuation,
} from '../../../domain/portfolio/summary';
import {usePriceStatus} from '../../../hooks/useMarketData';
import {SPACING} from '../../../theme';
import {useAmountFormatter} from '../hooks/useAmountFormatter';
import {useEstimatedLabel} from '../hooks/useEstimatedLabel';

const OUNCE_DECIMALS = 3;

interface MarketValueProps {
  summary: PortfolioSummary;
  valuation: Valuation;
  currency: CurrencyCode;
}

export function MarketValue({summary, valuation, currency}: MarketValueProps) {
  const {t} = useTranslation('portfolio');
  const {formatPercent} = useFormatter();
  const {formatMoney, formatQuantity} = useAmountFormatter();
  const markEstimated = useEstimatedLabel();
  const isPriceLoading = usePriceStatus() === 'loading';
  const {marketValue, unrealizedGain, unrealizedRatio} = valuation;
  const gainText = formatMoney(unrealizedGain, currency, {sign: 'never'});
  const ratioText = formatPercent(unrealizedRatio, {sign: 'never'});

  return (
    <View>
      <AppText variant="caption" color="secondary">
        {t('totals.marketValue', {
          ounces: formatQuantity(getTotalOunces(summary), OUNCE_DECIMALS),
        })}
      </AppText>
      {isPriceLoading ? (
        <>
          <Skeleton height={42} width="62%" style={styles.skeleton} />
          <Skeleton height={14} width="70%" style={styles.skeleton} />
        </>
      ) : (
        <>
          <HeroAmount
            text={formatMoney(marketValue, currency)}
            testID="portfolio-value"
          />
          <ChangeLabel
            change={unrealizedGain}
            text={
              unrealizedGain === undefined
                ? gainText
                : `${gainText} (${ratioText})`
            }
            suffix={markEstimated(t('totals.unrealized'), summary.cost)}
            testID="portfolio-unrealized"
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: {marginVertical: SPACING.xs},
});
