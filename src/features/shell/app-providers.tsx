import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { LiveQueryContext } from '@/hooks/use-live-query';
import { ServicesContext } from '@/hooks/use-services';
import { LiveQueryRegistry } from '@/services/live-query/live-query-registry';
import { createQueryClient } from '@/services/live-query/query-client';
import type { Services } from '@/services/services';

interface AppProvidersProps extends PropsWithChildren {
  services: Services;
}

/** The providers that surround the router. */
export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const [registry] = useState(() => new LiveQueryRegistry(queryClient));

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <LiveQueryContext value={registry}>
          <GestureHandlerRootView>
            <KeyboardProvider>{children}</KeyboardProvider>
          </GestureHandlerRootView>
        </LiveQueryContext>
      </QueryClientProvider>
    </ServicesContext>
  );
}
