import type { OutboxItem, OutboxPayload } from './outbox-types';

/** Items that share an ordering key are delivered first in, first out. */
function getOrderingKeys(payload: OutboxPayload): string[] {
  if (payload.type === 'message') return [`conversation/${payload.recipientId}`];
  if (payload.type !== 'video') return [];

  const { destination, recipientIds } = payload.draft;
  switch (destination.type) {
    case 'conversation':
      return [`conversation/${destination.memberId}`];
    case 'inbox':
      return recipientIds.map((recipientId) => `inbox/${recipientId}`);
    case 'profile':
      return ['profile'];
  }
}

/** Returns the items that wait for no earlier item. A failed item blocks nothing. */
export function getUnblockedItems(items: OutboxItem[]): OutboxItem[] {
  const usedKeys = new Set<string>();
  const unblockedItems: OutboxItem[] = [];
  for (const item of items.filter(({ state }) => state !== 'failed')) {
    const keys = getOrderingKeys(item.payload);
    if (!keys.some((key) => usedKeys.has(key))) unblockedItems.push(item);
    keys.forEach((key) => usedKeys.add(key));
  }
  return unblockedItems;
}
