import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

import { INVITE_CODE_LENGTH } from '@domain/limits';

import { AppText } from '@/components/app-text';
import { RADII, SPACING } from '@/constants/layout';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { useColorTokens } from '@/hooks/use-color-tokens';

interface InviteCodeFieldProps {
  code: string;
  hasError: boolean;
  onChangeText(text: string): void;
  onSubmit(): void;
}

/** One invisible input lies over the boxes, so paste, autofill and screen readers work as usual. */
export function InviteCodeField({
  code,
  hasError,
  onChangeText,
  onSubmit,
}: InviteCodeFieldProps): ReactNode {
  const colors = useColorTokens();
  const [isFocused, setIsFocused] = useState(false);
  const characters = Array.from(code);
  const activeIndex = Math.min(characters.length, INVITE_CODE_LENGTH - 1);

  function getBorderColor(index: number): string {
    if (hasError) return colors.accent;
    return isFocused && index === activeIndex ? colors.text : colors.separator;
  }

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: INVITE_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === INVITE_CODE_LENGTH / 2 && styles.secondGroup,
              { backgroundColor: colors.surface, borderColor: getBorderColor(index) },
            ]}
          >
            <AppText variant="title" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {characters[index]}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="Invite code"
        value={code}
        selection={{ start: code.length, end: code.length }}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        spellCheck={false}
        // Android keyboards that compose words repeat letters when the value is rewritten.
        keyboardType={Platform.OS === 'android' ? 'visible-password' : 'ascii-capable'}
        returnKeyType="go"
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: SPACING.xs },
  box: {
    flex: 1,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.thumbnail,
    borderCurve: 'continuous',
  },
  secondGroup: { marginStart: SPACING.sm },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { color: 'transparent', opacity: 0.02 },
});
