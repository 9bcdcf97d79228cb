import { useEffect, useRef, type ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AboveKeyboard } from './keyboard';
import { useColors } from './theme';

export interface OverlayProps {
  visible: boolean;
  onClose(): void;
  /** Runs once it has left the screen. iOS presents nothing else, such as a picker, until then. */
  onClosed?: () => void;
  children: ReactNode;
}

/** What sheets and menus stand on. It traps focus, and closes on Escape, Back or a tap outside. */
export function Overlay({
  label,
  visible,
  onClose,
  onClosed,
  dim,
  style,
  children,
}: OverlayProps & { label: string; dim: boolean; style?: StyleProp<ViewStyle> }) {
  const colors = useColors();

  // Android's Modal has no onDismiss, and needs no wait.
  const wasVisible = useRef(visible);
  useEffect(() => {
    if (Platform.OS === 'android' && wasVisible.current && !visible) onClosed?.();
    wasVisible.current = visible;
  });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      aria-label={label}
      visible={visible}
      onRequestClose={onClose}
      onDismiss={onClosed}
    >
      <View
        aria-hidden
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
        style={[StyleSheet.absoluteFill, dim && { backgroundColor: colors.scrim }]}
      />
      <AboveKeyboard onAccessibilityEscape={onClose} style={[styles.stage, style]}>
        {children}
      </AboveKeyboard>
    </Modal>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, pointerEvents: 'box-none' } });
