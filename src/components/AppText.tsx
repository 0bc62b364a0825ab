import {Platform, Text, type TextProps, type TextStyle} from 'react-native';

import {
  type ColorName,
  FONTS,
  type FontWeight,
  MAX_FONT_SCALE,
  TEXT_VARIANTS,
  type TextVariant,
  useColors,
} from '../theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

/** Inter's own line height, in em. */
const NATURAL_LINE_HEIGHT = 1.21;

/**
 * On iOS, a shrinkable text with a fixed line height drops to 4 pt when pixel
 * rounding makes its frame slightly shorter. Padding gives the same height.
 */
function getShrinkableStyle(variant: TextVariant): TextStyle {
  const {fontSize, lineHeight} = TEXT_VARIANTS[variant];
  const leading = Math.max(0, lineHeight - fontSize * NATURAL_LINE_HEIGHT);
  return {lineHeight: undefined, paddingVertical: leading / 2};
}

export function AppText({
  variant = 'body',
  weight,
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  const {weight: defaultWeight, ...metrics} = TEXT_VARIANTS[variant];
  const textStyle: TextStyle = {
    ...metrics,
    ...(Platform.OS === 'ios' &&
      textProps.adjustsFontSizeToFit &&
      getShrinkableStyle(variant)),
    fontFamily: FONTS[weight ?? defaultWeight],
    color: colors[color],
    textAlign: align,
  };

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[textStyle, style]}
    />
  );
}
