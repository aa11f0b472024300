import type { ReactNode } from 'react';

import { getAuthErrorMessage, isTemporaryAuthError } from '@/utils/auth-error-message';

import { InlineError } from './inline-error';

interface AuthErrorProps {
  error: Error | null;
  /** Offered only if the same input could succeed later. */
  onRetry(): void;
}

export function AuthError({ error, onRetry }: AuthErrorProps): ReactNode {
  if (!error) return null;
  return (
    <InlineError
      message={getAuthErrorMessage(error)}
      onRetry={isTemporaryAuthError(error) ? onRetry : undefined}
    />
  );
}
