import { startOfToday } from 'date-fns/startOfToday';
import { useSyncExternalStore } from 'react';

import { subscribeToAppState } from '@/utils/app-state';

/**
 * The start of the current day. A phone keeps screens mounted for days, and a memoized row would
 * go on labelling yesterday's items as today's.
 */
export function useTodayMs(): number {
  return useSyncExternalStore(subscribeToAppState, () => startOfToday().getTime());
}
