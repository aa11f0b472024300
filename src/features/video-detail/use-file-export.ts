import { useMutation } from '@tanstack/react-query';
import { Linking } from 'react-native';

import { useAccountSession } from '@/hooks/use-account-session';
import { useServices } from '@/hooks/use-services';
import { useSnackbar } from '@/hooks/use-snackbar';
import { ConnectionError } from '@/services/connection-error';
import { exportMediaFile } from '@/services/file-export';
import { getErrorMessage } from '@/utils/error-message';
import { getDocumentExtension } from '@domain/attachments';
import type { FileAttachment } from '@domain/documents';
import { getVideoKey } from '@domain/media-keys';

import type { VideoOverview } from './video-overview';

interface FileExport {
  isPending: boolean;
  start(): void;
}

/** It runs offline too, because the file may be in the media cache. */
function useFileExport(runExport: () => Promise<void>, failureMessage: string): FileExport {
  const { network } = useServices();
  const { showSnackbar } = useSnackbar();
  const { mutate, isPending } = useMutation({ mutationFn: runExport });

  function startExport(): void {
    mutate(undefined, {
      onError: (error) => {
        const cause = getErrorMessage(network.getState().isOnline ? error : new ConnectionError());
        const action = { label: 'Retry', onPress: startExport };
        showSnackbar(`${failureMessage} ${cause}`, { tone: 'error', action });
      },
    });
  }

  return { isPending, start: startExport };
}

/** Downloads a document and hands it to the system sheet under its own name. */
export function useOpenDocument(attachment: FileAttachment): FileExport {
  const { fileStore } = useServices();
  const { mediaCache } = useAccountSession();
  const { video_id: videoId, media_key: key, file_name: fileName, mime } = attachment;

  return useFileExport(async () => {
    const extension = getDocumentExtension(mime) ?? 'bin';
    const uri = await exportMediaFile(fileStore, mediaCache, { videoId, key, fileName, extension });
    await fileStore.share(uri, mime);
  }, 'Couldn’t open the document.');
}

export function useSaveToDevice(video: VideoOverview): FileExport {
  const { fileStore, mediaLibrary } = useServices();
  const { mediaCache } = useAccountSession();
  const { showSnackbar } = useSnackbar();

  return useFileExport(async () => {
    const file = {
      videoId: video.videoId,
      key: getVideoKey(video),
      fileName: video.title,
      extension: 'mp4',
    };
    const uri = await exportMediaFile(fileStore, mediaCache, file);
    if ((await mediaLibrary.saveVideo(uri)) === 'saved') {
      showSnackbar('Saved to your photo library');
    } else {
      showSnackbar('Allow Briefcast to add to your photo library.', {
        tone: 'error',
        action: { label: 'Open Settings', onPress: () => void Linking.openSettings() },
      });
    }
  }, 'Couldn’t save the video.');
}
