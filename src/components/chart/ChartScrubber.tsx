import {useMemo, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';

import {useServices} from '../../context/ServicesContext';
import type {
  PlotSize,
  Projection,
  Resolution,
  SampledSeries,
} from '../../domain/chart/geometry';
import {createScrubStops} from '../../domain/chart/scrubStops';
import {defineStyles, RADIUS, useColors} from '../../theme';
import {HEADER_HEIGHT} from '../Screen';
import {ChartCallout} from './ChartCallout';
import type {ChartLine} from './types';

const MARKER_SIZE = 14;
const FINGER_CLEARANCE = 28;

interface ChartScrubberProps {
  lines: readonly ChartLine[];
  samples: SampledSeries[];
  size: PlotSize;
  projection: Projection;
  resolution: Resolution;
  chartWidth: number;
  formatValue: (value: number) => string;
}

/** Moves the cursor on the UI thread; only this layer renders during a scrub. */
export function ChartScrubber({
  lines,
  samples,
  size,
  projection,
  resolution,
  chartWidth,
  formatValue,
}: ChartScrubberProps) {
  const styles = useStyles();
  const colors = useColors();
  const {haptics} = useServices();
  const window = useWindowDimensions();
  // In portrait, the header clips whatever rises above the scrolling content.
  const windowTopLimit =
    useSafeAreaInsets().top +
    (window.width > window.height ? 0 : HEADER_HEIGHT);
  const stops = useMemo(
    () => createScrubStops(samples[0], resolution, projection, size.width),
    [projection, resolution, samples, size.width],
  );

  const [activeIndex, setActiveIndex] = useState<number | null>(null);
  const cursor = useSharedValue({index: -1, x: 0, y: 0, fingerY: 0, minY: 0});
  const calloutSize = useSharedValue({width: 0, height: 0});

  function playStartHaptic() {
    haptics.playEffect('selection');
  }

  function moveCursor(event: {x: number; y: number; absoluteY: number}) {
    'worklet';
    const stop = stops[clamp(Math.round(event.x), 0, stops.length - 1)];
    if (stop.index !== cursor.get().index) {
      scheduleOnRN(setActiveIndex, stop.index);
    }
    const chartTop = event.absoluteY - event.y;
    cursor.set({...stop, fingerY: event.y, minY: windowTopLimit - chartTop});
  }

  const gesture = usePanGesture({
    testID: 'chart-scrub',
    activeOffsetX: [-6, 6],
    failOffsetY: [-12, 12],
    onActivate: event => {
      'worklet';
      scheduleOnRN(playStartHaptic);
      moveCursor(event);
    },
    onUpdate: moveCursor,
    onDeactivate: () => {
      'worklet';
      cursor.set({...cursor.get(), index: -1});
      scheduleOnRN(setActiveIndex, null);
    },
  });

  const ruleStyle = useAnimatedStyle(() => ({
    transform: [{translateX: cursor.get().x}],
  }));
  const markerStyle = useAnimatedStyle(() => ({
    transform: [{translateX: cursor.get().x}, {translateY: cursor.get().y}],
  }));
  const calloutStyle = useAnimatedStyle(() => {
    const {x, y, fingerY, minY} = cursor.get();
    const {width, height} = calloutSize.get();
    const bottom = Math.min(
      height,
      fingerY - FINGER_CLEARANCE,
      y - MARKER_SIZE,
    );
    return {
      transform: [
        {translateX: clamp(x - width / 2, 0, chartWidth - width)},
        {translateY: Math.max(bottom - height, minY)},
      ],
    };
  });

  const activePoint =
    activeIndex === null ? null : lines[0].series[activeIndex];
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {activePoint && (
          <>
            <Animated.View
              style={[styles.rule, {height: size.height}, ruleStyle]}
            />
            <Animated.View
              style={[
                styles.marker,
                {backgroundColor: colors[lines[0].color]},
                markerStyle,
              ]}
            />
            <Animated.View
              onLayout={({nativeEvent: {layout}}) =>
                calloutSize.set({width: layout.width, height: layout.height})
              }
              style={[styles.callout, calloutStyle]}>
              <ChartCallout
                lines={lines}
                timestamp={activePoint.t}
                resolution={resolution}
                formatValue={formatValue}
              />
            </Animated.View>
          </>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = defineStyles(colors => ({
  rule: {
    position: 'absolute',
    left: -0.5,
    width: 1,
    backgroundColor: colors.secondary,
  },
  marker: {
    position: 'absolute',
    top: -MARKER_SIZE / 2,
    left: -MARKER_SIZE / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: RADIUS.pill,
  },
  callout: {position: 'absolute', top: 0, left: 0},
}));
