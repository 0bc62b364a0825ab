import {Text, type TextProps, type TextStyle} from 'react-native';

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
