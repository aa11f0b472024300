import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { MEDIA_COLORS } from '@/constants/colors';
import { PRESSED_OPACITY, RADII, SPACING } from '@/constants/layout';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { useIsOnline } from '@/hooks/use-network-state';

import { AppText } from '../app-text';
import { Button } from '../button';
import { IconButton } from '../icon-button';
import { PlayBadge } from '../play-badge';

const CENTER_CONTROL_SIZE = 64;

export function PlayOverlay({ onPlay }: { onPlay(): void }): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label="Play video"
      onPress={() => onPlay()}
      style={({ pressed }) => [styles.overlay, pressed && styles.pressed]}
    >
      <PlayBadge size={CENTER_CONTROL_SIZE} />
    </Pressable>
  );
}

export function PauseOverlay({ onPause }: { onPause(): void }): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label="Pause video"
      onPress={() => onPause()}
      style={styles.overlay}
    />
  );
}

export function BufferingOverlay(): ReactNode {
  return (
    <View style={styles.overlay}>
      <View accessible role="progressbar" aria-label="Loading video" style={styles.spinner}>
        <ActivityIndicator aria-hidden color={MEDIA_COLORS.foreground} />
      </View>
    </View>
  );
}

interface EndOverlayProps extends PropsWithChildren {
  onReplay(): void;
}

export function EndOverlay({ onReplay, children }: EndOverlayProps): ReactNode {
  return (
    <View style={[styles.overlay, styles.dimmed]}>
      <IconButton
        icon={RotateCcw}
        label="Replay"
        size={CENTER_CONTROL_SIZE}
        iconSize={28}
        onPress={onReplay}
      />
      {children}
    </View>
  );
}

export function FailureOverlay({ onRetry }: { onRetry(): void }): ReactNode {
  const isOnline = useIsOnline();
  const FailureIcon = isOnline ? CircleAlert : WifiOff;
  return (
    <View style={[styles.overlay, styles.dimmed]}>
      <FailureIcon size={32} color={MEDIA_COLORS.foreground} />
      <View accessible role="alert" style={styles.failureText}>
        <AppText variant="headline" centered maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {isOnline ? 'Couldn’t play this video' : 'You’re offline'}
        </AppText>
        <AppText variant="subhead" centered maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {isOnline
            ? 'Check your connection and try again.'
            : 'This video isn’t saved on this device.'}
        </AppText>
      </View>
      <Button
        label="Retry"
        aria-label="Retry playback"
        variant="secondary"
        size="small"
        onPress={onRetry}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
  dimmed: { backgroundColor: MEDIA_COLORS.textScrim },
  pressed: { opacity: PRESSED_OPACITY },
  spinner: {
    width: CENTER_CONTROL_SIZE,
    height: CENTER_CONTROL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: MEDIA_COLORS.glass,
  },
  failureText: { gap: SPACING.xs },
});
