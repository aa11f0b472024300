import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';

import {
  getMediaSourceId,
  useMediaSourceUri,
  type MediaSource,
} from '@/hooks/use-media-source-uri';

interface MediaImageProps extends Pick<ImageProps, 'style' | 'contentFit' | 'blurRadius'> {
  source: MediaSource;
}

/** A decorative image. It is transparent until the file is available. */
export function MediaImage({ source, ...imageProps }: MediaImageProps): ReactNode {
  const { uri } = useMediaSourceUri(source);
  return (
    <Image
      {...imageProps}
      source={uri}
      alt=""
      accessible={false}
      recyclingKey={getMediaSourceId(source)}
      // A copy in expo-image's disk cache would outlive the deletion of the video.
      cachePolicy="memory"
    />
  );
}
