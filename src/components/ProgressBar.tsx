import {type StyleProp, View, type ViewStyle} from 'react-native';

import {defineStyles, RADIUS} from '../theme';

interface ProgressBarProps {
  /** The filled share, from 0 to 1. */
  ratio: number;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the text beside the bar carries its value. */
export function ProgressBar({ratio, style}: ProgressBarProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.track, style]}>
      <View style={[styles.fill, {width: `${ratio * 100}%`}]} />
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  track: {
    height: 4,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  fill: {
    height: '100%',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.chartLine,
  },
}));
