import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../tests/support/form-actions';
import {
  createColleagues,
  findRow,
  getRowNames,
  getRowTitles,
  openRow,
  storeDeliveryCopies,
  waitForRowTitles,
  waitForStoredInbox,
} from '../../../tests/support/inbox-steps';
import { renderApp } from '../../../tests/support/render-app';
import { readDelivery } from '../../../tests/support/stored-documents';
import { callAs, sendTestVideo } from '../../../tests/support/test-server';
import { waitUntil } from '../../../tests/support/wait-until';

let maya, priya, tom;

beforeEach(async () => {
  [maya, priya, tom] = await createColleagues();
});

function waitForOnlyRow(expectedName: RegExp) {
  return waitFor(() => expect(getRowNames()).toEqual([expect.stringMatching(expectedName)]));
}

describe('the list', () => {
  test('invites a member without videos to record', async () => {
    const app = await renderApp({ member: maya });
    await screen.findByText('No videos yet — record your first :45');

    await pressButton('Record a video');

    await waitFor(() => expect(app.getPathname()).toBe('/record'));
  });

  test('shows a new video at the top without a refresh', async () => {
    await sendTestVideo(priya, { recipients: [maya], title: 'Earlier' });
    await renderApp({ member: maya });
    await findRow('Earlier');

    await sendTestVideo(tom, { recipients: [maya], title: 'Later' });

    await waitForRowTitles(['Later', 'Earlier']);
  });

  test('loads the next page at the end of the list', async () => {
    const { videoId } = await sendTestVideo(priya, { recipients: [maya], title: 'Newest' });
    const olderTitles = Array.from({ length: 24 }, (_, index) => `Older ${index}`);
    await storeDeliveryCopies(videoId, maya, olderTitles, 'older');

    // The test viewport is taller than one page, so the end is reached without scrolling.
    await renderApp({ member: maya });

    await screen.findByText('Older 23');
    expect(getRowTitles()).toEqual(['Newest', ...olderTitles]);
  });

  test('keeps its rows through a pull to refresh', async () => {
    await sendTestVideo(priya, { recipients: [maya] });
    await renderApp({ member: maya });
    await findRow('Weekly update');
    const getRefreshControl = () => screen.getByLabelText('Videos').props.refreshControl;

    fireEvent(screen.getByLabelText('Videos'), 'refresh');

    expect(getRefreshControl().props.refreshing).toBe(true);
    await waitFor(() => expect(getRefreshControl().props.refreshing).toBe(false));
    expect(getRowTitles()).toEqual(['Weekly update']);
  });

  test('shows the stored rows and the Offline banner after a cold start offline', async () => {
    await sendTestVideo(priya, { recipients: [maya] });
    const app = await renderApp({ member: maya });
    await waitForStoredInbox(app.device);
    app.device.setAirplaneMode(true);

    await app.restart();

    await waitForRowTitles(['Weekly update']);
    expect(screen.getByText('Showing saved videos')).toBeOnTheScreen();
  });
});

describe('a row', () => {
  test('reads the sender, title, duration, unread state and attachment count', async () => {
    const attachments = [{ url: 'https://example.com' }, { sample: 'site-report.pdf' as const }];
    await sendTestVideo(priya, { recipients: [maya], attachments });

    await renderApp({ member: maya });

    await waitForOnlyRow(/^Priya Nair, Weekly update, 12 seconds, unread, 2 attachments, /);
  });

  test('counts the other recipients', async () => {
    await sendTestVideo(priya, { recipients: [maya, tom] });

    await renderApp({ member: maya });

    await waitForOnlyRow(/To you and 1 other, /);
  });

  test('marks a reply to the member’s own video', async () => {
    const { videoId } = await sendTestVideo(maya, { recipients: [priya] });
    await sendTestVideo(priya, { recipients: [maya], replyTo: videoId, title: 'Answer' });

    await renderApp({ member: maya });

    expect(await findRow('Answer')).toHaveAccessibleName(/Reply to your video/);
  });

  test('tells the sender how many recipients have watched, live', async () => {
    const { videoId } = await sendTestVideo(maya, { recipients: [priya, tom] });
    await renderApp({ member: maya });
    await waitForOnlyRow(/^You to Priya, Tom, .*Not watched yet/);

    await callAs(priya)('markVideoViewed', { videoId });

    await waitForOnlyRow(/Watched by 1 of 2/);
  });

  test('shows the view count of a video that has only a share link', async () => {
    await sendTestVideo(maya, { hasShareLink: true });

    await renderApp({ member: maya });

    await waitForOnlyRow(/^You · share link, .*0 views/);
  });

  test('loses its unread dot offline, and the mark reaches the server later', async () => {
    const { videoId } = await sendTestVideo(priya, { recipients: [maya] });
    const { device } = await renderApp({ member: maya });
    await findRow('Weekly update');
    device.setAirplaneMode(true);

    await openRow('Weekly update');
    await pressButton('Back');

    await waitForOnlyRow(/12 seconds, To you/);
    expect((await readDelivery(videoId, maya)).viewed_at).toBeNull();
    device.setAirplaneMode(false);
    await waitUntil(async () =>
      expect((await readDelivery(videoId, maya)).viewed_at).not.toBeNull(),
    );
  });

  test('is removed from the Inbox through its menu', async () => {
    await sendTestVideo(priya, { recipients: [maya] });
    await renderApp({ member: maya });

    fireEvent(await findRow('Weekly update'), 'longPress');
    await pressButton('Remove from my Inbox');
    await screen.findByText('Remove “Weekly update” from your Inbox?');
    await pressButton('Remove');

    await screen.findByText('Removed from your Inbox');
    await waitForRowTitles([]);
  });
});

describe('the filters', () => {
  test.each([
    ['Unread', ['New']],
    ['Sent', ['Mine']],
  ])('%s shows only its videos', async (filterName, expectedTitles) => {
    const { videoId } = await sendTestVideo(priya, { recipients: [maya], title: 'Seen' });
    await callAs(maya)('markVideoViewed', { videoId });
    await sendTestVideo(priya, { recipients: [maya], title: 'New' });
    await sendTestVideo(maya, { recipients: [priya], title: 'Mine' });
    await renderApp({ member: maya });
    await waitForRowTitles(['Mine', 'New', 'Seen']);

    await pressButton(filterName);

    await waitForRowTitles(expectedTitles);
  });

  test.each([
    ['Unread', 'You’re all caught up'],
    ['Sent', 'Nothing sent yet'],
    ['Drafts', 'No drafts'],
  ])('%s has an empty state of its own', async (filterName, expectedTitle) => {
    const { videoId } = await sendTestVideo(priya, { recipients: [maya] });
    await callAs(maya)('markVideoViewed', { videoId });
    await renderApp({ member: maya });

    await pressButton(filterName);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  test('Sent works offline although it was never opened online', async () => {
    await sendTestVideo(maya, { recipients: [priya], title: 'Mine' });
    await sendTestVideo(priya, { recipients: [maya], title: 'Received' });
    const { device } = await renderApp({ member: maya });
    await findRow('Mine');
    device.setAirplaneMode(true);

    await pressButton('Sent');

    await waitForRowTitles(['Mine']);
  });
});
