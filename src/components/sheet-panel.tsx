import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { useColorTokens } from '@/hooks/use-color-tokens';

import { AppText } from './app-text';
import { SHEET_ANIMATION_MS } from './use-sheet-phase';

const CLOSE_DRAG_DISTANCE = 72;

interface SheetPanelProps extends PropsWithChildren {
  isOpen: boolean;
  onClose(): void;
  title?: string;
  message?: string;
}

/** The backdrop and the sliding panel of a BottomSheet. */
export function SheetPanel({
  isOpen,
  onClose,
  title,
  message,
  children,
}: SheetPanelProps): ReactNode {
  const colors = useColorTokens();
  const insets = useSafeAreaInsets();
  const panelHeight = useSharedValue(useWindowDimensions().height);
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    const easing = Easing.out(Easing.cubic);
    progress.set(withTiming(isOpen ? 1 : 0, { duration: SHEET_ANIMATION_MS, easing }));
  }, [isOpen, progress]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > CLOSE_DRAG_DISTANCE) onClose();
      dragOffset.set(withTiming(0));
    });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * panelHeight.get() + dragOffset.get() }],
  }));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      aria-modal
      onAccessibilityEscape={onClose}
      style={[styles.container, { paddingTop: insets.top + SPACING.xl }, !isOpen && styles.inert]}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, backdropStyle]}
      >
        <Pressable role="button" aria-label="Dismiss" onPress={onClose} style={styles.backdrop} />
      </Animated.View>
      <Animated.View
        onLayout={(event) => panelHeight.set(event.nativeEvent.layout.height)}
        style={[styles.panel, { backgroundColor: colors.background }, panelStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={[styles.handle, { backgroundColor: colors.separator }]} />
            {title ? (
              <AppText role="heading" variant="title" numberOfLines={4}>
                {title}
              </AppText>
            ) : null}
          </View>
        </GestureDetector>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          {message ? (
            <AppText variant="subhead" color="textSecondary" style={styles.message}>
              {message}
            </AppText>
          ) : null}
          {children}
        </ScrollView>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  inert: { pointerEvents: 'none' },
  backdrop: { flex: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderCurve: 'continuous',
  },
  header: {
    gap: SPACING.lg,
    paddingHorizontal: SCREEN_MARGIN + SPACING.xs,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  handle: { alignSelf: 'center', width: 36, height: 5, borderRadius: RADII.pill },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
  message: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm },
});
