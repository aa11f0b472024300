import { randomUUID } from 'node:crypto';

import type { Account, Member } from '@domain/documents';
import { buildSearchTerms, normalizeForSearch } from '@domain/search-terms';
import { INVITE_ALLOWANCE } from '@domain/limits';

import { DEV_PASSWORD } from '../logins';
import type { DevServer } from './dev-server';

export interface DevUser {
  id: string;
  email: string;
  password: string;
}

export type DevMember = Member & DevUser;

export type MemberOverrides = Partial<Member> & { account?: Partial<Account> };

/** Creates an Auth user that has no Member. */
export async function createUser(
  { context }: DevServer,
  email = `${randomUUID()}@example.com`,
): Promise<DevUser> {
  const { uid } = await context.auth.createUser({ email, password: DEV_PASSWORD });
  return { id: uid, email, password: DEV_PASSWORD };
}

/** Creates an Auth user and writes the documents of an active member with a finished profile. */
export async function createMember(
  server: DevServer,
  { account: accountOverrides, ...overrides }: MemberOverrides = {},
): Promise<DevMember> {
  const { collections, firestore, getTimeMs } = server.context;
  const user = await createUser(server);
  const displayName = overrides.display_name ?? `Member ${randomUUID().slice(0, 8)}`;
  const member: Member = {
    id: user.id,
    auth_uid: user.id,
    display_name: displayName,
    sort_name: normalizeForSearch(displayName),
    title: null,
    organization: null,
    bio: null,
    profile_video_id: null,
    organization_id: null,
    role: 'member',
    status: 'active',
    search_terms: displayName ? buildSearchTerms(displayName, overrides.organization ?? null) : {},
    created_at: getTimeMs(),
    ...overrides,
  };
  const account: Account = {
    invites_left: INVITE_ALLOWANCE,
    push_token: null,
    push_platform: null,
    notify_videos: true,
    notify_messages: true,
    blocked_member_ids: [],
    ...accountOverrides,
  };
  await firestore
    .batch()
    .set(collections.members.doc(user.id), member)
    .set(collections.accounts.doc(user.id), account)
    .commit();
  return { ...member, ...user };
}
