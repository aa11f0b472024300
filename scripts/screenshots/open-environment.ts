import { readDevAddresses } from '../../dev/addresses';
import { createDevServer } from '../../dev/server/dev-server';
import { launchChromium } from '../lib/chromium';
import { isPortFree } from '../lib/prerequisites';
import { addCleanup } from '../lib/run-script';
import { readSeed, startSeededEnvironment } from '../lib/seeded-environment';
import type { ScenarioEnvironment } from './run-scenario';

/** Uses the seeded environment that runs at the port offset, or starts one. */
export async function openScenarioEnvironment(): Promise<ScenarioEnvironment> {
  const addresses = readDevAddresses();
  const browser = await launchChromium();
  addCleanup(() => browser.close());
  const seed = (await isPortFree(addresses.host, addresses.ports.preview))
    ? await startSeededEnvironment(addresses, false)
    : await readSeed(addresses);
  const server = createDevServer();
  addCleanup(server.close);
  return { addresses, browser, server, seed };
}
