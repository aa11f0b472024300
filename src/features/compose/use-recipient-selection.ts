import { useState } from 'react';
import { useController } from 'react-hook-form';

import { REFUSAL_MESSAGES } from '@domain/refusals';

import { mergeRecipientIds } from './recipient-selection';
import type { DraftForm } from './use-draft-form';

export interface RecipientSelection {
  ids: string[];
  /** Set while the latest change was refused for exceeding the limit. */
  limitMessage: string | null;
  add(memberIds: string[]): void;
  remove(memberIds: string[]): void;
}

export function useRecipientSelection(form: DraftForm): RecipientSelection {
  const {
    field: { value: ids, onChange },
  } = useController({ control: form.control, name: 'recipientIds' });
  const [isLimitExceeded, setIsLimitExceeded] = useState(false);

  function setIds(nextIds: string[] | null): void {
    setIsLimitExceeded(nextIds === null);
    if (nextIds) onChange(nextIds);
  }

  function addIds(memberIds: string[]): void {
    setIds(mergeRecipientIds(form.getValues('recipientIds'), memberIds));
  }

  function removeIds(memberIds: string[]): void {
    setIds(form.getValues('recipientIds').filter((id) => !memberIds.includes(id)));
  }

  return {
    ids,
    limitMessage: isLimitExceeded ? REFUSAL_MESSAGES.tooManyRecipients : null,
    add: addIds,
    remove: removeIds,
  };
}
