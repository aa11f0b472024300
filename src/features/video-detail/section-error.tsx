import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { InlineError } from '@/components/inline-error';
import { useIsOnline } from '@/hooks/use-network-state';

interface SectionErrorProps {
  /** What did not load, such as "the attachments". */
  subject: string;
  onRetry(): void;
}

/** Offline there is no Retry, because the section loads by itself on reconnection. */
export function SectionError({ subject, onRetry }: SectionErrorProps): ReactNode {
  return useIsOnline() ? (
    <InlineError message={`Couldn’t load ${subject}.`} onRetry={onRetry} />
  ) : (
    <AppText variant="subhead" color="textSecondary">
      {`You’ll see ${subject} when you’re back online.`}
    </AppText>
  );
}
