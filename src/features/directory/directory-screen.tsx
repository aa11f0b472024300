import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import type { Member } from '@domain/documents';

import { MemberSearchList } from '@/components/member-search-list';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';

export function DirectoryScreen(): ReactNode {
  const router = useRouter();
  const isNewMessage = useLocalSearchParams<{ intent?: string }>().intent === 'message';

  function openMember({ id }: Member): void {
    if (isNewMessage) {
      router.replace(`/conversations/${id}`);
    } else {
      router.push(`/members/${id}`);
    }
  }

  return (
    <Screen>
      <ScreenHeader title={isNewMessage ? 'New message' : 'Members'} />
      <MemberSearchList onPressMember={openMember} />
    </Screen>
  );
}
