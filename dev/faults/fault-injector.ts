import type { FaultScenario } from './fault-scenario';
import type { SimulatedDevice } from './simulated-device';

export interface FaultInjector {
  /** The number of faults so far. */
  getFaultCount(): number;
  /** Postpones crashes while `action` runs, so that the member always learns its result. */
  runMemberAction<Result>(action: () => Promise<Result>): Promise<Result>;
  releaseDelayedRequests(): void;
}

export function injectFaults(device: SimulatedDevice, scenario: FaultScenario): FaultInjector {
  const delayedRequests: (() => Promise<unknown>)[] = [];
  let requestIndex = 0;
  let writeIndex = 0;
  let faultCount = 0;
  let isMemberWaiting = false;

  function crashApp(): boolean {
    if (isMemberWaiting) return false;
    faultCount += 1;
    device.appProcess.kill();
    return true;
  }

  function createFault(description: string): Error {
    faultCount += 1;
    return new Error(`Injected fault: ${description}.`);
  }

  async function disturbRequest<Result>(send: () => Promise<Result>): Promise<Result> {
    const fault = scenario.requestFaults[requestIndex++ % scenario.requestFaults.length];
    if (fault === 'delayedRequest') delayedRequests.push(send);
    if (fault === 'lostRequest' || fault === 'delayedRequest') throw createFault(fault);
    const result = await send();
    if (fault === 'lostReply') throw createFault(fault);
    if (fault === 'crash') crashApp();
    return result;
  }

  device.hooks.call = (_name, send) => disturbRequest(send);
  device.hooks.uploadPart = (_part, send) => disturbRequest(send);
  device.hooks.writeStorage = async (write) => {
    const fault = scenario.writeFaults[writeIndex++ % scenario.writeFaults.length];
    if (fault === 'diskFull') throw createFault(fault);
    if (fault === 'crashBefore' && crashApp()) return;
    await write();
    if (fault === 'crashAfter') crashApp();
  };

  return {
    getFaultCount: () => faultCount,
    async runMemberAction(action) {
      isMemberWaiting = true;
      try {
        if (!device.appProcess.isAlive()) await device.restart();
        return await action();
      } finally {
        isMemberWaiting = false;
      }
    },
    releaseDelayedRequests() {
      void Promise.allSettled(delayedRequests.splice(0).map((send) => send()));
    },
  };
}
