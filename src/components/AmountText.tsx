import {StyleSheet, useWindowDimensions} from 'react-native';

import {type ColorName, MAX_FONT_SCALE, TEXT_VARIANTS} from '../theme';
import {AppText, type AppTextProps} from './AppText';

const WIDE_CHARACTER_EM = 0.66;
const NARROW_CHARACTER_EM = 0.3;

/** Estimates the width of `text` in Inter's tabular figures, in em. */
export function estimateTextWidth(text: string): number {
  const narrowCount = text.match(/[.,\s()’]/g)?.length ?? 0;
  return (
    narrowCount * NARROW_CHARACTER_EM +
    (text.length - narrowCount) * WIDE_CHARACTER_EM
  );
}

export function getSignColor(value: number | undefined): ColorName {
  if (!value) {
    return 'secondary';
  }
  return value > 0 ? 'gain' : 'loss';
}

export interface AmountTextProps extends AppTextProps {
  children: string;
  /** The share of the window's width, 0 to 1, into which the text shrinks. */
  maxWidthRatio?: number;
}

/** A figure on one line, in tabular digits. It shrinks; it never wraps or clips. */
export function AmountText({
  children,
  maxWidthRatio = 0.8,
  variant = 'body',
  weight = 'semibold',
  style,
  ...textProps
}: AmountTextProps) {
  const {width, fontScale} = useWindowDimensions();
  const scale = Math.min(fontScale, MAX_FONT_SCALE);
  const fontSize = Math.min(
    TEXT_VARIANTS[variant].fontSize,
    (width * maxWidthRatio) / (estimateTextWidth(children) * scale),
  );

  return (
    <AppText
      numberOfLines={1}
      adjustsFontSizeToFit
      variant={variant}
      weight={weight}
      {...textProps}
      style={[styles.amount, {fontSize}, style]}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  amount: {fontVariant: ['tabular-nums']},
});
