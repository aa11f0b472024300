import { useRouter } from 'expo-router';
import UserLock from 'lucide-react-native/icons/user-lock';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { FormScreen } from '@/components/form-screen';
import { SignOutButton } from '@/components/sign-out-button';
import { useCurrentMember } from '@/hooks/use-current-member';

export function DeactivatedScreen(): ReactNode {
  const router = useRouter();
  const member = useCurrentMember();
  const contact = member.organization_id
    ? `an admin at ${member.organization}`
    : 'whoever invited you';

  const footer = (
    <>
      <SignOutButton />
      <Button
        label="Delete account"
        variant="destructive"
        onPress={() => router.push('/delete-account')}
      />
    </>
  );

  return (
    <FormScreen footer={footer}>
      <EmptyState
        icon={UserLock}
        title="Your account is deactivated"
        message={`You can’t send or watch videos, and your share links don’t work. If this is a mistake, contact ${contact}.`}
      />
    </FormScreen>
  );
}
