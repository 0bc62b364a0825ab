import {StyleSheet, useWindowDimensions} from 'react-native';

import {useFormatter} from '../context/FormatterContext';
import {MISSING_VALUE} from '../domain/formatting/numberFormatter';
import {type ColorName, SPACING, TEXT_VARIANTS} from '../theme';
import {estimateTextWidth} from './AmountText';
import {AppText} from './AppText';

const FRACTION_SCALE = 0.68;

interface HeroAmountProps {
  /** A formatted amount. Its decimals, and what follows them, are muted. */
  text: string;
  /** The part of the window's width that padding and neighbours take. */
  reservedWidth?: number;
  color?: ColorName;
  fractionColor?: ColorName;
  testID?: string;
}

/** The one large number of a screen. It shrinks to fit on one line. */
export function HeroAmount({
  text,
  reservedWidth = 2 * SPACING.lg,
  color = 'text',
  fractionColor = 'secondary',
  testID,
}: HeroAmountProps) {
  const {width} = useWindowDimensions();
  const {decimalSeparator} = useFormatter();
  const separatorIndex = text.lastIndexOf(decimalSeparator);
  const whole = separatorIndex < 0 ? text : text.slice(0, separatorIndex);
  const fraction = text.slice(whole.length);
  const textWidth =
    estimateTextWidth(whole) + estimateTextWidth(fraction) * FRACTION_SCALE;
  const fontSize = Math.min(
    TEXT_VARIANTS.hero.fontSize,
    (width - reservedWidth) / textWidth,
  );

  return (
    <AppText
      variant="hero"
      color={text === MISSING_VALUE ? fractionColor : color}
      numberOfLines={1}
      allowFontScaling={false}
      testID={testID}
      style={[styles.amount, {fontSize}]}>
      {whole}
      <AppText
        variant="hero"
        color={fractionColor}
        allowFontScaling={false}
        style={{fontSize: fontSize * FRACTION_SCALE}}>
        {fraction}
      </AppText>
    </AppText>
  );
}

const styles = StyleSheet.create({
  // The muted decimals would otherwise make the line taller than its line height.
  amount: {
    fontVariant: ['tabular-nums'],
    height: TEXT_VARIANTS.hero.lineHeight,
  },
});
