import {memo, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {useFormatter} from '../../context/FormatterContext';
import {
  createProjection,
  getValueDomain,
  getValueTicks,
  type Resolution,
  sampleSeries,
} from '../../domain/chart/geometry';
import {getTimeTicks} from '../../domain/chart/timeTicks';
import type {ChartStyle} from '../../store/settingsSlice';
import {defineStyles, SPACING, TEXT_VARIANTS} from '../../theme';
import {estimateTextWidth} from '../AmountText';
import {AppText} from '../AppText';
import {ChartAxes, TIME_AXIS_HEIGHT} from './ChartAxes';
import {ChartPlot} from './ChartPlot';
import {ChartScrubber} from './ChartScrubber';
import type {ChartLine} from './types';
import {useChartDates} from './useChartDates';

/** Plot width for each bucket; a bucket draws up to two points. */
const BUCKET_WIDTHS: Record<ChartStyle, number> = {line: 2, dot: 5};

/** Room for the end marker of a chart without axes. */
const END_MARGIN = 6;

interface ChartProps {
  /** The scrubber follows the first line. Keep the array's identity stable. */
  lines: readonly ChartLine[];
  /** Formats the callout and the spoken summary. Keep its identity stable. */
  formatValue: (value: number) => string;
  height: number;
  resolution?: Resolution;
  chartStyle?: ChartStyle;
  hasAxes?: boolean;
  /** Follows each y-axis label, such as `%`. */
  tickSuffix?: string;
}

function PlottedChart({
  lines,
  formatValue,
  height,
  width,
  resolution = 'daily',
  chartStyle = 'line',
  hasAxes = true,
  tickSuffix = '',
}: ChartProps & {width: number}) {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();
  const {formatPointDate} = useChartDates(resolution);

  const layout = useMemo(() => {
    const bucketCount = Math.floor(width / BUCKET_WIDTHS[chartStyle]);
    const samples = lines.map(({series}) => sampleSeries(series, bucketCount));
    const plotHeight = hasAxes ? height - TIME_AXIS_HEIGHT : height;
    const {values, decimals} = getValueTicks(
      getValueDomain(samples),
      plotHeight,
    );
    const valueTicks = (hasAxes ? values : []).map(value => ({
      value,
      label: formatNumber(value, {decimals}) + tickSuffix,
    }));
    const labelWidths = valueTicks.map(
      ({label}) =>
        estimateTextWidth(label) * TEXT_VARIANTS.caption.fontSize + SPACING.md,
    );
    const size = {
      width: Math.floor(width - Math.max(END_MARGIN, ...labelWidths)),
      height: plotHeight,
    };
    const projection = createProjection(samples, resolution, size);
    const timeTicks = hasAxes
      ? getTimeTicks(lines[0].series, resolution, projection, size.width)
      : [];
    return {samples, size, projection, valueTicks, timeTicks};
  }, [
    chartStyle,
    formatNumber,
    hasAxes,
    height,
    lines,
    resolution,
    tickSuffix,
    width,
  ]);

  const {series, minIndex, maxIndex} = layout.samples[0];
  const last = series[series.length - 1];
  const summary = t('chart.summary', {
    name: lines[0].name,
    startDate: formatPointDate(series[0].t),
    endDate: formatPointDate(last.t),
    first: formatValue(series[0].c),
    last: formatValue(last.c),
    low: formatValue(series[minIndex].c),
    high: formatValue(series[maxIndex].c),
  });

  return (
    <View accessible role="img" aria-label={summary} style={{height}}>
      <ChartAxes {...layout} resolution={resolution} />
      <ChartPlot {...layout} lines={lines} chartStyle={chartStyle} />
      <ChartScrubber
        {...layout}
        lines={lines}
        resolution={resolution}
        chartWidth={width}
        formatValue={formatValue}
      />
    </View>
  );
}

/** The app's one chart: one or more lines, with axes and a scrubber. */
export const Chart = memo(function ChartView(props: ChartProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const estimatedWidth = useWindowDimensions().width - 2 * SPACING.lg;
  const [measuredWidth, setMeasuredWidth] = useState<number>();
  const lines = useMemo(
    () => props.lines.filter(({series}) => series.length > 0),
    [props.lines],
  );

  return (
    <View
      style={{height: props.height}}
      // A hidden screen reports a width of 0.
      onLayout={event =>
        setMeasuredWidth(event.nativeEvent.layout.width || undefined)
      }>
      {lines.length > 0 ? (
        <PlottedChart
          {...props}
          lines={lines}
          width={measuredWidth ?? estimatedWidth}
        />
      ) : (
        <View style={styles.empty}>
          <AppText variant="label" color="secondary">
            {t('chart.empty')}
          </AppText>
        </View>
      )}
    </View>
  );
});

const useStyles = defineStyles(colors => ({
  empty: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
