import { useState, type ReactNode } from 'react';

import { MAX_TEXT_LENGTHS } from '@domain/limits';
import {
  REPORT_REASONS,
  reportDetailsSchema,
  type ReportReason,
  type ReportSubject,
} from '@domain/reports';

import { useCallable } from '@/hooks/use-callable';
import { useServices } from '@/hooks/use-services';
import { useSnackbar } from '@/hooks/use-snackbar';
import { getErrorMessage } from '@/utils/error-message';

import { BottomSheet } from './bottom-sheet';
import { Button } from './button';
import { InlineError } from './inline-error';
import { ListRow } from './list-row';
import { ListSection } from './list-section';
import { TextField } from './text-field';

const REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam',
  harassment: 'Harassment or bullying',
  inappropriate: 'Inappropriate content',
  impersonation: 'Pretending to be someone else',
  other: 'Something else',
};

interface ReportDraft {
  reportId: string;
  reason: ReportReason;
  details: string;
}

interface ReportSheetProps {
  /** Null closes the sheet. */
  subject: ReportSubject | null;
  onClose(): void;
}

export function ReportSheet({ subject, onClose }: ReportSheetProps): ReactNode {
  const { createUuid } = useServices();
  const { showSnackbar } = useSnackbar();
  // Kept by subject, so that closing the sheet by accident loses no text.
  const [drafts, setDrafts] = useState<Record<string, ReportDraft | undefined>>({});
  const subjectKey = JSON.stringify(subject);
  const draft = drafts[subjectKey];
  const detailsError = reportDetailsSchema.safeParse(draft?.details ?? '').error?.issues[0];

  function setDraft(nextDraft: ReportDraft | undefined): void {
    setDrafts({ ...drafts, [subjectKey]: nextDraft });
  }

  const { mutate, isPending, error, reset } = useCallable('createReport', {
    onSuccess: () => {
      setDraft(undefined);
      onClose();
      showSnackbar('Report sent');
    },
  });

  function closeUnlessPending(): void {
    if (!isPending) {
      reset();
      onClose();
    }
  }

  return (
    <BottomSheet
      visible={subject !== null}
      onClose={closeUnlessPending}
      title={`Report this ${subject?.type}`}
      message="Only Briefcast’s moderators will see it."
    >
      <ListSection>
        {REPORT_REASONS.map((reason) => (
          <ListRow
            key={reason}
            role="radio"
            title={REASON_LABELS[reason]}
            checked={draft?.reason === reason}
            onPress={() => setDraft({ reportId: createUuid(), details: '', ...draft, reason })}
          />
        ))}
      </ListSection>
      {draft && (
        <TextField
          label="Details (optional)"
          multiline
          value={draft.details}
          onChangeText={(details) => setDraft({ ...draft, details })}
          characterLimit={MAX_TEXT_LENGTHS.reportDetails}
          error={detailsError?.message}
        />
      )}
      {error && <InlineError message={getErrorMessage(error)} />}
      <Button
        label="Send report"
        disabled={!draft || detailsError !== undefined}
        loading={isPending}
        onPress={() => subject && draft && mutate({ ...draft, subject })}
      />
      <Button
        label="Cancel"
        variant="secondary"
        disabled={isPending}
        onPress={closeUnlessPending}
      />
    </BottomSheet>
  );
}
