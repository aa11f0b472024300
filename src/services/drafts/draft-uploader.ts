import { createStore } from 'zustand/vanilla';

import { getAttachmentKey, getSourceKey, getThumbnailKey } from '@domain/media-keys';

import type { AccountContext } from '../account-context';
import { isPermanentRefusal } from '../outbox/failure-kinds';
import { assertNotAborted } from '../stall-timeout';
import { getDraftFiles } from './draft-content';
import type { DraftFile, TransferStatus, TransferStore, VideoDraft } from './draft-types';

/** Owns the transfers, so that a send joins the work that began in Compose. */
export interface DraftUploader {
  transfers: TransferStore;
  /** Starts the transfers that are missing, and resolves once the server has accepted them all. */
  upload(draft: VideoDraft): Promise<void>;
  /** Lets the next `upload` try the refused transfers of a video again. */
  clearRefusals(videoId: string): void;
  /** Aborts and forgets every transfer of a video. */
  removeVideo(videoId: string): void;
  removeFile(attachmentId: string): void;
  /** Aborts the transfers that are under way. Finished ones keep their result. */
  abortUnfinished(): void;
}

interface Transfer {
  videoId: string;
  controller: AbortController;
  completion: Promise<void>;
}

type SetStatus = (status: TransferStatus) => void;
type TransferStep = (setStatus: SetStatus, signal: AbortSignal) => Promise<string | null>;

export function createDraftUploader(context: AccountContext): DraftUploader {
  const { memberId, mediaStore, files, callFunction } = context;
  const transfers: TransferStore = createStore(() => ({}));
  const transfersById = new Map<string, Transfer>();

  function removeTransfer(id: string): void {
    transfersById.get(id)?.controller.abort();
    transfersById.delete(id);
    const { [id]: removedStatus, ...otherStatuses } = transfers.getState();
    if (removedStatus) transfers.setState(otherStatuses, true);
  }

  function removeTransfers(
    shouldRemove: (transfer: Transfer, phase: TransferStatus['phase'] | undefined) => boolean,
  ): void {
    for (const [id, transfer] of transfersById) {
      if (shouldRemove(transfer, transfers.getState()[id]?.phase)) removeTransfer(id);
    }
  }

  async function runTransfer(id: string, step: TransferStep, signal: AbortSignal): Promise<void> {
    function setStatus(status: TransferStatus): void {
      if (!signal.aborted) transfers.setState({ [id]: status });
    }

    try {
      setStatus({ phase: 'uploading', fraction: 0 });
      setStatus({ phase: 'ready', mime: await step(setStatus, signal) });
    } catch (error) {
      if (!signal.aborted && isPermanentRefusal(error)) {
        setStatus({ phase: 'failed', message: error.message });
        transfersById.get(id)?.controller.abort();
      } else if (!signal.aborted) {
        removeTransfer(id);
      }
      throw error;
    }
  }

  function joinTransfer(id: string, videoId: string, step: TransferStep): Promise<void> {
    const existingTransfer = transfersById.get(id);
    if (existingTransfer) return existingTransfer.completion;
    const controller = new AbortController();
    const completion = runTransfer(id, step, controller.signal);
    transfersById.set(id, { videoId, controller, completion });
    return completion;
  }

  function uploadFile(
    path: string,
    key: string,
    setStatus: SetStatus | null,
    signal: AbortSignal,
  ): Promise<void> {
    let reportedPercent = 0;
    function reportProgress(fraction: number): void {
      const percent = Math.floor(fraction * 100);
      if (percent > reportedPercent) {
        reportedPercent = percent;
        setStatus?.({ phase: 'uploading', fraction: percent / 100 });
      }
    }
    return mediaStore.upload(files.resolveUri(path), key, reportProgress, signal);
  }

  function uploadClip({ videoId, clip, destination }: VideoDraft): Promise<void> {
    const video = { ownerId: memberId, videoId };
    const kind = destination.type === 'profile' ? 'profile' : 'message';
    return joinTransfer(videoId, videoId, async (setStatus, signal) => {
      await Promise.all([
        uploadFile(clip.path, getSourceKey(video), setStatus, signal),
        uploadFile(clip.thumbnailPath, getThumbnailKey(video), null, signal),
      ]);
      assertNotAborted(signal);
      setStatus({ phase: 'processing' });
      await callFunction('processVideo', { videoId, kind });
      return null;
    });
  }

  function uploadAttachment(videoId: string, file: DraftFile): Promise<void> {
    const key = getAttachmentKey({ ownerId: memberId, videoId }, file);
    return joinTransfer(file.id, videoId, async (setStatus, signal) => {
      await uploadFile(file.path, key, setStatus, signal);
      assertNotAborted(signal);
      setStatus({ phase: 'processing' });
      return (await callFunction('verifyAttachment', { key, fileName: file.fileName })).mime;
    });
  }

  return {
    transfers,
    async upload(draft) {
      await Promise.all([
        uploadClip(draft),
        ...getDraftFiles(draft).map((file) => uploadAttachment(draft.videoId, file)),
      ]);
    },
    clearRefusals: (videoId) =>
      removeTransfers((transfer, phase) => transfer.videoId === videoId && phase === 'failed'),
    removeVideo: (videoId) => removeTransfers((transfer) => transfer.videoId === videoId),
    removeFile: removeTransfer,
    abortUnfinished: () =>
      removeTransfers((_transfer, phase) => phase === 'uploading' || phase === 'processing'),
  };
}
