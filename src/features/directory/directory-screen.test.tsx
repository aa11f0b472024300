import { fireEvent, screen } from '@testing-library/react-native';

import { MEMBER_PAGE_SIZE } from '@/hooks/use-member-search';

import { pressButton } from '../../../tests/support/form-actions';
import { renderApp } from '../../../tests/support/render-app';
import { createTestOrganization } from '../../../tests/support/test-organization';
import { createTestMember } from '../../../tests/support/test-server';
import { waitUntil } from '../../../tests/support/wait-until';

// All test files share one directory, so each test's members and searches carry a unique word.
let tag;

beforeEach(() => {
  tag = `t${crypto.randomUUID().slice(0, 8)}`;
});

function createTaggedMember(name, organization = '', overrides = {}) {
  return createTestMember({
    display_name: name,
    organization: `${organization} ${tag}`.trim(),
    ...overrides,
  });
}

async function openDirectory(initialUrl = '/members', member = undefined) {
  return renderApp({ member: member ?? (await createTestMember()), initialUrl });
}

async function searchMembers(text) {
  fireEvent.changeText(await screen.findByRole('searchbox'), text);
}

function getListedNames() {
  return screen
    .getAllByLabelText(new RegExp(`, .*${tag}`))
    .map(({ props }) => props.accessibilityLabel.split(', ')[0]);
}

function countTaggedRows() {
  return getListedNames().length;
}

// Digits sort before every other test's names, and a later prefix sorts before an earlier one.
function createFirstPagePrefix() {
  return `0${Number.MAX_SAFE_INTEGER - Date.now()}`;
}

test.each([
  ['jose', ['José Álvarez', 'Josefine Berg']],
  ['ÁLV', ['José Álvarez']],
  ['lab', ['José Álvarez', 'Мария Иванова']],
  ['jose lab', ['José Álvarez']],
  ['иван', ['Мария Иванова']],
  ['田中', ['田中 太郎']],
  ['ليلى', ['ليلى حداد']],
])('searching for %j lists %j', async (searchText, expectedNames) => {
  await Promise.all([
    createTaggedMember('José Álvarez', 'Harbor Labs'),
    createTaggedMember('Josefine Berg', 'Northwind'),
    createTaggedMember('Мария Иванова', 'Harbor Labs'),
    createTaggedMember('田中 太郎'),
    createTaggedMember('ليلى حداد'),
  ]);
  await openDirectory();

  await searchMembers(`${searchText} ${tag}`);

  await waitUntil(() => expect(getListedNames()).toEqual(expectedNames));
});

test.each([['nobodyhasthisname'], ['?!🎉']])(
  'searching for %j finds nobody',
  async (searchText) => {
    await openDirectory();

    await searchMembers(searchText);

    expect(await screen.findByText('No members found')).toBeOnTheScreen();
  },
);

test('a search leaves out the searcher and deactivated members', async () => {
  await createTaggedMember('Active Ada');
  await createTaggedMember('Deactivated Dan', '', { status: 'deactivated' });
  await openDirectory('/members', await createTaggedMember('Searching Sam'));

  await searchMembers(tag);

  await waitUntil(() => expect(getListedNames()).toEqual(['Active Ada']));
});

test('browsing lists finished profiles by name, ignoring case and accents', async () => {
  const prefix = createFirstPagePrefix();
  const expectedNames = ['adam', 'Émile', 'Zoe'].map((name) => `${prefix} ${name}`);
  await Promise.all(['', ...expectedNames].map((name) => createTaggedMember(name)));

  await openDirectory();

  await waitUntil(() => expect(getListedNames()).toEqual(expectedNames));
});

test('results beyond the first page load at the end of the list', async () => {
  const memberCount = MEMBER_PAGE_SIZE + 3;
  await Promise.all(
    Array.from({ length: memberCount }, (_, index) => createTaggedMember(`Member ${index}`)),
  );
  await openDirectory();

  await searchMembers(tag);

  await waitUntil(() => {
    fireEvent(screen.getByLabelText('Members'), 'endReached');
    expect(countTaggedRows()).toBe(memberCount);
  });
});

test('only a member who joined through the organization has the verified mark', async () => {
  const organization = await createTestOrganization(tag);
  await organization.addMember({ display_name: 'Joined Jo' });
  await createTaggedMember('Typed Ty');
  await openDirectory('/members', organization.admin);

  await searchMembers(tag);

  const verifiedName = `Joined Jo, ${tag}, Verified organization`;
  expect(await screen.findByRole('button', { name: verifiedName })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: `Typed Ty, ${tag}` })).toBeOnTheScreen();
});

test.each([
  ['/members', '/members'],
  ['/members?intent=message', '/conversations'],
])('a tap in %s opens the member under %s', async (initialUrl, expectedPrefix) => {
  const maya = await createTaggedMember('Maya Okafor');
  const app = await openDirectory(initialUrl);
  await searchMembers(tag);

  await pressButton(`Maya Okafor, ${tag}`);

  await waitUntil(() => expect(app.getPathname()).toBe(`${expectedPrefix}/${maya.id}`));
});

test('a search made offline finds the members that are already loaded', async () => {
  const prefix = createFirstPagePrefix();
  await Promise.all([createTaggedMember(`${prefix} José`), createTaggedMember(`${prefix} Maya`)]);
  const { device } = await openDirectory();
  await waitUntil(() => countTaggedRows() === 2);
  device.setAirplaneMode(true);

  await searchMembers('jose');

  await waitUntil(() => expect(getListedNames()).toEqual([`${prefix} José`]));
});

test('an offline search with no loaded match says so, and runs on reconnection', async () => {
  const { device } = await openDirectory();
  await screen.findByRole('searchbox');
  device.setAirplaneMode(true);
  await createTaggedMember('Maya Okafor');
  await searchMembers(tag);
  await screen.findByText('Couldn’t search');

  device.setAirplaneMode(false);

  await waitUntil(() => expect(getListedNames()).toEqual(['Maya Okafor']));
});
