import type { ReactNode } from 'react';

import { ConfirmationSheet } from '@/components/confirmation-sheet';
import { useCallable } from '@/hooks/use-callable';
import { useGoBack } from '@/hooks/use-go-back';
import { useSnackbar } from '@/hooks/use-snackbar';
import { getErrorMessage } from '@/utils/error-message';

import type { VideoOverview } from './video-overview';

interface DeleteVideoSheetProps {
  /** Null while the sheet is closed. */
  video: VideoOverview | null;
  onClose(): void;
}

export function DeleteVideoSheet({ video, onClose }: DeleteVideoSheetProps): ReactNode {
  const goBack = useGoBack();
  const { showSnackbar } = useSnackbar();
  const deletion = useCallable('deleteVideo', { onSuccess: onClose });

  function finishDeletion(): void {
    if (deletion.isSuccess) {
      showSnackbar('Video deleted');
      goBack();
    }
    deletion.reset();
  }

  return (
    <ConfirmationSheet
      visible={video !== null}
      title={`Delete “${video?.title}”?`}
      message="It disappears for everyone you sent it to, and its share link stops working. This can’t be undone."
      confirmLabel="Delete video"
      pending={deletion.isPending}
      error={deletion.error && getErrorMessage(deletion.error)}
      onConfirm={() => video && deletion.mutate({ videoId: video.videoId })}
      onClose={onClose}
      onDismissed={finishDeletion}
    />
  );
}
