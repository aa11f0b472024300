import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { useLiveQueryRegistry } from '@/hooks/use-live-query';
import { useIsOnline } from '@/hooks/use-network-state';

import { Banner } from './banner';

interface OfflineBannerProps {
  /** What still works, such as "Showing saved videos". */
  detail?: string;
  style?: StyleProp<ViewStyle>;
}

/** Shows while the device has no network or a listener cannot reach the server. */
export function OfflineBanner({ detail, style }: OfflineBannerProps): ReactNode {
  const isOnline = useIsOnline();
  const hasFailure = useStore(useLiveQueryRegistry().failures, (failures) => failures.size > 0);
  if (isOnline && !hasFailure) {
    return null;
  }
  return <Banner icon={WifiOff} title="Offline" message={detail} style={style} />;
}
