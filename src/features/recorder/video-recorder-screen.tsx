import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { DarkAppearance } from '@/components/dark-appearance';
import { useGoBack } from '@/hooks/use-go-back';
import { useSnackbar } from '@/hooks/use-snackbar';

import { CaptureView } from './capture-view';
import { ProfileVideoReview } from './profile-video-review';
import { useRecordingTarget } from './use-recording-target';
import type { SavedTake } from './use-save-take';

export function VideoRecorderScreen(): ReactNode {
  const router = useRouter();
  const goBack = useGoBack();
  const { showSnackbar } = useSnackbar();
  const target = useRecordingTarget();
  const isProfileVideo = target.destination.type === 'profile';
  const profileDraftId = (isProfileVideo && target.draft?.id) || null;
  const [review, setReview] = useState<SavedTake | null>(
    profileDraftId ? { draftId: profileDraftId, ending: 'complete' } : null,
  );

  /** A retake returns to the take that it started from. */
  function leaveCamera(): void {
    if (profileDraftId) setReview({ draftId: profileDraftId, ending: 'complete' });
    else goBack();
  }

  function handleSaved(take: SavedTake): void {
    const { draftId, ending } = take;
    if (ending === 'closed') {
      showSnackbar('Draft saved');
      leaveCamera();
    } else if (target.draft) {
      if (ending === 'interrupted') {
        showSnackbar('The retake was interrupted. It’s saved as a separate draft.', {
          tone: 'error',
        });
      }
      leaveCamera();
    } else if (isProfileVideo) {
      setReview(take);
    } else {
      const notice = ending === 'interrupted' && { notice: 'interrupted' };
      router.replace({ pathname: '/compose/[draftId]', params: { draftId, ...notice } });
    }
  }

  function retakeProfileVideo(draftId: string): void {
    router.setParams({ draftId });
    setReview(null);
  }

  return (
    <DarkAppearance>
      {review ? (
        <ProfileVideoReview
          draftId={review.draftId}
          isInterrupted={review.ending === 'interrupted'}
          onRetake={() => retakeProfileVideo(review.draftId)}
        />
      ) : (
        <CaptureView target={target} onSaved={handleSaved} onClose={leaveCamera} />
      )}
    </DarkAppearance>
  );
}
