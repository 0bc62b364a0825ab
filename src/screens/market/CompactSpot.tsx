import {StyleSheet, View} from 'react-native';

import {AmountText, getSignColor} from '../../components/AmountText';
import {useFormatter} from '../../context/FormatterContext';
import {getDayChange, GOLD_SYMBOL} from '../../domain/quote';
import {useMoneyFormatter} from '../../hooks/useMoneyFormatter';
import {SPACING} from '../../theme';
import {useDisplayQuote} from './useDisplayQuote';

/** The price in the header, once the large one has scrolled away. */
export function CompactSpot() {
  const {formatPercent} = useFormatter();
  const formatMoney = useMoneyFormatter();
  const quote = useDisplayQuote(GOLD_SYMBOL);
  const change = quote && getDayChange(quote);

  return (
    <View style={styles.row}>
      <AmountText maxWidthRatio={0.35}>{formatMoney(quote?.price)}</AmountText>
      <AmountText variant="caption" color={getSignColor(change)}>
        {formatPercent(change, {sign: 'always'})}
      </AmountText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs},
});
