import { useQueryClient } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { doc } from 'firebase/firestore';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import type { Member } from '@domain/documents';

import { useLiveDocument } from '@/hooks/use-live-document';
import { useServices } from '@/hooks/use-services';
import { SessionContext, type Session } from '@/hooks/use-session';
import type { AccountSession } from '@/services/account-session';

import { LaunchScreen } from './launch-screen';
import { watchAccount, type AccountState } from './watch-account';

function getSession(
  accountSession: AccountSession | null,
  member: Member | null | undefined,
): Session {
  if (!accountSession) {
    return { status: 'signedOut' };
  }
  if (!member) {
    return { status: member === null ? 'noMember' : 'loading', accountSession };
  }
  const needsProfile = member.status === 'active' && member.display_name === '';
  return { status: needsProfile ? 'profileSetup' : member.status, accountSession, member };
}

/** Renders its children once it is known which screen the launch should open. */
export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const queryClient = useQueryClient();
  const [account, setAccount] = useState<AccountState>({ status: 'starting' });
  useEffect(
    () =>
      watchAccount(services, queryClient, (state) => {
        setAccount(state);
        hideSplashScreen();
      }),
    [services, queryClient],
  );

  const accountSession = account.status === 'signedIn' ? account.accountSession : null;
  const {
    data: member,
    error,
    retry,
  } = useLiveDocument(
    accountSession && doc(services.backend.collections.members, accountSession.memberId),
  );
  const session = getSession(accountSession, member);

  // After launch, `loading` occurs only during sign-in, whose form must stay mounted.
  const [hasLaunched, setHasLaunched] = useState(false);
  if (!hasLaunched && account.status !== 'starting' && session.status !== 'loading') {
    setHasLaunched(true);
  }

  if (account.status === 'failed') {
    throw account.error;
  }
  if (!hasLaunched) {
    return account.status === 'starting' ? null : <LaunchScreen error={error} onRetry={retry} />;
  }
  return <SessionContext value={session}>{children}</SessionContext>;
}
