import { context } from 'esbuild';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DEV_PROJECT_ID, LOOPBACK_HOST, type DevAddresses } from '../../dev/addresses';
import { startDevBucket } from '../../dev/bucket/start-dev-bucket';
import firebaseConfig from '../../firebase.json';
import { prepareFunctionsBundle } from './functions-bundle';
import { getEnvironmentDirectory, PROJECT_DIRECTORY } from './paths';
import { assertEmulatorPrerequisites, assertPortsFree } from './prerequisites';
import { addCleanup } from './run-script';
import { startServerProcess } from './server-process';

const FUNCTION_DISCOVERY_TIMEOUT_SECONDS = 120;
const REBUILD_DELAY_MS = 1000;
const RELEVANT_OUTPUT_PATTERN = /^>|^⚠|^⬢|error|To reset the password/i;
const IGNORED_OUTPUT_PATTERN =
  /request verification passed|Debugger listening|For help, see|requested "node" version|Java version/;

export interface EmulatorOptions {
  addresses: DevAddresses;
  /** Rebuilds the functions when a source file changes, and prints their output. */
  isInteractive?: boolean;
  /**
   * By default one process runs all functions, one call at a time. `per-call` starts a process
   * for each concurrent call, which costs a cold start and about 150 MB each.
   */
  functionProcesses?: 'single' | 'per-call';
}

function getListenHost({ host }: DevAddresses): string {
  return host === LOOPBACK_HOST ? LOOPBACK_HOST : '0.0.0.0';
}

function createEmulatorConfig(addresses: DevAddresses): object {
  const { ports } = addresses;
  const host = getListenHost(addresses);
  return {
    firestore: { rules: path.join(PROJECT_DIRECTORY, firebaseConfig.firestore.rules) },
    functions: { source: 'functions', runtime: firebaseConfig.functions.runtime },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      ui: { enabled: false },
      // The rules tests use project ids of their own.
      singleProjectMode: false,
    },
  };
}

async function buildDevFunctions(outputDirectory: string, shouldWatch: boolean): Promise<void> {
  const builder = await context(await prepareFunctionsBundle('dev/functions.ts', outputDirectory));
  addCleanup(() => builder.dispose());
  await builder.rebuild();
  if (shouldWatch) await builder.watch({ delay: REBUILD_DELAY_MS });
}

function printRelevantOutput(line: string): void {
  if (RELEVANT_OUTPUT_PATTERN.test(line) && !IGNORED_OUTPUT_PATTERN.test(line)) {
    console.log(`[emulators] ${line.replace(/^>\s*/, '')}`);
  }
}

/** Starts the dev bucket and the Auth, Firestore and Functions emulators, all of them empty. */
export async function startEmulators({
  addresses,
  isInteractive = false,
  functionProcesses = 'single',
}: EmulatorOptions): Promise<void> {
  const { host, ports, portOffset } = addresses;
  await assertPortsFree(addresses, [
    'auth',
    'firestore',
    'functions',
    'bucket',
    'firestoreWebsocket',
    'hub',
    'eventarc',
    'tasks',
  ]);
  assertEmulatorPrerequisites();

  const directory = getEnvironmentDirectory(portOffset);
  await rm(directory, { recursive: true, force: true });
  await buildDevFunctions(path.join(directory, 'functions'), isInteractive);
  await writeFile(
    path.join(directory, 'firebase.json'),
    JSON.stringify(createEmulatorConfig(addresses), null, 2),
  );

  const bucket = await startDevBucket({
    host: getListenHost(addresses),
    port: ports.bucket,
    directory: path.join(directory, 'bucket'),
  });
  addCleanup(() => bucket.close());

  // The CLI keeps one hub locator per project id in the temporary directory. It also creates Unix
  // sockets there, whose paths are limited to about 100 bytes, so this cannot be under build/.
  const temporaryDirectory = path.join(tmpdir(), `briefcast-${portOffset}`);
  await mkdir(temporaryDirectory, { recursive: true });

  await startServerProcess({
    name: 'The Firebase emulator suite',
    command: 'firebase',
    args: [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${DEV_PROJECT_ID}`,
      ...(functionProcesses === 'single' ? ['--inspect-functions', String(ports.inspector)] : []),
    ],
    workingDirectory: directory,
    variables: {
      BRIEFCAST_HOST: host,
      BRIEFCAST_PORT_OFFSET: String(portOffset),
      FUNCTIONS_DISCOVERY_TIMEOUT: String(FUNCTION_DISCOVERY_TIMEOUT_SECONDS),
      METADATA_SERVER_DETECTION: 'none',
      TMPDIR: temporaryDirectory,
    },
    logPath: path.join(directory, 'emulators.log'),
    readyPattern: /All emulators ready/,
    startErrorPattern: /Failed to load function definition|^Error: /,
    onLine: isInteractive ? printRelevantOutput : undefined,
  });
}
