import {View} from 'react-native';

import {defineStyles, MIN_TOUCH_TARGET, RADIUS, SPACING} from '../../theme';
import {AppText} from '../AppText';
import {Touchable} from '../Touchable';
import type {FieldProps} from './FieldFrame';

interface SwitchFieldProps extends Omit<FieldProps, 'errorMessage'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch whose whole row is the touch target. */
export function SwitchField({
  label,
  hint,
  isDisabled,
  style,
  value,
  onChange,
}: SwitchFieldProps) {
  const styles = useStyles();

  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={[styles.row, style]}>
      <View style={styles.texts}>
        <AppText weight="medium">{label}</AppText>
        {hint !== undefined && (
          <AppText variant="caption" color="secondary">
            {hint}
          </AppText>
        )}
      </View>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={[styles.thumb, value && styles.checkedThumb]} />
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles(colors => ({
  row: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  texts: {flex: 1},
  track: {
    width: 48,
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.input,
  },
  checkedTrack: {backgroundColor: colors.button},
  thumb: {
    width: 20,
    height: 20,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.secondary,
  },
  checkedThumb: {alignSelf: 'flex-end', backgroundColor: colors.onButton},
}));
