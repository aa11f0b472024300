import { MAX_ATTEMPT_COUNT } from '@domain/limits';
import { getRetryWaitMs } from '@domain/retry-policy';

import type { AccountContext } from '../account-context';
import { logIfRejected } from '../account-storage/device-write';
import { isPermanentRefusal, isRefusalFor } from '../outbox/failure-kinds';
import type { VideoDraft } from './draft-types';
import type { DraftUploader } from './draft-uploader';

/** Uploads the drafts that were opened in Compose, until they are sent or discarded. */
export interface BackgroundUploads {
  start(draftId: string): void;
  /** Uploads what has changed in a draft, if its upload was started. */
  refresh(draftId: string): void;
  refreshAll(): void;
  cancelRetries(): void;
}

export function createBackgroundUploads(
  context: AccountContext,
  uploader: DraftUploader,
): BackgroundUploads {
  const { records, clock } = context;
  const startedDraftIds = new Set<string>();
  const retryCancellersByDraftId = new Map<string, () => void>();

  function renewVideoId(draftId: string, unusableVideoId: string): Promise<void> {
    return records.transact(async (transaction) => {
      const draft = records.findDraft(draftId);
      if (draft?.videoId !== unusableVideoId) return;
      const renewedDraft = { ...draft, videoId: context.createUuid() };
      await transaction.put(draftId, { kind: 'draft', draft: renewedDraft });
      uploader.removeVideo(unusableVideoId);
    });
  }

  // Send repeats whatever is still missing and reports its own failure, so none is reported here.
  async function handleFailure(draft: VideoDraft, attempt: number, error: unknown): Promise<void> {
    if (attempt === MAX_ATTEMPT_COUNT || !context.canReachServer()) return;
    const runNextAttempt = (): void => void runAttempt(draft.id, attempt + 1);
    if (isRefusalFor(error, 'uploadExpired') || isRefusalFor(error, 'sendCancelled')) {
      await logIfRejected('Renewing a video id', renewVideoId(draft.id, draft.videoId));
      runNextAttempt();
    } else if (!isPermanentRefusal(error)) {
      retryCancellersByDraftId.get(draft.id)?.();
      const cancelRetry = clock.startTimer(runNextAttempt, getRetryWaitMs(attempt));
      retryCancellersByDraftId.set(draft.id, cancelRetry);
    }
  }

  async function runAttempt(draftId: string, attempt: number): Promise<void> {
    const draft = records.findDraft(draftId);
    if (!draft) {
      startedDraftIds.delete(draftId);
      retryCancellersByDraftId.delete(draftId);
    } else if (context.canReachServer()) {
      await uploader.upload(draft).catch((error: unknown) => handleFailure(draft, attempt, error));
    }
  }

  function refreshUpload(draftId: string): void {
    if (startedDraftIds.has(draftId)) void runAttempt(draftId, 1);
  }

  return {
    refresh: refreshUpload,
    start(draftId) {
      const draft = records.findDraft(draftId);
      if (!draft) return;
      uploader.clearRefusals(draft.videoId);
      startedDraftIds.add(draftId);
      refreshUpload(draftId);
    },
    refreshAll: () => startedDraftIds.forEach(refreshUpload),
    cancelRetries() {
      retryCancellersByDraftId.forEach((cancelRetry) => cancelRetry());
      retryCancellersByDraftId.clear();
    },
  };
}
