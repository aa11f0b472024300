import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { DevAddresses } from '../../dev/addresses';
import { seedWorkplace, type Seed } from '../../dev/seed/seed-workplace';
import { createDevServer } from '../../dev/server/dev-server';
import { startEmulators } from './emulators';
import { startMetro } from './metro';
import { getEnvironmentDirectory } from './paths';

function getSeedPath({ portOffset }: DevAddresses): string {
  return path.join(getEnvironmentDirectory(portOffset), 'seed.json');
}

async function writeSeed(addresses: DevAddresses): Promise<Seed> {
  const server = createDevServer();
  try {
    const seed = await seedWorkplace(server);
    await writeFile(getSeedPath(addresses), JSON.stringify(seed, null, 2));
    return seed;
  } finally {
    await server.close();
  }
}

/** Reads the seed of an environment that another process has started. */
export async function readSeed(addresses: DevAddresses): Promise<Seed> {
  return JSON.parse(await readFile(getSeedPath(addresses), 'utf8'));
}

/** Starts the emulators and the browser preview, and writes the seed. */
export async function startSeededEnvironment(
  addresses: DevAddresses,
  isInteractive: boolean,
): Promise<Seed> {
  await startEmulators({ addresses, isInteractive });
  const [seed] = await Promise.all([
    writeSeed(addresses),
    startMetro('preview', addresses, isInteractive),
  ]);
  return seed;
}
