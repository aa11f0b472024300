import { Linking } from 'react-native';

import { useSnackbar } from './use-snackbar';

/** Opens a web address in the browser, and says so if no app can open it. */
export function useOpenUrl(): (url: string) => void {
  const { showSnackbar } = useSnackbar();
  return (url) => {
    Linking.openURL(url).catch(() => showSnackbar('Couldn’t open the link.', { tone: 'error' }));
  };
}
