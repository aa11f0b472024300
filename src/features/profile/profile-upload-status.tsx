import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/icon-button';
import { ListSection } from '@/components/list-section';
import { OutboxItemSheet } from '@/components/outbox-item-sheet';
import { OutboxStatusLabel } from '@/components/outbox-status-label';
import { ProgressBar } from '@/components/progress-bar';
import { SPACING } from '@/constants/layout';
import { useOutboxStatus } from '@/hooks/use-outbox-status';
import type { OutboxItem } from '@/services/outbox/outbox-types';

/** The progress or failure of a new profile video. Renders only its closed sheet without `item`. */
export function ProfileUploadStatus({ item }: { item: OutboxItem | undefined }): ReactNode {
  const [menuItemId, setMenuItemId] = useState<string | null>(null);
  return (
    <>
      {item && <UploadCard item={item} onOpenMenu={() => setMenuItemId(item.local_id)} />}
      <OutboxItemSheet
        item={item?.local_id === menuItemId ? item : null}
        onClose={() => setMenuItemId(null)}
      />
    </>
  );
}

interface UploadCardProps {
  item: OutboxItem;
  onOpenMenu(): void;
}

function UploadCard({ item, onOpenMenu }: UploadCardProps): ReactNode {
  const { fraction } = useOutboxStatus(item);
  return (
    <ListSection footer={item.failure_message ?? undefined}>
      <View style={styles.row}>
        <View style={styles.status}>
          <AppText variant="subhead" weight="semibold">
            New profile video
          </AppText>
          <OutboxStatusLabel item={item} />
          {fraction !== null && <ProgressBar progress={fraction} label="Upload progress" />}
        </View>
        <IconButton icon={Ellipsis} label="Upload options" variant="plain" onPress={onOpenMenu} />
      </View>
    </ListSection>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingStart: 14,
    paddingEnd: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  status: { flex: 1, gap: SPACING.xs },
});
