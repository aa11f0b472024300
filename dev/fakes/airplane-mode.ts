import type { Backend } from '@/services/backend';
import type { FileStore } from '@/services/file-store';
import type { NetworkMonitor, NetworkState } from '@/services/network-monitor';

const OFFLINE_STATE: NetworkState = { isOnline: false, isWifi: false };

interface ConnectedServices {
  backend: Backend;
  fileStore: FileStore;
  network: NetworkMonitor;
}

export interface AirplaneMode {
  isEnabled(): boolean;
  setEnabled(isEnabled: boolean): void;
}

function createNetworkError(): Error {
  return new TypeError('Network request failed: airplane mode is enabled.');
}

/**
 * Returns `services` with a switch that reports the network as offline and fails callables and
 * file transfers, including those in progress. The app disconnects Firestore by itself.
 */
export function addAirplaneMode({
  backend,
  fileStore,
  network,
}: ConnectedServices): ConnectedServices & { airplaneMode: AirplaneMode } {
  const listeners = new Set<() => void>();
  const requests = new Set<AbortController>();
  let isEnabled = false;

  async function runRequest<Result>(
    send: (signal: AbortSignal) => Promise<Result>,
    callerSignal?: AbortSignal,
  ): Promise<Result> {
    if (isEnabled) throw createNetworkError();
    const request = new AbortController();
    if (callerSignal?.aborted) request.abort();
    callerSignal?.addEventListener('abort', () => request.abort());
    requests.add(request);
    try {
      const result = await send(request.signal);
      if (isEnabled) throw createNetworkError();
      return result;
    } catch (error) {
      throw isEnabled ? createNetworkError() : error;
    } finally {
      requests.delete(request);
    }
  }

  return {
    airplaneMode: {
      isEnabled: () => isEnabled,
      setEnabled(value) {
        isEnabled = value;
        listeners.forEach((listener) => listener());
        if (isEnabled) requests.forEach((request) => request.abort());
      },
    },
    backend: {
      ...backend,
      callFunction: (name, request) => runRequest(() => backend.callFunction(name, request)),
    },
    fileStore: {
      ...fileStore,
      download: (url, targetUri, callerSignal, onProgress) =>
        runRequest(
          (signal) => fileStore.download(url, targetUri, signal, onProgress),
          callerSignal,
        ),
      uploadRange: (upload) =>
        runRequest((signal) => fileStore.uploadRange({ ...upload, signal }), upload.signal),
    },
    network: {
      getState: () => (isEnabled ? OFFLINE_STATE : network.getState()),
      subscribe(listener) {
        const unsubscribe = network.subscribe(listener);
        listeners.add(listener);
        return () => {
          unsubscribe();
          listeners.delete(listener);
        };
      },
    },
  };
}
