import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import type {Instrument} from '../../api/types';
import {AmountText, getSignColor} from '../../components/AmountText';
import {Sparkline} from '../../components/chart/Sparkline';
import {ListRow} from '../../components/ListRow';
import {useFormatter} from '../../context/FormatterContext';
import {getDayChange} from '../../domain/quote';
import {useCandles} from '../../hooks/useMarketData';
import {useMoneyFormatter} from '../../hooks/useMoneyFormatter';
import {useDisplayQuote} from './useDisplayQuote';
import {useSpotSpread} from './useSpotSpread';

/** Below this window width per unit of font scale, the sparkline is hidden. */
const MIN_WINDOW_WIDTH = 360;

interface InstrumentRowProps {
  instrument: Instrument;
}

export function InstrumentRow({instrument}: InstrumentRowProps) {
  const {symbol, name, kind} = instrument;
  const {t} = useTranslation('market');
  const navigation = useNavigation();
  const {width, fontScale} = useWindowDimensions();
  const {formatPercent} = useFormatter();
  const formatMoney = useMoneyFormatter();
  const quote = useDisplayQuote(symbol);
  const spread = useSpotSpread(instrument);
  const hasSparkline = width / fontScale >= MIN_WINDOW_WIDTH;
  const candles = useCandles(hasSparkline ? symbol : undefined, '1D').data;

  const change = quote && getDayChange(quote);
  const price = formatMoney(quote?.price);
  const percent = formatPercent(change, {sign: 'always'});
  const title = kind === 'future' ? name : symbol;
  const subtitle =
    kind === 'future'
      ? t('instruments.overSpot', {
          percent: formatPercent(spread, {sign: 'always'}),
        })
      : name;

  return (
    <ListRow
      title={title}
      titleWeight="semibold"
      subtitle={subtitle}
      label={[title, subtitle, price, percent].join(', ')}
      onPress={() => navigation.navigate('Instrument', {symbol})}
      trailing={
        <>
          {hasSparkline && (
            <Sparkline
              series={candles}
              color={getSignColor(change)}
              width={56}
              height={38}
            />
          )}
          <View style={styles.figures}>
            <AmountText maxWidthRatio={hasSparkline ? 0.27 : 0.36}>
              {price}
            </AmountText>
            <AmountText variant="caption" color={getSignColor(change)}>
              {percent}
            </AmountText>
          </View>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  figures: {minWidth: 84, alignItems: 'flex-end'},
});
