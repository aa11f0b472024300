import type { z } from 'zod';

import {
  REQUEST_SCHEMAS,
  type CallableName,
  type CallableRequest,
  type CallableResponse,
} from '@domain/callables';
import type { Member } from '@domain/documents';
import { createRefusal, Refusal } from '@domain/refusals';

import type { ServerContext } from './server-context';

export interface SignedInUser {
  uid: string;
  /** When the user last entered their password. */
  authTimeMs: number;
}

export interface Caller {
  user: SignedInUser | null;
  ipAddress: string;
}

export interface SignedInCaller extends Caller {
  user: SignedInUser;
}

/** Checks the caller, parses the request and runs the handler. */
export type Callable<Name extends CallableName> = (
  context: ServerContext,
  caller: Caller,
  data: unknown,
) => Promise<CallableResponse<Name>>;

type Handler<Name extends CallableName, Identity> = (
  context: ServerContext,
  identity: Identity,
  request: CallableRequest<Name>,
) => Promise<CallableResponse<Name>>;

function parseRequest<Name extends CallableName>(name: Name, data: unknown): CallableRequest<Name> {
  const schema: z.ZodType = REQUEST_SCHEMAS[name];
  // Fields that members type have their own messages; this one covers a malformed request.
  const result = schema.safeParse(data, { error: () => 'The request isn’t valid.' });
  if (!result.success) {
    throw new Refusal('invalidInput', result.error.issues[0]?.message ?? result.error.message);
  }
  return result.data as CallableRequest<Name>;
}

export function definePublicCallable<Name extends CallableName>(
  name: Name,
  handler: Handler<Name, Caller>,
): Callable<Name> {
  return async (context, caller, data) => handler(context, caller, parseRequest(name, data));
}

export function defineSignedInCallable<Name extends CallableName>(
  name: Name,
  handler: Handler<Name, SignedInCaller>,
): Callable<Name> {
  return async (context, { user, ipAddress }, data) => {
    if (!user) {
      throw createRefusal('signedOut');
    }
    return handler(context, { user, ipAddress }, parseRequest(name, data));
  };
}

/** Anyone can create an Auth user, and a token outlives its user, so a Member is required. */
export function defineMemberCallable<Name extends CallableName>(
  name: Name,
  handler: Handler<Name, Member>,
): Callable<Name> {
  return defineSignedInCallable(name, async (context, { user }, request) => {
    const member = (await context.collections.members.doc(user.uid).get()).data();
    if (member?.status !== 'active') {
      throw createRefusal('notActiveMember');
    }
    return handler(context, member, request);
  });
}
