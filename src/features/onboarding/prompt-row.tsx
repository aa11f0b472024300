import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { SPACING } from '@/constants/layout';

/** A line of secondary text followed by the text button in `children`. */
export function PromptRow({ prompt, children }: PropsWithChildren<{ prompt: string }>): ReactNode {
  return (
    <View style={styles.row}>
      <AppText variant="subhead" color="textSecondary" centered style={styles.prompt}>
        {prompt}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.xs,
  },
  prompt: { flexShrink: 1 },
});
