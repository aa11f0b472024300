import { screen } from '@testing-library/react-native';

import { fillFields, pressButton } from '../../../tests/support/form-actions';
import {
  createColleagues,
  findRow,
  storeDeliveryCopies,
  waitForRowTitles,
} from '../../../tests/support/inbox-steps';
import { renderApp } from '../../../tests/support/render-app';
import { callAs, sendTestVideo } from '../../../tests/support/test-server';

let maya;

beforeAll(async () => {
  const [member, priya, tom] = await createColleagues();
  maya = member;
  await sendTestVideo(priya, { recipients: [maya], title: 'Café budget' });
  await sendTestVideo(tom, { recipients: [maya], title: 'Floor plan' });
  await sendTestVideo(tom, { recipients: [maya], title: 'Workshop budget' });
  await sendTestVideo(tom, { recipients: [priya], title: 'Private budget' });
  const { videoId } = await sendTestVideo(tom, { recipients: [maya], title: 'Removed budget' });
  await callAs(maya)('removeFromInbox', { videoId });
});

async function openSearch() {
  const app = await renderApp({ member: maya });
  await findRow('Floor plan');
  await pressButton('Search videos');
  await screen.findByText('Search your Inbox');
  return app;
}

function typeSearch(text: string) {
  return fillFields({ 'Search by title or sender': text });
}

test.each([
  ['a title word, newest first', 'budget', ['Workshop budget', 'Café budget']],
  ['a prefix, ignoring case and accents', 'CAFE', ['Café budget']],
  ['the sender', 'lindq', ['Workshop budget', 'Floor plan']],
  ['the sender and a title word together', 'tom bud', ['Workshop budget']],
])('finds the member’s videos by %s', async (_, text, expectedTitles) => {
  await openSearch();

  await typeSearch(text);

  await waitForRowTitles(expectedTitles);
});

test('finds a video that is older than the loaded Inbox page', async () => {
  const [member, priya] = await createColleagues();
  const { videoId } = await sendTestVideo(priya, { recipients: [member], title: 'Archive tour' });
  await storeDeliveryCopies(videoId, member, Array(45).fill('Recent'), 'newer');
  await renderApp({ member, initialUrl: '/search' });

  await typeSearch('archive');

  await waitForRowTitles(['Archive tour']);
});

test('says so when nothing matches, whatever characters were typed', async () => {
  await openSearch();

  await typeSearch('a.b/[c]* __name__');

  expect(await screen.findByText('No matching videos')).toBeOnTheScreen();
});

test('searches the saved rows while offline', async () => {
  const { device } = await openSearch();
  device.setAirplaneMode(true);

  await typeSearch('floor');

  await waitForRowTitles(['Floor plan']);
});
