import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DocumentRow, LinkRow } from '@/components/attachment-rows';
import { ImageTile } from '@/components/image-tile';
import { ImageViewer } from '@/components/image-viewer';
import { ListSection } from '@/components/list-section';
import { SkeletonRows } from '@/components/skeleton-rows';
import { SPACING } from '@/constants/layout';
import { useAttachments } from '@/hooks/use-attachments';
import { useOpenUrl } from '@/hooks/use-open-url';
import type { Delivery, FileAttachment } from '@domain/documents';

import { SectionError } from './section-error';
import { useOpenDocument } from './use-file-export';

const MAX_SKELETON_ROW_COUNT = 3;

export function AttachmentSection({ delivery }: { delivery: Delivery }): ReactNode {
  const { data: attachments, error, retry } = useAttachments(delivery.video_id);
  const openUrl = useOpenUrl();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);

  if (error) return <SectionError subject="the attachments" onRetry={retry} />;
  if (!attachments) {
    const rowCount = Math.min(delivery.attachment_count, MAX_SKELETON_ROW_COUNT);
    return <SkeletonRows layout="text" rowCount={rowCount} />;
  }

  const imageSources = attachments.flatMap((attachment) =>
    attachment.type === 'image' ? [{ key: attachment.media_key }] : [],
  );
  const rowAttachments = attachments.filter((attachment) => attachment.type !== 'image');
  return (
    <View style={styles.section}>
      {imageSources.length > 0 && (
        <View style={styles.images}>
          {imageSources.map((source, index) => (
            <ImageTile
              key={source.key}
              source={source}
              label={`Image ${index + 1} of ${imageSources.length}`}
              onPress={() => setViewerIndex(index)}
            />
          ))}
        </View>
      )}
      {rowAttachments.length > 0 && (
        <ListSection>
          {rowAttachments.map((attachment) =>
            attachment.type === 'link' ? (
              <LinkRow
                key={attachment.id}
                url={attachment.url}
                chevron
                onPress={() => openUrl(attachment.url)}
              />
            ) : (
              <DocumentAttachmentRow key={attachment.id} attachment={attachment} />
            ),
          )}
        </ListSection>
      )}
      <ImageViewer
        sources={imageSources}
        initialIndex={viewerIndex}
        onClose={() => setViewerIndex(null)}
      />
    </View>
  );
}

function DocumentAttachmentRow({ attachment }: { attachment: FileAttachment }): ReactNode {
  const { isPending, start } = useOpenDocument(attachment);
  return (
    <DocumentRow
      fileName={attachment.file_name}
      mime={attachment.mime}
      sizeBytes={attachment.size_bytes}
      loading={isPending}
      chevron={!isPending}
      onPress={start}
    />
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
  images: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
