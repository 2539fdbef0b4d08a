import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useCloseOnBrowserBack } from '../../hooks/useCloseOnBrowserBack';
import { useTheme } from '../../theme/ThemeContext';
import { useReducedMotion } from '../../theme/motion';

interface ModalOverlayProps {
  label: string;
  position: 'center' | 'flex-end';
  onClose: () => void;
  children: ReactNode;
}

/** Dims the screen. A tap outside, Escape and the back buttons of Android and browsers call `onClose`. */
export function ModalOverlay({ label, position, onClose, children }: ModalOverlayProps): ReactNode {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  useCloseOnBrowserBack(onClose);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={label}
      onRequestClose={onClose}
    >
      <View
        onAccessibilityEscape={onClose}
        style={[styles.overlay, { justifyContent: position, backgroundColor: colors.scrim }]}
      >
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.backdrop} />
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, alignItems: 'center' },
  backdrop: { position: 'absolute', inset: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
