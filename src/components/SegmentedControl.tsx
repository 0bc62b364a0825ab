import {type StyleProp, View, type ViewStyle} from 'react-native';

import {defineStyles, MIN_TOUCH_TARGET, RADIUS, SPACING} from '../theme';
import {AppText} from './AppText';
import type {Choice} from './ChipGroup';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

export interface Segment<T> extends Choice<T> {
  /** Shown in place of the label, which is then only announced. */
  icon?: IconName;
}

interface SegmentedControlProps<T> {
  label: string;
  segments: readonly Segment<T>[];
  value: T;
  onChange: (value: T) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<T extends string>({
  label,
  segments,
  value,
  onChange,
  style,
}: SegmentedControlProps<T>) {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={[styles.control, style]}>
      <View style={styles.track} />
      {segments.map(segment => {
        const isSelected = segment.value === value;
        const color = isSelected ? 'text' : 'secondary';
        return (
          <Touchable
            key={segment.value}
            role="radio"
            label={segment.label}
            aria-checked={isSelected}
            onPress={() => onChange(segment.value)}
            style={segment.icon ? styles.iconTarget : styles.textTarget}>
            <View style={[styles.segment, isSelected && styles.selected]}>
              {segment.icon ? (
                <Icon name={segment.icon} size={18} color={color} />
              ) : (
                <AppText
                  variant="label"
                  weight="semibold"
                  color={color}
                  numberOfLines={1}
                  adjustsFontSizeToFit>
                  {segment.label}
                </AppText>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const TRACK_INSET = 2;

const useStyles = defineStyles(colors => ({
  control: {flexDirection: 'row', height: MIN_TOUCH_TARGET},
  // The track is drawn smaller than the touch targets on top of it.
  track: {
    position: 'absolute',
    top: SPACING.xs,
    bottom: SPACING.xs,
    left: 0,
    right: 0,
    borderRadius: RADIUS.control,
    backgroundColor: colors.input,
  },
  iconTarget: {width: MIN_TOUCH_TARGET},
  textTarget: {flex: 1},
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: TRACK_INSET,
    marginVertical: SPACING.xs + TRACK_INSET,
    borderRadius: RADIUS.control - TRACK_INSET,
  },
  selected: {
    backgroundColor: colors.thumb,
    boxShadow: `0 1px 2px ${colors.shadow}`,
  },
}));
