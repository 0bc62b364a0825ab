import {View} from 'react-native';

import type {Resolution} from '../../domain/chart/geometry';
import {MISSING_VALUE} from '../../domain/formatting/numberFormatter';
import {findLastUntil} from '../../domain/series';
import {defineStyles, PALETTES, RADIUS, SPACING, useScheme} from '../../theme';
import {AmountText} from '../AmountText';
import {AppText} from '../AppText';
import type {ChartLine} from './types';
import {useChartDates} from './useChartDates';

interface ChartCalloutProps {
  lines: readonly ChartLine[];
  timestamp: number;
  resolution: Resolution;
  formatValue: (value: number) => string;
}

/** Shows each line's value at `timestamp`, read from its full series. */
export function ChartCallout({
  lines,
  timestamp,
  resolution,
  formatValue,
}: ChartCalloutProps) {
  const styles = useStyles();
  const {formatPointDate} = useChartDates(resolution);
  // The callout's background is inverted, so the other scheme's colours suit it.
  const swatchColors = PALETTES[useScheme() === 'dark' ? 'light' : 'dark'];
  const isComparison = lines.length > 1;

  return (
    <View testID="chart-callout" style={styles.callout}>
      {lines.map(({name, color, series}) => {
        const point = findLastUntil(series, timestamp);
        return (
          <View key={name} style={styles.row}>
            {isComparison && (
              <>
                <View
                  style={[
                    styles.swatch,
                    {backgroundColor: swatchColors[color]},
                  ]}
                />
                <AppText
                  variant="caption"
                  color="onInverse"
                  style={styles.name}>
                  {name}
                </AppText>
              </>
            )}
            <AmountText
              variant={isComparison ? 'caption' : 'body'}
              weight="bold"
              color="onInverse">
              {point ? formatValue(point.c) : MISSING_VALUE}
            </AmountText>
          </View>
        );
      })}
      <AppText variant="caption" color="onInverseMuted" align="center">
        {formatPointDate(timestamp)}
      </AppText>
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  callout: {
    gap: 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.control,
    backgroundColor: colors.inverse,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  swatch: {width: 8, height: 8, borderRadius: RADIUS.pill},
  name: {flexGrow: 1},
}));
