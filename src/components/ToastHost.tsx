import {useEffect} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useAppDispatch, useAppSelector} from '../hooks/storeHooks';
import {selectToast, toastDismissed} from '../store/toastSlice';
import {defineStyles, RADIUS, SPACING} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {useAnnouncement} from './useAnnouncement';

const DURATION_MS = {success: 2500, error: 6000};

/** Clears the tab bar and a sticky footer. */
const BOTTOM_OFFSET = 84;

/** Shows the message of the latest `toastShown` action. Mount it once. */
export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const toast = useAppSelector(selectToast);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(
      () => dispatch(toastDismissed()),
      DURATION_MS[toast.tone],
    );
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  if (!toast) {
    return null;
  }
  return (
    <View style={[styles.toast, {bottom: insets.bottom + BOTTOM_OFFSET}]}>
      <Icon
        name={toast.tone === 'success' ? 'check-circle' : 'alert-circle'}
        size={20}
        color="onInverse"
      />
      <AppText
        role="status"
        variant="label"
        weight="medium"
        color="onInverse"
        style={styles.message}>
        {toast.message}
      </AppText>
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.inverse,
    pointerEvents: 'none',
  },
  message: {flex: 1},
}));
