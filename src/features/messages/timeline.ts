import { isSameDay } from 'date-fns/isSameDay';

import type { Message } from '@domain/documents';

import type { OutboxItem } from '@/services/outbox/outbox-types';

import type { PendingMessage } from './pending-message';

/** After this long a pause, a message starts a new group even if the sender is the same. */
const GROUP_GAP_MS = 5 * 60_000;

/** Flat, so that a shallow comparison tells whether a row has changed. */
export interface TimelineEntry {
  id: string;
  isOwn: boolean;
  text: string | null;
  videoId: string | null;
  createdAt: number;
  /** Set until the server's copy arrives. */
  outboxItem: OutboxItem | null;
  startsDay: boolean;
  startsGroup: boolean;
  /** What is shown under the bubble. `pending` is the outbox item's status. */
  receipt: 'none' | 'pending' | 'sent' | 'read';
  /** Set only if `receipt` is `read`. */
  readAt: number | null;
}

interface TimelineInput {
  memberId: string;
  /** Newest first. */
  messages: Message[];
  /** Oldest first. */
  pendingMessages: PendingMessage[];
  hasOlderMessages: boolean;
}

type UnpositionedEntry = Omit<TimelineEntry, 'startsDay' | 'startsGroup'>;

function convertMessage(message: Message, memberId: string): UnpositionedEntry {
  const isOwn = message.sender_id === memberId;
  const ownReceipt = message.read_at === null ? 'sent' : 'read';
  return {
    id: message.id,
    isOwn,
    text: message.text,
    videoId: message.video_id,
    createdAt: message.created_at,
    outboxItem: null,
    receipt: isOwn ? ownReceipt : 'none',
    readAt: message.read_at,
  };
}

function convertPendingMessage(message: PendingMessage, minCreatedAt: number): UnpositionedEntry {
  return {
    id: message.id,
    isOwn: true,
    text: message.text,
    videoId: message.videoId,
    // A pending message is drawn below the delivered ones, so its day may not precede theirs.
    createdAt: Math.max(message.item.created_at, minCreatedAt),
    outboxItem: message.item,
    receipt: message.isConfirmed ? 'sent' : 'pending',
    readAt: null,
  };
}

/** Merges the server's messages with those on the device, newest first, each id once. */
export function buildTimeline(input: TimelineInput): TimelineEntry[] {
  const { memberId, messages, pendingMessages, hasOlderMessages } = input;
  const deliveredIds = new Set(messages.map(({ id }) => id));
  const entries = [
    ...pendingMessages
      .filter(({ id }) => !deliveredIds.has(id))
      .map((message) => convertPendingMessage(message, messages[0]?.created_at ?? 0))
      .reverse(),
    ...messages.map((message) => convertMessage(message, memberId)),
  ];
  const newestDeliveredEntry = entries.find(({ isOwn, receipt }) => isOwn && receipt !== 'pending');

  return entries.map((entry, index) => {
    const previousEntry = entries[index + 1];
    const showsReceipt = entry.receipt === 'pending' || entry === newestDeliveredEntry;
    return {
      ...entry,
      startsDay: previousEntry
        ? !isSameDay(previousEntry.createdAt, entry.createdAt)
        : !hasOlderMessages,
      startsGroup:
        previousEntry?.isOwn !== entry.isOwn ||
        entry.createdAt - previousEntry.createdAt > GROUP_GAP_MS,
      receipt: showsReceipt ? entry.receipt : 'none',
      readAt: showsReceipt ? entry.readAt : null,
    };
  });
}
