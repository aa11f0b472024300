import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';

import { getLinkHost } from '@domain/attachments';

import { DocumentRow, LinkRow } from '@/components/attachment-rows';
import { IconButton } from '@/components/icon-button';
import { ImageTile } from '@/components/image-tile';
import { ImageViewer } from '@/components/image-viewer';
import { ListSection } from '@/components/list-section';
import { useTransferStatus } from '@/hooks/use-transfer-status';
import type { DraftAttachment, DraftFile, TransferStatus } from '@/services/drafts/draft-types';

import { ChipGroup } from './chip-group';
import { TransferIndicator } from './transfer-indicator';

/** Five tiles share one line on a 375 pt screen. */
const IMAGE_TILE_SIZE = 62;

interface AttachmentListProps {
  attachments: DraftAttachment[];
  onRemove(attachmentId: string): void;
}

export function DraftImages({ attachments, onRemove }: AttachmentListProps): ReactNode {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const images = attachments.filter((file): file is DraftFile => file.type === 'image');

  if (images.length === 0) return null;
  return (
    <ChipGroup>
      {images.map((image, index) => (
        <DraftImage
          key={image.id}
          image={image}
          onPress={() => setOpenIndex(index)}
          onRemove={() => onRemove(image.id)}
        />
      ))}
      <ImageViewer
        sources={images.map(({ path }) => ({ path }))}
        initialIndex={openIndex}
        onClose={() => setOpenIndex(null)}
      />
    </ChipGroup>
  );
}

interface DraftImageProps {
  image: DraftFile;
  onPress(): void;
  onRemove(): void;
}

function DraftImage({ image, ...handlers }: DraftImageProps): ReactNode {
  const status = useTransferStatus(image.id);
  return (
    <ImageTile
      source={{ path: image.path }}
      label={image.fileName}
      size={IMAGE_TILE_SIZE}
      {...handlers}
    >
      {status && status.phase !== 'ready' && (
        <TransferIndicator status={status} subject={image.fileName} size={22} />
      )}
    </ImageTile>
  );
}

/** Documents and links, in the order in which they were added. */
export function DraftAttachmentRows({ attachments, onRemove }: AttachmentListProps): ReactNode {
  const rowAttachments = attachments.filter(({ type }) => type !== 'image');

  if (rowAttachments.length === 0) return null;
  return (
    <ListSection>
      {rowAttachments.map((attachment) => {
        const name = attachment.type === 'link' ? getLinkHost(attachment.url) : attachment.fileName;
        const removeButton = (
          <IconButton
            icon={X}
            label={`Remove ${name}`}
            variant="plain"
            color="textSecondary"
            iconSize={18}
            onPress={() => onRemove(attachment.id)}
          />
        );
        return attachment.type === 'link' ? (
          <LinkRow key={attachment.id} url={attachment.url} actions={removeButton} />
        ) : (
          <DraftDocumentRow key={attachment.id} file={attachment} actions={removeButton} />
        );
      })}
    </ListSection>
  );
}

function formatTransferStatus(status: TransferStatus | null): string | undefined {
  if (status?.phase === 'uploading') return `Uploading ${Math.round(status.fraction * 100)}%`;
  if (status?.phase === 'processing') return 'Checking…';
  return status?.phase === 'failed' ? 'Can’t be attached' : undefined;
}

function DraftDocumentRow({ file, actions }: { file: DraftFile; actions: ReactNode }): ReactNode {
  const status = useTransferStatus(file.id);
  return (
    <DocumentRow
      fileName={file.fileName}
      mime={status?.phase === 'ready' ? status.mime : null}
      sizeBytes={file.sizeBytes}
      subtitle={formatTransferStatus(status)}
      actions={actions}
    />
  );
}
