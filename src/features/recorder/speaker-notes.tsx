import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { MAX_TEXT_LENGTHS } from '@domain/limits';
import { speakerNotesSchema } from '@domain/videos';

import { AppText } from '@/components/app-text';
import { BottomSheet } from '@/components/bottom-sheet';
import { Button } from '@/components/button';
import { GlassSurface } from '@/components/glass-surface';
import { TextField } from '@/components/text-field';
import { RADII, SPACING } from '@/constants/layout';

/** Sits under the lens, so that reading keeps the member's eyes near the camera. */
export function SpeakerNotesPanel({ notes }: { notes: string }): ReactNode {
  return (
    <GlassSurface style={styles.panel}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.panelContent}>
        <AppText weight="medium" style={styles.notes}>
          {notes}
        </AppText>
      </ScrollView>
    </GlassSurface>
  );
}

interface SpeakerNotesSheetProps {
  visible: boolean;
  notes: string;
  onChange(notes: string): void;
  onClose(): void;
}

/** Stays open while the notes exceed their limit, so that no typed text is cut off. */
export function SpeakerNotesSheet({
  visible,
  notes,
  onChange,
  onClose,
}: SpeakerNotesSheetProps): ReactNode {
  const errorMessage = speakerNotesSchema.safeParse(notes).error?.issues[0]?.message;

  function closeIfValid(): void {
    if (errorMessage === undefined) onClose();
  }

  return (
    <BottomSheet visible={visible} onClose={closeIfValid} title="Speaker notes">
      <TextField
        label="Notes"
        value={notes}
        onChangeText={onChange}
        characterLimit={MAX_TEXT_LENGTHS.notes}
        error={errorMessage}
        hint="Shown near the lens while you record, and never in the video."
        placeholder="What do you want to say?"
        multiline
        autoFocus
      />
      <Button label="Done" disabled={errorMessage !== undefined} onPress={closeIfValid} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  panel: { maxHeight: '50%', borderRadius: RADII.card, borderCurve: 'continuous' },
  panelContent: { paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  notes: { fontSize: 19, lineHeight: 27 },
});
