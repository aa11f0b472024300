import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { SCREEN_MARGIN } from '@/constants/layout';
import { SnackbarContext, type SnackbarOptions } from '@/hooks/use-snackbar';

import { Snackbar } from './snackbar';

const SHORT_DISPLAY_MS = 3000;
const LONG_DISPLAY_MS = 6000;
/** Clears the Inbox's record button and a footer of two buttons. */
const BOTTOM_OFFSET = 140;

interface SnackbarEntry extends SnackbarOptions {
  message: string;
}

export function SnackbarProvider({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  const [entry, setEntry] = useState<SnackbarEntry | null>(null);
  const [controls] = useState(() => ({
    showSnackbar: (message: string, options?: SnackbarOptions) => setEntry({ message, ...options }),
  }));

  useEffect(() => {
    if (!entry) return;
    AccessibilityInfo.announceForAccessibility(entry.message);
    const displayMs = entry.action || entry.tone === 'error' ? LONG_DISPLAY_MS : SHORT_DISPLAY_MS;
    const timeoutId = setTimeout(() => setEntry(null), displayMs);
    return () => clearTimeout(timeoutId);
  }, [entry]);

  return (
    <SnackbarContext value={controls}>
      {children}
      {entry && (
        <WindowOverlay>
          <KeyboardStickyView
            offset={{ opened: insets.bottom }}
            style={[styles.anchor, { bottom: insets.bottom + BOTTOM_OFFSET }]}
          >
            <Snackbar key={entry.message} {...entry} onHide={() => setEntry(null)} />
          </KeyboardStickyView>
        </WindowOverlay>
      )}
    </SnackbarContext>
  );
}

/** iOS presents modal screens above the root view, where they would cover the snackbar. */
function WindowOverlay({ children }: PropsWithChildren): ReactNode {
  if (Platform.OS !== 'ios') return children;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
