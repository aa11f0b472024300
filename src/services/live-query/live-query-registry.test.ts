import { disableNetwork, doc, enableNetwork, orderBy, query } from 'firebase/firestore';

import { getConversationId } from '@domain/ids';

import { addTestCleanup } from '../../../tests/support/cleanup';
import { createTestBackend } from '../../../tests/support/test-backend';
import { createTestMember, sendTestMessage, testContext } from '../../../tests/support/test-server';
import { waitUntil } from '../../../tests/support/wait-until';
import { createLiveDocument } from './live-document';
import { createLiveList } from './live-list';
import { LiveQueryRegistry } from './live-query-registry';
import { createQueryClient } from './query-client';
import { getDocumentQueryKey, getListQueryKey } from './query-keys';

const PAGE_SIZE = 2;

async function openRegistry(member) {
  const backend = await createTestBackend(member);
  const queryClient = createQueryClient();
  const registry = new LiveQueryRegistry(queryClient);
  const subscribe = (queryKey, liveQuery) =>
    addTestCleanup(registry.subscribe(queryKey, liveQuery));
  return { backend, queryClient, registry, subscribe };
}

/** Listens to a conversation that holds `texts`, newest first. */
async function listenToMessages(texts) {
  const [sender, recipient] = await Promise.all([createTestMember(), createTestMember()]);
  const sendText = (text) => sendTestMessage(sender, { recipient, text });
  for (const text of texts) await sendText(text);

  const { backend, queryClient, registry, subscribe } = await openRegistry(recipient);
  const messages = backend.collections.getMessages(getConversationId(sender.id, recipient.id));
  const queryKey = getListQueryKey(['messages']);
  subscribe(queryKey, createLiveList(query(messages, orderBy('created_at', 'desc')), PAGE_SIZE));

  const getList = () => queryClient.getQueryData(queryKey);
  await waitUntil(() => getList() !== undefined);
  return {
    sendText,
    getList,
    getTexts: () => getList().items.map((message) => message.text),
    async loadMore() {
      registry.loadMore(queryKey);
      await waitUntil(() => !getList().isLoadingMore);
    },
  };
}

describe('a live list', () => {
  test('starts with one page', async () => {
    const { getTexts, getList } = await listenToMessages(['a', 'b', 'c']);
    expect(getTexts()).toEqual(['c', 'b']);
    expect(getList().hasMore).toBe(true);
  });

  test('ends after a page that is not full', async () => {
    const { getTexts, getList, loadMore } = await listenToMessages(['a', 'b', 'c']);
    await loadMore();
    expect(getTexts()).toEqual(['c', 'b', 'a']);
    expect(getList().hasMore).toBe(false);
  });

  test('leaves no gap between pages when a new item arrives', async () => {
    const { getTexts, loadMore, sendText } = await listenToMessages(['a', 'b', 'c', 'd']);
    await loadMore();
    await sendText('e');
    await waitUntil(() => expect(getTexts()).toEqual(['e', 'd', 'c', 'b', 'a']));
  });

  test('keeps the identity of an unchanged item', async () => {
    const { getList, sendText } = await listenToMessages(['a']);
    const [firstItem] = getList().items;
    await sendText('b');
    await waitUntil(() => getList().items.length === 2);
    expect(getList().items[1]).toBe(firstItem);
  });
});

describe('a live document', () => {
  async function listenOfflineToMember() {
    const member = await createTestMember({ display_name: 'Server name' });
    const { backend, queryClient, registry, subscribe } = await openRegistry(member);
    const reference = doc(backend.collections.members, member.id);
    const queryKey = getDocumentQueryKey(reference.path);
    queryClient.setQueryData(queryKey, { display_name: 'Stored name' });
    await disableNetwork(backend.firestore);
    subscribe(queryKey, createLiveDocument(reference));
    await waitUntil(() => registry.failures.getState().size === 1);
    return { backend, registry, getName: () => queryClient.getQueryData(queryKey).display_name };
  }

  test('keeps its stored data while the server is unreachable', async () => {
    const { getName } = await listenOfflineToMember();
    expect(getName()).toBe('Stored name');
  });

  test('clears its failure when the connection returns', async () => {
    const { backend, registry, getName } = await listenOfflineToMember();
    await enableNetwork(backend.firestore);
    await waitUntil(() => expect(getName()).toBe('Server name'));
    expect(registry.failures.getState().size).toBe(0);
  });

  test('subscribes again after a listener error', async () => {
    const member = await createTestMember({ status: 'deactivated' });
    const otherMember = await createTestMember();
    const { backend, queryClient, subscribe } = await openRegistry(member);
    const reference = doc(backend.collections.members, otherMember.id);
    const queryKey = getDocumentQueryKey(reference.path);
    subscribe(queryKey, createLiveDocument(reference));
    await waitUntil(() => queryClient.getQueryData(queryKey) === null);

    await testContext.collections.members.doc(member.id).update({ status: 'active' });

    await waitUntil(() => expect(queryClient.getQueryData(queryKey)?.id).toBe(otherMember.id));
  });
});
