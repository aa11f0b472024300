import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from './app-text';

interface PageHeadingProps extends PropsWithChildren {
  title: string;
  message?: string;
}

/** The large title at the top of a form. */
export function PageHeading({ title, message, children }: PageHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="largeTitle">
        {title}
      </AppText>
      {message ? <AppText color="textSecondary">{message}</AppText> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
