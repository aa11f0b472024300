import { Share } from 'react-native';

import { useSnackbar } from './use-snackbar';

/** Opens the system share sheet with `message`, and says so if it cannot open. */
export function useShareText(): (message: string) => void {
  const { showSnackbar } = useSnackbar();
  return (message) => {
    Share.share({ message }).catch(() =>
      showSnackbar('Couldn’t open the share sheet.', { tone: 'error' }),
    );
  };
}
