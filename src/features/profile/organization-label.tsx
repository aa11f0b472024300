import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Member } from '@domain/documents';

import { AppText } from '@/components/app-text';
import { SPACING } from '@/constants/layout';
import type { TextVariant } from '@/constants/typography';
import { useColorTokens } from '@/hooks/use-color-tokens';
import { isVerifiedMember } from '@/utils/member-text';

interface OrganizationLabelProps {
  member: Member;
  variant: TextVariant;
}

export function OrganizationLabel({ member, variant }: OrganizationLabelProps): ReactNode {
  const colors = useColorTokens();
  if (!member.organization) return null;
  return (
    <View style={styles.row}>
      <AppText variant={variant} color="textSecondary" style={styles.name}>
        {member.organization}
      </AppText>
      {isVerifiedMember(member) && (
        <View accessible role="img" aria-label="Verified organization">
          <BadgeCheck size={16} color={colors.blue} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flexShrink: 1 },
});
