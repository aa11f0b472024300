import { setStringAsync } from 'expo-clipboard';

import { useSnackbar } from '@/hooks/use-snackbar';

export function useCopyMessage(): (text: string) => Promise<void> {
  const { showSnackbar } = useSnackbar();
  return async (text) => {
    await setStringAsync(text);
    showSnackbar('Message copied');
  };
}
