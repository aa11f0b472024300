import type { Page, Request } from 'playwright-core';

import { getFunctionUrl, getOrigin, type DevAddresses } from '../../dev/addresses';

const QUIET_PERIOD_MS = 700;
const POLL_INTERVAL_MS = 100;
const TIMEOUT_MS = 15_000;

/**
 * Returns a function that waits until thumbnails have stopped loading. Playwright's network idle
 * state never occurs, because Firestore keeps a request open. A scenario may stall media on
 * purpose, so the timeout is not an error.
 */
export function trackMediaActivity(page: Page, addresses: DevAddresses): () => Promise<void> {
  const urlPrefixes = [getFunctionUrl(addresses, 'getMediaUrls'), getOrigin(addresses, 'bucket')];
  const pendingRequests = new Set<Request>();
  let lastActivityMs = 0;

  function handleRequestEnd(request: Request): void {
    if (pendingRequests.delete(request)) lastActivityMs = Date.now();
  }

  page.on('request', (request) => {
    const isMediaRequest = urlPrefixes.some((prefix) => request.url().startsWith(prefix));
    if (isMediaRequest && request.resourceType() === 'fetch') pendingRequests.add(request);
  });
  page.on('requestfinished', handleRequestEnd);
  page.on('requestfailed', handleRequestEnd);

  return async () => {
    const deadlineMs = Date.now() + TIMEOUT_MS;
    lastActivityMs = Date.now();
    while (pendingRequests.size > 0 || Date.now() - lastActivityMs < QUIET_PERIOD_MS) {
      if (Date.now() > deadlineMs) return;
      await page.waitForTimeout(POLL_INTERVAL_MS);
    }
  };
}
