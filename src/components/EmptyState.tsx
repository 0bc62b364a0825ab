import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../theme';
import {AppText} from './AppText';
import type {IconName} from './Icon';
import {IconBadge} from './IconBadge';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** Fits inside a card or in place of a chart. */
  isCompact?: boolean;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  isCompact = false,
  children,
}: EmptyStateProps) {
  return (
    <View style={[styles.container, !isCompact && styles.spacious]}>
      <IconBadge name={icon} size={isCompact ? 48 : 104} />
      <AppText
        role="heading"
        variant={isCompact ? 'body' : 'heading'}
        weight="semibold"
        align="center"
        style={isCompact ? styles.compactTitle : styles.title}>
        {title}
      </AppText>
      <AppText
        variant={isCompact ? 'label' : 'body'}
        color="secondary"
        align="center"
        style={styles.message}>
        {message}
      </AppText>
      {children && (
        <View style={[styles.actions, !isCompact && styles.wideActions]}>
          {children}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
  },
  spacious: {paddingVertical: SPACING.xxl},
  title: {marginTop: SPACING.xl, marginBottom: SPACING.xs},
  compactTitle: {marginTop: SPACING.md},
  message: {maxWidth: 320, marginTop: SPACING.xs},
  actions: {gap: SPACING.sm, marginTop: SPACING.md},
  wideActions: {minWidth: 220, marginTop: SPACING.xl},
});
