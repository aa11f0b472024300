import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';
import { createStore } from 'zustand/vanilla';

import { openAccountSession, type AccountSession } from '@/services/account-session';
import type { PreparedClip } from '@/services/drafts/draft-types';

import { createNodeFileStore, type NodeFileStore } from '../fakes/node-file-store';
import { CLIP_DURATIONS_MS, type ClipName, type SampleFileName } from '../samples/clips';
import { getSamplePath } from '../samples/sample-path';
import type { DevServer } from '../server/dev-server';
import { startAppProcess, type AppProcess, type FaultHooks } from './app-process';
import { createManualClock } from './manual-clock';

/** A phone without screens: an account session whose time, network and faults the caller sets. */
export interface SimulatedDevice {
  readonly session: AccountSession;
  readonly appProcess: AppProcess;
  directory: string;
  storedValues: Map<string, string>;
  fileStore: NodeFileStore;
  auth: { currentUser: { uid: string } | null };
  hooks: FaultHooks;
  clearFaults(): void;
  setOnline(isOnline: boolean): void;
  /** Advances the device's clock and the server's. */
  advanceTime(durationMs: number): void;
  /** Kills the app, if it is running, and launches it for the signed-in account. */
  restart(): Promise<void>;
  /** Resolves once no request or file operation is under way, or `maxOperationCount` have ended. */
  waitUntilIdle(maxOperationCount?: number): Promise<void>;
  /** Returns the URI of a temporary copy. */
  copySample(fileName: SampleFileName): Promise<string>;
  prepareClip(clipName?: ClipName): Promise<PreparedClip>;
  dispose(): Promise<void>;
}

const IDLE_POLL_INTERVAL_MS = 2;
// Work that continues from a zero-delay timer starts within this many polls.
const IDLE_POLL_COUNT = 3;

const NO_FAULTS: FaultHooks = {
  call: (_name, send) => send(),
  uploadPart: (_part, send) => send(),
  writeStorage: (write) => write(),
};

export async function createSimulatedDevice(
  server: DevServer,
  memberId: string,
): Promise<SimulatedDevice> {
  const directory = await mkdtemp(join(tmpdir(), 'briefcast-device-'));
  const network = createStore(() => ({ isOnline: true, isWifi: true }));
  const clock = createManualClock();
  let startedCount = 0;
  let endedCount = 0;

  function trackOperation<Result>(operation: Promise<Result>): Promise<Result> {
    startedCount += 1;
    return operation.finally(() => (endedCount += 1));
  }

  const parts = {
    storedValues: new Map<string, string>(),
    fileStore: createNodeFileStore(join(directory, 'container')),
    auth: { currentUser: { uid: memberId } } as SimulatedDevice['auth'],
    hooks: { ...NO_FAULTS },
  };
  const hardware = { ...parts, server, network, clock, trackOperation };
  let appProcess = startAppProcess(hardware);
  let session = await openAccountSession(appProcess.services, memberId, clock);

  function stopApp(): void {
    appProcess.kill();
    session.close();
  }

  async function waitUntilIdle(maxOperationCount = Infinity): Promise<void> {
    const lastEndedCount = endedCount + maxOperationCount;
    let idlePollCount = 0;
    while (idlePollCount < IDLE_POLL_COUNT && endedCount < lastEndedCount) {
      await sleep(IDLE_POLL_INTERVAL_MS);
      idlePollCount = startedCount === endedCount ? idlePollCount + 1 : 0;
    }
  }

  async function copySample(fileName: SampleFileName): Promise<string> {
    const uri = parts.fileStore.resolveUri('cache', `temporary/${randomUUID()}-${fileName}`);
    await parts.fileStore.copy(pathToFileURL(getSamplePath(fileName)).href, uri);
    return uri;
  }

  return {
    ...parts,
    directory,
    waitUntilIdle,
    copySample,
    get session() {
      return session;
    },
    get appProcess() {
      return appProcess;
    },
    clearFaults: () => void Object.assign(parts.hooks, NO_FAULTS),
    setOnline(isOnline) {
      if (isOnline !== network.getState().isOnline) network.setState({ isOnline });
    },
    advanceTime(durationMs) {
      server.clock.advance(durationMs);
      clock.advance(durationMs);
    },
    async restart() {
      stopApp();
      appProcess = startAppProcess(hardware);
      const signedInId = parts.auth.currentUser?.uid ?? memberId;
      session = await openAccountSession(appProcess.services, signedInId, clock);
    },
    prepareClip: async (clipName = 'mountains') => ({
      uri: await copySample(`${clipName}.mp4`),
      thumbnailUri: await copySample(`${clipName}.jpg`),
      durationMs: CLIP_DURATIONS_MS[clipName],
    }),
    async dispose() {
      stopApp();
      await waitUntilIdle();
      await rm(directory, { recursive: true, force: true });
    },
  };
}
