import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {MIN_TOUCH_TARGET, SPACING} from '../theme';
import {AppText} from './AppText';

interface SectionHeaderProps {
  title: string;
  trailing?: ReactNode;
}

/** An uppercase title. Its height includes the gaps to the cards around it. */
export function SectionHeader({title, trailing}: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="caption"
        weight="semibold"
        color="secondary"
        style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_TARGET,
    marginTop: SPACING.sm,
    marginBottom: -SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  title: {flex: 1, textTransform: 'uppercase', letterSpacing: 0.6},
});
