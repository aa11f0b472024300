import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { formatInviteCode } from '@domain/invites';

import { Button } from '@/components/button';
import { InlineError } from '@/components/inline-error';
import { useCallable } from '@/hooks/use-callable';
import { useServices } from '@/hooks/use-services';
import { useSnackbar } from '@/hooks/use-snackbar';
import { getErrorMessage } from '@/utils/error-message';

export function CreateInviteButton({ disabled }: { disabled: boolean }): ReactNode {
  const { createUuid } = useServices();
  const { showSnackbar } = useSnackbar();
  const createInvite = useCallable('createInvite', {
    onSuccess: ({ code }) => showSnackbar(`Invite ${formatInviteCode(code)} created`),
  });

  // A failed call may have reached the server, so the next attempt repeats its request id.
  function submitRequest(): void {
    createInvite.mutate(
      createInvite.isError ? createInvite.variables : { requestId: createUuid() },
    );
  }

  return (
    <>
      {createInvite.error && (
        <InlineError message={getErrorMessage(createInvite.error)} onRetry={submitRequest} />
      )}
      <Button
        label="Create invite"
        icon={Plus}
        disabled={disabled}
        loading={createInvite.isPending}
        onPress={submitRequest}
      />
    </>
  );
}
