import type { ComponentProps, ReactNode } from 'react';

import { useSignOutMutation } from '@/hooks/use-sign-out-mutation';

import { Button } from './button';

/** Signs out without asking, for screens that hold no member's content. */
export function SignOutButton(
  buttonProps: Pick<ComponentProps<typeof Button>, 'variant' | 'size'>,
): ReactNode {
  const signOut = useSignOutMutation();
  return (
    <Button
      {...buttonProps}
      label="Sign out"
      loading={signOut.isPending}
      onPress={signOut.mutate}
    />
  );
}
