import { FirebaseError } from 'firebase/app';
import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import { httpsCallable, type Functions, type FunctionsError } from 'firebase/functions';

import type { CallableName, CallableRequest, CallableResponse } from '@domain/callables';
import { Refusal } from '@domain/refusals';

import { createCollections, type Collections } from './collections';

/** Rejects with a Refusal if the server refuses. Any other error may be temporary. */
export type CallFunction = <Name extends CallableName>(
  name: Name,
  request: CallableRequest<Name>,
) => Promise<CallableResponse<Name>>;

export interface Backend {
  auth: Auth;
  firestore: Firestore;
  collections: Collections;
  callFunction: CallFunction;
}

// Wi-Fi without internet reports as connected, so only a timeout ends a stalled call.
const DEFAULT_TIMEOUT_MS = 20_000;
const TIMEOUTS_MS: Partial<Record<CallableName, number>> = {
  processVideo: 70_000,
  deleteAccount: 120_000,
};

function convertToRefusal(error: unknown): Refusal | null {
  if (!(error instanceof FirebaseError) || error.code !== 'functions/failed-precondition') {
    return null;
  }
  const { reason, message } = (error as FunctionsError).details as Refusal;
  return new Refusal(reason, message);
}

export function createBackend(auth: Auth, firestore: Firestore, functions: Functions): Backend {
  async function callFunction<Name extends CallableName>(
    name: Name,
    request: CallableRequest<Name>,
  ): Promise<CallableResponse<Name>> {
    const timeout = TIMEOUTS_MS[name] ?? DEFAULT_TIMEOUT_MS;
    try {
      const result = await httpsCallable(functions, name, { timeout })(request);
      return result.data as CallableResponse<Name>;
    } catch (error) {
      throw convertToRefusal(error) ?? error;
    }
  }

  return { auth, firestore, collections: createCollections(firestore), callFunction };
}
