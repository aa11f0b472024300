import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/hooks/use-services';

const PLAYBACK_RATES = [1, 1.5, 2];
const DEFAULT_RATE = 1;
const STORAGE_KEY = 'playback-rate';
const QUERY_KEY = ['playbackRate'];

interface PlaybackRateSetting {
  rate: number;
  selectNextRate(): void;
}

/** The speed that every player uses, remembered on this device. */
export function usePlaybackRate(): PlaybackRateSetting {
  const { storage } = useServices();
  const queryClient = useQueryClient();
  const { data: storedRate } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => Number(await storage.getItem(STORAGE_KEY)),
    networkMode: 'always',
    staleTime: Infinity,
  });
  const rate = PLAYBACK_RATES.find((option) => option === storedRate) ?? DEFAULT_RATE;

  function selectNextRate(): void {
    const nextRate = PLAYBACK_RATES.find((option) => option > rate) ?? DEFAULT_RATE;
    queryClient.setQueryData(QUERY_KEY, nextRate);
    void storage.setItem(STORAGE_KEY, String(nextRate));
  }

  return { rate, selectNextRate };
}
