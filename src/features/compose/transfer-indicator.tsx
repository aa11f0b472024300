import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { ProgressRing } from '@/components/progress-ring';
import { MEDIA_COLORS } from '@/constants/colors';
import type { TransferStatus } from '@/services/drafts/draft-types';

interface TransferIndicatorProps {
  status: TransferStatus;
  /** Names the file for screen readers. */
  subject: string;
  size: number;
}

/** The phase of an upload, drawn for a dark background. */
export function TransferIndicator({ status, subject, size }: TransferIndicatorProps): ReactNode {
  const color = MEDIA_COLORS.foreground;
  if (status.phase === 'uploading') {
    return <ProgressRing progress={status.fraction} label={`Uploading ${subject}`} size={size} />;
  }
  const { label, icon } = {
    processing: { label: `Processing ${subject}`, icon: <ActivityIndicator color={color} /> },
    ready: { label: `Uploaded ${subject}`, icon: <Check size={size} color={color} /> },
    failed: {
      label: `Couldn’t upload ${subject}`,
      icon: <CircleAlert size={size} color={color} />,
    },
  }[status.phase];

  return (
    <View accessible role="img" aria-label={label}>
      <View aria-hidden>{icon}</View>
    </View>
  );
}
