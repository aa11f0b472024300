import type { Delivery } from '@domain/documents';

import { summarizeDelivery } from './delivery-summary';

function createDelivery(overrides: Partial<Delivery>) {
  const defaults = {
    owner_id: 'sender',
    recipient_id: 'reader',
    recipient_ids: ['reader'],
    reply_to: null,
    attachment_count: 0,
    link_view_count: null,
  };
  return { ...defaults, ...overrides } as Delivery;
}

test('says that only the sender can watch a video with no recipient and no link', () => {
  const delivery = createDelivery({ owner_id: 'reader', recipient_ids: [] });

  expect(summarizeDelivery(delivery).text).toBe('Only you can watch it');
});

test('does not call a reply to a third member a reply to the reader', () => {
  const delivery = createDelivery({ reply_to: 'original', reply_to_owner_id: 'third' });

  expect(summarizeDelivery(delivery).text).toBe('Reply to a video');
});

test('describes the attachments of a reply that is shown in a list of replies', () => {
  const delivery = createDelivery({ reply_to: 'original', attachment_count: 1 });

  expect(summarizeDelivery(delivery, true).text).toBe('1 attachment');
});
