import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from 'playwright-core';

import { CLIP_DURATIONS_MS, type ClipName } from '../../dev/samples/clips';
import { getSamplePath } from '../../dev/samples/sample-path';
import { launchChromium } from '../lib/chromium';
import { BUILD_DIRECTORY } from '../lib/paths';
import { runCommand } from '../lib/run-command';
import { addCleanup, runScript } from '../lib/run-script';
import { createBudgetWorkbook, REPORT_HTML } from './documents';
import { SCENES } from './scenes';
import { FRAME_HEIGHT, FRAME_WIDTH } from './svg';

const FRAMES_PER_SECOND = 15;
const LOOP_FRAME_COUNT = 6 * FRAMES_PER_SECOND;
const FRAME_DIRECTORY = path.join(BUILD_DIRECTORY, 'sample-frames');

async function showFrame(page: Page, name: ClipName, phase: number): Promise<void> {
  await page.setContent(
    `<body style="margin: 0"><svg style="display: block" width="${FRAME_WIDTH}" height="${FRAME_HEIGHT}">${SCENES[name](phase)}</svg>`,
  );
}

async function renderClip(page: Page, name: ClipName): Promise<void> {
  await showFrame(page, name, 0);
  await page.screenshot({ path: getSamplePath(`${name}.jpg`), quality: 80 });

  await rm(FRAME_DIRECTORY, { recursive: true, force: true });
  await mkdir(FRAME_DIRECTORY, { recursive: true });
  for (let index = 0; index < LOOP_FRAME_COUNT; index += 1) {
    await showFrame(page, name, index / LOOP_FRAME_COUNT);
    await page.screenshot({ path: path.join(FRAME_DIRECTORY, `${index}.jpg`), quality: 100 });
  }

  const exitCode = await runCommand('ffmpeg', [
    ...['-y', '-loglevel', 'error', '-loop', '1', '-framerate', String(FRAMES_PER_SECOND)],
    ...['-i', path.join(FRAME_DIRECTORY, '%d.jpg'), '-t', String(CLIP_DURATIONS_MS[name] / 1000)],
    ...['-vf', 'scale=out_color_matrix=bt709:out_range=tv,format=yuv420p', '-colorspace', 'bt709'],
    // Without B-frames, the stand-in editor can cut a clip after any packet.
    ...['-c:v', 'libx264', '-preset', 'slow', '-tune', 'animation', '-crf', '30', '-bf', '0'],
    ...['-g', '225', '-movflags', '+faststart', getSamplePath(`${name}.mp4`)],
  ]);
  if (exitCode !== 0)
    throw new Error(`ffmpeg exited with code ${exitCode} for the clip "${name}".`);
}

runScript(async () => {
  const requestedNames = process.argv.slice(2);
  const browser = await launchChromium();
  addCleanup(() => browser.close());
  const page = await browser.newPage({ viewport: { width: FRAME_WIDTH, height: FRAME_HEIGHT } });

  for (const name of Object.keys(SCENES) as ClipName[]) {
    if (requestedNames.length === 0 || requestedNames.includes(name)) await renderClip(page, name);
  }
  await page.setContent(REPORT_HTML);
  await page.pdf({ path: getSamplePath('site-report.pdf') });
  await writeFile(getSamplePath('budget.xlsx'), createBudgetWorkbook());
});
