import { useState, type ReactNode } from 'react';

import { ActionSheet } from '@/components/action-sheet';
import { RemoveFromInboxSheet } from '@/components/remove-from-inbox-sheet';
import { useRecipientActions } from '@/hooks/use-recipient-actions';
import type { Delivery } from '@domain/documents';

interface DeliveryMenuProps {
  /** A received video, or null while the menu is closed. */
  delivery: Delivery | null;
  onClose(): void;
}

export function DeliveryMenu({ delivery, onClose }: DeliveryMenuProps): ReactNode {
  const [deliveryToRemove, setDeliveryToRemove] = useState<Delivery | null>(null);
  const actions = useRecipientActions(delivery, () => setDeliveryToRemove(delivery));
  return (
    <>
      <ActionSheet
        visible={delivery !== null}
        title={delivery?.title}
        message={delivery?.owner_name}
        actions={actions}
        onClose={onClose}
      />
      <RemoveFromInboxSheet delivery={deliveryToRemove} onClose={() => setDeliveryToRemove(null)} />
    </>
  );
}
