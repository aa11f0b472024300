import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

import { AppText } from '@/components/app-text';
import { PRESSED_OPACITY } from '@/constants/layout';
import { useColorTokens } from '@/hooks/use-color-tokens';
import { useOpenUrl } from '@/hooks/use-open-url';

import { BUBBLE_RADIUS } from './bubble-layout';
import { getTextDirection, splitLinks } from './message-text';

interface MessageBubbleProps {
  text: string;
  isOwn: boolean;
  /** A pending message also shows its options on a plain tap. */
  isPending: boolean;
  onShowOptions(): void;
}

export function MessageBubble(props: MessageBubbleProps): ReactNode {
  const { text, isOwn, isPending, onShowOptions } = props;
  const colors = useColorTokens();
  const openUrl = useOpenUrl();

  return (
    <Pressable
      role="button"
      aria-label={isOwn ? `You: ${text}` : text}
      accessibilityActions={[{ name: 'activate', label: 'Show options' }]}
      onAccessibilityAction={onShowOptions}
      onPress={isPending ? onShowOptions : undefined}
      onLongPress={onShowOptions}
      hitSlop={2}
      style={({ pressed }) => [
        styles.bubble,
        { backgroundColor: isOwn ? colors.inverse : colors.surface },
        pressed && styles.pressed,
      ]}
    >
      <AppText color={isOwn ? 'onInverse' : 'text'} style={styles[getTextDirection(text)]}>
        {splitLinks(text).map(({ text: segmentText, url }, index) =>
          url === null ? (
            segmentText
          ) : (
            <Text
              key={index}
              role="link"
              onPress={() => openUrl(url)}
              onLongPress={onShowOptions}
              style={styles.link}
            >
              {segmentText}
            </Text>
          ),
        )}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: BUBBLE_RADIUS,
    borderCurve: 'continuous',
  },
  pressed: { opacity: PRESSED_OPACITY },
  ltr: { writingDirection: 'ltr', textAlign: 'left' },
  rtl: { writingDirection: 'rtl', textAlign: 'right' },
  link: { textDecorationLine: 'underline' },
});
