import { randomUUID } from 'node:crypto';

import type { CallableName } from '@domain/callables';

import { createBucketMediaStore } from '@/adapters/bucket-media-store';
import type { AccountSessionServices } from '@/services/account-session';
import type { CallFunction } from '@/services/backend';
import type { Clock } from '@/services/clock';
import type { FileRangeUpload, FileStore } from '@/services/file-store';
import type { NetworkMonitor } from '@/services/network-monitor';

import type { DevServer } from '../server/dev-server';

/** Each hook decides whether, when and with what result an operation runs. */
export interface FaultHooks {
  call(name: CallableName, send: () => Promise<unknown>): Promise<unknown>;
  uploadPart(part: FileRangeUpload, send: () => Promise<number>): Promise<number>;
  writeStorage(write: () => Promise<void>): Promise<void>;
}

/** What outlives the app's process. */
export interface DeviceHardware {
  server: DevServer;
  storedValues: Map<string, string>;
  fileStore: FileStore;
  network: NetworkMonitor;
  clock: Clock;
  auth: { currentUser: { uid: string } | null };
  hooks: FaultHooks;
  /** Registers an operation that is really under way, as opposed to one that a hook holds. */
  trackOperation<Result>(operation: Promise<Result>): Promise<Result>;
}

export interface AppProcess {
  services: AccountSessionServices;
  isAlive(): boolean;
  /** From now on the process can start nothing, and learns no result. */
  kill(): void;
}

const NEVER = new Promise<never>(() => undefined);

/** The app's real services on the real handlers, behind fault hooks and a kill switch. */
export function startAppProcess(hardware: DeviceHardware): AppProcess {
  const { server, storedValues, network, clock, auth, hooks, trackOperation } = hardware;
  let isAlive = true;

  function runWhileAlive<Result>(operation: () => Promise<Result>): Promise<Result> {
    return isAlive ? operation().finally(() => (isAlive ? undefined : NEVER)) : NEVER;
  }

  function runLocally<Result>(operation: () => Promise<Result>): Promise<Result> {
    return runWhileAlive(() => trackOperation(operation()));
  }

  function runOnline<Result>(request: () => Promise<Result>): Promise<Result> {
    return runWhileAlive(async () => {
      if (!network.getState().isOnline) throw new Error('The device is offline.');
      const result = await request();
      if (!network.getState().isOnline) throw new Error('The device went offline.');
      return result;
    });
  }

  function writeStorage(write: () => unknown): Promise<void> {
    return runWhileAlive(() => hooks.writeStorage(async () => void write()));
  }

  const callFunction = ((name, request) => {
    const callAsUser = server.callAs(auth.currentUser && { id: auth.currentUser.uid });
    return runOnline(() => hooks.call(name, () => trackOperation(callAsUser(name, request))));
  }) as CallFunction;

  const disk = hardware.fileStore;
  const fileStore: FileStore = {
    ...disk,
    getSize: (uri) => runLocally(() => disk.getSize(uri)),
    getFreeBytes: () => runLocally(() => disk.getFreeBytes()),
    move: (sourceUri, targetUri) => runLocally(() => disk.move(sourceUri, targetUri)),
    remove: (uri) => runLocally(() => disk.remove(uri)),
    download: (...parameters) => runOnline(() => trackOperation(disk.download(...parameters))),
    uploadRange: (part) =>
      runOnline(() => hooks.uploadPart(part, () => trackOperation(disk.uploadRange(part)))),
  };

  return {
    isAlive: () => isAlive,
    kill() {
      isAlive = false;
    },
    services: {
      network,
      fileStore,
      backend: { auth, callFunction },
      mediaStore: createBucketMediaStore({ callFunction, fileStore, clock }),
      createUuid: randomUUID,
      storage: {
        getItem: async (key) => storedValues.get(key) ?? null,
        getAllKeys: async () => [...storedValues.keys()],
        setItem: (key, value) => writeStorage(() => storedValues.set(key, value)),
        removeItem: (key) => writeStorage(() => storedValues.delete(key)),
      },
    },
  };
}
