import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {SPACING, type TextVariant} from '../theme';
import {AmountText, getSignColor} from './AmountText';
import {AppText} from './AppText';

interface ChangeLabelProps {
  /** Only the sign is used. Zero and undefined have no arrow. */
  change: number | undefined;
  /** The formatted size of the change, without a sign. */
  text: string;
  suffix?: string;
  variant?: TextVariant;
  testID?: string;
}

/** Shows a change such as "▲ $36.20 (0.87%) today". */
export function ChangeLabel({
  change,
  text,
  suffix,
  variant = 'body',
  testID,
}: ChangeLabelProps) {
  const {t} = useTranslation();
  // A change that rounds to zero has no direction.
  const sign = change && /[1-9]/.test(text) ? Math.sign(change) : 0;
  const arrow = sign > 0 ? '▲' : '▼';
  const direction = sign > 0 ? 'direction.up' : 'direction.down';

  return (
    <View style={styles.row}>
      <AmountText
        variant={variant}
        color={getSignColor(sign)}
        maxWidthRatio={0.68}
        testID={testID}
        aria-label={sign ? t(direction, {amount: text}) : text}>
        {sign ? `${arrow} ${text}` : text}
      </AmountText>
      {suffix !== undefined && (
        <AppText variant="label" color="secondary">
          {suffix}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
});
