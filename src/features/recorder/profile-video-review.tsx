import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { CloseDraftSheet } from '@/components/close-draft-sheet';
import { InlineError } from '@/components/inline-error';
import { InterruptedRecordingBanner } from '@/components/interrupted-recording-banner';
import { OfflineBanner } from '@/components/offline-banner';
import { Screen, ScreenFooter } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { VideoPlayer } from '@/components/video-player/video-player';
import { RADII, SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { useAccountSession } from '@/hooks/use-account-session';
import { useDeviceTask } from '@/hooks/use-device-task';
import { useDraftUpload } from '@/hooks/use-draft-upload';
import { useGoBack } from '@/hooks/use-go-back';
import { useRetainedDraft } from '@/hooks/use-retained-draft';
import { playHaptic } from '@/utils/haptics';

interface ProfileVideoReviewProps {
  draftId: string;
  isInterrupted: boolean;
  onRetake(): void;
}

export function ProfileVideoReview({
  draftId,
  isInterrupted,
  onRetake,
}: ProfileVideoReviewProps): ReactNode {
  const goBack = useGoBack();
  const { outbox } = useAccountSession();
  const draft = useRetainedDraft(draftId);
  const [isClosing, setIsClosing] = useState(false);
  useDraftUpload(draftId);

  const publish = useDeviceTask(async () => {
    await outbox.sendDraft(draftId);
    playHaptic('success');
    goBack();
  }, 'Couldn’t save the video. Try again.');

  if (!draft) return null;
  return (
    <Screen>
      <ScreenHeader
        title="Profile video"
        navigation="close"
        onNavigate={() => setIsClosing(true)}
      />
      <View style={styles.content}>
        <OfflineBanner detail="Uploads when you’re back online" />
        {isInterrupted && <InterruptedRecordingBanner />}
        <VideoPlayer
          source={{ path: draft.clip.path }}
          poster={{ path: draft.clip.thumbnailPath }}
          durationMs={draft.clip.durationMs}
          autoPlay
          style={styles.player}
        />
      </View>
      <ScreenFooter>
        {publish.status === 'failed' && <InlineError message={publish.message} />}
        <Button
          label="Use video"
          icon={Check}
          loading={publish.status === 'pending'}
          onPress={publish.run}
        />
        <Button label="Retake" icon={RotateCcw} variant="secondary" onPress={onRetake} />
      </ScreenFooter>
      <CloseDraftSheet
        visible={isClosing}
        draft={draft}
        onClose={() => setIsClosing(false)}
        onSave={goBack}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.sm,
  },
  player: { flex: 1, borderRadius: RADII.card },
});
