import { useRouter } from 'expo-router';
import { Keyboard } from 'react-native';

import { Refusal } from '@domain/refusals';

import { useAccountSession } from '@/hooks/use-account-session';
import { useDeviceTask, type DeviceTask } from '@/hooks/use-device-task';
import { useGoBack } from '@/hooks/use-go-back';
import { useSnackbar } from '@/hooks/use-snackbar';
import { getDraftFiles } from '@/services/drafts/draft-content';
import type { TransferStore, VideoDraft } from '@/services/drafts/draft-types';
import { playHaptic } from '@/utils/haptics';

import type { DraftForm } from './use-draft-form';

/** The server would refuse the whole send for the same reason, after Compose has closed. */
function assertNothingRefused(draft: VideoDraft, transfers: TransferStore): void {
  const isRefused = (id: string): boolean => transfers.getState()[id]?.phase === 'failed';
  if (isRefused(draft.videoId)) {
    throw new Refusal('invalidInput', 'Retry the upload or retake the video first.');
  }
  const refusedFile = getDraftFiles(draft).find(({ id }) => isRefused(id));
  if (refusedFile) {
    throw new Refusal('invalidInput', `Remove “${refusedFile.fileName}” to send this video.`);
  }
}

/** The two ways out of Compose that keep the video. */
export function useDraftActions(draft: VideoDraft, form: DraftForm): DeviceTask<'send' | 'save'> {
  const router = useRouter();
  const goBack = useGoBack();
  const { showSnackbar } = useSnackbar();
  const { drafts, outbox, transfers } = useAccountSession();

  async function saveDraft(): Promise<void> {
    await drafts.update(draft.id, form.getValues());
    showSnackbar('Draft saved');
    goBack();
  }

  const sendDraft = form.handleSubmit(
    async (values) => {
      assertNothingRefused(draft, transfers);
      await drafts.update(draft.id, values);
      await outbox.sendDraft(draft.id);
      playHaptic('success');
      Keyboard.dismiss();
      const { destination, videoId } = draft;
      router.dismissTo(
        destination.type === 'conversation'
          ? { pathname: '/conversations/[memberId]', params: { memberId: destination.memberId } }
          : { pathname: '/', params: { sentVideoId: videoId } },
      );
    },
    () => playHaptic('error'),
  );

  return useDeviceTask(
    (action) => (action === 'send' ? sendDraft() : saveDraft()),
    'Couldn’t store the video on your phone. Try again.',
  );
}
