import {Keyboard, StyleSheet} from 'react-native';

import {MIN_TOUCH_TARGET, SPACING} from '../../theme';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';
import {Touchable} from '../Touchable';
import {FieldFrame, type FieldProps} from './FieldFrame';

interface PickerFieldProps extends FieldProps {
  text: string;
  icon: IconName;
  onPress: () => void;
}

/** A field that shows its value and opens a picker. */
export function PickerField({
  text,
  icon,
  onPress,
  ...frameProps
}: PickerFieldProps) {
  const {label, isDisabled} = frameProps;

  return (
    <FieldFrame {...frameProps}>
      <Touchable
        label={`${label}, ${text}`}
        disabled={isDisabled}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={styles.button}>
        <AppText
          weight="medium"
          color={isDisabled ? 'secondary' : 'text'}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.text}>
          {text}
        </AppText>
        <Icon name={isDisabled ? 'lock-outline' : icon} size={18} />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    // A locked field still shows a record, so it keeps its contrast.
    opacity: 1,
  },
  text: {flex: 1},
});
