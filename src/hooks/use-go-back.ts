import { useRouter } from 'expo-router';

import { useStartPath } from './use-start-path';

/** Returns to the previous screen, or to the start when a link opened this screen directly. */
export function useGoBack(): () => void {
  const router = useRouter();
  const startPath = useStartPath();
  return () => (router.canGoBack() ? router.back() : router.replace(startPath));
}
