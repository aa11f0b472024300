import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../lib/paths';
import { pressButton } from './capture-actions';
import { renderImage } from './contact-sheets';
import { runScenario, type ScenarioEnvironment } from './run-scenario';
import type { Scenario, ScenarioContext } from './scenario';

const STRIP_PATH = path.join(PROJECT_DIRECTORY, 'docs/images/screens.jpg');
const JPEG_QUALITY = 85;
const DARK_SCREEN_NAME = 'readme-conversation';
const RECORDING_MS = 12_000;

// Each figure is drawn as a phone. Its ::after is the camera cutout.
const STRIP_STYLE = `
  body { margin: 0; }
  main { display: flex; gap: 20px; width: max-content; padding: 28px; background: #ececf1; }
  figure { position: relative; margin: 0; padding: 5px; border-radius: 39px; background: #2c2c2e; }
  figure::after { content: ''; position: absolute; top: 13px; left: calc(50% - 39px);
    width: 78px; height: 22px; border-radius: 11px; background: #000; }
  img { display: block; width: 260px; border-radius: 34px; }`;

async function captureWatching({ page, capture }: ScenarioContext): Promise<void> {
  await page.getByText('You to Priya, Tom').waitFor();
  await capture('inbox');
  await page.getByText('Launch site walkthrough').click();
  await page.getByText('Site report.pdf').waitFor();
  await page.getByRole('slider').click();
  await capture('video');
  await pressButton(page, 'Reply with text');
  await page.getByRole('button', { name: /^Video, Launch site/ }).waitFor();
  await capture('conversation');
}

async function captureSending(context: ScenarioContext): Promise<void> {
  const { page, navigate, capture, chooseNextFiles } = context;
  await navigate('/record');
  await pressButton(page, 'Speaker notes');
  await page
    .getByLabel('Notes', { exact: true })
    .fill('Pad is ready for Friday\nNeed a yes on the budget');
  await pressButton(page, 'Done');
  await pressButton(page, 'Start recording');
  await page.waitForTimeout(RECORDING_MS);
  await capture('recorder');

  await pressButton(page, 'Stop recording');
  await page.getByLabel('Title', { exact: true }).fill('Friday’s launch');
  await pressButton(page, 'Notes to text');
  await pressButton(page, 'Add recipients');
  await page.getByRole('checkbox', { name: /^Priya/ }).click();
  await page.getByRole('checkbox', { name: /^Tom/ }).click();
  await pressButton(page, 'Done');
  await chooseNextFiles('mountains.jpg', 'workshop.jpg', 'floor-plan.jpg');
  await pressButton(page, /^Add images/);
  await page.getByText('Images 3/5').waitFor();
  await chooseNextFiles({ sample: 'budget.xlsx', fileName: 'Launch budget.xlsx' });
  await pressButton(page, /^Add files/);
  await page.getByRole('switch', { name: /^Create share link/ }).click();
  await page.getByText(/^XLSX · /).waitFor();
  await capture('compose');
}

const STRIP_SCENARIO: Scenario = {
  name: 'readme',
  async run(context) {
    await context.launchApp({ member: context.seed.members.alex });
    await captureWatching(context);
    await captureSending(context);
  },
};

/** Writes five screens side by side for the README, and returns the image's path. */
export async function writeReadmeStrip(
  environment: ScenarioEnvironment,
  outputDirectory: string,
): Promise<string> {
  const { screenshots, errors } = await runScenario(environment, STRIP_SCENARIO, outputDirectory);
  if (errors.length > 0) throw new Error(errors.join('\n'));

  const figures = await Promise.all(
    screenshots.map(async ({ name, lightPath, darkPath }) => {
      return `<figure>${await renderImage(name === DARK_SCREEN_NAME ? darkPath : lightPath)}</figure>`;
    }),
  );
  const page = await environment.browser.newPage({ deviceScaleFactor: 1.5 });
  await page.setContent(`<style>${STRIP_STYLE}</style><main>${figures.join('')}</main>`);
  await mkdir(path.dirname(STRIP_PATH), { recursive: true });
  await page.locator('main').screenshot({ path: STRIP_PATH, quality: JPEG_QUALITY });
  await page.close();
  return STRIP_PATH;
}
