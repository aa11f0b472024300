import { MAX_ATTEMPT_COUNT } from '@domain/limits';
import { Refusal } from '@domain/refusals';
import { getRetryWaitMs } from '@domain/retry-policy';

import type { AccountContext } from '../account-context';
import { UNREACHABLE_MESSAGE } from '../connection-error';
import { isPermanentRefusal } from './failure-kinds';
import type { SendItem } from './item-sender';
import { getUnblockedItems } from './outbox-order';
import { isSend, updateItem } from './outbox-records';
import type { OutboxItem } from './outbox-types';

/** Decides when each item is attempted, and records the failures. */
export interface OutboxScheduler {
  /** Ends every wait and attempts each item whose turn it is. */
  flush(): void;
  /** Ends every attempt and wait without counting a failure. */
  interruptAll(): void;
  /** Ends the item's attempt and starts no other until the returned function is called. */
  suspend(localId: string): () => void;
  /** Starts a new series of attempts. */
  restart(localId: string): Promise<void>;
}

// A read mark or a discard has no Retry button, so it never fails: its wait stops growing at 256 s.
const MAX_BACKGROUND_BACKOFF_STEP = 8;

const BEST_EFFORT = { isBestEffort: true };

export function createOutboxScheduler(
  context: AccountContext,
  sendItem: SendItem,
): OutboxScheduler {
  const { records, clock } = context;
  const attemptsByLocalId = new Map<string, AbortController>();
  const waitCancellersByLocalId = new Map<string, () => void>();
  const suspendedIds = new Set<string>();

  function setItemFields(localId: string, fields: Partial<OutboxItem>): Promise<void> {
    return updateItem(context, localId, () => fields, BEST_EFFORT);
  }

  function startDueAttempts(): void {
    if (!context.canReachServer()) return;
    for (const item of getUnblockedItems(records.items.getState().items)) {
      const id = item.local_id;
      if (!attemptsByLocalId.has(id) && !waitCancellersByLocalId.has(id) && !suspendedIds.has(id)) {
        void runAttempt(item);
      }
    }
  }

  function cancelWait(localId: string): void {
    waitCancellersByLocalId.get(localId)?.();
    waitCancellersByLocalId.delete(localId);
  }

  function startWait(localId: string, waitMs: number): void {
    const cancelTimer = clock.startTimer(() => {
      waitCancellersByLocalId.delete(localId);
      startDueAttempts();
    }, waitMs);
    waitCancellersByLocalId.set(localId, cancelTimer);
  }

  function dropItem(localId: string): Promise<void> {
    return records.transact(async (transaction) => {
      const found = records.findItem(localId);
      if (found) await transaction.remove(found.recordId, BEST_EFFORT);
    });
  }

  function recordFailure(item: OutboxItem, error: unknown): Promise<void> {
    const localId = item.local_id;
    if (!context.canReachServer()) return setItemFields(localId, { state: 'queued' });
    if (!isSend(item) && isPermanentRefusal(error)) return dropItem(localId);

    const attempts = item.attempts + 1;
    if (isSend(item) && (isPermanentRefusal(error) || attempts >= MAX_ATTEMPT_COUNT)) {
      const refusal = error instanceof Refusal ? error : null;
      return setItemFields(localId, {
        state: 'failed',
        attempts,
        failure_message: refusal?.message ?? UNREACHABLE_MESSAGE,
        failure_reason: refusal?.reason ?? null,
      });
    }
    startWait(localId, getRetryWaitMs(Math.min(attempts, MAX_BACKGROUND_BACKOFF_STEP)));
    return setItemFields(localId, { state: 'queued', attempts });
  }

  async function runAttempt(item: OutboxItem): Promise<void> {
    const controller = new AbortController();
    attemptsByLocalId.set(item.local_id, controller);
    try {
      await setItemFields(item.local_id, { state: 'sending' });
      await sendItem(item.local_id, controller.signal);
    } catch (error) {
      if (!controller.signal.aborted) await recordFailure(item, error);
    }
    if (attemptsByLocalId.get(item.local_id) === controller) {
      attemptsByLocalId.delete(item.local_id);
      startDueAttempts();
    }
  }

  function interruptAttempt(localId: string): void {
    cancelWait(localId);
    const controller = attemptsByLocalId.get(localId);
    if (!controller) return;
    controller.abort();
    attemptsByLocalId.delete(localId);
    const requeue = ({ state }: OutboxItem): Partial<OutboxItem> =>
      state === 'sending' ? { state: 'queued' } : {};
    void updateItem(context, localId, requeue, BEST_EFFORT);
  }

  function suspendItem(localId: string): () => void {
    suspendedIds.add(localId);
    interruptAttempt(localId);
    return () => {
      suspendedIds.delete(localId);
      startDueAttempts();
    };
  }

  records.items.subscribe(startDueAttempts);

  return {
    suspend: suspendItem,
    flush() {
      [...waitCancellersByLocalId.keys()].forEach(cancelWait);
      startDueAttempts();
    },
    interruptAll() {
      [...attemptsByLocalId.keys(), ...waitCancellersByLocalId.keys()].forEach(interruptAttempt);
    },
    restart(localId) {
      cancelWait(localId);
      return setItemFields(localId, {
        state: 'queued',
        attempts: 0,
        failure_message: null,
        failure_reason: null,
      });
    },
  };
}
