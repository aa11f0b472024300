import { skipToken, useQuery } from '@tanstack/react-query';

import { useServices } from './use-services';

/** Resolves the path of a draft's file to a URI for a player or an image view. */
export function useLocalFileUri(relativePath: string | null): string | null {
  const { fileStore } = useServices();
  const { data } = useQuery({
    queryKey: ['localFileUri', relativePath],
    queryFn:
      relativePath === null
        ? skipToken
        : () => fileStore.getDisplayUri(fileStore.resolveUri('document', relativePath)),
    networkMode: 'always',
    retry: false,
    staleTime: Infinity,
    gcTime: 0,
  });
  return data ?? null;
}
