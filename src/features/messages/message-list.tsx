import ArrowDown from 'lucide-react-native/icons/arrow-down';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState, type ReactNode, type RefObject } from 'react';
import { ActivityIndicator, FlatList, ScrollView, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { IconButton } from '@/components/icon-button';
import { Skeleton, SkeletonBlock } from '@/components/skeleton';
import { SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { useColorTokens } from '@/hooks/use-color-tokens';
import { getErrorMessage } from '@/utils/error-message';

import { BUBBLE_RADIUS } from './bubble-layout';
import { MessageRow } from './message-row';
import type { MessageSelection } from './message-sheets';
import type { TimelineEntry } from './timeline';
import { useReadMark } from './use-read-mark';
import { useTimeline, type Timeline } from './use-timeline';

/** Within this distance of the newest message, the list follows new ones. */
const FOLLOW_DISTANCE = 120;
const JUMP_BUTTON_DISTANCE = 600;
const SKELETON_WIDTHS = [190, 230, 150, 210, 170];

interface MessageListProps {
  ref: RefObject<FlatList<TimelineEntry> | null>;
  otherMemberId: string;
  onSelect(selection: MessageSelection): void;
}

export function MessageList({ ref, otherMemberId, onSelect }: MessageListProps): ReactNode {
  const colors = useColorTokens();
  const { messages, entries } = useTimeline(otherMemberId);
  const [isScrolledAway, setIsScrolledAway] = useState(false);
  useReadMark(otherMemberId, messages.items);

  if (entries.length === 0) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.placeholder}>
        <Placeholder messages={messages} />
      </ScrollView>
    );
  }
  return (
    <View style={styles.container}>
      {/* In an inverted list older pages are appended, so loading them moves nothing. */}
      <FlatList
        ref={ref}
        inverted
        aria-label="Messages"
        data={entries}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => <MessageRow {...item} onSelect={onSelect} />}
        initialNumToRender={20}
        onEndReached={messages.loadMore}
        onEndReachedThreshold={1}
        ListFooterComponent={
          messages.isLoadingMore ? (
            <ActivityIndicator
              aria-label="Loading older messages"
              color={colors.textSecondary}
              style={styles.spinner}
            />
          ) : null
        }
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: FOLLOW_DISTANCE,
        }}
        onScroll={({ nativeEvent }) =>
          setIsScrolledAway(nativeEvent.contentOffset.y > JUMP_BUTTON_DISTANCE)
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isScrolledAway && (
        <IconButton
          icon={ArrowDown}
          label="Go to the latest message"
          onPress={() => ref.current?.scrollToOffset({ offset: 0 })}
          style={[styles.jumpButton, { borderColor: colors.separator }]}
        />
      )}
    </View>
  );
}

function Placeholder({ messages }: Pick<Timeline, 'messages'>): ReactNode {
  if (messages.items) {
    return (
      <EmptyState
        icon={MessageCircle}
        title="No messages yet"
        message="Say hello, or send a video."
      />
    );
  }
  if (messages.error) {
    return (
      <ErrorState
        title="Couldn’t load messages"
        message={getErrorMessage(messages.error)}
        onRetry={messages.retry}
      />
    );
  }
  return (
    <Skeleton style={[styles.content, styles.skeleton]}>
      {SKELETON_WIDTHS.map((width, index) => (
        <View key={width} style={index % 2 === 1 && styles.ownSkeleton}>
          <SkeletonBlock width={width} height={40} radius={BUBBLE_RADIUS} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
  placeholder: { flexGrow: 1, justifyContent: 'flex-end' },
  spinner: { padding: SPACING.lg },
  jumpButton: { position: 'absolute', end: SCREEN_MARGIN, bottom: SPACING.sm, borderWidth: 1 },
  skeleton: { gap: SPACING.md },
  ownSkeleton: { alignSelf: 'flex-end' },
});
