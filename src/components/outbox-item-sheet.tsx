import CircleX from 'lucide-react-native/icons/circle-x';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactNode } from 'react';

import { truncateToCodePoints } from '@domain/text';

import { useOutboxRetry } from '@/hooks/use-outbox-retry';
import { useOutboxWithdrawal } from '@/hooks/use-outbox-withdrawal';
import type { MessageInput, OutboxItem } from '@/services/outbox/outbox-types';
import { getErrorMessage } from '@/utils/error-message';

import { BottomSheet } from './bottom-sheet';
import { Button } from './button';
import { InlineError } from './inline-error';
import { ListRow } from './list-row';
import { ListSection } from './list-section';

const MAX_EXCERPT_LENGTH = 60;

interface OutboxItemSheetProps {
  /** Null closes the sheet. */
  item: OutboxItem | null;
  onClose(): void;
  /** Receives a message that the member has taken back, to put it in the composer. */
  onEditMessage?(message: MessageInput): void;
}

function isProfileVideo({ payload }: OutboxItem): boolean {
  return payload.type === 'video' && payload.draft.destination.type === 'profile';
}

function getItemName(item: OutboxItem): string {
  const { payload } = item;
  if (isProfileVideo(item)) return 'Profile video';
  if (payload.type === 'video') return payload.draft.title;
  if (payload.type !== 'message' || payload.text === '') return 'Video';
  const text = payload.text.replace(/\s+/g, ' ');
  const excerpt = truncateToCodePoints(text, MAX_EXCERPT_LENGTH);
  return excerpt === text ? text : `${excerpt}…`;
}

function getHeading(item: OutboxItem, isConfirming: boolean): { title: string; message: string } {
  const name = getItemName(item);
  if (!isConfirming) return { title: name, message: item.failure_message ?? 'Not sent yet.' };
  const content = item.payload.type === 'video' ? 'recording' : 'message';
  return {
    title: `Cancel sending “${name}”?`,
    message: `The ${content} will be deleted from this phone.`,
  };
}

/** Retry, Edit and Cancel for a send that is still in the outbox. */
export function OutboxItemSheet({ item, onClose, onEditMessage }: OutboxItemSheetProps): ReactNode {
  const [confirmingId, setConfirmingId] = useState<string | null>(null);
  const retryItem = useOutboxRetry();
  const withdrawal = useOutboxWithdrawal({ onDone: closeSheet, onEditMessage });
  const { isPending } = withdrawal;
  const isConfirming = item?.local_id === confirmingId;
  const error = withdrawal.variables?.localId === item?.local_id ? withdrawal.error : null;

  function closeSheet(): void {
    setConfirmingId(null);
    withdrawal.reset();
    onClose();
  }

  function renderActions(shownItem: OutboxItem): ReactNode {
    const localId = shownItem.local_id;
    const canEdit =
      shownItem.payload.type === 'video' ? !isProfileVideo(shownItem) : onEditMessage !== undefined;
    return (
      <ListSection>
        {shownItem.state === 'failed' && (
          <ListRow
            title="Retry"
            icon={RotateCw}
            disabled={isPending}
            onPress={() => {
              retryItem(localId);
              closeSheet();
            }}
          />
        )}
        {canEdit && (
          <ListRow
            title="Edit"
            icon={Pencil}
            loading={isPending}
            onPress={() => withdrawal.mutate({ action: 'edit', localId })}
          />
        )}
        <ListRow
          title="Cancel send"
          icon={CircleX}
          destructive
          disabled={isPending}
          onPress={() => {
            withdrawal.reset();
            setConfirmingId(localId);
          }}
        />
      </ListSection>
    );
  }

  return (
    <BottomSheet
      visible={item !== null}
      onClose={() => !isPending && closeSheet()}
      {...(item && getHeading(item, isConfirming))}
    >
      {error && <InlineError message={getErrorMessage(error)} />}
      {item && !isConfirming && renderActions(item)}
      {item && isConfirming && (
        <Button
          label="Cancel send"
          loading={isPending}
          onPress={() => withdrawal.mutate({ action: 'cancel', localId: item.local_id })}
        />
      )}
      <Button
        label={isConfirming ? 'Keep it' : 'Close'}
        variant="secondary"
        disabled={isPending}
        onPress={closeSheet}
      />
    </BottomSheet>
  );
}
