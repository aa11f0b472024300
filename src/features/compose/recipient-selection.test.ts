import { getReplyAllIds, mergeRecipientIds } from './recipient-selection';

const createIds = (count) => Array.from({ length: count }, (_, index) => `member-${index}`);

test('merging keeps the order and adds each member once', () => {
  expect(mergeRecipientIds(['b', 'a'], ['a', 'c'])).toEqual(['b', 'a', 'c']);
});

test('200 recipients are within the limit', () => {
  expect(mergeRecipientIds(createIds(10), createIds(200))).toHaveLength(200);
});

test('201 recipients are refused', () => {
  expect(mergeRecipientIds(['other'], createIds(200))).toBeNull();
});

test('Reply to all covers the sender and every recipient but the member', () => {
  const delivery = { owner_id: 'maya', recipient_id: 'me', recipient_ids: ['tom', 'me'] };

  expect(getReplyAllIds(delivery)).toEqual(['maya', 'tom']);
});
