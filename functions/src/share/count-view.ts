import { FieldValue } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type { ServerContext } from '../server-context';
import { getSenderDeliveryRef } from './share-links';
import type { SharedVideo } from './shared-video';

// General bot lists also match curl and headless browsers, whose requests are views. These match
// the fetchers of chat and mail apps, but not the in-app browsers of the same apps.
const PREVIEW_AGENT_PATTERNS = [
  /bot\/\d|(?:slack|twitter|telegram|discord|linkedin|face)bot/i,
  /facebookexternalhit|meta-external|Slack-ImgProxy|^WhatsApp|^Viber|^Synapse|^Mastodon/i,
  /preview|Iframely|Embedly|Cardyb|kakaotalk-scrap|Google-PageRenderer|GoogleMessages|\/web\/snippet/i,
];

export function isLinkPreviewAgent(userAgent: string): boolean {
  return PREVIEW_AGENT_PATTERNS.some((pattern) => pattern.test(userAgent));
}

/** Never rejects: a popular link can exceed a document's write rate, and its page must still open. */
export async function countView(
  context: ServerContext,
  { link, video }: SharedVideo,
): Promise<void> {
  const batch = context.firestore.batch();
  const increment = FieldValue.increment(1);
  batch.update(context.collections.shareLinks.doc(link.token), { view_count: increment });
  const deliveryRef = getSenderDeliveryRef(context, video);
  if (deliveryRef) batch.update(deliveryRef, { link_view_count: increment });
  await batch
    .commit()
    .catch((error: unknown) => logger.warn(`A view of video ${video.id} was not counted.`, error));
}
