import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Member } from '@domain/documents';

import { SPACING } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/typography';
import { getMemberName, isVerifiedMember } from '@/utils/member-text';

import { AppText } from './app-text';
import { SkeletonBlock } from './skeleton';
import { VerifiedMark } from './verified-mark';

const MAX_MARK_SIZE = 24;

interface MemberNameProps extends Omit<ComponentProps<typeof AppText>, 'children' | 'style'> {
  /** Null for a former member; undefined while loading. */
  member: Member | null | undefined;
}

export function MemberName({
  member,
  variant = 'headline',
  numberOfLines = 1,
  ...textProps
}: MemberNameProps): ReactNode {
  const { fontSize, lineHeight } = TEXT_STYLES[variant];
  return (
    <View style={[styles.line, { minHeight: lineHeight }]}>
      {member === undefined ? (
        <SkeletonBlock width={120} height={fontSize - SPACING.xs} />
      ) : (
        <AppText {...textProps} variant={variant} numberOfLines={numberOfLines} style={styles.name}>
          {getMemberName(member)}
        </AppText>
      )}
      {isVerifiedMember(member) && <VerifiedMark size={Math.min(fontSize - 1, MAX_MARK_SIZE)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: SPACING.xs },
  name: { flexShrink: 1 },
});
