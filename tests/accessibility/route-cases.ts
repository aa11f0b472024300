import { fireEvent } from '@testing-library/react-native';

import { attachFiles, attachLink, openCompose } from '../support/capture-steps';
import { openMessageOptions } from '../support/conversation-screen';
import { fillFields } from '../support/form-actions';
import { findRow } from '../support/inbox-steps';
import { renderApp, type RenderedApp } from '../support/render-app';
import { createTestInvite } from '../support/test-invites';
import {
  createTestMember,
  publishTestProfileVideo,
  sendTestMessage,
  sendTestVideo,
} from '../support/test-server';

/** The name of a button to press, or another action, and a text that shows once it has worked. */
type Step = [action: string | RegExp | (() => Promise<unknown>), expectedText: string | RegExp];

interface RouteCase {
  /** The route's path in src/app, without its extension. */
  route: string;
  /** Tells apart the cases of one route. */
  state?: string;
  launch(workplace: Workplace): Promise<RenderedApp>;
  expectedText: string | RegExp;
  steps?: Step[];
}

export type Workplace = Awaited<ReturnType<typeof createWorkplace>>;

/** Alex, an admin, has exchanged a video and messages with Maya and has blocked Tom. */
export async function createWorkplace() {
  const organization = { organization: 'Harbor Labs', organization_id: crypto.randomUUID() };
  const maya = await createTestMember({ ...organization, display_name: 'Maya Okafor' });
  const tom = await createTestMember({ display_name: 'Tom Lindqvist' });
  const alex = await createTestMember({
    ...organization,
    display_name: 'Alex Morgan',
    role: 'admin',
    account: { blocked_member_ids: [tom.id] },
  });
  const [receivedVideo, sentVideo] = await Promise.all([
    sendTestVideo(maya, {
      title: 'Site visit',
      recipients: [alex],
      attachments: [
        { sample: 'coffee.jpg' },
        { sample: 'site-report.pdf' },
        { url: 'https://example.com' },
      ],
    }),
    sendTestVideo(alex, { title: 'Quarter plan', recipients: [maya], hasShareLink: true }),
    sendTestMessage(maya, {
      recipient: alex,
      text: 'See example.com',
      video: { title: 'Permits' },
    }),
    publishTestProfileVideo(maya),
    publishTestProfileVideo(alex),
    createTestInvite(alex),
  ]);
  return { alex, maya, receivedVideo, sentVideo };
}

function launchSignedOut(initialUrl: string): RouteCase['launch'] {
  return () => renderApp({ initialUrl });
}

function launchAsAlex(url: string | ((workplace: Workplace) => string)): RouteCase['launch'] {
  return (workplace) =>
    renderApp({
      member: workplace.alex,
      initialUrl: typeof url === 'string' ? url : url(workplace),
    });
}

const ONBOARDING_CASES: RouteCase[] = [
  {
    route: '(onboarding)/welcome',
    launch: launchSignedOut('/welcome'),
    expectedText: 'Paste code',
    steps: [['Continue', /8 characters/]],
  },
  {
    route: '(onboarding)/sign-up',
    launch: launchSignedOut('/sign-up?code=K7Q2M9XA'),
    expectedText: 'Create your account',
  },
  {
    route: '(onboarding)/sign-in',
    launch: launchSignedOut('/sign-in'),
    expectedText: 'Welcome back',
  },
  {
    route: '(onboarding)/reset-password',
    launch: launchSignedOut('/reset-password'),
    expectedText: 'Send reset link',
  },
  {
    route: 'profile-setup',
    launch: async () => renderApp({ member: await createTestMember({ display_name: '' }) }),
    expectedText: 'Introduce yourself',
  },
  {
    route: 'deactivated',
    launch: async () => renderApp({ member: await createTestMember({ status: 'deactivated' }) }),
    expectedText: 'Your account is deactivated',
  },
  { route: '+not-found', launch: launchSignedOut('/unknown'), expectedText: 'Paste code' },
];

