import { useSession, type Session } from './use-session';

const START_PATHS = {
  signedOut: '/welcome',
  loading: '/welcome',
  noMember: '/welcome',
  profileSetup: '/profile-setup',
  active: '/',
  deactivated: '/deactivated',
  deleting: '/delete-account',
} as const satisfies Record<Session['status'], string>;

/** The first screen that the session allows. The router ignores a move to a guarded screen. */
export function useStartPath(): (typeof START_PATHS)[Session['status']] {
  return START_PATHS[useSession().status];
}
