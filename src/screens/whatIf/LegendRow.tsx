import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AmountText, getSignColor} from '../../components/AmountText';
import {AppText} from '../../components/AppText';
import {Skeleton} from '../../components/Skeleton';
import {useFormatter} from '../../context/FormatterContext';
import {useMoneyFormatter} from '../../hooks/useMoneyFormatter';
import {RADIUS, SPACING, useColors} from '../../theme';
import {ASSET_COLORS} from './assetColors';
import type {AssetOutcome} from './useAssetOutcomes';
import {useErrorDescription} from './useErrorDescription';

const SWATCH_SIZE = 10;
const PERCENT_FORMAT = {decimals: 1, sign: 'always'} as const;

interface LegendRowProps {
  outcome: AssetOutcome;
  amount: number | undefined;
}

/** One line of the overlay's legend, with that asset's result. */
export function LegendRow({outcome, amount}: LegendRowProps) {
  const {symbol, valuation, error} = outcome;
  const {t} = useTranslation('whatIf');
  const {formatPercent} = useFormatter();
  const colors = useColors();
  const formatMoney = useMoneyFormatter();
  const describeError = useErrorDescription();
  const swatchColor = colors[error ? 'border' : ASSET_COLORS[symbol]];

  return (
    <View accessible testID={`legend-${symbol}`} style={styles.row}>
      <View style={[styles.line, styles.wrapping]}>
        <View style={[styles.swatch, {backgroundColor: swatchColor}]} />
        <AppText
          variant="label"
          weight="semibold"
          color={error ? 'secondary' : 'text'}
          style={styles.name}>
          {t(`assets.${symbol}`)}
        </AppText>
        {valuation && (
          <View style={styles.line}>
            <AmountText variant="label" maxWidthRatio={0.46}>
              {formatMoney(amount && amount * valuation.growthFactor)}
            </AmountText>
            <AmountText
              variant="label"
              align="right"
              color={getSignColor(valuation.growthFactor - 1)}
              maxWidthRatio={0.28}
              style={styles.percent}>
              {formatPercent(valuation.growthFactor - 1, PERCENT_FORMAT)}
            </AmountText>
          </View>
        )}
        {error && (
          <AppText variant="label" color="secondary">
            {t('unavailable')}
          </AppText>
        )}
        {!valuation && !error && <Skeleton width={140} height={16} />}
      </View>
      <View style={[styles.line, styles.notes]}>
        <AppText variant="caption" color="secondary" style={styles.fill}>
          {error ? describeError(error) : t(`assetNotes.${symbol}`)}
        </AppText>
        {valuation?.annualReturn !== undefined && (
          <AppText variant="caption" color="secondary">
            {t('annualReturn', {
              percent: formatPercent(valuation.annualReturn, PERCENT_FORMAT),
            })}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm},
  line: {flexDirection: 'row', alignItems: 'center', columnGap: SPACING.sm},
  // Long figures move below the name together.
  wrapping: {flexWrap: 'wrap', justifyContent: 'flex-end'},
  name: {flexGrow: 1},
  notes: {marginLeft: SWATCH_SIZE + SPACING.sm},
  swatch: {width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: RADIUS.pill},
  fill: {flex: 1},
  percent: {minWidth: 72},
});
