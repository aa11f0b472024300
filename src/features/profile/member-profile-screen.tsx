import { Redirect, useLocalSearchParams } from 'expo-router';
import { doc } from 'firebase/firestore';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FORMER_MEMBER_NAME } from '@domain/format';
import { memberIdSchema } from '@domain/ids';

import { DarkAppearance } from '@/components/dark-appearance';
import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { Skeleton, SkeletonBlock } from '@/components/skeleton';
import { FORM_MARGIN, RADII, SPACING } from '@/constants/layout';
import { useCurrentMember } from '@/hooks/use-current-member';
import { useLiveDocument } from '@/hooks/use-live-document';
import { useServices } from '@/hooks/use-services';
import { getErrorMessage } from '@/utils/error-message';
import { isFormerMember } from '@/utils/member-text';

import { MemberProfile } from './member-profile';

export function MemberProfileScreen(): ReactNode {
  const params = useLocalSearchParams<{ memberId: string }>();
  const currentMember = useCurrentMember();
  if (params.memberId === currentMember.id) return <Redirect href="/profile" />;
  return (
    <DarkAppearance>
      <MemberProfileLoader memberId={memberIdSchema.safeParse(params.memberId).data} />
    </DarkAppearance>
  );
}

/** `memberId` is undefined if the link that opened the screen was malformed. */
function MemberProfileLoader({ memberId }: { memberId: string | undefined }): ReactNode {
  const { members } = useServices().backend.collections;
  const { data: member, error, retry } = useLiveDocument(memberId ? doc(members, memberId) : null);
  const isMissing = !memberId || isFormerMember(member);
  if (member && !isMissing) return <MemberProfile member={member} />;

  return (
    <Screen>
      <ScreenHeader />
      {isMissing && (
        <EmptyState
          icon={UserX}
          title={FORMER_MEMBER_NAME}
          message="This person has left Briefcast."
        />
      )}
      {error && (
        <ErrorState
          title="Couldn’t load this profile"
          message={getErrorMessage(error)}
          onRetry={retry}
        />
      )}
      {!isMissing && !error && (
        <Skeleton style={styles.skeleton}>
          <SkeletonBlock height={360} radius={RADII.card} />
          <SkeletonBlock width="64%" height={30} />
          <SkeletonBlock width="44%" height={16} />
        </Skeleton>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.lg, paddingHorizontal: FORM_MARGIN },
});
