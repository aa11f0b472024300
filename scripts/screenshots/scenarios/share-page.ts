import { buildShareUrl } from '@domain/share-links';

import { DESKTOP_VIEWPORT, type Scenario, type ScenarioContext } from '../scenario';

async function openSharePage({ page, seed }: ScenarioContext): Promise<void> {
  await page.goto(seed.shareUrl);
}

export const scenarios: Scenario[] = [
  { name: 'phone', run: openSharePage },
  { name: 'desktop', viewport: DESKTOP_VIEWPORT, run: openSharePage },
  {
    name: 'unavailable',
    expectedErrors: /status of 4(04|10)/,
    async run({ page, server }) {
      await page.goto(buildShareUrl(server.context.shareBaseUrl, 'unknown'));
    },
  },
];
