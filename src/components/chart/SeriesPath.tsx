import {useId} from 'react';
import {Defs, LinearGradient, Path, Stop} from 'react-native-svg';

import {
  createAreaPath,
  createLinePath,
  type Point,
} from '../../domain/chart/geometry';

interface SeriesPathProps {
  points: Point[];
  color: string;
  strokeWidth: number;
  /** When set, a gradient fills the area from the line down to this y. */
  baselineY?: number;
}

/** One line inside an `Svg`. */
export function SeriesPath({
  points,
  color,
  strokeWidth,
  baselineY,
}: SeriesPathProps) {
  const gradientId = useId().replace(/\W/g, '');
  const linePath = createLinePath(points);

  return (
    <>
      {baselineY !== undefined && (
        <>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={color} stopOpacity={0.28} />
              <Stop offset="1" stopColor={color} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path
            d={createAreaPath(linePath, points, baselineY)}
            fill={`url(#${gradientId})`}
          />
        </>
      )}
      <Path
        d={linePath}
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
    </>
  );
}
