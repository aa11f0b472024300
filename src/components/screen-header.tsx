import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_TARGET, SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { useGoBack } from '@/hooks/use-go-back';

import { AppText } from './app-text';
import { IconButton } from './icon-button';

/** Fits two icon buttons. */
const SIDE_WIDTH = MIN_TOUCH_TARGET * 2 + SPACING.sm;

interface LargeTitleHeaderProps {
  title: string;
  actions?: ReactNode;
}

/** The header of a tab. */
export function LargeTitleHeader({ title, actions }: LargeTitleHeaderProps): ReactNode {
  return (
    <View style={[styles.header, styles.largeHeader]}>
      <AppText role="heading" variant="largeTitle" numberOfLines={1} style={styles.fill}>
        {title}
      </AppText>
      {actions}
    </View>
  );
}

interface ScreenHeaderProps extends PropsWithChildren {
  title?: string;
  navigation?: 'back' | 'close';
  /** Replaces the default action of going back. */
  onNavigate?(): void;
  /** `glass` is for a header over video. */
  variant?: 'surface' | 'glass';
  actions?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The compact header of a pushed or modal screen. `children` replace the centered title. */
export function ScreenHeader({
  title,
  navigation = 'back',
  onNavigate,
  variant = 'surface',
  actions,
  style,
  children,
}: ScreenHeaderProps): ReactNode {
  const goBack = useGoBack();
  const isTitleCentered = !children;

  return (
    <View style={[styles.header, style]}>
      <View style={[styles.side, isTitleCentered && styles.centeringStart]}>
        <IconButton
          icon={navigation === 'back' ? ChevronLeft : X}
          label={navigation === 'back' ? 'Back' : 'Close'}
          variant={variant}
          onPress={onNavigate ?? goBack}
        />
      </View>
      {children ? <View style={styles.fill}>{children}</View> : null}
      {title && isTitleCentered ? (
        <AppText
          role="heading"
          variant="headline"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
      ) : null}
      <View style={[styles.side, styles.actions, isTitleCentered && styles.centeringEnd]}>
        <View style={[styles.side, styles.actions, isTitleCentered && styles.centeringActions]}>
          {actions}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.xs,
    paddingBottom: 10,
    pointerEvents: 'box-none',
  },
  largeHeader: { minHeight: 64, paddingTop: 10 },
  fill: { flex: 1 },
  side: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, pointerEvents: 'box-none' },
  // Equal widths center the title. When space is short, the start side shrinks before the title.
  centeringStart: {
    flexGrow: 1,
    flexShrink: 1000,
    flexBasis: SIDE_WIDTH,
    minWidth: MIN_TOUCH_TARGET,
  },
  centeringEnd: { flexGrow: 1, flexShrink: 0 },
  // A minimum on the growing view itself would not raise the size that it grows from.
  centeringActions: { minWidth: SIDE_WIDTH },
  actions: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
