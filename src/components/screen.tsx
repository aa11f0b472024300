import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { useColorTokens } from '@/hooks/use-color-tokens';

interface ScreenProps extends PropsWithChildren {
  /** Lets the content run under the status bar. */
  fullBleed?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The background and top safe area. The tab bar, a ScreenFooter or a list pads the bottom. */
export function Screen({ fullBleed = false, style, children }: ScreenProps): ReactNode {
  const colors = useColorTokens();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        { backgroundColor: colors.background, paddingTop: fullBleed ? 0 : insets.top },
        style,
      ]}
    >
      {children}
    </View>
  );
}

interface ScreenFooterProps extends PropsWithChildren {
  style?: StyleProp<ViewStyle>;
}

/** Holds a screen's main action above the home indicator. */
export function ScreenFooter({ style, children }: ScreenFooterProps): ReactNode {
  const colors = useColorTokens();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.footer,
        { backgroundColor: colors.background, paddingBottom: insets.bottom + SPACING.sm },
        style,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  footer: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm },
});
