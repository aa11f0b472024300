import { readFileSync } from 'node:fs';

import { getSharePageUrl } from '../../../tests/support/share-server';
import { openTestPage } from '../../../tests/support/test-browser';
import { createTestMember, sendTestVideo, testContext } from '../../../tests/support/test-server';
import { waitUntil } from '../../../tests/support/wait-until';

const AXE_SOURCE = readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8');
const ATTACHMENTS = [
  { sample: 'coffee.jpg' },
  { sample: 'site-report.pdf' },
  { url: 'https://example.com/launch-plan' },
];

async function shareVideo(options = {}, ownerOverrides = {}) {
  const owner = await createTestMember(ownerOverrides);
  return sendTestVideo(owner, { body: 'The pad is ready.', attachments: ATTACHMENTS, ...options });
}

async function openSharePage({ shareToken }, pageOptions) {
  const page = await openTestPage(pageOptions);
  await page.goto(getSharePageUrl(shareToken));
  return page;
}

async function listAccessibilityViolations(page) {
  await page.evaluate(AXE_SOURCE);
  const { violations } = await page.evaluate('axe.run()');
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

test('the play button starts the video', async () => {
  const page = await openSharePage(await shareVideo());

  await page.getByRole('button', { name: 'Play video, 0:12' }).click();

  await waitUntil(async () => {
    expect(await page.locator('video').evaluate((video) => video.currentTime)).toBeGreaterThan(0);
  });
});

test('the content security policy blocks none of the page’s own parts', async () => {
  const { shareToken } = await shareVideo();
  const page = await openTestPage();
  const errors = [];
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));

  await page.goto(getSharePageUrl(shareToken));
  await waitUntil(() => page.locator('img').evaluate((image) => image.naturalWidth > 0));

  expect(errors).toEqual([]);
});

test('without JavaScript the video has its native controls', async () => {
  const page = await openSharePage(await shareVideo(), { javaScriptEnabled: false });

  expect(await page.locator('video[controls]').isVisible()).toBe(true);
  expect(await page.locator('button').isVisible()).toBe(false);
});

test('markup in every field stays text', async () => {
  const text = `"'><mark>x</mark>`;
  const attachments = [
    { sample: 'coffee.jpg', fileName: text },
    { sample: 'site-report.pdf', fileName: text },
    { url: `https://example.com/${text}` },
  ];
  const owner = { display_name: text, title: text, organization: text };

  const page = await openSharePage(
    await shareVideo({ title: text, body: text, attachments }, owner),
  );

  expect(await page.locator('mark').count()).toBe(0);
  expect(await page.locator('h1').textContent()).toBe(text);
});

test('the longest unbroken text fits a 320 px screen', async () => {
  const attachments = [{ url: `https://example.com/${'a'.repeat(2_000)}` }];
  const options = { title: 'W'.repeat(80), body: 'W'.repeat(1_000), attachments };
  const video = await shareVideo(options, { display_name: 'W'.repeat(80) });

  const page = await openSharePage(video, { viewport: { width: 320, height: 568 } });

  expect(await page.evaluate('document.documentElement.scrollWidth')).toBe(320);
});

test.each([
  ['hevc', true],
  ['avc', false],
])('the download offer for %s is visible: %s', async (codec, isVisible) => {
  const video = await shareVideo();
  await testContext.collections.videos.doc(video.videoId).update({ codec });

  const page = await openSharePage(video);

  expect(await page.getByRole('link', { name: 'Download the video' }).isVisible()).toBe(isVisible);
});

describe.each(['light', 'dark'])('axe-core finds nothing in %s mode', (colorScheme) => {
  test('on the video page', async () => {
    const page = await openSharePage(await shareVideo(), { colorScheme });

    expect(await listAccessibilityViolations(page)).toEqual([]);
  });

  test('on the unavailable page', async () => {
    const page = await openSharePage({ shareToken: 'unknown' }, { colorScheme });

    expect(await listAccessibilityViolations(page)).toEqual([]);
  });
});
