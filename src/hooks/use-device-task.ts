import { useRef, useState } from 'react';

import { getDeviceFailureMessage } from '@/services/clips/device-failure';

import { useServices } from './use-services';

type DeviceTaskState<Input> =
  | { status: 'idle' }
  | { status: 'pending'; input: Input }
  | { status: 'failed'; input: Input; error: unknown; message: string };

export type DeviceTask<Input = void> = DeviceTaskState<Input> & {
  /** Does nothing while an earlier run is pending, so a double tap runs the task once. */
  run(input: Input): void;
  clearFailure(): void;
};

/** Runs work on local files and storage. It needs no connection and is never retried by itself. */
export function useDeviceTask<Input = void>(
  task: (input: Input) => Promise<void>,
  fallbackMessage: string,
): DeviceTask<Input> {
  const { fileStore } = useServices();
  const isRunning = useRef(false);
  const [state, setState] = useState<DeviceTaskState<Input>>({ status: 'idle' });

  async function runTask(input: Input): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ status: 'pending', input });
    try {
      await task(input);
      setState({ status: 'idle' });
    } catch (error) {
      const message = await getDeviceFailureMessage(fileStore, error, fallbackMessage);
      setState({ status: 'failed', input, error, message });
    }
    isRunning.current = false;
  }

  function clearFailure(): void {
    if (state.status === 'failed') setState({ status: 'idle' });
  }

  return { ...state, run: (input) => void runTask(input), clearFailure };
}
