import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';

import type { DevAddresses, PortName } from '../../dev/addresses';

const EMULATOR_PREREQUISITES = [
  { command: 'java', versionFlag: '-version', advice: 'Install Java 21 or later' },
  {
    command: 'firebase',
    versionFlag: '--version',
    advice: 'Install the Firebase CLI with "npm install --global firebase-tools"',
  },
];

export function assertEmulatorPrerequisites(): void {
  for (const { command, versionFlag, advice } of EMULATOR_PREREQUISITES) {
    if (spawnSync(command, [versionFlag]).status !== 0) {
      throw new Error(`${advice}: "${command} ${versionFlag}" failed.`);
    }
  }
}

export function isPortFree(host: string, port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, host, () => server.close(() => resolve(true)));
  });
}

export async function assertPortsFree(addresses: DevAddresses, names: PortName[]): Promise<void> {
  for (const name of names) {
    const port = addresses.ports[name];
    if (!(await isPortFree(addresses.host, port))) {
      throw new Error(
        `Port ${port} (${name}) is in use. Stop its process, or set BRIEFCAST_PORT_OFFSET=${addresses.portOffset + 100} to use other ports.`,
      );
    }
  }
}
