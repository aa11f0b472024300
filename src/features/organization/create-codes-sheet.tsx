import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';

import { REQUEST_SCHEMAS } from '@domain/callables';
import { formatCount } from '@domain/format';
import { INVITE_LIFETIME_DAYS, MAX_ORGANIZATION_INVITE_BATCH_SIZE } from '@domain/limits';

import { BottomSheet } from '@/components/bottom-sheet';
import { Button } from '@/components/button';
import { InlineError } from '@/components/inline-error';
import { TextField } from '@/components/text-field';
import { useCallable } from '@/hooks/use-callable';
import { useServices } from '@/hooks/use-services';
import { getErrorMessage } from '@/utils/error-message';

import { useShareCodes } from './use-share-codes';

const countSchema = REQUEST_SCHEMAS.createOrganizationInvites.shape.count;

interface CreateCodesSheetProps {
  isVisible: boolean;
  onClose(): void;
}

/** Asks for a number of codes, then offers to share that batch. */
export function CreateCodesSheet({ isVisible, onClose }: CreateCodesSheetProps): ReactNode {
  const { createUuid } = useServices();
  const shareCodes = useShareCodes();
  const [countText, setCountText] = useState('10');
  const [countError, setCountError] = useState<string>();
  const { mutate, reset, data, variables, isPending, error } = useCallable(
    'createOrganizationInvites',
  );

  function createCodes(): void {
    const { data: count, error: parseError } = countSchema.safeParse(Number(countText));
    setCountError(parseError?.issues[0]?.message);
    if (count !== undefined) {
      // A failed call may have reached the server, so the next attempt repeats its request id.
      mutate(error && variables.count === count ? variables : { requestId: createUuid(), count });
    }
  }

  function closeUnlessPending(): void {
    if (!isPending) {
      onClose();
    }
  }

  return (
    <BottomSheet
      visible={isVisible}
      onClose={closeUnlessPending}
      onDismissed={reset}
      title={data ? `${formatCount(data.codes.length, 'code')} created` : 'Create invite codes'}
      message={`Each code works once and expires after ${INVITE_LIFETIME_DAYS} days.`}
    >
      {data ? (
        <Button label="Share as a list" icon={Share} onPress={() => shareCodes(data.codes)} />
      ) : (
        <>
          <TextField
            label="Number of codes"
            hint={`Up to ${MAX_ORGANIZATION_INVITE_BATCH_SIZE} at once.`}
            inputMode="numeric"
            selectTextOnFocus
            value={countText}
            onChangeText={(text) => setCountText(text.replace(/\D/g, ''))}
            onSubmitEditing={createCodes}
            error={countError}
          />
          {error && <InlineError message={getErrorMessage(error)} />}
          <Button label="Create" loading={isPending} onPress={createCodes} />
        </>
      )}
      <Button
        label={data ? 'Done' : 'Cancel'}
        variant="secondary"
        disabled={isPending}
        onPress={onClose}
      />
    </BottomSheet>
  );
}
