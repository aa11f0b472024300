import { useRouter } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { joinDetails } from '@domain/format';

import { AppText } from '@/components/app-text';
import { CountBadge } from '@/components/count-badge';
import { MemberAvatar } from '@/components/member-avatar';
import { MemberName } from '@/components/member-name';
import { RADII, SPACING } from '@/constants/layout';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { useColorTokens } from '@/hooks/use-color-tokens';
import { useDelivery } from '@/hooks/use-delivery';
import { useMember } from '@/hooks/use-member';
import { useTodayMs } from '@/hooks/use-today';
import { formatListTime } from '@/utils/format-time';
import { getMemberName } from '@/utils/member-text';

import type { ConversationSummary } from './conversation-summaries';
import { VIDEO_DELETED_LABEL } from './message-labels';

const SEND_STATE_LABELS = { delivered: '', pending: 'Waiting to send', failed: 'Not sent' };

function usePreviewText({ isOwn, text, videoId, draftTitle }: ConversationSummary): string {
  const delivery = useDelivery(text === null ? videoId : null);
  const videoText =
    delivery === null && videoId !== null
      ? VIDEO_DELETED_LABEL
      : joinDetails('Video', draftTitle ?? delivery?.title);
  return `${isOwn ? 'You: ' : ''}${text?.replace(/\s+/g, ' ') ?? videoText}`;
}

// React Compiler does not memoize the elements that a list's `renderItem` creates.
export const ConversationRow = memo(function ConversationRow(
  summary: ConversationSummary,
): ReactNode {
  const { otherMemberId, unreadCount, sendState } = summary;
  const router = useRouter();
  const colors = useColorTokens();
  const member = useMember(otherMemberId);
  const previewText = usePreviewText(summary);
  const time = formatListTime(summary.updatedAt, useTodayMs());
  const accessibleName = [
    getMemberName(member),
    unreadCount > 0 && `${unreadCount} unread`,
    SEND_STATE_LABELS[sendState],
    previewText,
    time,
  ];

  return (
    <Pressable
      role="button"
      aria-label={accessibleName.filter(Boolean).join(', ')}
      onPress={() => router.push(`/conversations/${otherMemberId}`)}
      style={({ pressed }) => [
        styles.card,
        { backgroundColor: pressed ? colors.surfacePressed : colors.surface },
      ]}
    >
      <MemberAvatar member={member} size={48} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <MemberName member={member} />
          <AppText
            variant="footnote"
            color={sendState === 'failed' ? 'accent' : 'textSecondary'}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.time}
          >
            {sendState === 'failed' ? SEND_STATE_LABELS.failed : time}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText
            variant="subhead"
            color={unreadCount > 0 ? 'text' : 'textSecondary'}
            numberOfLines={1}
            style={styles.preview}
          >
            {previewText}
          </AppText>
          {sendState === 'pending' && <Clock size={16} color={colors.textSecondary} />}
          {sendState === 'failed' && <CircleAlert size={18} color={colors.accent} />}
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.card,
    borderCurve: 'continuous',
  },
  lines: { flex: 1, gap: 2 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  time: { flexShrink: 0 },
  preview: { flex: 1, textAlign: 'left' },
});
