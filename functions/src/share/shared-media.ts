import contentDisposition from 'content-disposition';

import { getDocumentExtension } from '@domain/attachments';
import type { FileAttachment } from '@domain/documents';

import type { ReadUrlOptions } from '../media/media-store';
import { getSharedTitle, type SharedVideo } from './shared-video';

export const MEDIA_PARAMETER = 'media';

type SharedMedia = { key: string } & Omit<ReadUrlOptions, 'lifetimeMs'>;

/** `name` is `video`, `poster`, `download` or an attachment's id. The URL is relative to the page. */
export function buildMediaUrl(name: string): string {
  return `?${MEDIA_PARAMETER}=${name}`;
}

/** Adds the extension of the real type if it is missing, so a download opens as what it is. */
function formatDownloadDisposition(name: string, extension: string | undefined): string {
  const hasExtension = extension === undefined || name.toLowerCase().endsWith(`.${extension}`);
  const fileName = (hasExtension ? name : `${name}.${extension}`).replace(/[/\\]/g, '_');
  // Servers disagree on the encoding of a Latin-1 header, so the plain name is kept to ASCII.
  return contentDisposition(fileName, { fallback: fileName.replace(/[^\x20-\x7e]/g, '_') });
}

function describeAttachment({ type, media_key, mime, file_name }: FileAttachment): SharedMedia {
  const media = { key: media_key, contentType: mime };
  if (type === 'image') return media;
  const extension = getDocumentExtension(mime);
  return { ...media, contentDisposition: formatDownloadDisposition(file_name, extension) };
}

export function findSharedMedia(shared: SharedVideo, name: string): SharedMedia | null {
  const { video, attachments } = shared;
  if (name === 'video') return { key: video.media_key };
  if (name === 'poster') return { key: video.thumb_key };
  if (name === 'download') {
    const disposition = formatDownloadDisposition(getSharedTitle(shared), 'mp4');
    return { key: video.media_key, contentDisposition: disposition };
  }
  const attachment = attachments.find(({ id }) => id === name);
  return attachment && attachment.type !== 'link' ? describeAttachment(attachment) : null;
}
