import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { EmptyState } from './empty-state';

interface ErrorStateProps {
  /** What failed, such as "Couldn’t load your invites". */
  title: string;
  /** The cause. */
  message: string;
  onRetry(): void;
  style?: StyleProp<ViewStyle>;
}

export function ErrorState({ onRetry, ...stateProps }: ErrorStateProps): ReactNode {
  return (
    <EmptyState {...stateProps} icon={CircleAlert} action={{ label: 'Retry', onPress: onRetry }} />
  );
}
