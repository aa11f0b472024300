import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MEDIA_COLORS } from '@/constants/colors';

import { DarkAppearance } from './dark-appearance';
import { ScreenHeader } from './screen-header';
import { ScreenModal } from './screen-modal';

interface MediaModalProps extends PropsWithChildren {
  title?: string;
  onClose(): void;
}

/** A black full-screen layer with a Close button. Mount it to show it. */
export function MediaModal({ title, onClose, children }: MediaModalProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <ScreenModal animationType="fade" onRequestClose={onClose}>
      <DarkAppearance>
        <View style={[styles.root, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
          <ScreenHeader title={title} navigation="close" onNavigate={onClose} />
          {children}
        </View>
      </DarkAppearance>
    </ScreenModal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: MEDIA_COLORS.background },
});
