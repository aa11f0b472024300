import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { CloseDraftSheet } from '@/components/close-draft-sheet';
import { FormScreen } from '@/components/form-screen';
import { InlineError } from '@/components/inline-error';
import { InterruptedRecordingBanner } from '@/components/interrupted-recording-banner';
import { OfflineBanner } from '@/components/offline-banner';
import { ScreenHeader } from '@/components/screen-header';
import { SPACING } from '@/constants/layout';
import { useDraftUpload } from '@/hooks/use-draft-upload';
import type { VideoDraft } from '@/services/drafts/draft-types';

import { AttachmentSection } from './attachment-section';
import { ClipSection } from './clip-section';
import { RecipientSection } from './recipient-section';
import { ShareLinkSwitch } from './share-link-switch';
import { useAddAttachments } from './use-add-attachments';
import { useDraftActions } from './use-draft-actions';
import { useDraftForm } from './use-draft-form';
import { useTrimClip } from './use-trim-clip';

interface DraftEditorProps {
  draft: VideoDraft;
  wasInterrupted: boolean;
}

export function DraftEditor({ draft, wasInterrupted }: DraftEditorProps): ReactNode {
  const { form, hasSaveFailed } = useDraftForm(draft);
  const { errors } = useFormState({ control: form.control });
  const actions = useDraftActions(draft, form);
  const trimClip = useTrimClip(draft);
  const addAttachments = useAddAttachments(draft);
  const [isClosing, setIsClosing] = useState(false);
  const [interruptedClipPath] = useState(wasInterrupted ? draft.clip.path : null);
  useDraftUpload(draft.id);

  // A send during either task would go out with the untrimmed clip or without the picked files.
  const isChanging = trimClip.status === 'pending' || addAttachments.status === 'pending';
  const footerMessage =
    errors.recipientIds?.message ??
    (actions.status === 'failed' ? actions.message : null) ??
    (hasSaveFailed ? 'Couldn’t save your latest changes.' : null);

  return (
    <FormScreen
      contentStyle={styles.content}
      header={
        <ScreenHeader
          title={draft.replyTo ? 'Reply' : 'New video'}
          navigation="close"
          onNavigate={() => setIsClosing(true)}
          actions={<Button label="Save draft" variant="text" onPress={() => actions.run('save')} />}
        />
      }
      footer={
        <>
          {footerMessage ? <InlineError message={footerMessage} /> : null}
          <Button
            label="Send"
            icon={Send}
            loading={actions.status === 'pending' && actions.input === 'send'}
            disabled={isChanging}
            onPress={() => actions.run('send')}
          />
        </>
      }
    >
      <OfflineBanner detail="Sends when you’re back online" />
      {draft.clip.path === interruptedClipPath && <InterruptedRecordingBanner />}
      <ClipSection draft={draft} form={form} trimClip={trimClip} />
      <RecipientSection draft={draft} form={form} />
      <AttachmentSection
        draft={draft}
        addAttachments={addAttachments}
        onRemoved={actions.clearFailure}
      />
      {draft.destination.type === 'inbox' && <ShareLinkSwitch form={form} />}
      <CloseDraftSheet
        visible={isClosing}
        draft={draft}
        onClose={() => setIsClosing(false)}
        onSave={() => actions.run('save')}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.sm },
});
