import { Image, type ImageSource } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAvatarColor, getInitials } from '@domain/avatar';

import { AppText } from './app-text';

const FONT_SIZE_RATIO = 0.38;

interface AvatarProps {
  memberId: string;
  name: string;
  /** Covers the initials once it has loaded. */
  source?: ImageSource | null;
  size?: number;
}

/** Hidden from screen readers, because the member's name always appears beside it. */
export function Avatar({ memberId, name, source, size = 44 }: AvatarProps): ReactNode {
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View aria-hidden style={[styles.avatar, shape, { backgroundColor: getAvatarColor(memberId) }]}>
      <AppText
        color="onAccent"
        weight="semibold"
        allowFontScaling={false}
        style={{ fontSize: size * FONT_SIZE_RATIO, lineHeight: size / 2 }}
      >
        {getInitials(name)}
      </AppText>
      {source && (
        <Image
          source={source}
          alt=""
          recyclingKey={memberId}
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
