import { html } from 'hono/html';

import { formatDocumentDetails, getLinkHost, removeLinkScheme } from '@domain/attachments';
import type { Attachment, FileAttachment } from '@domain/documents';
import { truncateToCodePoints } from '@domain/text';

import { renderIcon, type Markup } from './page-icons';
import { buildMediaUrl } from './shared-media';

// More than a row can show before its ellipsis.
const MAX_LINK_DETAIL_LENGTH = 120;

function renderImage({ id, file_name }: FileAttachment): Markup {
  const url = buildMediaUrl(id);
  return html`<li>
    <a href="${url}" target="_blank"><img src="${url}" alt="${file_name}" loading="lazy" /></a>
  </li>`;
}

function renderRowContent(icon: 'document' | 'link', title: string, detail: string): Markup {
  return html`${renderIcon(icon)}
    <div><bdi>${title}</bdi><small>${detail}</small></div>
    ${renderIcon('chevron')}`;
}

function renderRow(attachment: Attachment): Markup {
  if (attachment.type === 'link') {
    const { url } = attachment;
    const detail = truncateToCodePoints(removeLinkScheme(url), MAX_LINK_DETAIL_LENGTH);
    const content = renderRowContent('link', getLinkHost(url), detail);
    return html`<li class="link">
      <a href="${url}" target="_blank" rel="noreferrer nofollow">${content}</a>
    </li>`;
  }
  const { id, file_name, mime, size_bytes } = attachment;
  const content = renderRowContent('document', file_name, formatDocumentDetails(mime, size_bytes));
  return html`<li class="document"><a href="${buildMediaUrl(id)}">${content}</a></li>`;
}

function renderList(className: string, items: Markup[]): Markup | null {
  if (items.length === 0) return null;
  return html`<ul class="${className}">
    ${items}
  </ul>`;
}

export function renderAttachments(attachments: Attachment[]): Markup | null {
  if (attachments.length === 0) return null;
  const images = attachments.flatMap((item) => (item.type === 'image' ? [renderImage(item)] : []));
  const rows = attachments.filter(({ type }) => type !== 'image').map(renderRow);
  return html`<h2>Attachments</h2>
    ${renderList('images', images)} ${renderList('rows', rows)}`;
}
