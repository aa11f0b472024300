import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { MAX_TEXT_LENGTHS } from '@domain/limits';
import { countCodePoints } from '@domain/text';

import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/icon-button';
import { InlineError } from '@/components/inline-error';
import { ScreenFooter } from '@/components/screen';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE, TEXT_STYLES } from '@/constants/typography';
import { useColorTokens } from '@/hooks/use-color-tokens';
import { playHaptic } from '@/utils/haptics';

import { AttachVideoButton } from './attach-video-button';
import { AttachedVideo } from './attached-video';
import type { Composer } from './use-composer';

const COUNTER_THRESHOLD = MAX_TEXT_LENGTHS.message * 0.9;
const INPUT_PADDING = (MIN_TOUCH_TARGET - TEXT_STYLES.body.lineHeight) / 2;
const MAX_LINE_COUNT = 5;

interface MessageComposerProps {
  composer: Composer;
  recipientId: string;
  onSend(): void;
}

export function MessageComposer({
  composer,
  recipientId,
  onSend,
}: MessageComposerProps): ReactNode {
  const { text, videoId, errorMessage } = composer;
  const colors = useColorTokens();
  const characterCount = countCodePoints(text.trim());

  async function sendMessage(): Promise<void> {
    if (await composer.send()) {
      playHaptic('impact');
      onSend();
    }
  }

  return (
    <ScreenFooter>
      {videoId !== null && (
        <AttachedVideo videoId={videoId} onRemove={() => composer.update({ videoId: null })} />
      )}
      {errorMessage !== null && <InlineError message={errorMessage} />}
      {characterCount >= COUNTER_THRESHOLD && (
        <AppText
          variant="footnote"
          color={characterCount > MAX_TEXT_LENGTHS.message ? 'accent' : 'textSecondary'}
          tabular
          style={styles.counter}
        >
          {`${characterCount}/${MAX_TEXT_LENGTHS.message}`}
        </AppText>
      )}
      <View style={styles.controls}>
        <AttachVideoButton
          recipientId={recipientId}
          onChoose={(chosenVideoId) => composer.update({ videoId: chosenVideoId })}
        />
        <TextInput
          aria-label="Message"
          placeholder="Message"
          multiline
          value={text}
          onChangeText={(nextText) => composer.update({ text: nextText })}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.input, { color: colors.text, backgroundColor: colors.surface }]}
        />
        <IconButton
          icon={ArrowUp}
          label="Send"
          variant="accent"
          disabled={text === '' && videoId === null}
          onPress={() => void sendMessage()}
        />
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  counter: { alignSelf: 'flex-end' },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  input: {
    ...TEXT_STYLES.body,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    maxHeight: TEXT_STYLES.body.lineHeight * MAX_LINE_COUNT + INPUT_PADDING * 2,
    paddingHorizontal: SPACING.lg,
    paddingVertical: INPUT_PADDING,
    borderRadius: MIN_TOUCH_TARGET / 2,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
