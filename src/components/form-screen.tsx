import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, SPACING } from '@/constants/layout';

import { Screen, ScreenFooter } from './screen';

/** Space under the caret, enough for a field's lower edge and its error. */
const CARET_CLEARANCE = 48;

interface FormScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Stays above the home indicator, and above the keyboard while that is open. */
  footer?: ReactNode;
  horizontalMargin?: number;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A scrolling screen that keeps the focused field clear of the keyboard and the footer. */
export function FormScreen({
  header,
  footer,
  horizontalMargin = SCREEN_MARGIN,
  contentStyle,
  children,
}: FormScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const marginStyle = { paddingHorizontal: horizontalMargin };
  const paddingBottom = SPACING.xl + (footer ? 0 : insets.bottom);

  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={Math.max(0, footerHeight - insets.bottom) + CARET_CLEARANCE}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, marginStyle, { paddingBottom }, contentStyle]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <ScreenFooter style={marginStyle}>{footer}</ScreenFooter>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md },
});
