import { Image } from 'expo-image';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { fitContainer, Gallery, type GalleryRefType, type Size } from 'react-native-zoom-toolkit';

import { MEDIA_COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import {
  getMediaSourceId,
  useMediaSourceUri,
  type MediaSource,
} from '@/hooks/use-media-source-uri';
import { getErrorMessage } from '@/utils/error-message';

import { ErrorState } from './error-state';
import { IconButton } from './icon-button';
import { MediaModal } from './media-modal';

interface ImageViewerProps {
  sources: MediaSource[];
  /** Null while the viewer is closed. */
  initialIndex: number | null;
  onClose(): void;
}

/** Full-screen images: pinch or double tap to zoom, swipe sideways to page, swipe down to close. */
export function ImageViewer({ initialIndex, ...viewerProps }: ImageViewerProps): ReactNode {
  return initialIndex === null ? null : (
    <OpenImageViewer initialIndex={initialIndex} {...viewerProps} />
  );
}

function OpenImageViewer({
  sources,
  initialIndex,
  onClose,
}: ImageViewerProps & { initialIndex: number }): ReactNode {
  const gallery = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const [pageSize, setPageSize] = useState<Size<number>>({ width: 0, height: 0 });

  function showImage(nextIndex: number): void {
    setIndex(nextIndex);
    gallery.current?.setIndex(nextIndex);
  }

  return (
    <MediaModal title={`${index + 1} of ${sources.length}`} onClose={onClose}>
      <View style={styles.gallery} onLayout={({ nativeEvent }) => setPageSize(nativeEvent.layout)}>
        <Gallery
          ref={gallery}
          data={sources}
          initialIndex={initialIndex}
          gap={SPACING.lg}
          tapOnEdgeToItem={false}
          keyExtractor={getMediaSourceId}
          renderItem={(source, imageIndex) => (
            <ImagePage source={source} label={`Image ${imageIndex + 1}`} pageSize={pageSize} />
          )}
          onIndexChange={setIndex}
          onSwipe={(direction) => direction === 'down' && onClose()}
        />
      </View>
      {sources.length > 1 && (
        <View style={styles.pagingButtons}>
          <IconButton
            icon={ChevronLeft}
            label="Previous image"
            disabled={index === 0}
            onPress={() => showImage(index - 1)}
          />
          <IconButton
            icon={ChevronRight}
            label="Next image"
            disabled={index === sources.length - 1}
            onPress={() => showImage(index + 1)}
          />
        </View>
      )}
    </MediaModal>
  );
}

interface ImagePageProps {
  source: MediaSource;
  label: string;
  pageSize: Size<number>;
}

function ImagePage({ source, label, pageSize }: ImagePageProps): ReactNode {
  const { uri, error, retry } = useMediaSourceUri(source);
  const [aspectRatio, setAspectRatio] = useState(1);

  if (error) {
    const message = getErrorMessage(error);
    return <ErrorState title="Couldn’t load this image" message={message} onRetry={retry} />;
  }
  if (uri === null) {
    return <ActivityIndicator aria-label="Loading image" color={MEDIA_COLORS.foreground} />;
  }
  // The gallery limits panning to its child's bounds, so the view has the image's own shape.
  return (
    <Image
      source={uri}
      alt={label}
      accessible
      contentFit="contain"
      cachePolicy="none"
      allowDownscaling={false}
      onLoad={({ source: { width, height } }) => setAspectRatio(width / height)}
      style={fitContainer(aspectRatio, pageSize)}
    />
  );
}

const styles = StyleSheet.create({
  gallery: { flex: 1 },
  pagingButtons: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingVertical: SPACING.md,
  },
});
