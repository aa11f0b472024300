import { useEffect, useState } from 'react';

import { useAccountSession } from '@/hooks/use-account-session';
import { useOutboxItems } from '@/hooks/use-outbox-items';

import { convertToPendingMessage, type PendingMessage } from './pending-message';

/**
 * Returns the messages in the outbox, oldest first. The call's reply and the listener's snapshot
 * arrive in either order, so a confirmed message is kept until `isSuperseded` returns true for it.
 */
export function usePendingMessages(
  isSuperseded: (confirmedMessage: PendingMessage) => boolean,
): PendingMessage[] {
  const { outbox } = useAccountSession();
  const outboxItems = useOutboxItems();
  const [confirmedMessages, setConfirmedMessages] = useState<PendingMessage[]>([]);

  useEffect(
    () =>
      outbox.subscribeToEvents((event) => {
        const message = event.type === 'sent' && convertToPendingMessage(event.item, true);
        if (message) {
          setConfirmedMessages((messages) => [...messages, message]);
        }
      }),
    [outbox],
  );

  const retainedMessages = confirmedMessages.filter((message) => !isSuperseded(message));
  if (retainedMessages.length < confirmedMessages.length) {
    setConfirmedMessages(retainedMessages);
  }

  const queuedMessages = outboxItems
    .filter((item) => !retainedMessages.some(({ id }) => id === item.local_id))
    .flatMap((item) => convertToPendingMessage(item, false) ?? []);
  return [...retainedMessages, ...queuedMessages];
}
