import type { Reaction } from '@domain/videos';

import type { DevServer } from '../server/dev-server';
import type { DevUser } from '../server/member-factory';
import { sendVideo, type SentVideo } from '../server/video-factory';
import { setClockToDaysAgo, setClockToMinutesAgo } from './seed-clock';
import type { SeedMembers } from './seed-members';

export type SeedVideos = Record<
  | 'welcome'
  | 'cafeMenu'
  | 'telemetry'
  | 'floorPlan'
  | 'proposal'
  | 'offsite'
  | 'workshop'
  | 'contract'
  | 'quarterPlan'
  | 'quarterPlanReply'
  | 'cafeMenuReply'
  | 'launchSite',
  SentVideo
>;

const WATCH_DELAY_MS = 25 * 60_000;

async function watchVideo(
  server: DevServer,
  viewer: DevUser,
  { videoId }: SentVideo,
  reaction?: Reaction,
): Promise<void> {
  server.clock.advance(WATCH_DELAY_MS);
  await server.callAs(viewer)('markVideoViewed', { videoId });
  if (reaction) await server.callAs(viewer)('setReaction', { videoId, reaction });
}

export async function seedVideos(server: DevServer, members: SeedMembers): Promise<SeedVideos> {
  const { alex, maya, priya, tom, jun, daniel, sofia, hannah } = members;

  setClockToDaysAgo(server, 13, 9, 5);
  const welcome = await sendVideo(server, tom, {
    clip: 'tom',
    title: 'Welcome to the team',
    body: 'The workshop is open to everyone from Monday. Come by for a safety tour first.',
    recipients: [alex, maya, priya, jun, daniel, sofia, hannah],
  });
  await watchVideo(server, alex, welcome, 'celebrate');
  await watchVideo(server, jun, welcome, 'love');
  await watchVideo(server, maya, welcome);

  setClockToDaysAgo(server, 11, 11, 40);
  const cafeMenu = await sendVideo(server, alex, {
    clip: 'alex',
    title: 'Café opening menu',
    body: 'We expect about 120 people. What would you serve before ten?',
    recipients: [daniel, sofia],
  });
  await watchVideo(server, sofia, cafeMenu);
  await watchVideo(server, daniel, cafeMenu, 'like');

  setClockToDaysAgo(server, 9, 15, 12);
  const telemetry = await sendVideo(server, jun, {
    clip: 'jun',
    title: 'Telemetry is back to normal',
    body: 'A loose connector caused the dropouts. It has run for two days without a gap.',
    attachments: [{ url: 'https://example.com/telemetry' }],
    recipients: [alex, maya, tom],
  });
  await watchVideo(server, alex, telemetry, 'done');

  setClockToDaysAgo(server, 8, 10, 26);
  const contract = await sendVideo(server, sofia, {
    clip: 'sofia',
    title: 'Contract: two small changes',
    body: 'Payment moves to 30 days, and we add Saturdays from March.',
    recipients: [alex],
  });
  await watchVideo(server, alex, contract);

  setClockToDaysAgo(server, 7, 14, 3);
  const floorPlan = await sendVideo(server, hannah, {
    clip: 'floor-plan',
    title: 'Floor plan changes',
    body: 'The studio moves to the east side for the daylight. All six desks stay.',
    attachments: [
      { sample: 'floor-plan.jpg', fileName: 'Level 2.jpg' },
      { sample: 'workshop.jpg', fileName: 'Tool wall.jpg' },
      { sample: 'storefront.jpg', fileName: 'Street front.jpg' },
      { sample: 'budget.xlsx', fileName: 'Fit-out budget.xlsx' },
      { url: 'https://example.com/level-2' },
    ],
    recipients: [alex, priya, tom],
  });
  await watchVideo(server, alex, floorPlan, 'love');

  setClockToDaysAgo(server, 6, 16, 45);
  const proposal = await sendVideo(server, alex, {
    clip: 'storefront',
    title: 'Proposal for Northwind',
    body: 'A café on our ground floor, open by spring. The budget and the timeline are attached.',
    attachments: [
      { sample: 'coffee.jpg', fileName: 'Breakfast.jpg' },
      { sample: 'floor-plan.jpg', fileName: 'Floor plan.jpg' },
      { sample: 'budget.xlsx', fileName: 'Budget.xlsx' },
      { url: 'https://example.com/timeline' },
    ],
    hasShareLink: true,
  });

  setClockToDaysAgo(server, 4, 12, 30);
  const offsite = await sendVideo(server, maya, {
    clip: 'mountains',
    title: 'Found our offsite spot',
    body: 'Two hours by train, with room for twelve. They hold the dates until Friday.',
    recipients: [alex, priya, tom, jun],
  });
  await watchVideo(server, alex, offsite, 'like');

  setClockToDaysAgo(server, 3, 13, 10);
  const workshop = await sendVideo(server, tom, {
    clip: 'workshop',
    title: 'Workshop handover',
    body: 'Every tool has its place now. The gearbox prototype is ready for testing.',
    attachments: [{ url: 'https://example.com/checklist' }],
    recipients: [alex, jun],
  });
  await watchVideo(server, alex, workshop);

  setClockToDaysAgo(server, 1, 15, 55);
  const quarterPlan = await sendVideo(server, alex, {
    clip: 'roadmap',
    title: 'Q1 plan in 45 seconds',
    body: 'Three goals, one for each month. Tell me what is missing.',
    attachments: [{ sample: 'budget.xlsx', fileName: 'Q1 budget.xlsx' }],
    recipients: [priya, tom],
    hasShareLink: true,
  });
  await watchVideo(server, priya, quarterPlan, 'like');
  const quarterPlanReply = await sendVideo(server, priya, {
    clip: 'priya',
    title: 'Re: Q1 plan in 45 seconds',
    body: 'I would swap February and March. The notes explain why.',
    attachments: [{ url: 'https://example.com/q1-notes' }],
    recipients: [alex],
    replyTo: quarterPlan.videoId,
  });
  await watchVideo(server, alex, quarterPlanReply);

  setClockToMinutesAgo(server, 58);
  const cafeMenuReply = await sendVideo(server, daniel, {
    clip: 'coffee',
    title: 'Re: Café opening menu',
    body: 'Flat whites and warm croissants. Come for a tasting on Tuesday.',
    recipients: [alex],
    replyTo: cafeMenu.videoId,
  });

  setClockToMinutesAgo(server, 33);
  const launchSite = await sendVideo(server, maya, {
    clip: 'launch-site',
    title: 'Launch site walkthrough',
    body: 'The pad is ready. The report lists the two open permits.',
    attachments: [
      { sample: 'site-report.pdf', fileName: 'Site report.pdf' },
      { url: 'https://example.com/launch-plan' },
    ],
    recipients: [alex, tom],
  });

  return {
    welcome,
    cafeMenu,
    telemetry,
    contract,
    floorPlan,
    proposal,
    offsite,
    workshop,
    quarterPlan,
    quarterPlanReply,
    cafeMenuReply,
    launchSite,
  };
}
