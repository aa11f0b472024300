import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';

import { ActionSheet, type SheetAction } from '@/components/action-sheet';
import { OutboxItemSheet } from '@/components/outbox-item-sheet';
import { ReportSheet } from '@/components/report-sheet';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import { useOpenUrl } from '@/hooks/use-open-url';
import { useOutboxItems } from '@/hooks/use-outbox-items';
import { useTodayMs } from '@/hooks/use-today';
import type { MessageInput } from '@/services/outbox/outbox-types';
import { formatDayAndTime } from '@/utils/format-time';
import { splitLinks } from '@/utils/text-segments';

import type { TimelineEntry } from './timeline';
import { useCopyMessage } from './use-copy-message';

export interface MessageSelection {
  sheet: 'actions' | 'report' | 'outbox';
  entry: TimelineEntry;
}

interface MessageSheetsProps {
  selection: MessageSelection | null;
  /** The sender of incoming messages; null for a former member, who cannot be reported. */
  senderId: string | null;
  onChangeSelection(selection: MessageSelection | null): void;
  onEditMessage(message: MessageInput): void;
}

export function MessageSheets(props: MessageSheetsProps): ReactNode {
  const { selection, senderId, onChangeSelection, onEditMessage } = props;
  const copyMessage = useCopyMessage();
  const openUrl = useOpenUrl();
  const offlineReason = useOfflineReason();
  const todayMs = useTodayMs();
  const outboxItem = useOutboxItems().find(({ local_id }) => local_id === selection?.entry.id);

  function closeSheet(): void {
    onChangeSelection(null);
  }

  function getActions(entry: TimelineEntry): SheetAction[] {
    const { text, isOwn } = entry;
    const actions: SheetAction[] = [];
    if (text !== null) {
      actions.push({ label: 'Copy', icon: Copy, onPress: () => void copyMessage(text) });
      // A screen reader treats the bubble as one element, so its links are listed here too.
      for (const url of new Set(splitLinks(text).flatMap((segment) => segment.url ?? []))) {
        actions.push({ label: url, icon: ExternalLink, onPress: () => openUrl(url) });
      }
    }
    if (!isOwn && senderId !== null) {
      actions.push({
        label: 'Report',
        icon: Flag,
        destructive: true,
        disabledReason: offlineReason,
        onPress: () => onChangeSelection({ sheet: 'report', entry }),
      });
    }
    return actions;
  }

  return (
    <>
      <ActionSheet
        visible={selection?.sheet === 'actions'}
        onClose={closeSheet}
        title={
          selection ? `Sent ${formatDayAndTime(selection.entry.createdAt, todayMs)}` : undefined
        }
        actions={selection ? getActions(selection.entry) : []}
      />
      <ReportSheet
        subject={
          selection?.sheet === 'report' && senderId !== null
            ? { type: 'message', senderId, messageId: selection.entry.id }
            : null
        }
        onClose={closeSheet}
      />
      <OutboxItemSheet
        item={selection?.sheet === 'outbox' ? (outboxItem ?? null) : null}
        onClose={closeSheet}
        onEditMessage={onEditMessage}
      />
    </>
  );
}
