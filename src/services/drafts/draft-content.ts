import type { VideoContent } from '@domain/videos';

import type { DraftFile, VideoDraft } from './draft-types';

export function getDraftFiles(draft: VideoDraft): DraftFile[] {
  return draft.attachments.filter((attachment) => attachment.type !== 'link');
}

export function getDraftFilePaths(draft: VideoDraft): string[] {
  const attachmentPaths = getDraftFiles(draft).map((file) => file.path);
  return [draft.clip.path, draft.clip.thumbnailPath, ...attachmentPaths];
}

export function getDraftContent({ title, body, attachments }: VideoDraft): VideoContent {
  return {
    title,
    body,
    attachments: attachments.map((attachment) =>
      attachment.type === 'link'
        ? attachment
        : { type: attachment.type, id: attachment.id, fileName: attachment.fileName },
    ),
  };
}
