import { MAX_TEXT_LENGTHS } from '@domain/limits';

import { pressButton, recordClip, startRecording } from '../capture-actions';
import {
  NARROW_VIEWPORT,
  type LaunchOptions,
  type Scenario,
  type ScenarioContext,
} from '../scenario';

const LONG_FILE_NAME = 'Environmental impact assessment, final revision for the board.pdf';

async function openCompose(context: ScenarioContext, options: LaunchOptions = {}): Promise<void> {
  const { page, seed, server, createMember, launchApp } = context;
  const colleague = await server.context.collections.members.doc(seed.members.maya.id).get();
  const { organization = null, organization_id = null } = colleague.data() ?? {};
  const member = await createMember({ organization, organization_id });
  await launchApp({ member, path: '/record', ...options });
  await recordClip(page, 40_000);
  await page.getByLabel('Title', { exact: true }).waitFor();
}

async function fillText({ page }: ScenarioContext, title: string, text: string): Promise<void> {
  await page.getByLabel('Title', { exact: true }).fill(title);
  await page.getByLabel('Text', { exact: true }).fill(text);
  await page.getByLabel('Text', { exact: true }).blur();
}

async function typeLink({ page }: ScenarioContext, url: string): Promise<void> {
  await page.getByLabel('Web address').fill(url);
  await pressButton(page, 'Add link');
}

export const scenarios: Scenario[] = [
  {
    name: 'compose',
    async run(context) {
      const { page, capture, chooseNextFiles } = context;
      await openCompose(context);
      await page.getByLabel('Uploaded video').waitFor();
      await capture('empty');
      await pressButton(page, 'Send');
      await capture('invalid');

      await fillText(
        context,
        'Launch site walkthrough',
        'The pad is ready. The report lists the two open permits.',
      );
      await pressButton(page, 'Add recipients');
      await page.getByRole('checkbox', { name: /^Priya/ }).click();
      await page.getByRole('checkbox', { name: /^Tom/ }).click();
      await capture('recipient-picker');
      await pressButton(page, 'Done');

      await chooseNextFiles('mountains.jpg', 'workshop.jpg');
      await pressButton(page, /^Add images/);
      await page.getByText('Images 2/5').waitFor();
      await chooseNextFiles({ sample: 'site-report.pdf', fileName: 'Site report.pdf' });
      await pressButton(page, /^Add files/);
      await pressButton(page, /^Add links/);
      await typeLink(context, 'example.com');
      await capture('link-refused');
      await typeLink(context, 'https://example.com/launch-plan');
      await page.getByRole('switch', { name: /^Create share link/ }).click();
      await page.getByText(/^PDF · /).waitFor();
      await capture('filled');

      await pressButton(page, /^Play preview/);
      await capture('preview');
      await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
      await pressButton(page, 'Close');
      await capture('close-question');
    },
  },
  {
    name: 'compose-uploading',
    async run(context) {
      const { page, seed, capture, chooseNextFiles } = context;
      const path = `/record?conversation=${seed.members.daniel.id}`;
      await openCompose(context, { path, mediaStoreMode: 'slow' });
      await chooseNextFiles(
        'coffee.jpg',
        'maya.jpg',
        'tom.jpg',
        'jun.jpg',
        'alex.jpg',
        'sofia.jpg',
      );
      await pressButton(page, /^Add images/);
      await page.getByText('You can attach up to 5 images.').waitFor();
      await capture('image-limit');
      await chooseNextFiles('budget.xlsx');
      await pressButton(page, /^Add files/);
      await page.getByText(/^Uploading [1-9]\d%/).waitFor();
      await capture('progress');
    },
  },
  {
    name: 'compose-interrupted-offline',
    expectedErrors: /Could not reach Cloud Firestore/,
    async run({ page, createMember, launchApp, setAirplaneMode }) {
      await launchApp({ member: await createMember(), path: '/record' });
      await startRecording(page, 12_000);
      await setAirplaneMode(true);
      await page.evaluate(() => previewDevice.camera.interruptRecording());
      await page.getByText('Recording was interrupted').waitFor();
    },
  },
  {
    name: 'compose-longest',
    viewport: NARROW_VIEWPORT,
    async run(context) {
      const { page, capture, chooseNextFiles } = context;
      const sentence = 'Quarterly infrastructure readiness review. ';
      await openCompose(context);
      await fillText(
        context,
        ''.padEnd(MAX_TEXT_LENGTHS.title, sentence),
        ''.padEnd(MAX_TEXT_LENGTHS.body, sentence),
      );
      await pressButton(page, 'Add recipients');
      await page.getByRole('checkbox', { name: /^Everyone/ }).click();
      await page.getByText(/^\d+ selected/).waitFor();
      await pressButton(page, 'Done');
      await capture('text');

      await chooseNextFiles(
        { sample: 'site-report.pdf', fileName: LONG_FILE_NAME },
        { sample: 'coffee.jpg', fileName: 'Menu.docx' },
      );
      await pressButton(page, /^Add files/);
      await page.getByText('“Menu.docx” can’t be attached').waitFor();
      await pressButton(page, 'Send');
      await page.getByRole('switch', { name: /^Create share link/ }).scrollIntoViewIfNeeded();
      await capture('file-refused');
    },
  },
  {
    name: 'compose-missing-draft',
    async run({ page, createMember, launchApp }) {
      await launchApp({ member: await createMember(), path: '/compose/unknown' });
      await page.getByText('This draft is gone').waitFor();
    },
  },
];
