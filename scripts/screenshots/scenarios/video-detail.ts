import { MAX_TEXT_LENGTHS } from '@domain/limits';

import type { SeedVideos } from '../../../dev/seed/seed-videos';
import { publishProfileVideo, sendVideo } from '../../../dev/server/video-factory';
import { NARROW_VIEWPORT, type Scenario, type ScenarioContext } from '../scenario';

function repeatToLength(text: string, length: number): string {
  return text.repeat(Math.ceil(length / text.length)).slice(0, length);
}

function pressButton({ page }: ScenarioContext, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

/** A browser plays sound only after a tap, so each scenario taps the Inbox's title first. */
async function openVideo({ page, navigate }: ScenarioContext, videoId: string): Promise<void> {
  await page.getByRole('heading', { name: 'Inbox' }).click();
  await navigate(`/videos/${videoId}`);
  await page.getByRole('button', { name: 'Pause', exact: true }).waitFor();
}

async function openSeedVideo(context: ScenarioContext, name: keyof SeedVideos): Promise<void> {
  await context.launchApp({ member: context.seed.members.alex });
  await openVideo(context, context.seed.videos[name].videoId);
}

function seekToFraction({ page }: ScenarioContext, fraction: number): Promise<void> {
  return page.locator('video').evaluate((video: HTMLVideoElement, value) => {
    video.currentTime = video.duration * value;
  }, fraction);
}

async function scrollToEnd({ page }: ScenarioContext): Promise<void> {
  await page.mouse.move(160, 500);
  await page.mouse.wheel(0, 3_000);
}

export const scenarios: Scenario[] = [
  {
    name: 'recipient',
    async run(context) {
      const { page, capture } = context;
      await openSeedVideo(context, 'launchSite');
      await page.getByText('Site report.pdf').waitFor();
      await page.getByRole('slider').click();
      await capture('playing');
      await pressButton(context, 'Pause');
      await pressButton(context, 'React');
      await capture('reactions');
      await page.keyboard.press('Escape');
      await pressButton(context, 'More options');
      await capture('menu');
      await pressButton(context, 'Cancel');
      await seekToFraction(context, 0.99);
      await pressButton(context, 'Play');
      await page.getByRole('button', { name: 'Next unread' }).waitFor();
      await capture('ended');
    },
  },
  {
    name: 'images',
    async run(context) {
      await openSeedVideo(context, 'floorPlan');
      await context.page.getByText('Fit-out budget.xlsx').waitFor();
      await scrollToEnd(context);
      await context.capture('attachments');
      await pressButton(context, 'Image 2 of 3');
      await context.capture('viewer');
    },
  },
  {
    name: 'sender',
    async run(context) {
      const { page, capture, setAirplaneMode } = context;
      await openSeedVideo(context, 'quarterPlan');
      await pressButton(context, 'Pause');
      await page.getByText('Revoke link').waitFor();
      await capture('paused');
      await pressButton(context, 'Copy share link');
      await scrollToEnd(context);
      await capture('scrolled');
      await pressButton(context, 'Change expiry');
      await capture('expiry');
      await pressButton(context, 'Cancel');
      await pressButton(context, 'Delete');
      await capture('delete');
      await pressButton(context, 'Cancel');
      await setAirplaneMode(true);
      await capture('offline');
    },
  },
  {
    name: 'not-saved-offline',
    async run({ page, seed, launchApp, setAirplaneMode }) {
      await launchApp({ member: seed.members.alex });
      await page.locator('img[src^="blob:"]').nth(4).waitFor();
      await setAirplaneMode(true);
      await page.getByText('Workshop handover').click();
      await page.getByText('This video isn’t saved on this device.').waitFor();
    },
  },
  {
    name: 'no-answer',
    async run({ page, seed, launchApp, navigate, setAirplaneMode, capture }) {
      await launchApp({ member: seed.members.alex });
      await page.getByText('Launch site walkthrough').waitFor();
      await page.route(/google\.firestore/, () => undefined);
      await navigate(`/videos/${seed.videos.welcome.videoId}`);
      await capture('loading');
      await setAirplaneMode(true);
      await page.getByText('Couldn’t load this video').waitFor();
      await capture('error');
    },
  },
  {
    name: 'own-profile-video',
    async run(context) {
      const member = await context.createMember({ display_name: 'Noor Haddad' });
      const { videoId } = await publishProfileVideo(context.server, member, 'hannah');
      await context.launchApp({ member });
      await openVideo(context, videoId);
      await context.page.getByText('Create share link').waitFor();
    },
  },
  {
    name: 'longest-text',
    viewport: NARROW_VIEWPORT,
    async run(context) {
      const { page, server, createMember, launchApp, capture } = context;
      const member = await createMember({ display_name: 'Noor Haddad' });
      const sender = await createMember({
        display_name: repeatToLength(
          'Maximiliana Bergerdorff ',
          MAX_TEXT_LENGTHS.displayName,
        ).trim(),
      });
      const { videoId } = await sendVideo(server, sender, {
        clip: 'sofia',
        title: repeatToLength('Quarterly infrastructure review ', MAX_TEXT_LENGTHS.title),
        body: repeatToLength(
          'The permits for the east gate are still open. ',
          MAX_TEXT_LENGTHS.body,
        ),
        attachments: [
          { sample: 'site-report.pdf', fileName: `${repeatToLength('Site report ', 196)}.pdf` },
          { url: repeatToLength('https://example.com/plans/', MAX_TEXT_LENGTHS.link) },
        ],
        recipients: [member],
      });
      await launchApp({ member });
      await openVideo(context, videoId);
      await capture('top');
      await scrollToEnd(context);
      await capture('end');
      await server.callAs(sender)('deleteVideo', { videoId });
      await page.getByText('This video is no longer available').waitFor();
      await capture('deleted');
    },
  },
];
