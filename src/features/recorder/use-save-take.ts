import { useRef } from 'react';

import { MAX_VIDEO_DURATION_MS } from '@domain/limits';

import { useAccountSession } from '@/hooks/use-account-session';
import { useDeviceTask, type DeviceTask } from '@/hooks/use-device-task';
import { useServices } from '@/hooks/use-services';
import { importClip } from '@/services/clips/import-clip';
import { prepareClip } from '@/services/clips/prepare-clip';
import type { PreparedClip } from '@/services/drafts/draft-types';
import type { Services } from '@/services/services';

import type { StopReason } from './camera-recording';
import type { RecordingTarget } from './use-recording-target';

/** The camera's own limit also ends a recording, with a clip of at least this length. */
const FULL_LENGTH_MS = MAX_VIDEO_DURATION_MS - 3_000;

export type TakeSource =
  { type: 'recording'; uri: string; reason: StopReason } | { type: 'library' | 'systemCamera' };

export interface SavedTake {
  draftId: string;
  ending: 'complete' | 'interrupted' | 'closed';
}

async function produceClip(services: Services, source: TakeSource): Promise<PreparedClip | null> {
  if (source.type === 'recording') return prepareClip(services, source.uri);
  const uri =
    source.type === 'library'
      ? await services.pickers.pickVideo()
      : await services.camera.recordWithSystemCamera(MAX_VIDEO_DURATION_MS / 1000);
  return uri === null ? null : importClip(services, uri);
}

function getEnding(source: TakeSource, clip: PreparedClip): SavedTake['ending'] {
  if (source.type !== 'recording') return 'complete';
  if (source.reason === 'saveAndClose') return 'closed';
  const isCutShort = source.reason === 'interrupted' && clip.durationMs < FULL_LENGTH_MS;
  return isCutShort ? 'interrupted' : 'complete';
}

/** Prepares a clip and stores it as a draft. A failure leaves the target's draft unchanged. */
export function useSaveTake(
  { destination, fields, draft }: RecordingTarget,
  notes: string,
  onSaved: (take: SavedTake) => void,
): DeviceTask<TakeSource> {
  const services = useServices();
  const { drafts } = useAccountSession();
  // Preparing consumes the recording, so a retry after a failed write continues with its result.
  const lastPrepared = useRef<{ source: TakeSource; clip: PreparedClip } | null>(null);

  return useDeviceTask(async (source: TakeSource) => {
    const clip =
      lastPrepared.current?.source === source
        ? lastPrepared.current.clip
        : await produceClip(services, source);
    if (clip === null) return;
    lastPrepared.current = { source, clip };
    const ending = getEnding(source, clip);

    // An unfinished retake becomes a draft of its own, so that it cannot overwrite a good take.
    if (draft && ending === 'complete') {
      await drafts.replaceClip(draft.id, clip);
      onSaved({ draftId: draft.id, ending });
    } else {
      const newDraft = await drafts.create(clip, destination, { ...fields, notes });
      onSaved({ draftId: newDraft.id, ending });
    }
  }, 'Couldn’t save the video. Try again.');
}
