import { useIsFocused } from 'expo-router';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { Screen, ScreenFooter } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { SCREEN_MARGIN, SPACING } from '@/constants/layout';
import type { LensFacing } from '@/services/camera-service';

import { PermissionNotice, PreviewFailureNotice } from './camera-notices';
import { CameraStage } from './camera-stage';
import { Countdown } from './countdown';
import { ImportProgress } from './import-progress';
import { RecorderPrompts, type RecorderPrompt } from './recorder-prompts';
import { RecorderStatus } from './recorder-status';
import { SpeakerNotesPanel, SpeakerNotesSheet } from './speaker-notes';
import { useCaptureFlow } from './use-capture-flow';
import { areBothGranted, useCapturePermissions } from './use-capture-permissions';
import { useExitGuard } from './use-exit-guard';
import type { RecordingTarget } from './use-recording-target';
import type { SavedTake } from './use-save-take';
import { useSpeakerNotes } from './use-speaker-notes';

interface CaptureViewProps {
  target: RecordingTarget;
  onSaved(take: SavedTake): void;
  onClose(): void;
}

export function CaptureView({ target, onSaved, onClose }: CaptureViewProps): ReactNode {
  const isFocused = useIsFocused();
  const { permissions, requestPermissions } = useCapturePermissions();
  const notes = useSpeakerNotes(target.draft);
  const [facing, setFacing] = useState<LensFacing>('front');
  const [hasPreviewFailed, setHasPreviewFailed] = useState(false);
  const [prompt, setPrompt] = useState<RecorderPrompt | null>(null);

  const flow = useCaptureFlow({
    target,
    notes: notes.text,
    onSaved: (take) => exitScreen(() => onSaved(take)),
    onDiscardAndClose: () => exitScreen(onClose),
  });
  const { recording, savingSource } = flow;
  const isRecording = recording.status !== 'idle';
  const isSaving = savingSource !== null || recording.status === 'stopping';
  const { exitScreen, isExiting } = useExitGuard(
    isRecording || isSaving || notes.isUnsaved,
    requestClose,
  );

  // The countdown can end while a question about the recording is open.
  if (prompt !== null && prompt !== 'discardNotes' && !isRecording) setPrompt(null);

  function requestClose(): void {
    if (isSaving) return;
    if (isRecording) setPrompt('closeRecording');
    else if (notes.isUnsaved) setPrompt('discardNotes');
    else exitScreen(onClose);
  }

  function handlePreviewError(): void {
    recording.stop('interrupted');
    setHasPreviewFailed(true);
  }

  /** Returns null if the camera is to be shown. */
  function renderNotice(): ReactNode {
    // Unmounting the camera would lose a recording that is still being written.
    if (isRecording || savingSource === 'recording') return null;
    if (savingSource !== null) return <ImportProgress />;
    if (permissions === null || !isFocused) return <View />;
    const onImport = (): void => flow.importVideo('library');
    if (!areBothGranted(permissions)) {
      return (
        <PermissionNotice
          permissions={permissions}
          onRequest={requestPermissions}
          onImport={onImport}
        />
      );
    }
    if (!hasPreviewFailed) return null;
    return (
      <PreviewFailureNotice
        onUseSystemCamera={() => flow.importVideo('systemCamera')}
        onRetry={() => setHasPreviewFailed(false)}
        onImport={onImport}
      />
    );
  }
  const notice = renderNotice();

  return (
    <Screen>
      {notice ? (
        <>
          <ScreenHeader navigation="close" onNavigate={requestClose} />
          <ScrollView contentContainerStyle={styles.notice}>{notice}</ScrollView>
          <ScreenFooter>
            {flow.failure && <RecorderStatus flow={flow} caption={null} />}
          </ScreenFooter>
        </>
      ) : (
        <CameraStage
          key={flow.cameraKey}
          recording={recording}
          facing={facing}
          isSaving={isSaving || isExiting}
          onFacingChange={setFacing}
          onImport={() => flow.importVideo('library')}
          onRestart={() => setPrompt('restart')}
          onError={handlePreviewError}
        >
          <ScreenHeader
            navigation="close"
            variant="glass"
            onNavigate={requestClose}
            actions={
              <IconButton
                variant="glass"
                icon={NotebookText}
                label={isRecording ? notes.toggleLabel : 'Speaker notes'}
                disabled={isSaving || (isRecording && notes.isEmpty)}
                onPress={isRecording ? notes.toggleVisibility : notes.startEditing}
              />
            }
          >
            <Countdown status={recording.status} clock={recording.clock} />
          </ScreenHeader>
          <View style={styles.overlay}>
            {notes.isShown && <SpeakerNotesPanel notes={notes.text.trim()} />}
            <View style={styles.status}>
              <RecorderStatus flow={flow} caption={target.caption} />
            </View>
          </View>
        </CameraStage>
      )}
      <SpeakerNotesSheet
        visible={notes.isEditing}
        notes={notes.text}
        onChange={notes.setText}
        onClose={notes.finishEditing}
      />
      <RecorderPrompts
        prompt={prompt}
        onClose={() => setPrompt(null)}
        onStop={recording.stop}
        onDiscardNotes={() => exitScreen(onClose)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { flexGrow: 1 },
  overlay: {
    flex: 1,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.xs,
    pointerEvents: 'box-none',
  },
  status: { marginTop: 'auto', pointerEvents: 'box-none' },
});
