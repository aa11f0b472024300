import { useLocalSearchParams } from 'expo-router';
import { doc } from 'firebase/firestore';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FORMER_MEMBER_NAME } from '@domain/format';
import { memberIdSchema } from '@domain/ids';

import { DarkAppearance } from '@/components/dark-appearance';
import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { Skeleton, SkeletonBlock } from '@/components/skeleton';
import { FORM_MARGIN, SPACING } from '@/constants/layout';
import { useLiveDocument } from '@/hooks/use-live-document';
import { useServices } from '@/hooks/use-services';
import { getErrorMessage } from '@/utils/error-message';
import { isFormerMember } from '@/utils/member-text';

import { MemberProfile } from './member-profile';
import { VIDEO_HEIGHT_RATIO } from './profile-hero';

export function MemberProfileScreen(): ReactNode {
  const params = useLocalSearchParams<{ memberId: string }>();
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
  if (!isMissing && !error) return <MemberProfileSkeleton />;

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
    </Screen>
  );
}

function MemberProfileSkeleton(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Screen fullBleed>
      <Skeleton>
        <SkeletonBlock height={useWindowDimensions().height * VIDEO_HEIGHT_RATIO} radius={0} />
        <View style={styles.skeletonText}>
          <SkeletonBlock width="64%" height={30} />
          <SkeletonBlock width="44%" height={16} />
        </View>
      </Skeleton>
      <ScreenHeader variant="glass" style={[styles.header, { top: insets.top }]} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', left: 0, right: 0 },
  skeletonText: { gap: SPACING.md, padding: FORM_MARGIN },
});
