import type {ReactNode} from 'react';
import {Modal, Pressable, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';

import {defineStyles} from '../theme';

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
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = defineStyles(colors => ({
  backdrop: {flex: 1, backgroundColor: colors.backdrop},
}));
