import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Link from 'lucide-react-native/icons/link-2';
import Presentation from 'lucide-react-native/icons/presentation';
import type { ReactNode } from 'react';

import {
  DOCUMENT_MIME_TYPES,
  formatDocumentDetails,
  getLinkHost,
  removeLinkScheme,
} from '@domain/attachments';

import { ListRow, type ListRowProps } from './list-row';

type DocumentTile = Pick<ListRowProps, 'icon' | 'tileColor'>;

const DOCUMENT_TILES: Record<string, DocumentTile> = {
  [DOCUMENT_MIME_TYPES.pdf]: { icon: FileText, tileColor: 'accent' },
  [DOCUMENT_MIME_TYPES.docx]: { icon: FileText, tileColor: 'indigo' },
  [DOCUMENT_MIME_TYPES.xlsx]: { icon: FileSpreadsheet, tileColor: 'success' },
  [DOCUMENT_MIME_TYPES.pptx]: { icon: Presentation, tileColor: 'warning' },
};
const UNKNOWN_DOCUMENT_TILE: DocumentTile = { icon: FileText, tileColor: 'textSecondary' };

interface DocumentRowProps extends Partial<ListRowProps> {
  fileName: string;
  /** Null until the server has identified the file. */
  mime: string | null;
  sizeBytes: number;
}

export function DocumentRow({
  fileName,
  mime,
  sizeBytes,
  subtitle = formatDocumentDetails(mime, sizeBytes),
  ...rowProps
}: DocumentRowProps): ReactNode {
  const tile = DOCUMENT_TILES[mime ?? ''] ?? UNKNOWN_DOCUMENT_TILE;
  return <ListRow {...tile} title={fileName} subtitle={subtitle} numberOfLines={2} {...rowProps} />;
}

interface LinkRowProps extends Partial<ListRowProps> {
  url: string;
}

export function LinkRow({ url, ...rowProps }: LinkRowProps): ReactNode {
  return (
    <ListRow
      role="link"
      icon={Link}
      tileColor="blue"
      title={getLinkHost(url)}
      subtitle={removeLinkScheme(url)}
      numberOfLines={2}
      {...rowProps}
    />
  );
}
