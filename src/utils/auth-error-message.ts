import { FirebaseError } from 'firebase/app';

import { Refusal, REFUSAL_MESSAGES } from '@domain/refusals';

import { getErrorMessage } from './error-message';

// Production reports only the first code; the emulator and older projects report the other two.
const WRONG_CREDENTIAL_CODES = [
  'auth/invalid-credential',
  'auth/user-not-found',
  'auth/wrong-password',
];

const AUTH_ERROR_MESSAGES: Record<string, string> = {
  'auth/email-already-in-use': 'This e-mail address already has an account. Sign in instead.',
  'auth/invalid-email': 'This e-mail address isn’t valid.',
  'auth/weak-password': 'Choose a stronger password.',
  'auth/password-does-not-meet-requirements': 'Choose a stronger password.',
  'auth/too-many-requests': REFUSAL_MESSAGES.rateLimited,
  'auth/user-disabled': 'This account has been disabled.',
  'auth/user-token-expired': REFUSAL_MESSAGES.signedOut,
};

export function isWrongCredentialError(error: unknown): boolean {
  return error instanceof FirebaseError && WRONG_CREDENTIAL_CODES.includes(error.code);
}

/** Like `getErrorMessage`, with a plain sentence for each Firebase Auth refusal. */
export function getAuthErrorMessage(error: unknown): string {
  if (isWrongCredentialError(error)) return 'The e-mail address or password is incorrect.';
  const message = error instanceof FirebaseError ? AUTH_ERROR_MESSAGES[error.code] : undefined;
  return message ?? getErrorMessage(error);
}

/** Whether the same input could succeed later, so that Retry is worth offering. */
export function isTemporaryAuthError(error: unknown): boolean {
  if (error instanceof Refusal || isWrongCredentialError(error)) return false;
  return !(error instanceof FirebaseError && error.code in AUTH_ERROR_MESSAGES);
}