const VIDEO_CASES: RouteCase[] = [
  {
    route: '(member)/(tabs)/index',
    launch: launchAsAlex('/'),
    expectedText: 'Site visit',
    steps: [
      [async () => fireEvent(await findRow('Site visit'), 'longPress'), 'Reply with text'],
      ['Remove from my Inbox', 'Remove'],
    ],
  },
  {
    route: '(member)/search',
    launch: launchAsAlex('/search'),
    expectedText: 'Search your Inbox',
    steps: [[() => fillFields({ 'Search by title or sender': 'site' }), 'Site visit']],
  },
  {
    route: 'record',
    launch: launchAsAlex('/record'),
    expectedText: '0:45',
    steps: [
      ['Speaker notes', 'Done'],
      ['Done', '0:45'],
      ['Switch to back camera', '0:45'],
      ['Start recording', /^0:4[0-4]$/],
      ['Pause recording', 'Paused'],
      ['Close', 'Keep this recording?'],
    ],
  },
  {
    route: '(member)/compose/[draftId]',
    async launch({ alex, maya }) {
      const app = await openCompose({ member: alex, url: `/record?to=${maya.id}` });
      await attachFiles(app, 'images', 'coffee.jpg');
      await attachFiles(app, 'files', 'site-report.pdf');
      await attachLink('https://example.com');
      return app;
    },
    expectedText: 'Links 1/5',
    steps: [
      [/^Add links, 1/, 'Add a link'],
      ['Dismiss', 'Save draft'],
      ['Close', 'Keep as draft'],
      ['Cancel', 'Save draft'],
      ['Add recipients', 'Everyone in my organization'],
    ],
  },
  {
    route: '(member)/videos/[videoId]',
    state: 'received',
    launch: launchAsAlex(({ receivedVideo }) => `/videos/${receivedVideo.videoId}`),
    expectedText: 'site-report.pdf',
    steps: [
      ['React', 'Only Maya Okafor sees your reaction.'],
      ['Dismiss', 'site-report.pdf'],
      ['More options', 'Report video'],
      ['Report video', 'Send report'],
      ['Cancel', 'site-report.pdf'],
      ['Image 1 of 1', '1 of 1'],
    ],
  },
  {
    route: '(member)/videos/[videoId]',
    state: 'sent',
    launch: launchAsAlex(({ sentVideo }) => `/videos/${sentVideo.videoId}`),
    expectedText: 'Revoke link',
    steps: [
      ['Change expiry', 'Never expires'],
      ['Cancel', 'Revoke link'],
      ['Revoke link', 'Revoke'],
      ['Cancel', 'Revoke link'],
      ['Delete', 'Delete video'],
    ],
  },
];

const MEMBER_CASES: RouteCase[] = [
  {
    route: '(member)/(tabs)/messages',
    launch: launchAsAlex('/messages'),
    expectedText: 'See example.com',
  },
  {
    route: '(member)/conversations/[memberId]',
    launch: launchAsAlex(({ maya }) => `/conversations/${maya.id}`),
    expectedText: 'Permits',
    steps: [
      [() => openMessageOptions('See example.com'), 'Copy'],
      ['Cancel', 'Permits'],
      ['Attach a video', 'Record a video'],
      ['Choose one you’ve sent', 'Quarter plan'],
      [/^Quarter plan/, 'Quarter plan'],
      ['More options', 'View profile'],
    ],
  },
  {
    route: '(member)/members/index',
    launch: launchAsAlex('/members'),
    expectedText: 'Members',
    steps: [[() => fillFields({ 'Search by name or organization': 'maya okafor' }), 'Maya Okafor']],
  },
  {
    route: '(member)/members/[memberId]',
    launch: launchAsAlex(({ maya }) => `/members/${maya.id}`),
    expectedText: /^Play intro/,
    steps: [
      ['More options', 'Block'],
      ['Block', 'Block Maya Okafor?'],
      ['Cancel', 'Message'],
      ['Play profile video', '1×'],
    ],
  },
];

const ACCOUNT_CASES: RouteCase[] = [
  {
    route: '(member)/(tabs)/profile',
    launch: launchAsAlex('/profile'),
    expectedText: 'Share profile video',
  },
  {
    route: '(member)/edit-profile',
    launch: launchAsAlex('/edit-profile'),
    expectedText: 'Replace profile video',
  },
  {
    route: '(member)/invites',
    launch: launchAsAlex('/invites'),
    expectedText: 'Expires in 14 days',
    steps: [
      [/^Options for/, 'Revoke'],
      ['Revoke', 'Revoke invite'],
    ],
  },
  {
    route: '(member)/settings',
    launch: launchAsAlex('/settings'),
    expectedText: 'New videos',
    steps: [[/^Sign out/, 'Sign out of Briefcast?']],
  },
  { route: '(member)/blocked', launch: launchAsAlex('/blocked'), expectedText: 'Tom Lindqvist' },
  {
    route: '(member)/organization/index',
    launch: launchAsAlex('/organization'),
    expectedText: 'Maya Okafor',
    steps: [
      [/^Maya Okafor/, 'Make admin'],
      ['Deactivate', 'Deactivate Maya Okafor?'],
    ],
  },
  {
    route: '(member)/organization/invites',
    launch: launchAsAlex('/organization/invites'),
    expectedText: 'No open codes',
    steps: [
      ['Create codes', 'Create invite codes'],
      ['Create', '10 codes created'],
      ['Done', 'Share 10 codes'],
    ],
  },
  {
    route: 'delete-account',
    async launch({ alex }) {
      const app = await renderApp({ member: alex, initialUrl: '/delete-account' });
      await fillFields({ Password: alex.password });
      return app;
    },
    expectedText: 'What happens',
    steps: [['Delete account', 'Delete permanently']],
  },
];

export const ROUTE_CASES = [...ONBOARDING_CASES, ...VIDEO_CASES, ...MEMBER_CASES, ...ACCOUNT_CASES];
