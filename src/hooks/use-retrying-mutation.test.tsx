import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { createRefusal } from '@domain/refusals';

import { ConnectionError } from '@/services/connection-error';
import { createQueryClient } from '@/services/live-query/query-client';

import { useRetryingMutation } from './use-retrying-mutation';
import { ServicesContext } from './use-services';
import { SessionContext } from './use-session';

const TEN_MINUTES_MS = 600_000;

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

/** Runs a mutation that always fails with `error`, until it gives up. */
async function runFailingMutation(error, { isOnline = true, onAttempt = () => undefined } = {}) {
  const auth = { currentUser: { uid: 'first' }, authStateReady: async () => undefined };
  const services = { backend: { auth }, network: { getState: () => ({ isOnline }) } };
  const queryClient = createQueryClient();
  const attemptTimesMs = [];
  const { result } = renderHook(
    () =>
      useRetryingMutation(async () => {
        attemptTimesMs.push(Date.now());
        onAttempt(auth);
        throw error;
      }),
    {
      wrapper: ({ children }) => (
        <ServicesContext value={services}>
          <SessionContext value={{ status: 'active', member: { id: 'first' } }}>
            <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
          </SessionContext>
        </ServicesContext>
      ),
    },
  );
  await act(async () => {
    result.current.mutate();
    await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);
  });
  return { attemptTimesMs, finalError: result.current.error };
}

test('attempts a failing call five times, after waits of 2, 4, 8 and 16 seconds', async () => {
  const { attemptTimesMs } = await runFailingMutation(new Error('status 500'));
  expect(attemptTimesMs).toEqual([0, 2_000, 6_000, 14_000, 30_000]);
});

test('reports a refusal after one attempt', async () => {
  const refusal = createRefusal('noInvitesLeft');
  expect(await runFailingMutation(refusal)).toEqual({ attemptTimesMs: [0], finalError: refusal });
});

test('makes no attempt while offline', async () => {
  expect(await runFailingMutation(new Error('unused'), { isOnline: false })).toEqual({
    attemptTimesMs: [],
    finalError: new ConnectionError(),
  });
});

test('does not retry under another account', async () => {
  const { attemptTimesMs } = await runFailingMutation(new Error('status 500'), {
    onAttempt: (auth) => (auth.currentUser = { uid: 'second' }),
  });
  expect(attemptTimesMs).toEqual([0]);
});
