import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/chip';
import { SCREEN_MARGIN, SPACING } from '@/constants/layout';

import type { InboxFilter } from './inbox-entries';

const FILTER_OPTIONS: { filter: InboxFilter; name: string }[] = [
  { filter: 'all', name: 'All' },
  { filter: 'unread', name: 'Unread' },
  { filter: 'sent', name: 'Sent' },
  { filter: 'drafts', name: 'Drafts' },
];

interface InboxFilterBarProps {
  selectedFilter: InboxFilter;
  draftCount: number;
  onSelect(filter: InboxFilter): void;
}

export function InboxFilterBar({
  selectedFilter,
  draftCount,
  onSelect,
}: InboxFilterBarProps): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {FILTER_OPTIONS.map(({ filter, name }) => (
        <Chip
          key={filter}
          label={filter === 'drafts' && draftCount > 0 ? `${name} · ${draftCount}` : name}
          aria-label={name}
          selected={filter === selectedFilter}
          onPress={() => onSelect(filter)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
});
