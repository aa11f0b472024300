import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { MIN_TOUCH_TARGET, RADII, SPACING } from '@/constants/layout';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { useColorTokens } from '@/hooks/use-color-tokens';
import { useTodayMs } from '@/hooks/use-today';
import { formatListTime } from '@/utils/format-time';
import { formatCount } from '@domain/format';

import { AppText } from './app-text';

interface VideoRowProps {
  thumbnail: ReactNode;
  /** The first line: who sent the video, or to whom. */
  caption: string;
  timeMs: number;
  title: string;
  durationMs: number;
  detail: { text: string; icon?: LucideIcon; color?: ColorName };
  isUnread?: boolean;
  /** A control in the bottom corner that screen readers reach separately from the row. */
  action?: ReactNode;
  onPress(): void;
  onLongPress?(): void;
}

/** The card layout that deliveries, queued sends and drafts share. */
export function VideoRow({
  thumbnail,
  caption,
  timeMs,
  title,
  durationMs,
  detail: { text: detailText, icon: DetailIcon, color: detailColor = 'textSecondary' },
  isUnread = false,
  action,
  onPress,
  onLongPress,
}: VideoRowProps): ReactNode {
  const colors = useColorTokens();
  const lineCount = useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE ? 2 : 1;
  const time = formatListTime(timeMs, useTodayMs());
  const duration = formatCount(Math.round(durationMs / 1000), 'second');
  const nameParts = [caption, title, duration, isUnread && 'unread', detailText, time];

  return (
    <View>
      <Pressable
        role="button"
        aria-label={nameParts.filter(Boolean).join(', ')}
        onPress={() => onPress()}
        onLongPress={onLongPress}
        style={({ pressed }) => [
          styles.card,
          { backgroundColor: pressed ? colors.surfacePressed : colors.surface },
        ]}
      >
        {thumbnail}
        <View style={styles.lines}>
          <View style={styles.line}>
            <AppText
              variant="subhead"
              color="textSecondary"
              numberOfLines={lineCount}
              style={styles.fill}
            >
              {caption}
            </AppText>
            <AppText
              variant="footnote"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {time}
            </AppText>
          </View>
          <View style={styles.line}>
            <AppText
              weight={isUnread ? 'bold' : 'medium'}
              numberOfLines={lineCount}
              style={styles.fill}
            >
              {title}
            </AppText>
            {isUnread && (
              <View style={[styles.unreadDot, { backgroundColor: colors.accentFill }]} />
            )}
          </View>
          <View style={[styles.detailLine, Boolean(action) && styles.besideAction]}>
            {DetailIcon && <DetailIcon size={14} color={colors[detailColor]} />}
            <AppText
              variant="footnote"
              color={detailColor}
              numberOfLines={lineCount}
              style={styles.fill}
            >
              {detailText}
            </AppText>
          </View>
        </View>
      </Pressable>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    paddingEnd: 14,
    borderRadius: RADII.card,
    borderCurve: 'continuous',
  },
  lines: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  detailLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  besideAction: { marginEnd: MIN_TOUCH_TARGET },
  fill: { flex: 1 },
  unreadDot: { width: 10, height: 10, borderRadius: RADII.pill },
  action: { position: 'absolute', end: SPACING.xs, bottom: 3 },
});
