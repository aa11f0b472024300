import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { ListSection } from '@/components/list-section';
import { SwitchRow } from '@/components/switch-row';
import { useOfflineReason } from '@/hooks/use-offline-reason';

import type { DraftForm } from './use-draft-form';

/** Offline, the switch can be turned off but not on. */
export function ShareLinkSwitch({ form }: { form: DraftForm }): ReactNode {
  const offlineReason = useOfflineReason();
  const {
    field: { value: hasShareLink, onChange },
  } = useController({
    control: form.control,
    name: 'hasShareLink',
    rules: { deps: 'recipientIds' },
  });

  return (
    <ListSection>
      <SwitchRow
        title="Create share link"
        subtitle={
          offlineReason ? 'Created when you’re back online' : 'Anyone with the link can watch'
        }
        disabledReason={hasShareLink ? undefined : offlineReason}
        value={hasShareLink}
        onValueChange={onChange}
      />
    </ListSection>
  );
}
