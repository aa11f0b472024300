import { MAX_TEXT_LENGTHS } from '@domain/limits';

import { sendVideo } from '../../../dev/server/video-factory';
import { NARROW_VIEWPORT, type Scenario, type ScenarioContext } from '../scenario';

const LONGEST_TITLE =
  'Quarterly infrastructure review and the decisions that we still need from you all'.slice(
    0,
    MAX_TEXT_LENGTHS.title,
  );

function pressButton({ page }: ScenarioContext, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

async function openSeedInbox({ page, seed, launchApp }: ScenarioContext): Promise<void> {
  await launchApp({ member: seed.members.alex });
  await page.getByText('You to Priya, Tom').waitFor();
  await page.locator('img[src^="blob:"]').nth(4).waitFor();
}

/** Records a short clip and gives it a title. */
async function composeVideo(
  context: ScenarioContext,
  recipientId: string,
  title: string,
): Promise<void> {
  const { page, navigate } = context;
  await navigate(`/record?to=${recipientId}`);
  await pressButton(context, 'Start recording');
  await page.getByRole('button', { name: 'Stop recording' }).waitFor();
  await page.evaluate(() => previewDevice.camera.advanceRecording(8_000));
  await pressButton(context, 'Stop recording');
  await page.getByLabel('Title', { exact: true }).fill(title);
}

export const scenarios: Scenario[] = [
  {
    name: 'list',
    async run(context) {
      const { page, capture, setAirplaneMode } = context;
      await openSeedInbox(context);
      await capture('all');
      for (const filterName of ['Unread', 'Sent', 'Drafts']) {
        await pressButton(context, filterName);
        await capture(filterName.toLowerCase());
      }
      await pressButton(context, 'All');
      await page.getByText('Launch site walkthrough').click({ delay: 800 });
      await capture('menu');
      await pressButton(context, 'Remove from my Inbox');
      await page.getByRole('button', { name: 'Remove', exact: true }).waitFor();
      await capture('remove');
      await pressButton(context, 'Cancel');
      await setAirplaneMode(true);
      await capture('offline');
    },
  },
  {
    name: 'empty',
    async run({ page, launchApp, createMember }) {
      await launchApp({ member: await createMember({ display_name: 'Noor Haddad' }) });
      await page.getByText('No videos yet').waitFor();
    },
  },
  {
    name: 'no-answer',
    async run(context) {
      const { page, server, launchApp, createMember, setAirplaneMode, capture } = context;
      const member = await createMember({ display_name: 'Noor Haddad' });
      await sendVideo(server, await createMember(), { recipients: [member] });
      await launchApp({ member });
      await page.getByText('Weekly update').waitFor();
      await page.route(/google\.firestore/, () => undefined);
      await pressButton(context, 'Sent');
      await capture('loading');
      await setAirplaneMode(true);
      await page.getByText('Couldn’t load your videos').waitFor();
      await capture('error');
    },
  },
  {
    name: 'search',
    async run(context) {
      const { page, capture } = context;
      await openSeedInbox(context);
      await pressButton(context, 'Search videos');
      await capture('start');
      await page.getByRole('searchbox').fill('plan');
      await page.getByLabel('Search results').getByText('Floor plan changes').waitFor();
      await capture('results');
      await page.getByRole('searchbox').fill('zebra');
      await page.getByText('No matching videos').waitFor();
      await capture('no-match');
    },
  },
  {
    name: 'outbox',
    async run(context) {
      const { page, server, launchApp, createMember, setAirplaneMode, capture } = context;
      const member = await createMember({ display_name: 'Noor Haddad' });
      const colleague = await createMember({ display_name: 'Lena Vogel' });
      await sendVideo(server, colleague, {
        clip: 'mountains',
        title: 'Offsite ideas',
        recipients: [member],
      });
      await launchApp({ member, mediaStoreMode: 'slow' });
      await page.getByText('Offsite ideas').waitFor();

      await composeVideo(context, colleague.id, 'Floor plan changes');
      await pressButton(context, 'Send');
      await page.getByLabel('Upload progress').waitFor();
      await capture('uploading');
      await page.evaluate(() => previewDevice.mediaStore.setMode('refusing'));
      await page.getByText('Couldn’t send').waitFor();
      await setAirplaneMode(true);
      await composeVideo(context, colleague.id, 'Answer on the budget');
      await pressButton(context, 'Send');
      await page.getByText('Sends when you’re back online').waitFor();
      await capture('queued-and-failed');

      await composeVideo(context, colleague.id, 'Hiring plan');
      await pressButton(context, 'Save draft');
      await pressButton(context, 'Drafts');
      await capture('drafts');
      await pressButton(context, 'More options for Hiring plan');
      await capture('draft-menu');
    },
  },
  {
    name: 'longest-text',
    viewport: NARROW_VIEWPORT,
    async run({ page, server, launchApp, createMember }) {
      const member = await createMember({ display_name: 'Noor Haddad' });
      const colleague = await createMember({
        display_name:
          'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Fuente y Castellanos III',
      });
      await sendVideo(server, member, {
        clip: 'roadmap',
        title: LONGEST_TITLE,
        recipients: [colleague],
      });
      await sendVideo(server, colleague, {
        clip: 'sofia',
        title: LONGEST_TITLE,
        recipients: [member],
      });
      await launchApp({ member });
      await page.locator('img[src^="blob:"]').nth(1).waitFor();
    },
  },
];
