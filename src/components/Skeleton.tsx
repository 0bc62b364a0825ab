import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import type {DimensionValue, StyleProp, ViewStyle} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import {defineStyles, RADIUS} from '../theme';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  style?: StyleProp<ViewStyle>;
}

/** A pulsing placeholder with the size of the content that it stands for. */
export function Skeleton({height, width = '100%', style}: SkeletonProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, {duration: 800}), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.skeleton, {width, height}, style, pulseStyle]}
    />
  );
}

const useStyles = defineStyles(colors => ({
  skeleton: {borderRadius: RADIUS.control, backgroundColor: colors.border},
}));
