import { findMissingIndexes } from './index-usage';

function createIndex(...fields) {
  return {
    collectionGroup: 'deliveries',
    queryScope: 'COLLECTION',
    fields: fields.map((field) => {
      const [fieldPath, order = 'ASCENDING'] = field.split(' ');
      return { fieldPath, order };
    }),
  };
}

test('accepts a declared index whose equality fields are in another order', () => {
  const used = createIndex('in_inbox', 'recipient_id', 'created_at DESCENDING');
  const declared = createIndex('recipient_id', 'in_inbox', 'created_at DESCENDING');

  expect(findMissingIndexes([used], [declared])).toEqual([]);
});

test('reports an index that is declared with the opposite sort direction', () => {
  const used = createIndex('recipient_id', 'created_at');
  const declared = createIndex('recipient_id', 'created_at DESCENDING');

  expect(findMissingIndexes([used], [declared])).toEqual([used]);
});

test('requires no index for equality filters alone', () => {
  const used = createIndex('recipient_id', 'search_terms.launch');

  expect(findMissingIndexes([used], [])).toEqual([]);
});
