import {Fragment} from 'react';
import {View} from 'react-native';

import type {
  PlotSize,
  Projection,
  Resolution,
} from '../../domain/chart/geometry';
import type {TimeTick} from '../../domain/chart/timeTicks';
import {defineStyles, TEXT_VARIANTS} from '../../theme';
import {AppText} from '../AppText';
import {useChartDates} from './useChartDates';

export const TIME_AXIS_HEIGHT = 22;

const TIME_LABEL_WIDTH = 64;
const LABEL_HEIGHT = TEXT_VARIANTS.caption.lineHeight;

interface ChartAxesProps {
  size: PlotSize;
  projection: Projection;
  resolution: Resolution;
  valueTicks: {value: number; label: string}[];
  timeTicks: TimeTick[];
}

export function ChartAxes({
  size,
  projection,
  resolution,
  valueTicks,
  timeTicks,
}: ChartAxesProps) {
  const styles = useStyles();
  const {formatTick} = useChartDates(resolution);
  const labelProps = {
    variant: 'caption',
    color: 'secondary',
    allowFontScaling: false,
  } as const;

  return (
    <>
      {valueTicks.map(({value, label}) => {
        const y = Math.round(projection.getY(value));
        return (
          <Fragment key={value}>
            <View style={[styles.gridLine, {top: y, width: size.width}]} />
            <AppText
              {...labelProps}
              style={[styles.valueLabel, {top: y - LABEL_HEIGHT / 2}]}>
              {label}
            </AppText>
          </Fragment>
        );
      })}
      {timeTicks.map(({x, timestamp, style}) => (
        <AppText
          {...labelProps}
          key={timestamp}
          style={[styles.timeLabel, {left: x - TIME_LABEL_WIDTH / 2}]}>
          {formatTick(timestamp, style)}
        </AppText>
      ))}
    </>
  );
}

const useStyles = defineStyles(colors => ({
  gridLine: {position: 'absolute', height: 1, backgroundColor: colors.border},
  valueLabel: {position: 'absolute', right: 0, fontVariant: ['tabular-nums']},
  timeLabel: {
    position: 'absolute',
    bottom: 0,
    width: TIME_LABEL_WIDTH,
    textAlign: 'center',
  },
}));
