import { countAttachments } from '@domain/attachments';
import { MAX_ATTACHMENT_COUNTS } from '@domain/limits';
import { Refusal } from '@domain/refusals';

import { useAccountSession } from '@/hooks/use-account-session';
import { useDeviceTask, type DeviceTask } from '@/hooks/use-device-task';
import { useServices } from '@/hooks/use-services';
import type { DraftFile, VideoDraft } from '@/services/drafts/draft-types';

/** Opens the picker for a file type. A refused file does not keep the others from being added. */
export function useAddAttachments(draft: VideoDraft): DeviceTask<DraftFile['type']> {
  const { pickers, fileStore } = useServices();
  const { drafts } = useAccountSession();

  return useDeviceTask(async (type) => {
    const freeCount = MAX_ATTACHMENT_COUNTS[type] - countAttachments(draft.attachments, type);
    const files = await (type === 'image'
      ? pickers.pickImages(freeCount)
      : pickers.pickDocuments());

    const refusalMessages = new Set<string>();
    for (const file of files) {
      try {
        await drafts.addFile(draft.id, type, file);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        refusalMessages.add(error.message);
        await fileStore.remove(file.uri);
      }
    }
    if (refusalMessages.size > 0) {
      throw new Refusal('invalidInput', [...refusalMessages].join('\n'));
    }
  }, 'Couldn’t attach that file. Try again, or choose another.');
}
