import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { LinkedText } from '@/components/linked-text';
import { PRESSED_OPACITY } from '@/constants/layout';
import { useColorTokens } from '@/hooks/use-color-tokens';

import { BUBBLE_RADIUS } from './bubble-layout';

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
      <LinkedText
        text={text}
        color={isOwn ? 'onInverse' : 'text'}
        onLongPressLink={onShowOptions}
      />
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
});
