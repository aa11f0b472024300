import { useLocalFileUri } from './use-local-file-uri';
import { useMediaUri, type MediaUriResult } from './use-media-uri';

/** A media key, or the path of a draft's file relative to the document area. */
export type MediaSource = { key: string } | { path: string };

export function getMediaSourceId(source: MediaSource): string {
  return 'key' in source ? source.key : source.path;
}

export function useMediaSourceUri(source: MediaSource): MediaUriResult {
  const remoteResult = useMediaUri('key' in source ? source.key : null);
  const localUri = useLocalFileUri('path' in source ? source.path : null);
  return 'key' in source ? remoteResult : { ...remoteResult, uri: localUri };
}
