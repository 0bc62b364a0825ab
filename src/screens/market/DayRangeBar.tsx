import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AmountText} from '../../components/AmountText';
import {AppText} from '../../components/AppText';
import {ProgressBar} from '../../components/ProgressBar';
import {useFormatter} from '../../context/FormatterContext';
import {getCurrencyDecimals} from '../../domain/currency';
import {getRangePosition, type Quote} from '../../domain/quote';
import {useAppSelector} from '../../hooks/storeHooks';
import {selectCurrency} from '../../store/settingsSlice';
import {defineStyles, RADIUS, SPACING} from '../../theme';

const MARKER_SIZE = 14;

interface DayRangeBarProps {
  quote: Quote;
}

export function DayRangeBar({quote}: DayRangeBarProps) {
  const {t} = useTranslation('market');
  const styles = useStyles();
  const {formatNumber} = useFormatter();
  const decimals = getCurrencyDecimals(useAppSelector(selectCurrency));
  const low = formatNumber(quote.low, {decimals});
  const high = formatNumber(quote.high, {decimals});
  const position = getRangePosition(quote);

  function renderBound(label: string, amount: string) {
    return (
      <View style={styles.bound}>
        <AppText
          variant="caption"
          color="secondary"
          maxFontSizeMultiplier={1.2}>
          {label}
        </AppText>
        <AmountText variant="caption" maxWidthRatio={0.25}>
          {amount}
        </AmountText>
      </View>
    );
  }

  return (
    <View accessible aria-label={t('dayRange', {low, high})} style={styles.row}>
      {renderBound(t('low'), low)}
      <View style={styles.bar}>
        <ProgressBar ratio={position} />
        <View style={[styles.marker, {left: `${position * 100}%`}]} />
      </View>
      {renderBound(t('high'), high)}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  row: {
    height: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginTop: SPACING.xs,
  },
  bound: {flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs},
  bar: {flex: 1, justifyContent: 'center'},
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.text,
  },
}));
