import type { Locator, Page } from 'playwright-core';

import { MAX_TEXT_LENGTHS } from '@domain/limits';

import { sendMessage, sendVideo } from '../../../dev/server/video-factory';
import { NARROW_VIEWPORT, type Scenario } from '../scenario';

const LONG_PRESS_MS = 800;

function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

async function submitMessage(page: Page, text: string): Promise<void> {
  await page.getByPlaceholder('Message').fill(text);
  await getButton(page, 'Send').click();
}

export const scenarios: Scenario[] = [
  {
    name: 'seed',
    async run({ page, seed, launchApp, navigate, capture }) {
      await launchApp({ member: seed.members.alex, path: '/messages' });
      await getButton(page, /^Daniel Reyes.*Video · /).waitFor();
      await capture('list');

      await navigate(`/conversations/${seed.members.maya.id}`);
      await getButton(page, /^Video, Launch site/).waitFor();
      await capture('conversation');

      await getButton(page, 'Can you confirm by noon?').click({ delay: LONG_PRESS_MS });
      await getButton(page, 'Copy').waitFor();
      await capture('message-options');

      await getButton(page, 'Report').click();
      await page.getByRole('radio', { name: 'Spam' }).click();
      await capture('report');

      await getButton(page, 'Cancel').click();
      await getButton(page, 'Attach a video').click();
      await getButton(page, 'Choose one you’ve sent').click();
      await page.getByText('Your videos').waitFor();
      await capture('sent-videos');
    },
  },
  {
    name: 'sending',
    expectedErrors: /400/,
    async run({ page, server, createMember, launchApp, navigate, setAirplaneMode, capture }) {
      const nora = await createMember({ display_name: 'Nora Haddad' });
      const omar = await createMember({ display_name: 'Omar Aziz', title: 'Buyer' });
      await sendVideo(server, nora, { title: 'Workshop tour', clip: 'workshop' });
      await launchApp({ member: nora, path: '/messages' });
      await page.getByText('No conversations').waitFor();
      await capture('no-conversations');

      await navigate(`/conversations/${omar.id}`);
      await getButton(page, 'Attach a video').click();
      await getButton(page, 'Choose one you’ve sent').click();
      await getButton(page, /^Workshop tour/).click();
      await page.getByText('Your videos').waitFor({ state: 'hidden' });
      await page.getByPlaceholder('Message').fill('The parts list is at example.com/parts');
      await capture('attached-video');

      await getButton(page, 'Send').click();
      await page.getByText('Sent', { exact: true }).last().waitFor();
      await setAirplaneMode(true);
      await submitMessage(page, 'Can you order them today?');
      await page.getByText('Sends when you’re back online').waitFor();
      await capture('offline');

      await server.callAs(omar)('setMemberBlocked', { memberId: nora.id, isBlocked: true });
      await setAirplaneMode(false);
      await getButton(page, 'Retry').waitFor();
      await capture('failed');

      await getButton(page, 'Back').click();
      await page.getByText('Not sent').waitFor();
      await capture('failed-row');
    },
  },
  {
    name: 'recording',
    async run({ page, createMember, launchApp, capture }) {
      const nora = await createMember({ display_name: 'Nora Haddad' });
      const omar = await createMember({ display_name: 'Omar Aziz', title: 'Buyer' });
      await launchApp({ member: nora, path: `/conversations/${omar.id}`, mediaStoreMode: 'slow' });
      await getButton(page, 'Attach a video').click();
      await capture('video-sources');

      await getButton(page, 'Record a video').last().click();
      await getButton(page, 'Start recording').click();
      await getButton(page, 'Stop recording').waitFor();
      await page.evaluate(() => previewDevice.camera.advanceRecording(12_000));
      await getButton(page, 'Stop recording').click();
      await page.getByRole('textbox', { name: 'Title' }).fill('Delivery bay');
      await getButton(page, 'Send').last().click();
      await getButton(page, /^Video, Delivery bay/).waitFor();
      await capture('uploading');
    },
  },
  {
    name: 'read-only',
    async run({ page, server, createMember, launchApp, navigate, capture }) {
      const nora = await createMember({ display_name: 'Nora Haddad' });
      const omar = await createMember({ display_name: 'Omar Aziz', title: 'Buyer' });
      await sendMessage(server, omar, { recipient: nora, text: 'Here it is.', video: {} });
      await sendMessage(server, nora, { recipient: omar, text: 'Thanks, I’ll have a look.' });
      await launchApp({ member: nora, path: `/conversations/${omar.id}` });
      await getButton(page, 'More options').click();
      await getButton(page, 'Block').click();
      await page.getByText('Block Omar Aziz?').waitFor();
      await capture('block-confirmation');

      await getButton(page, 'Block').click();
      await page.getByText('Block Omar Aziz?').waitFor({ state: 'hidden' });
      await capture('blocked');

      await navigate('/blocked');
      await getButton(page, 'Unblock Omar Aziz').waitFor();
      await capture('blocked-list');

      await getButton(page, 'Unblock Omar Aziz').click();
      await page.getByText('Nobody is blocked').waitFor();
      await capture('blocked-list-empty');

      await getButton(page, 'Back').click();
      await server.callAs(omar)('deleteAccount', {});
      await getButton(page, 'Video deleted').waitFor();
      await capture('former-member');
    },
  },
  {
    name: 'longest-text',
    viewport: NARROW_VIEWPORT,
    async run({ page, server, createMember, launchApp, navigate, capture }) {
      const longName =
        'Maximiliana Featherstonehaugh-Cholmondeley de la Santísima Trinidad y Villanueva';
      const nora = await createMember({ display_name: 'Nora Haddad' });
      const sender = await createMember({ display_name: longName, title: longName });
      for (const text of [
        `https://example.com/${'a'.repeat(70)}`,
        'مرحبا بالفريق، نراكم يوم الجمعة في الموقع 🎉',
      ]) {
        await sendMessage(server, sender, { recipient: nora, text });
      }
      await launchApp({ member: nora, path: '/messages' });
      await page.getByText(longName).waitFor();
      await capture('list');

      await navigate(`/conversations/${sender.id}`);
      await submitMessage(page, 'A long message. '.repeat(MAX_TEXT_LENGTHS.message / 16 + 1));
      await page.getByText(/^A message can be at most/).waitFor();
      await capture('conversation');
    },
  },
];
