import { cleanupAsync, render } from '@testing-library/react-native';
import { ExpoRoot, usePathname } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';

import { AppProviders } from '@/features/shell/app-providers';

import type { DevUser } from '../../dev/server/member-factory';
import { addTestCleanup } from './cleanup';
import { createTestDevice, type TestDevice } from './test-device';

// Compiling the screens takes long with an empty cache, so it happens outside any test's timeout.
const routes = getMockContext('src/app');
routes.keys().forEach((key) => routes(key));

export interface RenderAppOptions {
  /** Signs in before the app starts. Otherwise the device keeps the session that it has. */
  member?: DevUser;
  initialUrl?: string;
  device?: TestDevice;
}

export interface RenderedApp {
  device: TestDevice;
  getPathname(): string;
  /** Kills the app and launches it again on the same device. */
  restart(initialUrl?: string): Promise<RenderedApp>;
}

/**
 * Renders the real routes on the emulators. The router allows one app at a time. Its own
 * `renderRouter` is not used because it installs fake timers, which stop the Firebase SDK.
 */
export async function renderApp({
  member,
  initialUrl = '/',
  device = createTestDevice(),
}: RenderAppOptions = {}): Promise<RenderedApp> {
  await cleanupAsync();
  const { services } = device;
  if (member) {
    await signInWithEmailAndPassword(services.backend.auth, member.email, member.password);
  }

  let currentPathname = initialUrl;
  function PathnameRecorder({ children }: PropsWithChildren): ReactNode {
    const pathname = usePathname();
    useEffect(() => {
      currentPathname = pathname;
    }, [pathname]);
    return children;
  }

  render(
    <AppProviders services={services}>
      <ExpoRoot context={routes} location={initialUrl} wrapper={PathnameRecorder} />
    </AppProviders>,
  );
  addTestCleanup(cleanupAsync);

  return {
    device,
    getPathname: () => currentPathname,
    async restart(nextUrl) {
      await cleanupAsync();
      await device.restartProcess();
      return renderApp({ device, initialUrl: nextUrl });
    },
  };
}
