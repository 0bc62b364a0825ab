import {useState} from 'react';
import {TextInput, type TextInputProps} from 'react-native';

import {
  defineStyles,
  FONTS,
  MAX_FONT_SCALE,
  MIN_TOUCH_TARGET,
  SPACING,
  TEXT_VARIANTS,
  useColors,
  useScheme,
} from '../../theme';
import {estimateTextWidth} from '../AmountText';
import {AppText} from '../AppText';
import {FieldFrame, type FieldProps} from './FieldFrame';

const MIN_FONT_SIZE = 11;

/** Returns the font size at which all digits of `text` fit in `inputWidth`. */
function getFittingFontSize(text: string, inputWidth: number): number {
  const size = (inputWidth - 2 * SPACING.md) / estimateTextWidth(text);
  return Math.min(TEXT_VARIANTS.body.fontSize, Math.max(MIN_FONT_SIZE, size));
}

interface TextFieldProps
  extends
    FieldProps,
    Pick<
      TextInputProps,
      'placeholder' | 'maxLength' | 'multiline' | 'autoFocus'
    > {
  value: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  /** Opens the decimal keypad. */
  isNumeric?: boolean;
  /** A unit or a currency code at the end of the box. */
  suffix?: string;
}

export function TextField({
  label,
  errorMessage,
  hint,
  isDisabled = false,
  style,
  onBlur,
  isNumeric = false,
  suffix,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const scheme = useScheme();
  const [isFocused, setIsFocused] = useState(false);
  const [inputWidth, setInputWidth] = useState(0);
  const fittedStyle = isNumeric &&
    inputWidth > 0 && {
      fontSize: getFittingFontSize(inputProps.value, inputWidth),
    };

  return (
    <FieldFrame {...{label, errorMessage, hint, isDisabled, isFocused, style}}>
      <TextInput
        {...inputProps}
        aria-label={label}
        readOnly={isDisabled}
        inputMode={isNumeric ? 'decimal' : 'text'}
        enterKeyHint={inputProps.multiline ? undefined : 'done'}
        autoCorrect={!isNumeric}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.secondary}
        selectionColor={colors.chartLine}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        onLayout={event => setInputWidth(event.nativeEvent.layout.width)}
        style={[styles.input, isDisabled && styles.disabledInput, fittedStyle]}
      />
      {suffix !== undefined && (
        <AppText
          variant="label"
          color="secondary"
          numberOfLines={1}
          style={styles.suffix}>
          {suffix}
        </AppText>
      )}
    </FieldFrame>
  );
}

const useStyles = defineStyles(colors => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    fontFamily: FONTS.medium,
    fontSize: TEXT_VARIANTS.body.fontSize,
    color: colors.text,
    // The frame draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  disabledInput: {color: colors.secondary},
  suffix: {marginLeft: -SPACING.sm, marginRight: SPACING.md},
}));
