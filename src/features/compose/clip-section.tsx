import { useRouter } from 'expo-router';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_TEXT_LENGTHS } from '@domain/limits';

import { Chip } from '@/components/chip';
import { FormTextField } from '@/components/form-text-field';
import { InlineError } from '@/components/inline-error';
import { SPACING } from '@/constants/layout';
import type { DeviceTask } from '@/hooks/use-device-task';
import type { VideoDraft } from '@/services/drafts/draft-types';

import { ChipGroup } from './chip-group';
import { ClipPreview } from './clip-preview';
import { TransferError } from './transfer-error';
import type { DraftForm } from './use-draft-form';

/** On a narrower screen, or with larger text, the fields go below the preview. */
const MIN_SIDE_BY_SIDE_WIDTH = 340;

interface ClipSectionProps {
  draft: VideoDraft;
  form: DraftForm;
  trimClip: DeviceTask;
}

/** The preview, the title and text beside it, and the tools that change them. */
export function ClipSection({ draft, form, trimClip }: ClipSectionProps): ReactNode {
  const router = useRouter();
  const { width, fontScale } = useWindowDimensions();
  const hasRoomForFields = width / fontScale >= MIN_SIDE_BY_SIDE_WIDTH;
  const body = useWatch({ control: form.control, name: 'body' });
  const notes = draft.notes.trim();
  const isTrimming = trimClip.status === 'pending';

  function appendNotesToBody(): void {
    const text = [body.trimEnd(), notes].filter(Boolean).join('\n\n');
    form.setValue('body', text, { shouldValidate: true });
  }

  function openRetake(): void {
    trimClip.clearFailure();
    router.navigate({ pathname: '/record', params: { draftId: draft.id } });
  }

  const fields = (
    <View style={styles.fields}>
      <FormTextField
        control={form.control}
        name="title"
        label="Title"
        placeholder="What’s it about?"
        characterLimit={MAX_TEXT_LENGTHS.title}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('body')}
      />
      <FormTextField
        control={form.control}
        name="body"
        label="Text"
        placeholder="Optional"
        characterLimit={MAX_TEXT_LENGTHS.body}
        multiline
      />
    </View>
  );
  const tools = (
    <ChipGroup>
      <Chip label="Trim" icon={Scissors} disabled={isTrimming} onPress={trimClip.run} />
      <Chip label="Retake" icon={RotateCcw} disabled={isTrimming} onPress={openRetake} />
      {!body.includes(notes) && (
        <Chip label="Notes to text" icon={NotebookText} onPress={appendNotesToBody} />
      )}
    </ChipGroup>
  );

  return (
    <>
      <View style={styles.row}>
        <ClipPreview draft={draft} />
        <View style={styles.fill}>{hasRoomForFields ? fields : tools}</View>
      </View>
      {hasRoomForFields ? tools : fields}
      {trimClip.status === 'failed' && <InlineError message={trimClip.message} />}
      <TransferError draftId={draft.id} transferId={draft.videoId} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  fields: { gap: SPACING.sm },
  fill: { flex: 1 },
});
