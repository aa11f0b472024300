import { buildShareUrl } from '@domain/share-links';

import type { DevServer } from '../server/dev-server';
import { setClockToDaysAgo } from './seed-clock';
import { seedConversations } from './seed-conversations';
import {
  createInvite,
  createOrganizationInvites,
  seedMembers,
  type SeedMembers,
} from './seed-members';
import { seedVideos, type SeedVideos } from './seed-videos';

const SHARE_VIEW_COUNT = 12;

export interface Seed {
  members: SeedMembers;
  videos: SeedVideos;
  inviteCode: string;
  organizationInviteCodes: string[];
  shareUrl: string;
}

async function visitSharePage(shareUrl: string): Promise<void> {
  for (let count = 0; count < SHARE_VIEW_COUNT; count += 1) {
    const response = await fetch(shareUrl);
    await response.arrayBuffer();
    if (!response.ok) throw new Error(`GET ${shareUrl} returned status ${response.status}.`);
  }
}

/** Plays a month of a small workplace through the real handlers. Alex sees the most of it. */
export async function seedWorkplace(server: DevServer): Promise<Seed> {
  const members = await seedMembers(server);
  const videos = await seedVideos(server, members);
  await seedConversations(server, members, videos);

  setClockToDaysAgo(server, 10, 11);
  await createInvite(server, members.alex);
  setClockToDaysAgo(server, 1, 11);
  const inviteCode = await createInvite(server, members.alex);
  const { codes } = await createOrganizationInvites(server, members.alex, 3);
  server.clock.reset();

  const shareUrl = buildShareUrl(server.context.shareBaseUrl, videos.proposal.shareToken ?? '');
  await visitSharePage(shareUrl);
  return { members, videos, inviteCode, organizationInviteCodes: codes, shareUrl };
}
