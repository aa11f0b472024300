import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  addRecipients,
  openCompose,
  openRecorder,
  recordClip,
  waitForCompose,
  readStoredDrafts,
  waitForDelivery,
} from '../../../tests/support/capture-steps';
import { addTestCleanup } from '../../../tests/support/cleanup';
import { pressButton } from '../../../tests/support/form-actions';
import { readStoredQueries } from '../../../tests/support/inbox-steps';
import { readMember } from '../../../tests/support/stored-documents';
import { createTestOrganization } from '../../../tests/support/test-organization';
import { createTestMember, sendTestVideo, testContext } from '../../../tests/support/test-server';

const EVERYONE = /^Everyone in my organization/;

async function waitForRecipients(app, members) {
  const expectedIds = members.map(({ id }) => id).sort();
  await waitFor(() => expect(readStoredDrafts(app)[0].recipientIds.sort()).toEqual(expectedIds));
}

async function composeReply(otherRecipients = []) {
  const [sender, member] = [await createTestMember(), await createTestMember()];
  const { videoId } = await sendTestVideo(sender, {
    recipients: [member, ...otherRecipients],
    title: 'Menu',
  });
  const app = await openRecorder({ member, url: `/videos/${videoId}` });
  await pressButton('Reply with video');
  await screen.findByText(`Reply to ${sender.display_name}`);
  await recordClip(app);
  await waitForCompose(app);
  return { app, sender, videoId };
}

/** Writes copies of `admin`'s member document, which is all that the picker reads. */
async function addColleagueDocuments(admin, count) {
  const member = await readMember(admin);
  const batch = testContext.firestore.batch();
  const cleanupBatch = testContext.firestore.batch();
  for (let index = 0; index < count; index += 1) {
    const id = crypto.randomUUID();
    const colleague = { ...member, id, auth_uid: id, role: 'member', search_terms: {} };
    const reference = testContext.collections.members.doc(id);
    batch.set(reference, colleague);
    cleanupBatch.delete(reference);
  }
  await batch.commit();
  addTestCleanup(() => cleanupBatch.commit());
}

describe('the picker', () => {
  test('adds members that are found by name, and a chip removes one', async () => {
    const [first, second] = [await createTestMember(), await createTestMember()];
    const app = await openCompose();
    await addRecipients(first, second);
    await waitForRecipients(app, [first, second]);

    await pressButton(`Recipient ${first.display_name}`);
    await pressButton('Remove recipient');

    await waitForRecipients(app, [second]);
  });

  test('offers no organization to a member without one', async () => {
    await openCompose({ member: await createTestMember({ organization: 'Typed by hand' }) });

    await pressButton('Add recipients');

    await screen.findAllByRole('checkbox');
    expect(screen.queryByRole('checkbox', { name: EVERYONE })).not.toBeOnTheScreen();
  });
});

describe('Everyone in my organization', () => {
  async function selectEveryone(member) {
    const app = await openCompose({ member });
    await pressButton('Add recipients');
    fireEvent.press(await screen.findByRole('checkbox', { name: EVERYONE }));
    return app;
  }

  test('selects the other active members who have a profile', async () => {
    const { admin, addMember } = await createTestOrganization();
    const colleagues = [await addMember(), await addMember()];
    await addMember({ status: 'deactivated' });
    await addMember({ display_name: '' });

    await waitForRecipients(await selectEveryone(admin), colleagues);
  });

  test('a second tap removes the colleagues again', async () => {
    const { admin, addMember } = await createTestOrganization();
    const colleague = await addMember();
    const app = await selectEveryone(admin);
    await waitForRecipients(app, [colleague]);

    fireEvent.press(await screen.findByRole('checkbox', { name: EVERYONE, checked: true }));

    await waitForRecipients(app, []);
  });

  test('selects 200 colleagues and summarizes them', async () => {
    const { admin } = await createTestOrganization();
    await addColleagueDocuments(admin, 200);
    await selectEveryone(admin);
    await screen.findByText('200 selected');

    await pressButton('Done');

    expect(await screen.findByRole('button', { name: '194 more' })).toBeOnTheScreen();
  });

  test('refuses 201 colleagues and selects nobody', async () => {
    const { admin } = await createTestOrganization();
    await addColleagueDocuments(admin, 201);

    const app = await selectEveryone(admin);

    expect(await screen.findByText(/at most 200 members/)).toBeOnTheScreen();
    await waitForRecipients(app, []);
  });

  test('says so when nobody else has joined', async () => {
    await selectEveryone((await createTestOrganization()).admin);

    expect(await screen.findByText(/^Nobody else in your organization/)).toBeOnTheScreen();
  });

  test('is disabled offline, with the reason', async () => {
    const { device } = await openCompose({ member: (await createTestOrganization()).admin });
    device.setAirplaneMode(true);

    await pressButton('Add recipients');

    const name = 'Everyone in my organization, Needs a connection';
    expect(await screen.findByRole('checkbox', { name })).toBeDisabled();
  });
});

test('the picker lists members offline although it was never opened online', async () => {
  await createTestMember();
  const { device } = await openCompose();
  await waitFor(() => expect(readStoredQueries(device)).toMatch('["list","directory",[]]'));
  device.setAirplaneMode(true);

  await pressButton('Add recipients');

  expect(await screen.findAllByRole('checkbox')).not.toHaveLength(0);
});

describe('a reply', () => {
  test('goes to the sender with "Re:" and the original’s id', async () => {
    const { app, sender, videoId } = await composeReply();

    await pressButton('Send');

    expect(await waitForDelivery(app.member, sender)).toMatchObject({
      title: 'Re: Menu',
      reply_to: videoId,
      recipient_ids: [sender.id],
    });
  });

  test('offers Reply to all, which adds the other recipients', async () => {
    const other = await createTestMember();
    const { app, sender } = await composeReply([other]);

    await pressButton('Reply to all');

    await waitForRecipients(app, [sender, other]);
    expect(screen.queryByRole('button', { name: 'Reply to all' })).not.toBeOnTheScreen();
  });

  test('does not offer Reply to all to the only recipient', async () => {
    await composeReply();

    expect(screen.queryByRole('button', { name: 'Reply to all' })).not.toBeOnTheScreen();
  });
});

test('the member’s own id in a link is not a recipient', async () => {
  const member = await createTestMember();

  const app = await openCompose({ member, url: `/record?to=${member.id}` });

  await waitForRecipients(app, []);
});

test('malformed ids in a link are ignored', async () => {
  const app = await openCompose({ url: '/record?to=a%2Fb&replyTo=x%2Fy' });

  expect(readStoredDrafts(app)).toMatchObject([{ recipientIds: [], replyTo: null }]);
});
