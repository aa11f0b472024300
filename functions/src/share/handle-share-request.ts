import type { Request, Response } from 'express';

import { buildShareUrl } from '@domain/share-links';

import type { ServerContext } from '../server-context';
import { countView, isLinkPreviewAgent } from './count-view';
import type { RenderedPage } from './page-layout';
import { findSharedMedia, MEDIA_PARAMETER } from './shared-media';
import { readSharedVideo, type SharedVideo } from './shared-video';
import { renderUnavailablePage } from './unavailable-page';
import { renderVideoPage } from './video-page';

const MEDIA_URL_LIFETIME_MS = 10 * 60 * 1000;

// The token is the only credential, so no cache, index or linked site may get it.
const PRIVACY_HEADERS = {
  'Cache-Control': 'no-store',
  'Referrer-Policy': 'no-referrer',
  'X-Robots-Tag': 'noindex, nofollow',
  'X-Content-Type-Options': 'nosniff',
};

function sendPage(response: Response, status: number, page: RenderedPage): void {
  response.set('Content-Security-Policy', page.contentSecurityPolicy);
  response.status(status).type('html').send(page.html);
}

async function sendVideoPage(
  context: ServerContext,
  shared: SharedVideo,
  request: Request,
  response: Response,
): Promise<void> {
  const isView = request.method === 'GET' && !isLinkPreviewAgent(request.get('user-agent') ?? '');
  const [videoUrl] = await Promise.all([
    context.mediaStore.getUrl(shared.video.media_key, { lifetimeMs: MEDIA_URL_LIFETIME_MS }),
    isView && countView(context, shared),
  ]);
  const pageUrl = buildShareUrl(context.shareBaseUrl, shared.link.token);
  sendPage(response, 200, await renderVideoPage(shared, pageUrl, new URL(videoUrl).origin));
}

/** Serves `…/{token}` as the page, and `…/{token}?media={name}` as a redirect to the bucket. */
export async function handleShareRequest(
  context: ServerContext,
  request: Request,
  response: Response,
): Promise<void> {
  response.set(PRIVACY_HEADERS);
  if (request.method !== 'GET' && request.method !== 'HEAD') {
    response.set('Allow', 'GET, HEAD').sendStatus(405);
    return;
  }

  // The path's prefix differs between a function's own address and a Hosting rewrite.
  const token = request.path.split('/').filter(Boolean).at(-1) ?? '';
  const shared = await readSharedVideo(context, token);
  const mediaName = request.query[MEDIA_PARAMETER];
  if (shared && mediaName === undefined) {
    await sendVideoPage(context, shared, request, response);
    return;
  }

  const media = shared && findSharedMedia(shared, String(mediaName));
  if (media) {
    const { key, ...headers } = media;
    const options = { ...headers, lifetimeMs: MEDIA_URL_LIFETIME_MS };
    response.redirect(await context.mediaStore.getUrl(key, options));
  } else {
    sendPage(response, 404, await renderUnavailablePage());
  }
}
