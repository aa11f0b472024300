import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getDeliveryId } from '@domain/ids';
import { buildSearchTerms } from '@domain/search-terms';

import type { DevMember } from '../../dev/server/member-factory';
import { getVideoPlayers } from './mocks/expo-video';
import { renderApp, type RenderedApp } from './render-app';
import { readDelivery } from './stored-documents';
import type { TestDevice } from './test-device';
import { createTestMember, testContext } from './test-server';

const ROW_NAME = /, \d+ seconds?, /;

export function createColleagues() {
  return Promise.all([
    createTestMember({ display_name: 'Maya Okafor' }),
    createTestMember({ display_name: 'Priya Nair' }),
    createTestMember({ display_name: 'Tom Lindqvist' }),
  ]);
}

/** Fills an Inbox without uploads: one row per title, each older or newer than the one before. */
export async function storeDeliveryCopies(
  videoId: string,
  recipient: DevMember,
  titles: string[],
  direction: 'older' | 'newer',
): Promise<void> {
  const delivery = await readDelivery(videoId, recipient);
  const batch = testContext.firestore.batch();
  titles.forEach((title, index) => {
    const copyId = crypto.randomUUID();
    batch.set(testContext.collections.deliveries.doc(getDeliveryId(copyId, recipient.id)), {
      ...delivery,
      video_id: copyId,
      title,
      search_terms: buildSearchTerms(title),
      created_at: delivery.created_at + (direction === 'newer' ? 1 : -1) * (index + 1),
    });
  });
  await batch.commit();
}

/** FlashList recycles its cells, so their order in the tree is not their order on screen. */
function getListIndex(element): number {
  return element ? (element.props.index ?? getListIndex(element.parent)) : 0;
}

/** A row's name is "<caption>, <title>, <n> seconds, [unread, ]<detail>, <time>". */
export function getRowNames(): string[] {
  const rows = screen.queryAllByRole('button', { name: ROW_NAME });
  return rows
    .sort((left, right) => getListIndex(left) - getListIndex(right))
    .map((row) => row.props.accessibilityLabel);
}

/** The titles of the rows on screen, in order. A title must not contain a comma. */
export function getRowTitles(): (string | undefined)[] {
  return getRowNames().map((name) => /([^,]+), \d+ seconds?, /.exec(name)?.[1]?.trim());
}

export function waitForRowTitles(expectedTitles: string[]): Promise<void> {
  return waitFor(() => expect(getRowTitles()).toEqual(expectedTitles));
}

export function findRow(title: string) {
  return screen.findByRole('button', { name: new RegExp(`, ${title}${ROW_NAME.source}`) });
}

export async function openRow(title: string): Promise<void> {
  fireEvent.press(await findRow(title));
  await screen.findByRole('heading', { name: title });
}

/** The query cache as it is in the device's storage, which is what a restart would find. */
export function readStoredQueries({ storage }: TestDevice): string {
  return storage.items.get('query-cache') ?? '';
}

export function waitForStoredInbox(device: TestDevice): Promise<void> {
  return waitFor(() => expect(readStoredQueries(device)).toMatch('["list","deliveries","all"]'));
}

/** Launches the app at the Inbox and opens the row with `title`. */
export async function openVideoDetail(
  member: DevMember,
  title = 'Weekly update',
  device?: TestDevice,
): Promise<RenderedApp> {
  const app = await renderApp({ member, device });
  await openRow(title);
  return app;
}

/** Resolves with the only native player, once it is playing. */
export function waitForPlayback() {
  return waitFor(() => {
    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
    expect(getVideoPlayers()).toHaveLength(1);
    return getVideoPlayers()[0]!;
  });
}
