import { html } from 'hono/html';

import { getAvatarColor, getInitials } from '@domain/avatar';
import type { Video } from '@domain/documents';
import { formatVideoDuration, joinDetails } from '@domain/format';

import { renderAttachments } from './page-attachments';
import { renderIcon, type Markup } from './page-icons';
import { renderPage, type RenderedPage } from './page-layout';
import { VIDEO_PAGE_STYLES } from './page-styles';
import { buildMediaUrl } from './shared-media';
import { getSharedTitle, type SharedVideo } from './shared-video';

/** Without this script the page shows the native controls and the date in UTC. */
const PAGE_SCRIPT = `
const video = document.querySelector('video');
const button = document.querySelector('button');
const time = document.querySelector('time');
const showControls = () => { button.hidden = true; video.controls = true; };
const offerDownload = () => { showControls(); document.querySelector('.download').hidden = false; };
button.hidden = false;
video.controls = false;
button.onclick = () => { showControls(); video.focus(); video.play(); };
video.onplay = showControls;
video.onerror = offerDownload;
if (video.error) offerDownload();
time.textContent = new Date(time.dateTime).toLocaleDateString('en-US', { dateStyle: 'medium' });
`;

function renderPreviewTags(shared: SharedVideo, pageUrl: string): Markup {
  const { owner, video } = shared;
  const description = `A ${formatVideoDuration(video.duration_ms)} video from ${owner.display_name}`;
  return html`<meta property="og:site_name" content="Briefcast" />
    <meta property="og:type" content="video.other" />
    <meta property="og:url" content="${pageUrl}" />
    <meta property="og:title" content="${getSharedTitle(shared)}" />
    <meta property="og:description" content="${description}" />
    <meta property="og:image" content="${pageUrl}${buildMediaUrl('poster')}" />
    <meta name="twitter:card" content="summary_large_image" />`;
}

function renderPlayer(video: Video, title: string): Markup {
  const duration = formatVideoDuration(video.duration_ms);
  return html`<div class="player">
    <video
      src="${buildMediaUrl('video')}"
      poster="${buildMediaUrl('poster')}"
      aria-label="${title}"
      preload="auto"
      controls
      playsinline
    ></video>
    <button hidden aria-label="Play video, ${duration}">
      ${renderIcon('play')}<span>${duration}</span>
    </button>
  </div>`;
}

function renderOwner({ owner, video }: SharedVideo): Markup {
  const sentAt = new Date(video.sent_at);
  const date = sentAt.toLocaleDateString('en-US', { dateStyle: 'medium', timeZone: 'UTC' });
  const details = joinDetails(owner.title, owner.organization);
  const time = html`<time datetime="${sentAt.toISOString()}">${date}</time>`;
  return html`<div class="owner">
    <span class="avatar" aria-hidden="true">${getInitials(owner.display_name)}</span>
    <div>
      <b>${owner.display_name}</b>
      <small>${details && html`<bdi>${details}</bdi> · `}${time}</small>
    </div>
  </div>`;
}

/** A browser without an HEVC decoder may play the sound and report no error, so HEVC always has it. */
function renderDownloadOffer(video: Video): Markup {
  return html`<p class="download" ${video.codec === 'hevc' ? '' : 'hidden'}>
    Not playing in this browser? <a href="${buildMediaUrl('download')}">Download the video</a>
  </p>`;
}

export function renderVideoPage(
  shared: SharedVideo,
  pageUrl: string,
  mediaOrigin: string,
): Promise<RenderedPage> {
  const { video, owner, attachments } = shared;
  const title = getSharedTitle(shared);
  const body = video.kind === 'profile' ? owner.bio : video.body;
  const aspectRatio = (video.width / video.height).toFixed(4);
  const properties = `--aspect-ratio: ${aspectRatio}; --avatar: ${getAvatarColor(owner.id)}`;

  return renderPage({
    title,
    mediaOrigin,
    styles: `:root { ${properties} } ${VIDEO_PAGE_STYLES}`,
    script: PAGE_SCRIPT,
    head: html`<link
        rel="preconnect"
        href="${mediaOrigin}"
      />${renderPreviewTags(shared, pageUrl)}`,
    main: html`${renderPlayer(video, title)}
      <article>
        <h1 dir="auto">${title}</h1>
        ${renderOwner(shared)} ${renderDownloadOffer(video)}
        ${body && html`<p class="body">${body}</p>`} ${renderAttachments(attachments)}
      </article>`,
  });
}
