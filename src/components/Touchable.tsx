import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader announces. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a label, and pressed and disabled looks. */
export function Touchable({label, style, ...pressableProps}: TouchableProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...pressableProps}
      style={({pressed}) => [
        pressableProps.disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.45},
});
