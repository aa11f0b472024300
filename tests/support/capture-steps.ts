import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router, type Href } from 'expo-router';

import type { VideoDraft } from '@/services/drafts/draft-types';

import type { DevMember } from '../../dev/server/member-factory';
import type { FileChoice } from './fake-pickers';
import { fillFields, pressButton } from './form-actions';
import { renderApp, type RenderedApp } from './render-app';
import { readVideo } from './stored-documents';
import { createTestDevice, type TestDevice } from './test-device';
import { createTestMember, testContext } from './test-server';
import { waitUntil } from './wait-until';

export interface CaptureApp extends RenderedApp {
  member: DevMember;
}

interface OpenOptions {
  member?: DevMember;
  device?: TestDevice;
  url?: string;
}

export async function openRecorder({
  member,
  device = createTestDevice(),
  url = '/record',
}: OpenOptions = {}): Promise<CaptureApp> {
  const signedInMember = member ?? (await createTestMember());
  const app = await renderApp({ member: signedInMember, device });
  await screen.findByRole('heading', { name: 'Inbox' });
  router.push(url as Href);
  return { ...app, member: signedInMember };
}

/** Starts a recording and lets `durationMs` of it pass without waiting. */
export async function startRecording(
  { device }: Pick<RenderedApp, 'device'>,
  durationMs: number,
): Promise<void> {
  await pressButton('Start recording');
  await screen.findByRole('button', { name: 'Stop recording' });
  device.camera.advanceRecording(durationMs);
}

export async function recordClip(
  app: Pick<RenderedApp, 'device'>,
  durationMs = 3_000,
): Promise<void> {
  await startRecording(app, durationMs);
  await pressButton('Stop recording');
}

export async function waitForCompose(app: RenderedApp): Promise<void> {
  await waitFor(() => expect(app.getPathname()).toMatch(/^\/compose\//));
  await screen.findByLabelText('Title');
}

/** Records a short clip, which opens Compose. */
export async function openCompose(options?: OpenOptions): Promise<CaptureApp> {
  const app = await openRecorder(options);
  await recordClip(app);
  await waitForCompose(app);
  return app;
}

/** Each member's `display_name` must be unique, because the test files share one directory. */
export async function addRecipients(...members: DevMember[]): Promise<void> {
  await pressButton('Add recipients');
  for (const { display_name: name } of members) {
    fireEvent.changeText(await screen.findByPlaceholderText(/^Search by name/), name);
    // The rows are replaced when the search result arrives, so the press waits for that.
    await waitFor(() => {
      expect(screen.getByRole('checkbox')).toHaveAccessibleName(new RegExp(`^${name}`));
      fireEvent.press(screen.getByRole('checkbox'));
    });
    await screen.findByRole('checkbox', { checked: true });
  }
  await pressButton('Done');
}

export async function attachFiles(
  { device }: RenderedApp,
  type: 'images' | 'files',
  ...choices: FileChoice[]
): Promise<void> {
  device.pickers.chooseNext(...choices);
  await pressButton(new RegExp(`^Add ${type}`));
}

export async function attachLink(url: string): Promise<void> {
  await pressButton(/^Add links/);
  await fillFields({ 'Web address': url });
  await pressButton('Add link');
}

/** The drafts as they are in the device's storage, which is what a restart would find. */
export function readStoredDrafts({ device }: RenderedApp): VideoDraft[] {
  return [...device.storage.items.values()]
    .filter((value) => value.includes('"kind":"draft"'))
    .map((value) => JSON.parse(value).record.draft);
}

export function waitForVideoStatus(videoId: string, expectedStatus: string): Promise<void> {
  return waitUntil(async () => {
    expect((await readVideo(videoId))?.status).toBe(expectedStatus);
  });
}

/** Resolves with the only delivery that `recipient` has from `sender`. */
export function waitForDelivery(sender: DevMember, recipient: DevMember) {
  return waitUntil(async () => {
    const { docs } = await testContext.collections.deliveries
      .where('owner_id', '==', sender.id)
      .where('recipient_id', '==', recipient.id)
      .get();
    expect(docs).toHaveLength(1);
    return docs[0]!.data();
  });
}

/** The files that the camera, the pickers and the editor wrote and that nothing has taken over. */
export function listTemporaryFiles({ fileStore }: TestDevice) {
  return fileStore.listFiles(fileStore.resolveUri('cache', 'temporary'));
}
