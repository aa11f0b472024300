import { readDelivery, readMember } from '../../../tests/support/stored-documents';
import { createTestOrganization } from '../../../tests/support/test-organization';
import { callAs, createTestMember, sendTestVideo } from '../../../tests/support/test-server';

function updateProfile(member, fields) {
  const emptyFields = { jobTitle: '', organization: '', bio: '' };
  return callAs(member)('updateProfile', { displayName: 'Maya Chen', ...emptyFields, ...fields });
}

test('stores trimmed fields, and null for empty ones', async () => {
  const member = await createTestMember({ bio: 'Earlier bio' });

  await updateProfile(member, { displayName: ' José Núñez ', jobTitle: ' Site Lead ', bio: ' ' });

  expect(await readMember(member)).toMatchObject({
    display_name: 'José Núñez',
    sort_name: 'jose nunez',
    title: 'Site Lead',
    organization: null,
    bio: null,
  });
});

test('replaces the search terms with those of the new name and organization', async () => {
  const member = await createTestMember({ display_name: 'Zed' });

  await updateProfile(member, { displayName: 'José 李', organization: 'Harbor Labs' });

  const { search_terms } = await readMember(member);
  expect(search_terms).toMatchObject({ jose: true, lab: true, 李: true });
  expect(search_terms).not.toHaveProperty('zed');
});

test('does not verify a typed organization that has a real one’s name', async () => {
  const [{ name }, member] = await Promise.all([createTestOrganization(), createTestMember()]);

  await updateProfile(member, { organization: name });

  expect(await readMember(member)).toMatchObject({ organization: name, organization_id: null });
});

test('keeps a verified organization', async () => {
  const { admin, name } = await createTestOrganization();

  await updateProfile(admin, { organization: 'Elsewhere' });

  expect((await readMember(admin)).organization).toBe(name);
});

test('ignores fields that only the server writes', async () => {
  const member = await createTestMember();

  await updateProfile(member, { role: 'admin', organization_id: 'harbor' });

  expect(await readMember(member)).toMatchObject({ role: 'member', organization_id: null });
});

test('counts an emoji as one character', async () => {
  const member = await createTestMember();

  await updateProfile(member, { bio: '🎬'.repeat(280) });

  expect((await readMember(member)).bio).toBe('🎬'.repeat(280));
});

test.each([
  [{ displayName: '  ' }, 'Enter your name.'],
  [{ displayName: 'a'.repeat(81) }, 'Your name can be at most 80 characters.'],
  [{ bio: 'a'.repeat(281) }, 'The bio can be at most 280 characters.'],
])('names the field that it refuses (case %#)', async (fields, expectedMessage) => {
  await expect(updateProfile(await createTestMember(), fields)).rejects.toThrow(expectedMessage);
});

test('a rename reaches the Inbox rows of the member’s videos', async () => {
  const sender = await createTestMember({ display_name: 'Zed' });
  const recipient = await createTestMember();
  const { videoId } = await sendTestVideo(sender, { recipients: [recipient], title: 'Budget' });

  await updateProfile(sender, { displayName: 'Maya Chen' });

  for (const member of [sender, recipient]) {
    const delivery = await readDelivery(videoId, member);
    expect(delivery).toMatchObject({
      owner_name: 'Maya Chen',
      search_terms: { maya: true, budget: true },
    });
    expect(delivery.search_terms).not.toHaveProperty('zed');
  }
});
