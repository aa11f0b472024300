import { useSnackbar } from '@/hooks/use-snackbar';
import { getErrorMessage } from '@/utils/error-message';

/** Returns a function that reports a failed call with its cause and a Retry action. */
export function useFailureSnackbar(): (error: Error, onRetry: () => void) => void {
  const { showSnackbar } = useSnackbar();
  return (error, onRetry) =>
    showSnackbar(getErrorMessage(error), {
      tone: 'error',
      action: { label: 'Retry', onPress: onRetry },
    });
}
