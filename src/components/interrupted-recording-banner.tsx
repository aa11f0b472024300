import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactNode } from 'react';

import { Banner } from './banner';

export function InterruptedRecordingBanner(): ReactNode {
  return (
    <Banner
      icon={CirclePause}
      title="Recording was interrupted"
      message="What you recorded is saved as a draft."
    />
  );
}
