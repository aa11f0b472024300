import contentDisposition from 'content-disposition';

import { DAY_MS } from '@domain/limits';

import { getSharePageUrl } from '../../../tests/support/share-server';
import { readDelivery, readShareLink } from '../../../tests/support/test-media';
import {
  callAs,
  createTestMember,
  publishTestProfileVideo,
  sendTestVideo,
  testClock,
  testContext,
} from '../../../tests/support/test-server';

const FILE_NAME = 'Q3 #1 50%20 отчёт.pdf';

let owner, recipient, video, token, pageUrl;

beforeEach(async () => {
  [owner, recipient] = await Promise.all([
    createTestMember({ display_name: 'Maya Okafor' }),
    createTestMember({ display_name: 'Private Recipient' }),
  ]);
  video = await sendTestVideo(owner, {
    recipients: [recipient],
    hasShareLink: true,
    attachments: [{ sample: 'site-report.pdf', fileName: FILE_NAME }],
  });
  token = video.shareToken;
  pageUrl = getSharePageUrl(token);
});

async function fetchText(url) {
  return (await fetch(url)).text();
}

async function fetchDownloadName(url) {
  const { headers } = await fetch(url, { headers: { Range: 'bytes=0-0' } });
  return contentDisposition.parse(headers.get('Content-Disposition')).parameters.filename;
}

describe('the page', () => {
  test('cannot be cached, indexed or passed on as a referrer', async () => {
    const { headers } = await fetch(pageUrl);

    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'x-robots-tag': 'noindex, nofollow',
      'referrer-policy': 'no-referrer',
      'content-security-policy': expect.stringMatching(/^default-src 'none'(?!.*unsafe)/),
    });
  });

  test('has absolute link-preview tags', async () => {
    expect(await fetchText(pageUrl)).toContain(
      `<meta property="og:image" content="${testContext.shareBaseUrl}/${token}?media=poster"`,
    );
  });

  test('says nothing about the recipients', async () => {
    expect(await fetchText(pageUrl)).not.toMatch(new RegExp(`Private Recipient|${recipient.id}`));
  });

  test('stays under 15,000 bytes with the longest text and 13 attachments', async () => {
    const { shareToken } = await sendTestVideo(owner, {
      title: 'T'.repeat(80),
      body: 'b'.repeat(1_000),
      attachments: [
        ...Array(5).fill({ sample: 'coffee.jpg' }),
        ...Array(3).fill({ sample: 'site-report.pdf' }),
        ...Array(5).fill({ url: 'https://example.com/launch-plan' }),
      ],
    });

    expect(Buffer.byteLength(await fetchText(getSharePageUrl(shareToken)))).toBeLessThan(15_000);
  });

  test('introduces the owner of a profile video', async () => {
    const { videoId } = await publishTestProfileVideo(owner);
    const link = await callAs(owner)('createShareLink', { videoId, expiryDays: null });

    expect(await fetchText(getSharePageUrl(link.token))).toContain('Meet Maya Okafor</h1>');
  });
});

describe('view_count', () => {
  test('counts every one of several concurrent views', async () => {
    await Promise.all(Array.from({ length: 5 }, () => fetchText(pageUrl)));

    expect(await readShareLink(token)).toMatchObject({ view_count: 5 });
    expect(await readDelivery(video, owner)).toMatchObject({ link_view_count: 5 });
  });

  test.each([
    ['a HEAD request', '', { method: 'HEAD' }],
    ['a media request', '?media=poster', {}],
    ['a link preview', '', { headers: { 'User-Agent': 'Slackbot-LinkExpanding 1.0' } }],
  ])('ignores %s', async (_description, query, init) => {
    expect((await fetch(pageUrl + query, init)).status).toBe(200);

    expect(await readShareLink(token)).toMatchObject({ view_count: 0 });
  });
});

describe('media', () => {
  test('answers a range request with 206', async () => {
    const response = await fetch(`${pageUrl}?media=video`, { headers: { Range: 'bytes=0-99' } });

    expect(response.status).toBe(206);
  });

  test('downloads a document under its own name', async () => {
    const url = `${pageUrl}?media=${video.content.attachments[0].id}`;

    expect(await fetchDownloadName(url)).toBe(FILE_NAME);
  });

  test('adds the real extension to a document that has another', async () => {
    const attachments = [{ sample: 'site-report.pdf', fileName: 'report.html' }];
    const { shareToken, content } = await sendTestVideo(owner, { attachments });

    const url = `${getSharePageUrl(shareToken)}?media=${content.attachments[0].id}`;

    expect(await fetchDownloadName(url)).toBe('report.html.pdf');
  });

  test('downloads the video under its title', async () => {
    expect(await fetchDownloadName(`${pageUrl}?media=download`)).toBe('Weekly update.mp4');
  });

  test('has nothing under another name', async () => {
    expect((await fetch(`${pageUrl}?media=source`)).status).toBe(404);
  });
});

describe.each([
  ['revocation', () => callAs(owner)('revokeShareLink', { token })],
  ['deletion', () => callAs(owner)('deleteVideo', { videoId: video.videoId })],
  [
    'expiry',
    async () => {
      await callAs(owner)('setShareLinkExpiry', { token, expiryDays: 1 });
      testClock.advance(DAY_MS);
    },
  ],
  [
    'the owner’s deactivation',
    () => testContext.collections.members.doc(owner.id).update({ status: 'deactivated' }),
  ],
])('after %s', (_event, endLink) => {
  beforeEach(() => endLink());

  test('the page is the same as for an unknown link', async () => {
    const page = await fetchText(pageUrl);

    expect(page).toContain('This video is no longer available');
    expect(page).toBe(await fetchText(getSharePageUrl('unknown')));
  });

  test('the page’s media URLs stop working', async () => {
    const names = ['video', 'poster', 'download', video.content.attachments[0].id];

    const responses = await Promise.all(names.map((name) => fetch(`${pageUrl}?media=${name}`)));

    expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  });
});
