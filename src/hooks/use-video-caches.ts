import { useQueryClient } from '@tanstack/react-query';

import type { VideoCaches } from '@/services/video-eviction';

import { useAccountSession } from './use-account-session';
import { useServices } from './use-services';

export function useVideoCaches(): VideoCaches {
  return {
    queryClient: useQueryClient(),
    mediaCache: useAccountSession().mediaCache,
    fileStore: useServices().fileStore,
  };
}
