import CheckCheck from 'lucide-react-native/icons/check-check';
import FilePen from 'lucide-react-native/icons/file-pen';
import Send from 'lucide-react-native/icons/send';
import VideoIcon from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/empty-state';
import { SPACING } from '@/constants/layout';

import type { InboxFilter } from './inbox-entries';

const EMPTY_STATES = {
  all: {
    icon: VideoIcon,
    title: 'No videos yet — record your first :45',
    message: 'Videos you send and receive appear here.',
  },
  unread: {
    icon: CheckCheck,
    title: 'You’re all caught up',
    message: 'New videos wait here until you open them.',
  },
  sent: {
    icon: Send,
    title: 'Nothing sent yet',
    message: 'Send a video and see here who has watched it.',
  },
  drafts: {
    icon: FilePen,
    title: 'No drafts',
    message: 'A recording is kept here until you send or discard it.',
  },
};

interface InboxEmptyStateProps {
  filter: InboxFilter;
  onRecord(): void;
}

export function InboxEmptyState({ filter, onRecord }: InboxEmptyStateProps): ReactNode {
  return (
    <EmptyState
      {...EMPTY_STATES[filter]}
      action={{ label: 'Record a video', onPress: onRecord }}
      style={styles.emptyState}
    />
  );
}

const styles = StyleSheet.create({
  emptyState: { marginTop: SPACING.xxl * 2, paddingHorizontal: SPACING.lg },
});
