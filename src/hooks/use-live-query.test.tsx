import { QueryClientProvider } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';
import { memo } from 'react';
import { Text } from 'react-native';

import { LiveQueryRegistry } from '@/services/live-query/live-query-registry';
import { createQueryClient } from '@/services/live-query/query-client';

import { LiveQueryContext, useLiveQuery } from './use-live-query';
import { ServicesContext } from './use-services';

const NETWORK_STATE = { isOnline: true, isWifi: true };
const SERVICES = { network: { getState: () => NETWORK_STATE, subscribe: () => () => undefined } };

const MemoizedRow = memo(function MemoizedRow({ memberId }) {
  const { data } = useLiveQuery(['member', memberId], {
    deniedData: null,
    createSource: (observer) => ({
      start: () => observer.onData(`Name of ${memberId}`),
      stop: () => undefined,
    }),
  });
  return <Text>{data}</Text>;
});

function createWrapper() {
  const queryClient = createQueryClient();
  const registry = new LiveQueryRegistry(queryClient);
  return function Wrapper({ children }) {
    return (
      <ServicesContext value={SERVICES}>
        <QueryClientProvider client={queryClient}>
          <LiveQueryContext value={registry}>{children}</LiveQueryContext>
        </QueryClientProvider>
      </ServicesContext>
    );
  };
}

test('runs the new query when a list recycles a memoized row', async () => {
  render(<MemoizedRow memberId="first" />, { wrapper: createWrapper() });
  await screen.findByText('Name of first');

  screen.rerender(<MemoizedRow memberId="second" />);

  expect(await screen.findByText('Name of second')).toBeOnTheScreen();
});
