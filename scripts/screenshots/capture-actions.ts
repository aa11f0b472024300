import type { Page } from 'playwright-core';

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Starts a recording and lets `durationMs` of it pass without waiting. */
export async function startRecording(page: Page, durationMs: number): Promise<void> {
  await pressButton(page, 'Start recording');
  await page.getByRole('button', { name: 'Stop recording' }).waitFor();
  await page.evaluate((value) => previewDevice.camera.advanceRecording(value), durationMs);
}

export async function recordClip(page: Page, durationMs: number): Promise<void> {
  await startRecording(page, durationMs);
  await pressButton(page, 'Stop recording');
}
