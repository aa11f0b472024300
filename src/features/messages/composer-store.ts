import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { AccountSession } from '@/services/account-session';
import { getAccountKeyPrefix } from '@/services/account-storage/storage-keys';
import type { KeyValueStorage } from '@/services/services';

const contentSchema = z.object({ text: z.string(), videoId: z.string().nullable() });
export type ComposerContent = z.infer<typeof contentSchema>;

const EMPTY_CONTENT: ComposerContent = { text: '', videoId: null };

// One conversation can be open twice in the navigation stack, and both must show the same text.
const storesBySession = new WeakMap<AccountSession, Map<string, StoreApi<ComposerContent>>>();

export function mergeContent(earlier: ComposerContent, later: ComposerContent): ComposerContent {
  return {
    text: [earlier.text, later.text].filter(Boolean).join('\n'),
    videoId: later.videoId ?? earlier.videoId,
  };
}

async function readContent(storage: KeyValueStorage, key: string): Promise<ComposerContent> {
  try {
    const storedValue = await storage.getItem(key);
    return storedValue === null ? EMPTY_CONTENT : contentSchema.parse(JSON.parse(storedValue));
  } catch (error) {
    console.warn(`Discarded the unreadable value of ${key}`, error);
    return EMPTY_CONTENT;
  }
}

function writeContent(storage: KeyValueStorage, key: string, content: ComposerContent): void {
  const isEmpty = content.text === '' && content.videoId === null;
  const write = isEmpty ? storage.removeItem(key) : storage.setItem(key, JSON.stringify(content));
  write.catch((error: unknown) => console.warn(`Could not store ${key}`, error));
}

function createComposerStore(storage: KeyValueStorage, key: string): StoreApi<ComposerContent> {
  const store = createStore(() => EMPTY_CONTENT);
  void readContent(storage, key).then((storedContent) => {
    store.subscribe((content) => writeContent(storage, key, content));
    store.setState((typedContent) => mergeContent(storedContent, typedContent));
  });
  return store;
}

/** The unsent message to `recipientId`. Every change is written to the account's storage. */
export function getComposerStore(
  storage: KeyValueStorage,
  session: AccountSession,
  recipientId: string,
): StoreApi<ComposerContent> {
  const stores = storesBySession.get(session) ?? new Map<string, StoreApi<ComposerContent>>();
  const key = `${getAccountKeyPrefix(session.memberId)}unsent-message/${recipientId}`;
  const store = stores.get(key) ?? createComposerStore(storage, key);
  storesBySession.set(session, stores.set(key, store));
  return store;
}
