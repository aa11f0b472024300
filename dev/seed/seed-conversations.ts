import type { DevServer } from '../server/dev-server';
import type { DevUser } from '../server/member-factory';
import { sendMessage, type SendMessageOptions } from '../server/video-factory';
import { setClockToDaysAgo, setClockToMinutesAgo } from './seed-clock';
import type { SeedMembers } from './seed-members';
import type { SeedVideos } from './seed-videos';

const MESSAGE_INTERVAL_MS = 2 * 60_000;

type Line = [sender: DevUser, content: string | Omit<SendMessageOptions, 'recipient'>];

async function markRead(server: DevServer, reader: DevUser, sender: DevUser): Promise<void> {
  const throughMs = server.clock.getTimeMs();
  await server.callAs(reader)('markConversationRead', { memberId: sender.id, throughMs });
}

/** Each member reads the conversation before writing, so the last sender's messages stay unread. */
async function exchangeMessages(
  server: DevServer,
  [first, second]: [DevUser, DevUser],
  lines: Line[],
): Promise<void> {
  for (const [sender, content] of lines) {
    const recipient = sender === first ? second : first;
    await markRead(server, sender, recipient);
    const options = typeof content === 'string' ? { text: content } : content;
    await sendMessage(server, sender, { ...options, recipient });
    server.clock.advance(MESSAGE_INTERVAL_MS);
  }
}

export async function seedConversations(
  server: DevServer,
  { alex, maya, priya, tom, daniel, hannah }: SeedMembers,
  videos: SeedVideos,
): Promise<void> {
  setClockToDaysAgo(server, 7, 15, 20);
  await exchangeMessages(
    server,
    [alex, hannah],
    [
      [alex, 'The new plan looks great. When can the builders start?'],
      [hannah, 'On the 24th. The schedule is at https://example.com/schedule'],
    ],
  );
  await markRead(server, alex, hannah);

  setClockToDaysAgo(server, 3, 14, 5);
  await exchangeMessages(
    server,
    [alex, tom],
    [
      [alex, 'Can I see the gearbox running before the review?'],
      [tom, 'Of course. Any time after two.'],
      [tom, 'See you at the workshop.'],
    ],
  );
  await markRead(server, alex, tom);

  setClockToDaysAgo(server, 1, 17, 10);
  await exchangeMessages(
    server,
    [alex, priya],
    [
      [alex, 'Does the swap affect the customer pilot?'],
      [priya, 'No, they asked for March anyway.'],
      [alex, 'Thanks, that settles it.'],
    ],
  );
  await markRead(server, priya, alex);

  setClockToMinutesAgo(server, 57);
  await exchangeMessages(
    server,
    [alex, daniel],
    [[daniel, { video: { videoId: videos.cafeMenuReply.videoId } }]],
  );

  setClockToMinutesAgo(server, 34);
  await exchangeMessages(
    server,
    [alex, maya],
    [
      [alex, 'Morning! How does the site look?'],
      [maya, { video: { videoId: videos.launchSite.videoId } }],
      [alex, 'I’ll watch it right after this call.'],
      [maya, 'The crew needs a yes for Friday.'],
      [maya, 'Can you confirm by noon?'],
    ],
  );
}
