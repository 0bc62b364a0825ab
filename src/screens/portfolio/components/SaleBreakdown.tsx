import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Divider} from '../../../components/Card';
import {DetailRow} from '../../../components/DetailRow';
import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import {useFormatter} from '../../../context/FormatterContext';
import type {CurrencyCode} from '../../../domain/currency';
import type {SaleFigures, ValuedLot} from '../../../domain/portfolio/sales';
import {defineStyles, MIN_TOUCH_TARGET, RADIUS, SPACING} from '../../../theme';
import {getGainColor, useAmountFormatter} from '../hooks/useAmountFormatter';
import {useEstimatedLabel} from '../hooks/useEstimatedLabel';

const INITIAL_LOT_COUNT = 5;
const LOT_PAGE_SIZE = 50;

interface SaleBreakdownProps {
  figures: SaleFigures;
  currency: CurrencyCode;
  /** Makes each lot a link to its holding. */
  onLotPress?: (holdingId: string) => void;
}

/** The lots that a sale consumes, and its proceeds, cost and gain. */
export function SaleBreakdown({
  figures: {lots, proceeds, giftProceeds, cost, gain},
  currency,
  onLotPress,
}: SaleBreakdownProps) {
  const {t} = useTranslation('portfolio');
  const styles = useStyles();
  const {formatDate} = useFormatter();
  const {formatMoney, formatGain, formatLot, joinSpokenLabel} =
    useAmountFormatter();
  const markEstimated = useEstimatedLabel();
  const [visibleCount, setVisibleCount] = useState(INITIAL_LOT_COUNT);
  const nextPageSize = Math.min(lots.length - visibleCount, LOT_PAGE_SIZE);
  const gainColor = getGainColor(gain?.amount, currency);

  function renderLot({holding, qty, cost: lotCost}: ValuedLot) {
    // A long label wraps before the date, not inside it.
    const date = formatDate(holding.purchasedAt).replace(/ /g, '\u00a0');
    const label = `${formatLot(holding, qty)} · ${date}`;
    const value = holding.isGift ? t('gift') : formatMoney(lotCost, currency);
    const row = (
      <DetailRow
        key={holding.id}
        label={label}
        value={value}
        valueColor={holding.isGift ? 'primary' : undefined}
      />
    );
    return onLotPress ? (
      <Touchable
        key={holding.id}
        label={joinSpokenLabel([label, value])}
        onPress={() => onLotPress(holding.id)}
        style={styles.link}>
        <View style={styles.linkContent}>{row}</View>
        <Icon name="chevron-right" size={18} />
      </Touchable>
    ) : (
      row
    );
  }

  return (
    <View style={styles.panel}>
      <AppText
        role="heading"
        variant="caption"
        weight="semibold"
        color="secondary"
        style={styles.title}>
        {t('sale.lots')}
      </AppText>
      {lots.slice(0, visibleCount).map(renderLot)}
      {nextPageSize > 0 && (
        <Button
          label={t('sale.moreLots', {count: nextPageSize})}
          variant="link"
          onPress={() => setVisibleCount(visibleCount + nextPageSize)}
          style={styles.moreLots}
        />
      )}
      <View style={styles.divider}>
        <Divider />
      </View>
      <DetailRow
        label={t('sale.proceeds')}
        value={formatMoney(proceeds, currency)}
      />
      {lots.some(lot => lot.holding.isGift) && (
        <DetailRow
          label={t('sale.giftProceeds')}
          value={formatMoney(giftProceeds, currency)}
          testID="sale-gift-proceeds"
        />
      )}
      <DetailRow
        label={t('sale.cost')}
        value={formatMoney(cost, currency)}
        testID="sale-cost"
      />
      <DetailRow
        isTotal
        label={markEstimated(
          t(gainColor === 'loss' ? 'sale.loss' : 'sale.gain'),
          gain,
        )}
        value={formatGain(gain?.amount, currency)}
        valueColor={gainColor}
        testID="sale-gain"
      />
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  panel: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.inset,
  },
  title: {
    marginBottom: SPACING.xs,
    textTransform: 'uppercase',
    letterSpacing: 0.6,
  },
  link: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginRight: -SPACING.xs,
  },
  linkContent: {flex: 1},
  moreLots: {alignSelf: 'flex-start'},
  divider: {marginVertical: SPACING.sm},
}));
