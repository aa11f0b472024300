import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { useColorTokens } from '@/hooks/use-color-tokens';

import { AppText } from './app-text';
import { SectionHeader } from './section-header';

interface ListCellProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's share of a card. A virtualized list wraps each of its rows in this. */
export function ListCell({ isFirst, isLast, children }: ListCellProps): ReactNode {
  const colors = useColorTokens();
  return (
    <View
      style={[
        styles.cell,
        { backgroundColor: colors.surface },
        isFirst && styles.firstCell,
        isLast && styles.lastCell,
      ]}
    >
      {!isFirst && <View style={[styles.separator, { backgroundColor: colors.separator }]} />}
      {children}
    </View>
  );
}

interface ListSectionProps extends PropsWithChildren {
  title?: string;
  footer?: string;
  style?: StyleProp<ViewStyle>;
}

/** A card of rows. Each direct child is one row. */
export function ListSection({ title, footer, style, children }: ListSectionProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={style}>
      {title ? <SectionHeader title={title} /> : null}
      {rows.map((row, index) => (
        <ListCell key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListCell>
      ))}
      {footer ? (
        <AppText variant="footnote" color="textSecondary" style={styles.footer}>
          {footer}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { overflow: 'hidden', borderCurve: 'continuous' },
  firstCell: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastCell: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  separator: { height: StyleSheet.hairlineWidth },
  footer: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm },
});
