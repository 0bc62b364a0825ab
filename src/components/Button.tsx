import {ActivityIndicator, type StyleProp, type ViewStyle} from 'react-native';

import {
  type ColorName,
  defineStyles,
  MIN_TOUCH_TARGET,
  RADIUS,
  SPACING,
  useColors,
} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'link';

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onButton',
  secondary: 'text',
  destructive: 'loss',
  link: 'primary',
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = variant === 'link',
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const color = LABEL_COLORS[variant];

  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        isCompact && styles.compact,
        styles[variant],
        style,
      ]}>
      {isBusy ? (
        <ActivityIndicator color={colors[color]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <AppText
        variant={isCompact ? 'label' : 'body'}
        weight="semibold"
        color={color}
        align="center"
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = defineStyles(colors => ({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  compact: {minHeight: MIN_TOUCH_TARGET, paddingHorizontal: SPACING.lg},
  label: {flexShrink: 1},
  primary: {backgroundColor: colors.button},
  secondary: {backgroundColor: colors.input},
  destructive: {backgroundColor: colors.lossTint},
  link: {minWidth: MIN_TOUCH_TARGET, paddingHorizontal: 0},
}));
