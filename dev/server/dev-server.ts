import { deleteApp, initializeApp } from 'firebase-admin/app';
import { randomUUID } from 'node:crypto';

import type { CallFunction } from '@/services/backend';

import type { Caller } from '../../functions/src/callable';
import { CALLABLES } from '../../functions/src/callable-registry';
import type { ServerContext } from '../../functions/src/server-context';
import { DEV_PROJECT_ID, getEmulatorVariables, readDevAddresses } from '../addresses';
import { createDevContext } from './dev-context';
import type { SentPush } from './fake-push-service';

/** Follows the system clock until it is changed. */
export interface AdjustableClock {
  getTimeMs(): number;
  /** Stops the clock at `timeMs`. */
  set(timeMs: number): void;
  advance(durationMs: number): void;
  reset(): void;
}

/** The real handlers in this process, working on the emulators and the dev bucket. */
export interface DevServer {
  context: ServerContext;
  clock: AdjustableClock;
  /** The pushes that the handlers in this process have sent, oldest first. */
  sentPushes: SentPush[];
  /** Calls as a user who has just signed in, or as a signed-out caller if `user` is null. */
  callAs(user: { id: string } | null, callerOverrides?: Partial<Caller>): CallFunction;
  close(): Promise<void>;
}

function createAdjustableClock(): AdjustableClock {
  let stoppedTimeMs: number | null = null;
  let offsetMs = 0;
  return {
    getTimeMs: () => (stoppedTimeMs ?? Date.now()) + offsetMs,
    set(timeMs) {
      stoppedTimeMs = timeMs;
      offsetMs = 0;
    },
    advance(durationMs) {
      offsetMs += durationMs;
    },
    reset() {
      stoppedTimeMs = null;
      offsetMs = 0;
    },
  };
}

export function createDevServer(): DevServer {
  Object.assign(process.env, getEmulatorVariables(readDevAddresses()));
  const app = initializeApp({ projectId: DEV_PROJECT_ID }, randomUUID());
  const clock = createAdjustableClock();
  const sentPushes: SentPush[] = [];
  const context = createDevContext(app, clock.getTimeMs, (push) => sentPushes.push(push));

  return {
    context,
    clock,
    sentPushes,
    callAs: (user, callerOverrides) => (name, request) => {
      const caller: Caller = {
        user: user && { uid: user.id, authTimeMs: clock.getTimeMs() },
        // A unique address keeps unrelated callers out of each other's rate limits.
        ipAddress: randomUUID(),
        ...callerOverrides,
      };
      return CALLABLES[name](context, caller, request);
    },
    async close() {
      await context.firestore.terminate();
      await deleteApp(app);
    },
  };
}
