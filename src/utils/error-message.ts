import { FirebaseError } from 'firebase/app';

import { Refusal } from '@domain/refusals';

import { ConnectionError, UNREACHABLE_MESSAGE } from '@/services/connection-error';

/** Text for the member. An exception's own message is shown only if it is a Refusal. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof Refusal) {
    return error.message;
  }
  if (error instanceof ConnectionError) {
    return 'You’re offline. Check your connection and try again.';
  }
  if (error instanceof FirebaseError) {
    return UNREACHABLE_MESSAGE;
  }
  return 'Something went wrong. Try again.';
}
