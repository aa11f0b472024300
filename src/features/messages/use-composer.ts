import { useEffect, useRef, useState } from 'react';
import { z } from 'zod';

import { useAccountSession } from '@/hooks/use-account-session';
import { useServices } from '@/hooks/use-services';
import { getAccountKeyPrefix } from '@/services/account-storage/storage-keys';
import type { KeyValueStorage } from '@/services/services';
import { getErrorMessage } from '@/utils/error-message';

const contentSchema = z.object({ text: z.string(), videoId: z.string().nullable() });
type ComposerContent = z.infer<typeof contentSchema>;

const EMPTY_CONTENT: ComposerContent = { text: '', videoId: null };

export interface Composer extends ComposerContent {
  /** Why the last send was refused. */
  errorMessage: string | null;
  update(changes: Partial<ComposerContent>): void;
  /** Puts `content` before whatever has been typed since. */
  restore(content: ComposerContent): void;
  /** Resolves with true once the message is stored in the outbox; otherwise the content stays. */
  send(): Promise<boolean>;
}

function mergeContent(earlier: ComposerContent, later: ComposerContent): ComposerContent {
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

/** The unsent message to `recipientId`, stored per account. `recipientId` must not change. */
export function useComposer(recipientId: string): Composer {
  const { storage } = useServices();
  const { memberId, outbox } = useAccountSession();
  const storageKey = `${getAccountKeyPrefix(memberId)}unsent-message/${recipientId}`;
  const [content, setContent] = useState(EMPTY_CONTENT);
  const [isLoaded, setIsLoaded] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isSending = useRef(false);

  useEffect(() => {
    let isCurrent = true;
    void readContent(storage, storageKey).then((storedContent) => {
      if (isCurrent) {
        setContent((typedContent) => mergeContent(storedContent, typedContent));
        setIsLoaded(true);
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [storage, storageKey]);

  useEffect(() => {
    if (isLoaded) {
      writeContent(storage, storageKey, content);
    }
  }, [storage, storageKey, content, isLoaded]);

  async function sendContent(): Promise<boolean> {
    if (isSending.current) {
      return false;
    }
    isSending.current = true;
    const isStored = await outbox.sendMessage({ recipientId, ...content }).then(
      () => true,
      (error: unknown) => {
        setErrorMessage(getErrorMessage(error));
        return false;
      },
    );
    if (isStored) {
      setErrorMessage(null);
      // Characters typed while the message was being stored begin the next one.
      setContent(({ text }) => ({
        text: text.startsWith(content.text) ? text.slice(content.text.length) : '',
        videoId: null,
      }));
    }
    isSending.current = false;
    return isStored;
  }

  return {
    ...content,
    errorMessage,
    update(changes) {
      setErrorMessage(null);
      setContent((currentContent) => ({ ...currentContent, ...changes }));
    },
    restore: (restoredContent) =>
      setContent((currentContent) => mergeContent(restoredContent, currentContent)),
    send: sendContent,
  };
}
