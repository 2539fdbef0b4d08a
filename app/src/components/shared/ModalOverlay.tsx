import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useCloseOnBrowserBack } from '../../hooks/useCloseOnBrowserBack';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useIsScreenBlurred } from '../../hooks/useIsScreenBlurred';
import { useTheme } from '../../theme/ThemeContext';
import { useReducedMotion } from '../../theme/motion';

interface ModalOverlayProps {
  label: string;
  position: 'center' | 'flex-end';
  onClose: () => void;
  children: ReactNode;
}

/** Dims the screen. A tap outside, Escape and the back buttons of Android and browsers call `onClose`. */
export function ModalOverlay(props: ModalOverlayProps): ReactNode {
  // A modal is above every screen, including one that a notification or a link has opened since.
  return useIsScreenBlurred() ? null : <VisibleModal {...props} />;
}

function VisibleModal({ label, position, onClose, children }: ModalOverlayProps): ReactNode {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  // The blur of the iOS app switcher covers only the view below a modal.
  const opacity = useIsAppActive() ? 1 : 0;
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
      {/* A collapsable view is inserted when its opacity changes, which takes the focus from an input inside it. */}
      <View
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={[styles.overlay, { justifyContent: position, backgroundColor: colors.scrim, opacity }]}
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
