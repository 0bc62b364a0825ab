import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import {isQuoteFresh, type Quote} from '../domain/quote';
import {useClock} from '../hooks/useClock';
import {defineStyles, RADIUS} from '../theme';

const PULSE_DURATION_MS = 1200;

export function useIsQuoteFresh(quote: Quote | undefined): boolean {
  return useClock(now => quote !== undefined && isQuoteFresh(quote, now));
}

interface HeartbeatDotProps {
  quote: Quote | undefined;
}

/** Pulses on each fresh quote, and turns grey when the quote is stale. */
export function HeartbeatDot({quote}: HeartbeatDotProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isFresh = useIsQuoteFresh(quote);
  const timestamp = quote?.ts;
  const progress = useSharedValue(1);

  useEffect(() => {
    if (isFresh) {
      progress.set(
        withSequence(
          withTiming(0, {duration: 0}),
          withTiming(1, {duration: PULSE_DURATION_MS}),
        ),
      );
    }
  }, [isFresh, progress, timestamp]);

  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 0.6 * (1 - progress.get()),
    transform: [{scale: 1 + 2 * progress.get()}],
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={t(isFresh ? 'heartbeat.live' : 'heartbeat.stale')}
      style={[styles.halo, isFresh && styles.freshHalo]}>
      <Animated.View style={[styles.dot, styles.freshDot, pulseStyle]} />
      <View style={[styles.dot, isFresh && styles.freshDot]} />
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  halo: {
    width: 16,
    height: 16,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  freshHalo: {backgroundColor: colors.gainTint},
  dot: {
    position: 'absolute',
    width: 8,
    height: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.secondary,
  },
  freshDot: {backgroundColor: colors.gain},
}));
