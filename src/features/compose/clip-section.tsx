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
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import type { DeviceTask } from '@/hooks/use-device-task';
import type { VideoDraft } from '@/services/drafts/draft-types';

import { ChipGroup } from './chip-group';
import { ClipPreview } from './clip-preview';
import { TransferError } from './transfer-error';
import type { DraftForm } from './use-draft-form';

interface ClipSectionProps {
  draft: VideoDraft;
  form: DraftForm;
  trimClip: DeviceTask;
}

/** The preview, the title and text beside it, and the tools that change them. */
export function ClipSection({ draft, form, trimClip }: ClipSectionProps): ReactNode {
  const router = useRouter();
  const hasLargeText = useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE;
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

  return (
    <>
      <View style={[styles.summary, !hasLargeText && styles.sideBySide]}>
        <ClipPreview draft={draft} />
        <View style={[styles.fields, !hasLargeText && styles.fill]}>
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
      </View>
      <ChipGroup>
        <Chip label="Trim" icon={Scissors} disabled={isTrimming} onPress={trimClip.run} />
        <Chip label="Retake" icon={RotateCcw} disabled={isTrimming} onPress={openRetake} />
        {!body.includes(notes) && (
          <Chip label="Notes to text" icon={NotebookText} onPress={appendNotesToBody} />
        )}
      </ChipGroup>
      {trimClip.status === 'failed' && <InlineError message={trimClip.message} />}
      <TransferError draftId={draft.id} transferId={draft.videoId} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start' },
  fields: { gap: SPACING.sm },
  fill: { flex: 1 },
});
