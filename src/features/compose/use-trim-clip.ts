import { useAccountSession } from '@/hooks/use-account-session';
import { useDeviceTask, type DeviceTask } from '@/hooks/use-device-task';
import { useServices } from '@/hooks/use-services';
import { trimStoredClip } from '@/services/clips/import-clip';
import type { VideoDraft } from '@/services/drafts/draft-types';

export function useTrimClip(draft: VideoDraft): DeviceTask {
  const services = useServices();
  const { drafts } = useAccountSession();

  return useDeviceTask(async () => {
    const storedUri = services.fileStore.resolveUri('document', draft.clip.path);
    const clip = await trimStoredClip(services, storedUri);
    if (clip) await drafts.replaceClip(draft.id, clip);
  }, 'Couldn’t trim the video. It’s unchanged.');
}
