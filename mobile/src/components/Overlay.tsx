import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { colors } from '../lib/theme';

export interface OverlayProps extends PropsWithChildren {
  visible: boolean;
  title: string;
  onClose: () => void;
}

/** The scrim under a dialog or sheet. It keeps focus inside, and closes on Back, Escape or a tap outside. */
export function Overlay({ visible, title, onClose, children }: OverlayProps): ReactElement | null {
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <Pressable accessible={false} tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ scrim: { flex: 1, backgroundColor: colors.scrim } });
