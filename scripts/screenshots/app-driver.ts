import { readFile } from 'node:fs/promises';
import type { Page } from 'playwright-core';

import { getFunctionUrl, getOrigin, type DevAddresses } from '../../dev/addresses';
import { getSamplePath } from '../../dev/samples/sample-path';
import type { Seed } from '../../dev/seed/seed-workplace';
import type { FileChoice, LaunchOptions, ScenarioContext } from './scenario';

// The first request waits for Metro to build the bundle.
const LAUNCH_TIMEOUT_MS = 300_000;
const SAFE_AREA_INSETS = { top: 54, bottom: 34 };
const READ_MARK_FUNCTIONS = ['markVideoViewed', 'markConversationRead'];

// Inter is the closest free font to a phone's system font. The switch rules give
// react-native-web's Switch the shape that it has on iOS.
const PHONE_STYLE = `
  * { font-family: Inter, sans-serif !important; scrollbar-width: none; outline: none !important; }
  div:has(> input[role="switch"]) { width: 51px !important; height: 31px !important; }
  div:has(+ div + input[role="switch"]) { height: 100% !important; border-radius: 16px !important; }
  div:has(+ input[role="switch"]) { width: 27px !important; height: 27px !important; margin-left: 2px !important; background: white !important; }
  div:has(+ input[role="switch"]:checked) { margin-left: -29px !important; }
  [data-testid="dev-overlay"] { display: none; }`;

type AppDriver = Pick<
  ScenarioContext,
  'launchApp' | 'navigate' | 'setAirplaneMode' | 'chooseNextFiles' | 'stallFunction'
>;

/** Runs in the page on every load, so that the style also applies after a reload. */
function adoptStyleSheet(text: string): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(text);
  document.adoptedStyleSheets = [styleSheet];
}

/** Runs in the page, before the bundle. */
function definePreparation(options: LaunchOptions): void {
  globalThis.preparePreviewDevice = async (device) => {
    if (options.member) await device.signIn(options.member.email);
    Object.assign(device.camera.settings, options.camera);
    Object.assign(device.pushService.settings, options.pushService);
    Object.assign(device.mediaLibrary.settings, options.mediaLibrary);
    device.mediaStore.setMode(options.mediaStoreMode ?? 'normal');
    device.airplaneMode.setEnabled(options.isAirplaneModeEnabled ?? false);
  };
}

async function readChoice(
  choice: FileChoice,
): Promise<{ name: string; mimeType: string; buffer: Buffer }> {
  const { sample, fileName } =
    typeof choice === 'string' ? { sample: choice, fileName: choice } : choice;
  const buffer = await readFile(getSamplePath(sample));
  return { name: fileName, mimeType: 'application/octet-stream', buffer };
}

export function createAppDriver(page: Page, addresses: DevAddresses, seed: Seed): AppDriver {
  // Otherwise one scenario would clear the unread marks that the next one shows.
  async function discardReadMarks(): Promise<void> {
    for (const functionName of READ_MARK_FUNCTIONS) {
      await page.route(getFunctionUrl(addresses, functionName), (route) =>
        route.fulfill({ json: { result: null } }),
      );
    }
  }

  return {
    async launchApp(options = {}) {
      const isSeedMember = Object.values(seed.members).some(({ id }) => id === options.member?.id);
      if (isSeedMember) await discardReadMarks();
      // Metro's sockets would reload the page whenever a source file changes.
      await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
      await page.addInitScript(adoptStyleSheet, PHONE_STYLE);
      await page.addInitScript(definePreparation, options);
      await page.goto(`${getOrigin(addresses, 'preview')}${options.path ?? '/'}`, {
        timeout: LAUNCH_TIMEOUT_MS,
      });
      await page.getByTestId('dev-overlay').waitFor({ state: 'attached' });
    },
    navigate: (path) => page.evaluate((href) => previewDevice.navigate(href), path),
    setAirplaneMode: (isEnabled) =>
      page.evaluate((value) => previewDevice.airplaneMode.setEnabled(value), isEnabled),
    async chooseNextFiles(...choices) {
      const files = await Promise.all(choices.map(readChoice));
      page.once('filechooser', (chooser) => chooser.setFiles(files));
    },
    async stallFunction(functionName) {
      await page.route(getFunctionUrl(addresses, functionName), () => undefined);
    },
  };
}
