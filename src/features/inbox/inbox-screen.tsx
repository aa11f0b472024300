import { useLocalSearchParams, useRouter } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import VideoIcon from 'lucide-react-native/icons/video';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { OfflineBanner } from '@/components/offline-banner';
import { Screen } from '@/components/screen';
import { LargeTitleHeader } from '@/components/screen-header';
import { SCREEN_MARGIN, SPACING } from '@/constants/layout';

import { InboxEmptyState } from './inbox-empty-state';
import type { InboxFilter } from './inbox-entries';
import { InboxFilterBar } from './inbox-filter-bar';
import { InboxList } from './inbox-list';
import { useInbox } from './use-inbox';

const FLOATING_BUTTON_SIZE = 60;

export function InboxScreen(): ReactNode {
  const router = useRouter();
  const { sentVideoId } = useLocalSearchParams<{ sentVideoId?: string }>();
  const [filter, setFilter] = useState<InboxFilter>('all');
  // A send returns to the top of All to show the new row. A tab press clears the parameter.
  const [lastSentVideoId, setLastSentVideoId] = useState(sentVideoId);
  if (sentVideoId !== undefined && sentVideoId !== lastSentVideoId) {
    setLastSentVideoId(sentVideoId);
    setFilter('all');
  }
  const { list, draftCount, isEmpty } = useInbox(filter);

  function openRecorder(): void {
    router.push('/record');
  }

  return (
    <Screen>
      <LargeTitleHeader
        title="Inbox"
        actions={
          <>
            {!isEmpty && (
              <IconButton
                icon={Search}
                label="Search videos"
                onPress={() => router.push('/search')}
              />
            )}
            <IconButton icon={Users} label="Members" onPress={() => router.push('/members')} />
          </>
        }
      />
      <OfflineBanner detail="Showing saved videos" style={styles.banner} />
      {(!isEmpty || filter !== 'all') && (
        <InboxFilterBar selectedFilter={filter} draftCount={draftCount} onSelect={setFilter} />
      )}
      <InboxList
        key={`${filter} ${lastSentVideoId}`}
        list={list}
        emptyState={<InboxEmptyState filter={filter} onRecord={openRecorder} />}
        bottomInset={FLOATING_BUTTON_SIZE + SPACING.sm}
      />
      {list.items?.length !== 0 && (
        <IconButton
          icon={VideoIcon}
          label="Record a video"
          variant="accent"
          size={FLOATING_BUTTON_SIZE}
          iconSize={26}
          onPress={openRecorder}
          style={styles.recordButton}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_MARGIN, marginBottom: SPACING.sm },
  recordButton: {
    position: 'absolute',
    end: SCREEN_MARGIN + SPACING.xs,
    bottom: SPACING.lg,
    boxShadow: '0 4px 14px rgba(0, 0, 0, 0.28)',
  },
});
