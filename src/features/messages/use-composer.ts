import { useRef, useState } from 'react';
import { useStore } from 'zustand';

import { useAccountSession } from '@/hooks/use-account-session';
import { useServices } from '@/hooks/use-services';
import { getErrorMessage } from '@/utils/error-message';

import { getComposerStore, mergeContent, type ComposerContent } from './composer-store';

export interface Composer extends ComposerContent {
  /** Why the last send was refused. */
  errorMessage: string | null;
  update(changes: Partial<ComposerContent>): void;
  /** Puts `content` before whatever has been typed since. */
  restore(content: ComposerContent): void;
  /** Resolves with true once the message is stored in the outbox; otherwise the content stays. */
  send(): Promise<boolean>;
}

/** The unsent message to `recipientId`, stored per account. `recipientId` must not change. */
export function useComposer(recipientId: string): Composer {
  const { storage } = useServices();
  const session = useAccountSession();
  const [store] = useState(() => getComposerStore(storage, session, recipientId));
  const content = useStore(store);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isSending = useRef(false);

  async function sendContent(): Promise<boolean> {
    if (isSending.current) {
      return false;
    }
    isSending.current = true;
    const isStored = await session.outbox.sendMessage({ recipientId, ...content }).then(
      () => true,
      (error: unknown) => {
        setErrorMessage(getErrorMessage(error));
        return false;
      },
    );
    if (isStored) {
      setErrorMessage(null);
      // Characters typed while the message was being stored begin the next one.
      store.setState(({ text }) => ({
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
      store.setState(changes);
    },
    restore: (restoredContent) =>
      store.setState((currentContent) => mergeContent(restoredContent, currentContent)),
    send: sendContent,
  };
}
