import type {ReactNode} from 'react';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {defineStyles, SPACING} from '../theme';

/** Pass it as `bottomOffset`, so that the footer does not cover a focused field. */
export const STICKY_FOOTER_OFFSET = 112;

interface StickyFooterProps {
  children: ReactNode;
}

/** The submit area of a `detail` or `modal` screen. It rides above the keyboard. */
export function StickyFooter({children}: StickyFooterProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{opened: insets.bottom}} style={styles.footer}>
      {children}
    </KeyboardStickyView>
  );
}

const useStyles = defineStyles(colors => ({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
