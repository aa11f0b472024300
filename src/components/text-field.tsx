import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { countCodePoints } from '@domain/text';

import { RADII, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE, TEXT_STYLES } from '@/constants/typography';
import { useColorTokens } from '@/hooks/use-color-tokens';

import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { InlineError } from './inline-error';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'maxLength'> {
  label: string;
  value: string;
  /** Shows a counter of trimmed code points. Longer text is kept, and the counter turns red. */
  characterLimit?: number;
  error?: string;
  hint?: string;
  /** Hides the text and adds a button that reveals it. */
  password?: boolean;
  locked?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput | null>;
}

export function TextField({
  label,
  value,
  characterLimit,
  error,
  hint,
  password = false,
  locked = false,
  style,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColorTokens();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current);

  const characterCount = countCodePoints(value.trim());
  const restingBorderColor = isFocused ? colors.textSecondary : colors.surface;

  return (
    <View style={[styles.container, style]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={[
          styles.box,
          { backgroundColor: colors.surface },
          { borderColor: error ? colors.accent : restingBorderColor },
        ]}
      >
        <View style={styles.content}>
          <View style={styles.labelRow}>
            <AppText aria-hidden variant="footnote" color="textSecondary" style={styles.label}>
              {label}
            </AppText>
            {characterLimit !== undefined && (
              <AppText
                variant="footnote"
                color={characterCount > characterLimit ? 'accent' : 'textSecondary'}
                tabular
              >
                {`${characterCount}/${characterLimit}`}
              </AppText>
            )}
          </View>
          <TextInput
            ref={inputRef}
            aria-label={label}
            accessibilityHint={error ?? hint}
            value={value}
            readOnly={locked}
            secureTextEntry={password && !isRevealed}
            placeholderTextColor={colors.textSecondary}
            cursorColor={colors.accent}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            {...(password && { autoCapitalize: 'none', autoCorrect: false })}
            {...inputProps}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[
              styles.input,
              inputProps.multiline && styles.multilineInput,
              { color: locked ? colors.textSecondary : colors.text },
            ]}
          />
        </View>
        {locked && <Lock size={18} color={colors.textSecondary} />}
        {password && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={isRevealed ? 'Hide password' : 'Show password'}
            variant="plain"
            color="textSecondary"
            iconSize={20}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.revealButton}
          />
        )}
      </Pressable>
      {error ? <InlineError message={error} style={styles.note} /> : null}
      {hint && !error ? (
        <AppText variant="footnote" color="textSecondary" style={styles.note}>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  box: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 13,
    borderWidth: 1,
    borderRadius: RADII.control,
    borderCurve: 'continuous',
  },
  content: { flex: 1, alignSelf: 'stretch', paddingVertical: SPACING.sm },
  labelRow: { flexDirection: 'row', gap: SPACING.sm },
  label: { flex: 1 },
  // A line height on a single-line input shifts its text on iOS, so only the font size is shared.
  input: {
    fontSize: TEXT_STYLES.body.fontSize,
    minHeight: TEXT_STYLES.body.lineHeight,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: {
    flexGrow: 1,
    minHeight: TEXT_STYLES.body.lineHeight * 3,
    maxHeight: TEXT_STYLES.body.lineHeight * 9,
    lineHeight: TEXT_STYLES.body.lineHeight,
    textAlignVertical: 'top',
  },
  revealButton: { marginEnd: -SPACING.sm },
  note: { paddingHorizontal: SPACING.xs },
});
