import { readFile } from 'node:fs/promises';
import type { Browser } from 'playwright-core';

import type { Screenshot } from './run-scenario';

const COLUMN_COUNT = 5;

const SHEET_STYLE = `
  body { margin: 0; font: 15px Inter, sans-serif; text-align: center; }
  main { display: flex; gap: 20px; width: max-content; padding: 20px; background: #d9d9de; }
  figure { display: grid; gap: 12px; margin: 0; justify-items: center; }
  img { height: 720px; border-radius: 28px; }`;

export async function renderImage(filePath: string): Promise<string> {
  return `<img src="data:image/png;base64,${await readFile(filePath, 'base64')}">`;
}

async function renderColumn({ name, lightPath, darkPath }: Screenshot): Promise<string> {
  const images = await Promise.all([lightPath, darkPath].map(renderImage));
  return `<figure><figcaption>${name}</figcaption>${images.join('')}</figure>`;
}

/** Writes `<pathPrefix>-1.png` and so on, light above dark, and returns their paths. */
export async function writeContactSheets(
  browser: Browser,
  screenshots: Screenshot[],
  pathPrefix: string,
): Promise<string[]> {
  const page = await browser.newPage();
  const sheetPaths: string[] = [];
  for (let index = 0; index < screenshots.length; index += COLUMN_COUNT) {
    const columns = screenshots.slice(index, index + COLUMN_COUNT).map(renderColumn);
    const sheetPath = `${pathPrefix}-${sheetPaths.length + 1}.png`;
    await page.setContent(
      `<style>${SHEET_STYLE}</style><main>${(await Promise.all(columns)).join('')}</main>`,
    );
    await page.locator('main').screenshot({ path: sheetPath });
    sheetPaths.push(sheetPath);
  }
  await page.close();
  return sheetPaths;
}
