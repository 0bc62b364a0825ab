import {Children, isValidElement, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {SPACING} from '../../theme';

/** Below this window width per unit of font scale, two fields would clip. */
const MIN_SIDE_BY_SIDE_WIDTH = 350;

interface FieldRowProps {
  children: ReactNode;
}

/** Puts fields side by side, or stacks them on narrow screens and large text. */
export function FieldRow({children}: FieldRowProps) {
  const {width, fontScale} = useWindowDimensions();
  const isSideBySide = width / fontScale >= MIN_SIDE_BY_SIDE_WIDTH;

  return (
    <View style={[styles.fields, isSideBySide && styles.row]}>
      {Children.toArray(children).map((field, index) => (
        <View
          key={isValidElement(field) ? field.key : index}
          style={isSideBySide && styles.column}>
          {field}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: {gap: SPACING.md},
  row: {flexDirection: 'row'},
  column: {flex: 1},
});
