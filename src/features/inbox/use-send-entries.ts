import { useEffect, useState } from 'react';

import { useAccountSession } from '@/hooks/use-account-session';
import { useOutboxItems } from '@/hooks/use-outbox-items';
import type { OutboxItem } from '@/services/outbox/outbox-types';
import type { Delivery } from '@domain/documents';

import { createSendEntries, type SendEntry } from './inbox-entries';

/** The longest that a confirmed send waits for its delivery, which may since have been deleted. */
const DELIVERY_TIMEOUT_MS = 10_000;

/**
 * The member's unfinished sends. A send leaves the outbox when its call returns, which can be
 * before the listener reports the delivery, so its row stays until `deliveries` has it.
 */
export function useSendEntries(deliveries: Delivery[] = []): SendEntry[] {
  const { outbox } = useAccountSession();
  const outboxItems = useOutboxItems();
  const [confirmedItems, setConfirmedItems] = useState<OutboxItem[]>([]);

  useEffect(
    () =>
      outbox.subscribeToEvents((event) => {
        if (event.type === 'sent') setConfirmedItems((items) => [...items, event.item]);
      }),
    [outbox],
  );

  const awaitedItems = createSendEntries(confirmedItems)
    .filter(({ key }) => !deliveries.some((delivery) => delivery.video_id === key))
    .map(({ item }) => item);
  if (awaitedItems.length < confirmedItems.length) setConfirmedItems(awaitedItems);

  useEffect(() => {
    if (confirmedItems.length === 0) return;
    const timeoutId = setTimeout(() => setConfirmedItems([]), DELIVERY_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [confirmedItems]);

  return createSendEntries([...awaitedItems, ...outboxItems]);
}
