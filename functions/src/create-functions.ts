import {
  HttpsError,
  onCall,
  onRequest,
  type CallableOptions,
  type CallableRequest,
  type HttpsOptions,
} from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import type { CallableName } from '@domain/callables';
import { Refusal } from '@domain/refusals';

import type { Caller } from './callable';
import { CALLABLES } from './callable-registry';
import { runMaintenance } from './run-maintenance';
import type { ServerContext } from './server-context';
import { handleShareRequest } from './share/handle-share-request';

const MAX_TIMEOUT_SECONDS = 540;

export interface DeployOptions {
  /** Instances kept warm for the functions that a member waits on. */
  minInstances?: HttpsOptions['minInstances'];
}

function getCaller({ auth, rawRequest }: CallableRequest): Caller {
  // Google's front end appends the peer address; earlier entries come from the client.
  const forwardedAddress = rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim();
  return {
    user: auth ? { uid: auth.uid, authTimeMs: auth.token.auth_time * 1000 } : null,
    ipAddress: forwardedAddress ?? rawRequest.ip ?? '',
  };
}

/** `getContext` is called per request, because secrets cannot be read while deploying. */
export function createFunctions(
  getContext: () => ServerContext,
  { minInstances }: DeployOptions = {},
): Record<string, unknown> {
  const callableOptions: Partial<Record<CallableName, CallableOptions>> = {
    sendMessage: { minInstances },
    sendVideo: { minInstances },
    getMediaUrls: { minInstances },
    // Each call holds a whole file in memory.
    verifyAttachment: { memory: '1GiB', concurrency: 8 },
    processVideo: { memory: '1GiB', concurrency: 1 },
    deleteAccount: { timeoutSeconds: MAX_TIMEOUT_SECONDS },
  };

  function createCallableFunction(name: CallableName): unknown {
    return onCall(callableOptions[name] ?? {}, async (request) => {
      try {
        return await CALLABLES[name](getContext(), getCaller(request), request.data);
      } catch (error) {
        if (error instanceof Refusal) {
          // The client SDK appends the HTTP status to the message, so the app reads `details`.
          const details = { reason: error.reason, message: error.message };
          throw new HttpsError('failed-precondition', error.message, details);
        }
        throw error;
      }
    });
  }

  const names = Object.keys(CALLABLES) as CallableName[];
  return {
    ...Object.fromEntries(names.map((name) => [name, createCallableFunction(name)])),
    share: onRequest({ minInstances }, (request, response) =>
      handleShareRequest(getContext(), request, response),
    ),
    runMaintenance: onSchedule(
      { schedule: 'every 10 minutes', timeoutSeconds: MAX_TIMEOUT_SECONDS },
      () => runMaintenance(getContext()),
    ),
  };
}
