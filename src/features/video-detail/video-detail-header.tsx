import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/app-text';
import { LightStatusBar } from '@/components/dark-appearance';
import { ScreenHeader } from '@/components/screen-header';
import { MEDIA_COLORS } from '@/constants/colors';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { useColorTokens } from '@/hooks/use-color-tokens';

export const HEADER_HEIGHT = 58;

export type HeaderVariant = 'glass' | 'surface';

interface VideoDetailHeaderProps {
  title: string;
  isOverPlayer: boolean;
  /** Renders the menu button. */
  children(variant: HeaderVariant): ReactNode;
}

/** Floats over the player, and becomes a titled bar once the player has scrolled away. */
export function VideoDetailHeader({
  title,
  isOverPlayer,
  children,
}: VideoDetailHeaderProps): ReactNode {
  const colors = useColorTokens();
  const insets = useSafeAreaInsets();
  const variant = isOverPlayer ? 'glass' : 'surface';
  return (
    <View
      style={[
        styles.header,
        { paddingTop: insets.top },
        isOverPlayer
          ? styles.transparentToTouch
          : {
              backgroundColor: colors.background,
              borderBottomColor: colors.separator,
              borderBottomWidth: StyleSheet.hairlineWidth,
            },
      ]}
    >
      {isOverPlayer && (
        <>
          <LightStatusBar />
          <LinearGradient
            colors={[MEDIA_COLORS.scrim, MEDIA_COLORS.transparent]}
            style={styles.statusBarScrim}
          />
        </>
      )}
      <ScreenHeader variant={variant} actions={children(variant)}>
        {!isOverPlayer && (
          <AppText
            variant="headline"
            centered
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
      </ScreenHeader>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, start: 0, end: 0, zIndex: 1 },
  transparentToTouch: { pointerEvents: 'box-none' },
  statusBarScrim: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
