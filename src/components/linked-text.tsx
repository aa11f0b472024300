import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { useOpenUrl } from '@/hooks/use-open-url';
import { getTextDirection, splitLinks } from '@/utils/text-segments';

import { AppText } from './app-text';

interface LinkedTextProps extends Omit<ComponentProps<typeof AppText>, 'children' | 'style'> {
  text: string;
  onLongPressLink?(): void;
}

/** A member's text in its own writing direction, with tappable web and e-mail addresses. */
export function LinkedText({ text, onLongPressLink, ...textProps }: LinkedTextProps): ReactNode {
  const openUrl = useOpenUrl();
  return (
    <AppText {...textProps} style={styles[getTextDirection(text)]}>
      {splitLinks(text).map(({ text: segmentText, url }, index) =>
        url === null ? (
          segmentText
        ) : (
          <Text
            key={index}
            role="link"
            onPress={() => openUrl(url)}
            onLongPress={onLongPressLink}
            style={styles.link}
          >
            {segmentText}
          </Text>
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  ltr: { writingDirection: 'ltr', textAlign: 'left' },
  rtl: { writingDirection: 'rtl', textAlign: 'right' },
  link: { textDecorationLine: 'underline' },
});
