import type { FlashListRef } from '@shopify/flash-list';
import { useRouter, useScrollToTop } from 'expo-router';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';

import { DeliveryRow } from '@/components/delivery-row';
import { OutboxItemSheet } from '@/components/outbox-item-sheet';
import { PagedList } from '@/components/paged-list';
import { useOutboxItems } from '@/hooks/use-outbox-items';
import type { VideoDraft } from '@/services/drafts/draft-types';
import { isSenderDelivery } from '@/utils/delivery-summary';
import type { Delivery } from '@domain/documents';

import { DeliveryMenu } from './delivery-menu';
import { DraftMenu } from './draft-menu';
import { DraftRow } from './draft-row';
import { createDeliveryEntry, type InboxEntry } from './inbox-entries';
import { SendRow } from './send-row';
import type { InboxEntryList } from './use-inbox';

interface InboxListProps {
  list: InboxEntryList;
  emptyState: ReactElement;
  bottomInset: number;
}

export function InboxList({ list, emptyState, bottomInset }: InboxListProps): ReactNode {
  const router = useRouter();
  const listRef = useRef<FlashListRef<InboxEntry>>(null);
  useScrollToTop(listRef);
  const [menuEntry, setMenuEntry] = useState<InboxEntry | null>(null);
  // Looked up again so that the sheet follows the send, and closes when the send completes.
  const menuOutboxItem = useOutboxItems().find(
    (item) => menuEntry?.type === 'send' && item.local_id === menuEntry.item.local_id,
  );

  function openDraft(draft: VideoDraft): void {
    router.push(`/compose/${draft.id}`);
  }

  function closeMenu(): void {
    setMenuEntry(null);
  }

  function renderEntry(entry: InboxEntry): ReactNode {
    const openMenu = (): void => setMenuEntry(entry);
    switch (entry.type) {
      case 'send':
        return <SendRow entry={entry} onPress={openMenu} />;
      case 'draft':
        return (
          <DraftRow
            draft={entry.draft}
            onOpen={() => openDraft(entry.draft)}
            onOpenMenu={openMenu}
          />
        );
      case 'delivery':
        return <DeliveryEntryRow delivery={entry.delivery} onOpenMenu={setMenuEntry} />;
    }
  }

  return (
    <>
      <PagedList
        listRef={listRef}
        list={list}
        label="Videos"
        layout="video"
        getKey={(entry) => entry.key}
        renderRow={renderEntry}
        errorTitle="Couldn’t load your videos"
        emptyState={emptyState}
        bottomInset={bottomInset}
        onRefresh={list.refresh}
        isRefreshing={list.isRefreshing}
      />
      <OutboxItemSheet item={menuOutboxItem ?? null} onClose={closeMenu} />
      <DraftMenu
        draft={menuEntry?.type === 'draft' ? menuEntry.draft : null}
        onOpenDraft={openDraft}
        onClose={closeMenu}
      />
      <DeliveryMenu
        delivery={menuEntry?.type === 'delivery' ? menuEntry.delivery : null}
        onClose={closeMenu}
      />
    </>
  );
}

interface DeliveryEntryRowProps {
  delivery: Delivery;
  onOpenMenu(entry: InboxEntry): void;
}

/** Its props keep their identity, so a change elsewhere in the list does not render the row. */
function DeliveryEntryRow({ delivery, onOpenMenu }: DeliveryEntryRowProps): ReactNode {
  const openMenu = (): void => onOpenMenu(createDeliveryEntry(delivery));
  return (
    <DeliveryRow
      delivery={delivery}
      onLongPress={isSenderDelivery(delivery) ? undefined : openMenu}
    />
  );
}
