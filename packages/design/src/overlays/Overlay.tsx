import type { ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { ModalToastHost } from './ToastProvider';
import { IsInModalContext } from './usePresence';

interface OverlayProps {
  visible: boolean;
  progress: Animated.Value;
  label?: string;
  onClose: () => void;
  keyboardVerticalOffset?: number;
  children: ReactNode;
}

/** The modal window, scrim and keyboard avoidance shared by `Sheet` and `Dialog`. */
export function Overlay({
  visible,
  progress,
  label,
  onClose,
  keyboardVerticalOffset,
  children,
}: OverlayProps) {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      aria-label={label}
      onRequestClose={onClose}
    >
      <View onAccessibilityEscape={onClose} style={[styles.fill, !visible && styles.closing]}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, { opacity: progress }]}>
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={styles.backdrop}
          />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={keyboardVerticalOffset}
          style={styles.content}
        >
          <IsInModalContext value>{children}</IsInModalContext>
        </KeyboardAvoidingView>
        {visible && <ModalToastHost />}
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  // A second tap on the confirming button during the exit animation must not repeat the action.
  closing: { pointerEvents: 'box-only' },
  // The backdrop can receive the modal's initial focus, which must not draw an outline.
  backdrop: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  scrim: { backgroundColor: colors.scrim },
  content: { flex: 1, pointerEvents: 'box-none' },
}));
