import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MEDIA_COLORS } from '@/constants/colors';

import { DarkAppearance } from './dark-appearance';
import { ScreenHeader } from './screen-header';

interface MediaModalProps extends PropsWithChildren {
  title?: string;
  onClose(): void;
}

/** A black full-screen layer with a Close button. Mount it to show it. */
export function MediaModal({ title, onClose, children }: MediaModalProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <DarkAppearance>
        {/* On Android a Modal is a separate window, outside the app's gesture root. */}
        <GestureHandlerRootView
          style={[styles.root, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
        >
          <ScreenHeader title={title} navigation="close" onNavigate={onClose} />
          {children}
        </GestureHandlerRootView>
      </DarkAppearance>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: MEDIA_COLORS.background },
});
