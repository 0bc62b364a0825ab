import {StyleSheet, View} from 'react-native';

import {type ColorName, SPACING} from '../theme';
import {AmountText} from './AmountText';
import {AppText} from './AppText';

interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  /** Marks the closing line of a breakdown. */
  isTotal?: boolean;
  testID?: string;
}

/** One line of a breakdown: a label and its amount. */
export function DetailRow({
  label,
  value,
  valueColor,
  isTotal = false,
  testID,
}: DetailRowProps) {
  return (
    <View style={styles.row} accessible aria-label={`${label}, ${value}`}>
      <AppText
        variant="label"
        weight={isTotal ? 'semibold' : 'regular'}
        color={isTotal ? 'text' : 'secondary'}
        style={styles.label}>
        {label}
      </AppText>
      <AmountText
        variant={isTotal ? 'heading' : 'label'}
        weight={isTotal ? 'bold' : 'semibold'}
        color={valueColor}
        maxWidthRatio={0.45}
        testID={testID}>
        {value}
      </AmountText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  label: {flex: 1},
});
