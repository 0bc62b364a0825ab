import {memo} from 'react';
import {View} from 'react-native';
import Svg from 'react-native-svg';

import {
  createProjection,
  projectPoints,
  sampleSeries,
} from '../../domain/chart/geometry';
import type {Series} from '../../domain/series';
import {type ColorName, useColors} from '../../theme';
import {SeriesPath} from './SeriesPath';

const BUCKET_WIDTH = 5;

interface SparklineProps {
  /** With fewer than two points, only the space is reserved. */
  series: Series | undefined;
  color: ColorName;
  width: number;
  height: number;
  hasFill?: boolean;
}

/** A decorative line with no axes and no scrubber. */
export const Sparkline = memo(function SparklineView({
  series,
  color,
  width,
  height,
  hasFill = false,
}: SparklineProps) {
  const colors = useColors();
  const size = {width, height};
  if (!series || series.length < 2) {
    return <View style={size} />;
  }
  const sample = sampleSeries(series, Math.floor(width / BUCKET_WIDTH));
  const projection = createProjection([sample], 'intraday', size);

  return (
    <View aria-hidden style={size}>
      <Svg {...size}>
        <SeriesPath
          points={projectPoints(sample, projection)}
          color={colors[color]}
          strokeWidth={1.5}
          baselineY={hasFill ? height : undefined}
        />
      </Svg>
    </View>
  );
});
