import type { Browser, BrowserContextOptions, Page } from 'playwright-core';

import { launchChromium } from '../../scripts/lib/chromium';
import { addFileCleanup, addTestCleanup } from './cleanup';

let browserPromise: Promise<Browser> | undefined;

addFileCleanup(async () => (await browserPromise)?.close());

/** Opens a Chromium page with no cookies or storage. It closes after the test. */
export async function openTestPage(options?: BrowserContextOptions): Promise<Page> {
  browserPromise ??= launchChromium();
  const page = await (await browserPromise).newPage(options);
  addTestCleanup(() => page.close());
  return page;
}
