import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Link from 'lucide-react-native/icons/link-2';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';

import { ATTACHMENT_TYPES, countAttachments, type AttachmentType } from '@domain/attachments';
import { MAX_ATTACHMENT_COUNTS } from '@domain/limits';
import { formatAttachmentLimitMessage } from '@domain/refusals';

import { Chip } from '@/components/chip';
import { InlineError } from '@/components/inline-error';
import { SectionHeader } from '@/components/section-header';
import { SPACING } from '@/constants/layout';
import { useAccountSession } from '@/hooks/use-account-session';
import type { DeviceTask } from '@/hooks/use-device-task';
import type { DraftFile, VideoDraft } from '@/services/drafts/draft-types';

import { AddLinkSheet } from './add-link-sheet';
import { ChipGroup } from './chip-group';
import { DraftAttachmentRows, DraftImages } from './draft-attachments';
import { TransferError } from './transfer-error';

const TYPE_CHIPS = {
  image: { label: 'Images', icon: ImageIcon },
  document: { label: 'Files', icon: FileText },
  link: { label: 'Links', icon: Link },
};

interface AttachmentSectionProps {
  draft: VideoDraft;
  addAttachments: DeviceTask<DraftFile['type']>;
  onRemoved(): void;
}

export function AttachmentSection({
  draft,
  addAttachments,
  onRemoved,
}: AttachmentSectionProps): ReactNode {
  const { drafts } = useAccountSession();
  const [isAddingLink, setIsAddingLink] = useState(false);
  const [localMessage, setLocalMessage] = useState<string | null>(null);
  const message = addAttachments.status === 'failed' ? addAttachments.message : localMessage;
  const isPicking = addAttachments.status === 'pending';

  function showMessage(text: string | null): void {
    addAttachments.clearFailure();
    setLocalMessage(text);
  }

  function addAttachment(type: AttachmentType): void {
    const isFull = countAttachments(draft.attachments, type) >= MAX_ATTACHMENT_COUNTS[type];
    showMessage(isFull ? formatAttachmentLimitMessage(type) : null);
    if (isFull) return;
    Keyboard.dismiss();
    if (type === 'link') setIsAddingLink(true);
    else addAttachments.run(type);
  }

  function removeAttachment(attachmentId: string): void {
    showMessage(null);
    drafts
      .removeAttachment(draft.id, attachmentId)
      .then(onRemoved, () => showMessage('Couldn’t remove the attachment. Try again.'));
  }

  return (
    <View style={styles.section}>
      <SectionHeader title="Attachments" style={styles.header} />
      <ChipGroup>
        {ATTACHMENT_TYPES.map((type) => {
          const { label, icon } = TYPE_CHIPS[type];
          const count = countAttachments(draft.attachments, type);
          const maxCount = MAX_ATTACHMENT_COUNTS[type];
          return (
            <Chip
              key={type}
              icon={icon}
              label={`${label} ${count}/${maxCount}`}
              aria-label={`Add ${label.toLowerCase()}, ${count} of ${maxCount} attached`}
              disabled={isPicking}
              onPress={() => addAttachment(type)}
              style={styles.chip}
            />
          );
        })}
        {isPicking && <ActivityIndicator aria-label="Adding attachments" />}
      </ChipGroup>
      {message ? <InlineError message={message} /> : null}
      <DraftImages attachments={draft.attachments} onRemove={removeAttachment} />
      <DraftAttachmentRows attachments={draft.attachments} onRemove={removeAttachment} />
      {draft.attachments.map(({ id }) => (
        <TransferError key={id} draftId={draft.id} transferId={id} />
      ))}
      <AddLinkSheet
        visible={isAddingLink}
        draftId={draft.id}
        onClose={() => setIsAddingLink(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  header: { paddingTop: 0, paddingBottom: 0 },
  // The three chips share one line on a 375 pt screen.
  chip: { paddingStart: 10, paddingEnd: 10 },
});
