import { useRouter } from 'expo-router';

/** Returns to the previous screen, or to the start when a link opened this screen directly. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
