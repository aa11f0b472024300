import type { UseMutationResult } from '@tanstack/react-query';

import type { CallableName, CallableRequest, CallableResponse } from '@domain/callables';

import { useRetryingMutation, type MutationCallbacks } from './use-retrying-mutation';
import { useServices } from './use-services';

export function useCallable<Name extends CallableName>(
  name: Name,
  callbacks?: MutationCallbacks<CallableResponse<Name>, CallableRequest<Name>>,
): UseMutationResult<CallableResponse<Name>, Error, CallableRequest<Name>> {
  const { callFunction } = useServices().backend;
  return useRetryingMutation(
    (request: CallableRequest<Name>) => callFunction(name, request),
    callbacks,
  );
}
