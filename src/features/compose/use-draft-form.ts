import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { videoAudienceSchema, videoContentSchema } from '@domain/videos';

import { useAccountSession } from '@/hooks/use-account-session';
import type { VideoDraft } from '@/services/drafts/draft-types';

const draftFormSchema = z.intersection(
  videoContentSchema.pick({ title: true, body: true }),
  videoAudienceSchema,
);

export type DraftFormValues = z.infer<typeof draftFormSchema>;
export type DraftForm = UseFormReturn<DraftFormValues>;

/** The editable fields of `draft`. Every change is stored at once, valid or not. */
export function useDraftForm(draft: VideoDraft): { form: DraftForm; hasSaveFailed: boolean } {
  const { drafts } = useAccountSession();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const { id: draftId, title, body, hasShareLink, destination } = draft;
  const recipientIds =
    destination.type === 'conversation' ? [destination.memberId] : draft.recipientIds;

  const form = useForm({
    resolver: zodResolver(draftFormSchema),
    defaultValues: { title, body, recipientIds, hasShareLink },
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          drafts.update(draftId, values).then(
            () => setHasSaveFailed(false),
            () => setHasSaveFailed(true),
          );
        },
      }),
    [form, drafts, draftId],
  );

  return { form, hasSaveFailed };
}
