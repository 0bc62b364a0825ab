import {type ReactNode, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, ScrollView, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';

import {defineStyles, RADIUS, SPACING} from '../theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {InlineOverlayContext, Overlay} from './Overlay';
import {useFocusedFieldScroll} from './useFocusedFieldScroll';

const ENTRY_OFFSET = 320;
const DISMISS_DISTANCE = 80;
const SLIDE = {duration: 240, easing: Easing.out(Easing.cubic)};

interface SheetProps {
  title: string;
  /** Called for the close button, the backdrop, a swipe down and Android's back. */
  onClose: () => void;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /**
   * A dialog whose answer can close the sheet. On iOS it gets no modal of its own:
   * of two nested modals that unmount together, the outer one stays and blocks touches.
   */
  dialog?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet, open while mounted. */
export function Sheet({title, onClose, footer, dialog, children}: SheetProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {scrollViewRef, contentRef, revealFocusedField} =
    useFocusedFieldScroll();
  const offset = useSharedValue(ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offset.get()}],
  }));

  useEffect(() => {
    offset.set(withTiming(0, SLIDE));
  }, [offset]);

  const dismissGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: event => {
      'worklet';
      offset.set(Math.max(0, event.translationY));
    },
    onDeactivate: event => {
      'worklet';
      offset.set(withTiming(0, SLIDE));
      if (event.translationY > DISMISS_DISTANCE) {
        scheduleOnRN(onClose);
      }
    },
  });

  const safeArea = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, {paddingTop: insets.top + SPACING.xl}]}>
        <Animated.View style={[styles.sheet, safeArea, slideStyle]}>
          <GestureDetector gesture={dismissGesture}>
            <View style={styles.header}>
              <View style={styles.grabber} />
              <View style={styles.titleRow}>
                <AppText role="heading" variant="heading" style={styles.title}>
                  {title}
                </AppText>
                <IconButton icon="close" label={t('close')} onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            ref={scrollViewRef}
            onLayout={revealFocusedField}>
            <View ref={contentRef} collapsable={false} style={styles.content}>
              {children}
            </View>
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
      <InlineOverlayContext value={Platform.OS === 'ios'}>
        {dialog}
      </InlineOverlayContext>
    </Overlay>
  );
}

const useStyles = defineStyles(colors => ({
  container: {flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none'},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  header: {paddingTop: SPACING.sm, paddingBottom: SPACING.xs},
  grabber: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.secondary,
    opacity: 0.35,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  title: {flex: 1},
  content: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg},
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
}));
