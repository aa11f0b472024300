import type { ReactNode } from 'react';

import { AppErrorBoundary } from '@/components/app-error-boundary';
import { AppearanceProvider } from '@/components/appearance-provider';
import { SnackbarProvider } from '@/components/snackbar-provider';

import { RootNavigator } from './root-navigator';
import { SessionProvider } from './session-provider';
import { useReconnection } from './use-reconnection';

export function AppShell(): ReactNode {
  useReconnection();
  return (
    <AppearanceProvider>
      <AppErrorBoundary>
        <SnackbarProvider>
          <SessionProvider>
            <RootNavigator />
          </SessionProvider>
        </SnackbarProvider>
      </AppErrorBoundary>
    </AppearanceProvider>
  );
}
