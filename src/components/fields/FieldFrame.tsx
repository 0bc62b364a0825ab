import type {ReactNode} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';

import {defineStyles, RADIUS, SPACING} from '../../theme';
import {AppText} from '../AppText';
import {useAnnouncement} from '../useAnnouncement';

export interface FieldProps {
  label: string;
  errorMessage?: string;
  /** Shown below the field when there is no error. */
  hint?: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface FieldFrameProps extends FieldProps {
  isFocused?: boolean;
  children: ReactNode;
}

/** The label, box and message that every field shares. */
export function FieldFrame({
  label,
  errorMessage,
  hint,
  isDisabled = false,
  isFocused = false,
  style,
  children,
}: FieldFrameProps) {
  const styles = useStyles();
  const hasError = errorMessage !== undefined;
  useAnnouncement(errorMessage && `${label}, ${errorMessage}`);

  return (
    <View style={[styles.field, style]}>
      <AppText variant="caption" weight="medium" color="secondary" aria-hidden>
        {label}
      </AppText>
      <View
        style={[
          styles.box,
          isDisabled && styles.disabled,
          isFocused && styles.focused,
          hasError && styles.invalid,
        ]}>
        {children}
      </View>
      {(hasError || hint !== undefined) && (
        <AppText
          role={hasError ? 'alert' : undefined}
          variant="caption"
          color={hasError ? 'loss' : 'secondary'}>
          {errorMessage ?? hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  field: {gap: SPACING.xs},
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1.5,
    borderColor: colors.input,
    borderRadius: RADIUS.control,
    backgroundColor: colors.input,
  },
  disabled: {backgroundColor: colors.transparent},
  focused: {borderColor: colors.chartLine},
  invalid: {borderColor: colors.loss},
}));
