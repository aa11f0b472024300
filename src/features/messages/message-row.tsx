import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { OutboxStatusLabel } from '@/components/outbox-status-label';
import { SPACING } from '@/constants/layout';
import { useTodayMs } from '@/hooks/use-today';
import { formatDay, formatDayAndTime } from '@/utils/format-time';
import { playHaptic } from '@/utils/haptics';

import { MessageBubble } from './message-bubble';
import type { MessageSelection } from './message-sheets';
import { MessageVideoCard } from './message-video-card';
import type { TimelineEntry } from './timeline';

interface MessageRowProps extends TimelineEntry {
  onSelect(selection: MessageSelection): void;
}

// React Compiler does not memoize the elements that a list's `renderItem` creates.
export const MessageRow = memo(function MessageRow({
  onSelect,
  ...entry
}: MessageRowProps): ReactNode {
  const { isOwn, text, videoId, outboxItem, receipt, readAt } = entry;
  const todayMs = useTodayMs();
  const isPending = receipt === 'pending';
  const draft = outboxItem?.payload.type === 'video' ? outboxItem.payload.draft : null;

  function showOptions(): void {
    playHaptic('selection');
    onSelect({ sheet: isPending ? 'outbox' : 'actions', entry });
  }

  return (
    <View style={entry.startsGroup ? styles.groupStart : styles.groupContinuation}>
      {entry.startsDay && (
        <AppText
          role="heading"
          variant="footnote"
          color="textSecondary"
          centered
          style={styles.day}
        >
          {formatDay(entry.createdAt, todayMs)}
        </AppText>
      )}
      <View style={[styles.message, isOwn ? styles.own : styles.incoming]}>
        {(videoId !== null || draft !== null) && (
          <MessageVideoCard
            videoId={videoId}
            draft={draft}
            isPending={isPending}
            onShowOptions={showOptions}
          />
        )}
        {text !== null && (
          <MessageBubble
            text={text}
            isOwn={isOwn}
            isPending={isPending}
            onShowOptions={showOptions}
          />
        )}
        {isPending && outboxItem && <OutboxStatusLabel item={outboxItem} showsFailureReason />}
        {(receipt === 'sent' || receipt === 'read') && (
          <AppText variant="footnote" color="textSecondary">
            {readAt === null ? 'Sent' : `Read ${formatDayAndTime(readAt, todayMs)}`}
          </AppText>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  groupStart: { paddingTop: SPACING.md },
  groupContinuation: { paddingTop: SPACING.xs },
  day: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  message: { gap: SPACING.xs },
  own: { alignItems: 'flex-end', marginStart: '15%' },
  incoming: { alignItems: 'flex-start', marginEnd: '15%' },
});
