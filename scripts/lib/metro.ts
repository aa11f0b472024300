import path from 'node:path';

import { LOOPBACK_HOST, type DevAddresses } from '../../dev/addresses';
import { getEnvironmentDirectory, PROJECT_DIRECTORY } from './paths';
import { startServerProcess } from './server-process';

const PROJECT_ROOTS = { metro: 'dev', preview: 'dev/preview' };

/** Starts Metro for the development client (`metro`) or for the browser (`preview`). */
export function startMetro(
  name: keyof typeof PROJECT_ROOTS,
  { host, ports, portOffset }: DevAddresses,
  isInteractive: boolean,
): Promise<void> {
  const isOnLan = name === 'metro' && host !== LOOPBACK_HOST;
  return startServerProcess({
    name: `Metro (${name})`,
    command: process.execPath,
    args: [
      // Metro listens on the first address of "localhost", and the emulators listen on IPv4.
      '--dns-result-order=ipv4first',
      require.resolve('expo/bin/cli'),
      'start',
      PROJECT_ROOTS[name],
      `--port=${ports[name]}`,
      isOnLan ? '--lan' : '--localhost',
    ],
    workingDirectory: PROJECT_DIRECTORY,
    variables: {
      EXPO_PUBLIC_BRIEFCAST_HOST: host,
      EXPO_PUBLIC_BRIEFCAST_PORT_OFFSET: String(portOffset),
      REACT_NATIVE_PACKAGER_HOSTNAME: isOnLan ? host : LOOPBACK_HOST,
      // These project roots install nothing, so Expo has no dependency versions to check online.
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
    logPath: path.join(getEnvironmentDirectory(portOffset), `${name}.log`),
    readyPattern: /Waiting on http/,
    onLine: (line) => {
      if (isInteractive && line.trim() !== '') console.log(`[${name}] ${line}`);
    },
  });
}
