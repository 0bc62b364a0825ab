import {type RefObject, useRef} from 'react';
import {
  type LayoutChangeEvent,
  Platform,
  type ScrollView,
  TextInput,
  type View,
} from 'react-native';

import {SPACING} from '../theme';

interface FocusedFieldScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
  /** The `onLayout` of the scroll view. */
  revealFocusedField: (event: LayoutChangeEvent) => void;
}

/** Keeps the focused field visible in a shrinking scroll view. Android does so itself. */
export function useFocusedFieldScroll(): FocusedFieldScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function revealFocusedField({nativeEvent: {layout}}: LayoutChangeEvent) {
    if (Platform.OS !== 'ios' || !contentRef.current) {
      return;
    }
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const y = Math.max(0, top + height + SPACING.xl - layout.height);
        scrollViewRef.current?.scrollTo({y, animated: false});
      },
    );
  }

  return {scrollViewRef, contentRef, revealFocusedField};
}
