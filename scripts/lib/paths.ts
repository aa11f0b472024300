import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build');

/** Holds the generated configuration, bundle, bucket and logs of one set of emulators. */
export function getEnvironmentDirectory(portOffset: number): string {
  return path.join(BUILD_DIRECTORY, 'environments', String(portOffset));
}
