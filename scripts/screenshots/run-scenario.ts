import path from 'node:path';
import type { Browser, Page } from 'playwright-core';

import type { DevAddresses } from '../../dev/addresses';
import type { Seed } from '../../dev/seed/seed-workplace';
import type { DevServer } from '../../dev/server/dev-server';
import { createMember, type DevMember } from '../../dev/server/member-factory';
import { createAppDriver } from './app-driver';
import { trackMediaActivity } from './media-activity';
import { PHONE_VIEWPORT, type Scenario } from './scenario';

const ACTION_TIMEOUT_MS = 30_000;
const REPAINT_DELAY_MS = 300;

// Refusals and Auth errors are HTTP 400 responses, which Chromium logs whatever the app does.
const REFUSAL_PATTERN = /^Failed to load resource: .* status of 400/;

export interface ScenarioEnvironment {
  addresses: DevAddresses;
  browser: Browser;
  server: DevServer;
  seed: Seed;
}

export interface Screenshot {
  name: string;
  lightPath: string;
  darkPath: string;
}

export interface ScenarioResult {
  screenshots: Screenshot[];
  errors: string[];
}

/** Waits, because the app can miss a change that is directly followed by a navigation. */
async function setColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(REPAINT_DELAY_MS);
}

async function captureScheme(
  page: Page,
  colorScheme: 'light' | 'dark',
  pathPrefix: string,
): Promise<string> {
  const filePath = `${pathPrefix}.${colorScheme}.png`;
  await setColorScheme(page, colorScheme);
  await page.waitForFunction(() =>
    Array.from(document.images).every((image) => image.complete || image.loading === 'lazy'),
  );
  await page.screenshot({ path: filePath });
  return filePath;
}

function collectErrors(page: Page, { expectedErrors }: Scenario): string[] {
  const errors: string[] = [];
  function addError(text: string): void {
    if (!REFUSAL_PATTERN.test(text) && !expectedErrors?.test(text)) errors.push(text);
  }
  page.on('pageerror', (error) => addError(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') addError(`${message.text()} (${message.location().url})`);
  });
  return errors;
}

export async function runScenario(
  { addresses, browser, server, seed }: ScenarioEnvironment,
  scenario: Scenario,
  outputDirectory: string,
): Promise<ScenarioResult> {
  const viewport = scenario.viewport ?? PHONE_VIEWPORT;
  const page = await browser.newPage({
    viewport,
    deviceScaleFactor: 2,
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const errors = collectErrors(page, scenario);
  const waitForMedia = trackMediaActivity(page, addresses);
  const screenshots: Screenshot[] = [];
  const temporaryMembers: DevMember[] = [];

  async function captureState(stateName?: string): Promise<void> {
    const name = stateName ? `${scenario.name}-${stateName}` : scenario.name;
    const pathPrefix = path.join(outputDirectory, name);
    await waitForMedia();
    const lightPath = await captureScheme(page, 'light', pathPrefix);
    const darkPath = await captureScheme(page, 'dark', pathPrefix);
    await setColorScheme(page, 'light');
    screenshots.push({ name, lightPath, darkPath });
  }

  try {
    await scenario.run({
      ...createAppDriver(page, addresses, seed),
      page,
      seed,
      server,
      capture: captureState,
      async createMember(overrides) {
        const member = await createMember(server, overrides);
        temporaryMembers.push(member);
        return member;
      },
    });
    if (screenshots.length === 0) await captureState();
  } catch (error) {
    errors.push(String(error));
    await captureState('failed');
  } finally {
    await page.close();
    server.clock.reset();
    for (const member of temporaryMembers) await server.callAs(member)('deleteAccount', {});
  }
  return { screenshots, errors: [...new Set(errors)] };
}
