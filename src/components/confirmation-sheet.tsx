import type { ReactNode } from 'react';

import { BottomSheet, type BottomSheetProps } from './bottom-sheet';
import { Button } from './button';
import { InlineError } from './inline-error';

interface ConfirmationSheetProps extends BottomSheetProps {
  /** A question that names the item. */
  title: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet stays open; the caller hides it when the action succeeds. */
  onConfirm(): void;
  pending?: boolean;
  error?: string | null;
}

export function ConfirmationSheet({
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  pending = false,
  error,
  onClose,
  children,
  ...sheetProps
}: ConfirmationSheetProps): ReactNode {
  function closeUnlessPending(): void {
    if (!pending) onClose();
  }

  return (
    <BottomSheet {...sheetProps} onClose={closeUnlessPending}>
      {children}
      {error ? <InlineError message={error} /> : null}
      <Button label={confirmLabel} loading={pending} onPress={onConfirm} />
      <Button label={cancelLabel} variant="secondary" disabled={pending} onPress={onClose} />
    </BottomSheet>
  );
}
