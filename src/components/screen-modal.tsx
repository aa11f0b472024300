import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Modal, type ModalProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

/**
 * An edge-to-edge Modal that shows only while its screen has focus. On iOS it would otherwise
 * cover a screen that a notification or a link opens.
 */
export function ScreenModal({ visible = true, children, ...modalProps }: ModalProps): ReactNode {
  const isFocused = useIsFocused();
  return (
    <Modal
      {...modalProps}
      visible={visible && isFocused}
      statusBarTranslucent
      navigationBarTranslucent
    >
      {/* On Android a Modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>{children}</GestureHandlerRootView>
    </Modal>
  );
}
