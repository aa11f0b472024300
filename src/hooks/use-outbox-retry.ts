import { getErrorMessage } from '@/utils/error-message';

import { useAccountSession } from './use-account-session';
import { useSnackbar } from './use-snackbar';

export function useOutboxRetry(): (localId: string) => void {
  const { outbox } = useAccountSession();
  const { showSnackbar } = useSnackbar();
  return (localId) => {
    outbox
      .retry(localId)
      .catch((error: unknown) => showSnackbar(getErrorMessage(error), { tone: 'error' }));
  };
}
