import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_TARGET, RADII, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE, TEXT_STYLES } from '@/constants/typography';
import { useColorTokens } from '@/hooks/use-color-tokens';

import { IconButton } from './icon-button';

interface SearchFieldProps {
  value: string;
  onChangeText(text: string): void;
  /** Also the field's accessible name. */
  placeholder: string;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ style, ...inputProps }: SearchFieldProps): ReactNode {
  const colors = useColorTokens();
  return (
    <View style={[styles.field, { backgroundColor: colors.surface }, style]}>
      <Search size={18} color={colors.textSecondary} />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, { color: colors.text }]}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={CircleX}
          label="Clear search"
          variant="plain"
          color="textSecondary"
          iconSize={18}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingStart: 14,
    borderRadius: RADII.pill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    padding: 0,
    fontSize: TEXT_STYLES.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
