import {StyleSheet} from 'react-native';
import Svg, {Circle, G, Path} from 'react-native-svg';

import {
  createDotsPath,
  type PlotSize,
  type Projection,
  projectPoints,
  type SampledSeries,
} from '../../domain/chart/geometry';
import type {ChartStyle} from '../../store/settingsSlice';
import {useColors} from '../../theme';
import {SeriesPath} from './SeriesPath';
import type {ChartLine} from './types';

const MARKER_RADIUS = 4;

interface ChartPlotProps {
  lines: readonly ChartLine[];
  samples: SampledSeries[];
  size: PlotSize;
  projection: Projection;
  chartStyle: ChartStyle;
}

export function ChartPlot({
  lines,
  samples,
  size,
  projection,
  chartStyle,
}: ChartPlotProps) {
  const colors = useColors();

  const layers = lines.map(({name, color}, lineIndex) => {
    const points = projectPoints(samples[lineIndex], projection);
    const [endX, endY] = points[points.length - 1];
    return (
      <G key={name} transform={`translate(${MARKER_RADIUS})`}>
        {chartStyle === 'dot' ? (
          <Path
            testID="chart-dots"
            d={createDotsPath(points)}
            stroke={colors[color]}
            strokeWidth={points.length > 60 ? 3.5 : 5}
            strokeLinecap="round"
          />
        ) : (
          <SeriesPath
            points={points}
            color={colors[color]}
            strokeWidth={points.length > 200 ? 1.6 : 2}
            baselineY={lines.length === 1 ? size.height : undefined}
          />
        )}
        <Circle cx={endX} cy={endY} r={MARKER_RADIUS} fill={colors[color]} />
      </G>
    );
  });

  return (
    <Svg
      width={size.width + 2 * MARKER_RADIUS}
      height={size.height}
      style={styles.plot}>
      {/* The first line is drawn last, on top of the others. */}
      {layers.reverse()}
    </Svg>
  );
}

const styles = StyleSheet.create({
  plot: {position: 'absolute', left: -MARKER_RADIUS},
});
