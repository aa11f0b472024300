import {
  createMember,
  createUser,
  type DevMember,
  type DevUser,
  type MemberOverrides,
} from '../../dev/server/member-factory';
import { createDevServer } from '../../dev/server/dev-server';
import {
  publishProfileVideo,
  sendMessage,
  sendVideo,
  uploadVideo,
} from '../../dev/server/video-factory';
import { addFileCleanup } from './cleanup';

// Jest gives each test file its own instance. No test clears the database: each creates its own
// members, so that files can run in parallel.
const server = createDevServer();

addFileCleanup(server.close);
afterEach(() => {
  server.clock.reset();
  server.sentPushes.length = 0;
});

export const testServer = server;
export const { context: testContext, clock: testClock, sentPushes, callAs } = server;

export const uploadTestVideo = uploadVideo.bind(null, server);
export const sendTestVideo = sendVideo.bind(null, server);
export const publishTestProfileVideo = publishProfileVideo.bind(null, server);
export const sendTestMessage = sendMessage.bind(null, server);

export function createTestUser(): Promise<DevUser> {
  return createUser(server);
}

export function createTestMember(overrides?: MemberOverrides): Promise<DevMember> {
  return createMember(server, overrides);
}

/** Creates a member with a push token, whose pushes therefore appear in `sentPushes`. */
export function createTestMemberWithDevice(overrides?: MemberOverrides): Promise<DevMember> {
  const account = { push_token: crypto.randomUUID(), push_platform: 'ios' as const };
  return createMember(server, { ...overrides, account: { ...account, ...overrides?.account } });
}
