import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useStartPath } from '@/hooks/use-start-path';

/** An unknown deep link opens the first screen. */
export function NotFoundScreen(): ReactNode {
  return <Redirect href={useStartPath()} />;
}
