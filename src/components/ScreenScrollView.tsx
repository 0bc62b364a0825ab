import type {ReactElement} from 'react';
import {
  RefreshControl,
  type RefreshControlProps,
  type ScrollViewProps,
  StyleSheet,
} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';

import {useRefresh} from '../hooks/useRefresh';
import {SPACING, useColors} from '../theme';

/** The padding of scrolling content. Lists use it as `contentContainerStyle`. */
export const CONTENT_PADDING = {
  paddingHorizontal: SPACING.lg,
  paddingBottom: SPACING.xl,
} as const;

/** Returns the pull-to-refresh control for a list of market data. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const colors = useColors();
  const {isRefreshing, refreshData} = useRefresh();
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshData}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}

interface ScreenScrollViewProps extends ScrollViewProps {
  isRefreshable?: boolean;
  /** The space that stays free between the focused field and the keyboard. */
  bottomOffset?: number;
}

/** The padded, scrolling body of a screen. It keeps the focused field visible. */
export function ScreenScrollView({
  isRefreshable = false,
  bottomOffset = 56,
  contentContainerStyle,
  ...scrollViewProps
}: ScreenScrollViewProps) {
  const refreshControl = useRefreshControl();
  return (
    <KeyboardAwareScrollView
      bottomOffset={bottomOffset}
      keyboardShouldPersistTaps="handled"
      refreshControl={isRefreshable ? refreshControl : undefined}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, ...CONTENT_PADDING},
});
