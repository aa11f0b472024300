import { randomUUID } from 'node:crypto';

import { buildInvite } from '../../functions/src/invites/build-invite';
import type { DevServer } from '../server/dev-server';
import { createUser, type DevUser } from '../server/member-factory';
import { publishProfileVideo } from '../server/video-factory';
import { setClockToDaysAgo } from './seed-clock';
import { ORGANIZATION_NAME, SEED_PROFILES, type SeedMemberName } from './seed-profiles';

export type SeedMembers = Record<SeedMemberName, DevUser>;

/** Does what the operator's `create-invites --organization --admin` command does. */
async function createAdminInvite({ context }: DevServer): Promise<string> {
  const { organizations, invites } = context.collections;
  const id = randomUUID();
  const nowMs = context.getTimeMs();
  const origin = { issued_by: null, organization_id: id, role: 'admin', request_id: null } as const;
  const invite = buildInvite(origin, nowMs);
  await organizations.doc(id).create({ id, name: ORGANIZATION_NAME, created_at: nowMs });
  await invites.doc(invite.code).create(invite);
  return invite.code;
}

export async function createInvite(server: DevServer, issuer: DevUser): Promise<string> {
  return (await server.callAs(issuer)('createInvite', { requestId: randomUUID() })).code;
}

export function createOrganizationInvites(
  server: DevServer,
  admin: DevUser,
  count: number,
): Promise<{ codes: string[] }> {
  return server.callAs(admin)('createOrganizationInvites', { requestId: randomUUID(), count });
}

async function signUp(server: DevServer, name: SeedMemberName, code = ''): Promise<DevUser> {
  const user = await createUser(server, `${name}@example.com`);
  const call = server.callAs(user);
  await call('redeemInvite', { code, installationId: randomUUID() });
  await call('updateProfile', SEED_PROFILES[name]);
  return user;
}

export async function seedMembers(server: DevServer): Promise<SeedMembers> {
  setClockToDaysAgo(server, 30, 9);
  const alex = await signUp(server, 'alex', await createAdminInvite(server));
  const { codes } = await createOrganizationInvites(server, alex, 4);
  const maya = await signUp(server, 'maya', codes[0]);
  const priya = await signUp(server, 'priya', codes[1]);
  const tom = await signUp(server, 'tom', codes[2]);
  const jun = await signUp(server, 'jun', codes[3]);

  setClockToDaysAgo(server, 22, 10);
  const sofia = await signUp(server, 'sofia', await createInvite(server, alex));
  const daniel = await signUp(server, 'daniel', await createInvite(server, sofia));
  const hannah = await signUp(server, 'hannah', await createInvite(server, priya));
  // Nobody redeems this code, so it has expired by today.
  await createInvite(server, alex);

  const members = { alex, maya, priya, tom, jun, daniel, sofia, hannah };
  for (const name of ['alex', 'maya', 'priya', 'tom', 'daniel', 'hannah'] as const) {
    await publishProfileVideo(server, members[name], name);
  }
  return members;
}
