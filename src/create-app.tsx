import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, ReactNode } from 'react';

import { AppProviders } from '@/features/shell/app-providers';
import type { Services } from '@/services/services';

const routes = require.context('./app');

/** Returns the root component. `overlay` renders above the screens, inside the providers. */
export function createApp(services: Services, overlay?: ReactNode): ComponentType {
  // SessionProvider hides the splash screen once the stored session has been read.
  void preventAutoHideAsync();

  return function App(): ReactNode {
    return (
      <AppProviders services={services}>
        <ExpoRoot context={routes} />
        {overlay}
      </AppProviders>
    );
  };
}
