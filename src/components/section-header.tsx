import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from './app-text';

interface SectionHeaderProps {
  title: string;
  style?: StyleProp<TextStyle>;
}

export function SectionHeader({ title, style }: SectionHeaderProps): ReactNode {
  return (
    <AppText
      role="heading"
      variant="footnote"
      weight="semibold"
      color="textSecondary"
      style={[styles.header, style]}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm },
});
