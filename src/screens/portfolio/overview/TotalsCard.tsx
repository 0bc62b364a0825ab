import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {AmountText, estimateTextWidth} from '../../../components/AmountText';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import type {CurrencyCode} from '../../../domain/currency';
import type {PortfolioSummary} from '../../../domain/portfolio/summary';
import {
  type ColorName,
  MIN_TOUCH_TARGET,
  SPACING,
  TEXT_VARIANTS,
} from '../../../theme';
import {getGainColor, useAmountFormatter} from '../hooks/useAmountFormatter';
import {useEstimatedLabel} from '../hooks/useEstimatedLabel';

/** The share of the window's width that one of the three columns can fill. */
const COLUMN_WIDTH_RATIO = 0.255;
const ROW_WIDTH_RATIO = 0.5;

interface TotalProps {
  label: string;
  amount: string;
  color?: ColorName;
  isStacked: boolean;
  /** The width of the longest of the three amounts, in em. */
  longestEm: number;
  testID: string;
  hasChevron?: boolean;
}

function Total({
  label,
  amount,
  isStacked,
  longestEm,
  hasChevron,
  ...textProps
}: TotalProps) {
  // All three amounts shrink by the same factor.
  const widthRatio =
    (isStacked ? ROW_WIDTH_RATIO : COLUMN_WIDTH_RATIO) *
    (estimateTextWidth(amount) / longestEm);
  return (
    <View style={[styles.total, isStacked && styles.stackedTotal]}>
      <View style={styles.label}>
        <AppText variant={isStacked ? 'label' : 'caption'} color="secondary">
          {label}
        </AppText>
        {hasChevron && <Icon name="chevron-right" size={16} />}
      </View>
      <AmountText {...textProps} maxWidthRatio={widthRatio}>
        {amount}
      </AmountText>
    </View>
  );
}

interface TotalsCardProps {
  summary: PortfolioSummary;
  giftValue: number | undefined;
  currency: CurrencyCode;
}

/** Three columns, or three rows when the amounts or labels are too long for them. */
export function TotalsCard({summary, giftValue, currency}: TotalsCardProps) {
  const {t} = useTranslation('portfolio');
  const navigation = useNavigation();
  const {width, fontScale} = useWindowDimensions();
  const {formatMoney, formatGain, joinSpokenLabel} = useAmountFormatter();
  const markEstimated = useEstimatedLabel();
  const {cost, realizedGain} = summary;
  const costText = formatMoney(cost?.amount, currency);
  const realizedText = formatGain(realizedGain?.amount, currency);
  const giftText = formatMoney(giftValue, currency);
  const realizedLabel = markEstimated(t('totals.realized'), realizedGain);

  const isEstimated = Boolean(cost?.isEstimated || realizedGain?.isEstimated);
  const longestEm = Math.max(
    ...[costText, realizedText, giftText].map(estimateTextWidth),
  );
  const isStacked =
    isEstimated ||
    longestEm * TEXT_VARIANTS.caption.fontSize * fontScale >
      width * COLUMN_WIDTH_RATIO;
  const cellStyle = !isStacked && styles.column;

  return (
    <Card style={[styles.card, !isStacked && styles.columns]}>
      <View accessible style={cellStyle}>
        <Total
          label={markEstimated(t('totals.cost'), cost)}
          amount={costText}
          isStacked={isStacked}
          longestEm={longestEm}
          testID="portfolio-cost"
        />
      </View>
      <Touchable
        label={joinSpokenLabel([
          t('totals.openClosedPositions', {
            label: realizedLabel,
            amount: realizedText,
          }),
        ])}
        onPress={() => navigation.navigate('ClosedPositions')}
        style={cellStyle}>
        <Total
          label={realizedLabel}
          amount={realizedText}
          color={getGainColor(realizedGain?.amount, currency)}
          isStacked={isStacked}
          longestEm={longestEm}
          hasChevron
          testID="portfolio-realized"
        />
      </Touchable>
      <View accessible style={cellStyle}>
        <Total
          label={t('totals.gifts')}
          amount={giftText}
          isStacked={isStacked}
          longestEm={longestEm}
          testID="portfolio-gifts"
        />
      </View>
      {isEstimated && (
        <AppText variant="caption" color="secondary">
          {t('estimatedNote')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: SPACING.sm},
  columns: {flexDirection: 'row', gap: SPACING.sm},
  column: {flex: 1},
  total: {minHeight: MIN_TOUCH_TARGET, justifyContent: 'center'},
  stackedTotal: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
  },
  label: {flexDirection: 'row', alignItems: 'center'},
});
