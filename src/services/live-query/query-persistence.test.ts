import { QueryObserver, skipToken } from '@tanstack/react-query';

import { createMemoryStorage } from '../../../tests/support/memory-storage';
import { waitUntil } from '../../../tests/support/wait-until';
import { createQueryClient } from './query-client';
import { getDocumentQueryKey, getListQueryKey, getTransientListQueryKey } from './query-keys';
import { MAX_STORED_CHARACTER_COUNT, persistQueryCache } from './query-persistence';

const MARKER_KEY = getDocumentQueryKey('marker');

/** Runs `fillCache` for the member "first" and resolves once the result is stored. */
async function storeCache(fillCache) {
  const storage = createMemoryStorage();
  const queryClient = createQueryClient();
  fillCache(queryClient);
  const stopPersisting = await persistQueryCache(queryClient, storage, 'first');
  queryClient.setQueryData(MARKER_KEY, 'marker value');
  await waitUntil(async () =>
    expect(await storage.getItem('query-cache')).toContain('marker value'),
  );
  stopPersisting();
  return storage;
}

async function restoreCache(storage, memberId = 'first') {
  const queryClient = createQueryClient();
  const stopPersisting = await persistQueryCache(queryClient, storage, memberId);
  stopPersisting();
  return queryClient;
}

function addLargeDocuments(queryClient) {
  for (let index = 0; index < 100; index += 1) {
    queryClient.setQueryData(getDocumentQueryKey(`large/${index}`), 'x'.repeat(20_000));
  }
}

test('restores the cache of the same account', async () => {
  const queryClient = await restoreCache(await storeCache(() => undefined));
  expect(queryClient.getQueryData(MARKER_KEY)).toBe('marker value');
});

test('discards the cache of another account', async () => {
  const queryClient = await restoreCache(await storeCache(() => undefined), 'second');
  expect(queryClient.getQueryData(MARKER_KEY)).toBeUndefined();
});

test('does not store a search', async () => {
  const searchKey = getTransientListQueryKey(['search']);
  const storage = await storeCache((client) => client.setQueryData(searchKey, { items: [1] }));
  expect((await restoreCache(storage)).getQueryData(searchKey)).toBeUndefined();
});

test('stores only the first items of a long list', async () => {
  const listKey = getListQueryKey(['long']);
  const items = Array.from({ length: 500 }, (_, index) => index);
  const storage = await storeCache((client) =>
    client.setQueryData(listKey, { items, hasMore: false }),
  );
  expect((await restoreCache(storage)).getQueryData(listKey)).toMatchObject({
    items: items.slice(0, 50),
    hasMore: true,
  });
});

test('stays within the size limit', async () => {
  const storage = await storeCache(addLargeDocuments);
  expect((await storage.getItem('query-cache')).length).toBeLessThan(
    MAX_STORED_CHARACTER_COUNT * 1.01,
  );
});

test('keeps an old query that is on screen when the limit is reached', async () => {
  const queryKey = getDocumentQueryKey('members/first');
  const data = 'y'.repeat(20_000);
  const storage = await storeCache((client) => {
    client.setQueryData(queryKey, data, { updatedAt: 1 });
    new QueryObserver(client, { queryKey, queryFn: skipToken }).subscribe(() => undefined);
    addLargeDocuments(client);
  });
  expect((await restoreCache(storage)).getQueryData(queryKey)).toBe(data);
});

test('starts empty if the stored value is unreadable', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const storage = createMemoryStorage();
  await storage.setItem('query-cache', '{"clientSt');
  expect((await restoreCache(storage)).getQueryCache().getAll()).toEqual([]);
});
