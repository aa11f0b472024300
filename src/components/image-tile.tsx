import ImageIcon from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { MEDIA_COLORS } from '@/constants/colors';
import { PRESSED_OPACITY, RADII, SPACING } from '@/constants/layout';
import { useColorTokens } from '@/hooks/use-color-tokens';
import type { MediaSource } from '@/hooks/use-media-source-uri';

import { IconButton } from './icon-button';
import { MediaImage } from './media-image';

interface ImageTileProps extends PropsWithChildren {
  source: MediaSource;
  /** The name that screen readers announce. */
  label: string;
  size?: number;
  onPress(): void;
  onRemove?(): void;
}

/** An attached image. `children` are centered over it, for a status such as upload progress. */
export function ImageTile({
  source,
  label,
  size = 80,
  onPress,
  onRemove,
  children,
}: ImageTileProps): ReactNode {
  const colors = useColorTokens();
  return (
    <View>
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => onPress()}
        style={({ pressed }) => [
          styles.tile,
          { width: size, height: size, backgroundColor: colors.surface },
          pressed && styles.pressed,
        ]}
      >
        <ImageIcon size={20} color={colors.textSecondary} />
        <MediaImage source={source} style={StyleSheet.absoluteFill} />
        {children ? <View style={styles.overlay}>{children}</View> : null}
      </Pressable>
      {onRemove && (
        <IconButton
          icon={X}
          label={`Remove ${label}`}
          variant="glass"
          size={24}
          iconSize={14}
          onPress={onRemove}
          style={styles.removeButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.thumbnail,
    borderCurve: 'continuous',
  },
  pressed: { opacity: PRESSED_OPACITY },
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: MEDIA_COLORS.scrim,
  },
  removeButton: { position: 'absolute', top: SPACING.xs, end: SPACING.xs },
});
