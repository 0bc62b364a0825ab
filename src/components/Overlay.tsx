import {createContext, type ReactNode, useContext, useEffect} from 'react';
import {Keyboard, Modal, Pressable, StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';

import {defineStyles} from '../theme';

/** True makes an overlay cover its parent view instead of presenting a modal. */
export const InlineOverlayContext = createContext(false);

interface OverlayProps {
  label: string;
  /** Called for a tap on the backdrop and for Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * A dimmed layer above the app, open while mounted. iOS presents one modal per
 * parent, so an overlay that opens from another must be rendered inside it.
 */
export function Overlay({label, onClose, children}: OverlayProps) {
  const styles = useStyles();
  const isInline = useContext(InlineOverlayContext);

  useEffect(() => {
    if (isInline) {
      Keyboard.dismiss();
    }
  }, [isInline]);

  const content = (
    <>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </>
  );

  if (isInline) {
    return (
      <View
        aria-modal
        onAccessibilityEscape={onClose}
        style={[StyleSheet.absoluteFill, styles.backdrop]}>
        {content}
      </View>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}>
      <GestureHandlerRootView
        style={styles.backdrop}
        onAccessibilityEscape={onClose}>
        {content}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = defineStyles(colors => ({
  backdrop: {flex: 1, backgroundColor: colors.backdrop},
}));
