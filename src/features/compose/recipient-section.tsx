import Plus from 'lucide-react-native/icons/plus';
import ReplyAll from 'lucide-react-native/icons/reply-all';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ActionSheet } from '@/components/action-sheet';
import { AppText } from '@/components/app-text';
import { Chip } from '@/components/chip';
import { IconButton } from '@/components/icon-button';
import { InlineError } from '@/components/inline-error';
import { MemberAvatar } from '@/components/member-avatar';
import { SectionHeader } from '@/components/section-header';
import { SPACING } from '@/constants/layout';
import { useDelivery } from '@/hooks/use-delivery';
import { useMember } from '@/hooks/use-member';
import type { VideoDraft } from '@/services/drafts/draft-types';
import { getMemberDetails, getMemberName } from '@/utils/member-text';

import { ChipGroup } from './chip-group';
import { RecipientPicker } from './recipient-picker';
import { getReplyAllIds } from './recipient-selection';
import type { DraftForm } from './use-draft-form';
import { useRecipientSelection } from './use-recipient-selection';

/** Each chip holds a listener, so a long list is summarized. */
const MAX_CHIP_COUNT = 6;
const AVATAR_SIZE = 28;

interface RecipientSectionProps {
  draft: VideoDraft;
  form: DraftForm;
}

export function RecipientSection({ draft, form }: RecipientSectionProps): ReactNode {
  return (
    <View>
      <SectionHeader title="To" style={styles.header} />
      {draft.destination.type === 'conversation' ? (
        <FixedRecipient memberId={draft.destination.memberId} />
      ) : (
        <RecipientChips draft={draft} form={form} />
      )}
    </View>
  );
}

function FixedRecipient({ memberId }: { memberId: string }): ReactNode {
  const member = useMember(memberId);
  return (
    <View style={styles.fixedRecipient}>
      <MemberAvatar member={member} size={AVATAR_SIZE} />
      <AppText weight="medium" numberOfLines={2} style={styles.name}>
        {getMemberName(member)}
      </AppText>
    </View>
  );
}

function RecipientChips({ draft, form }: RecipientSectionProps): ReactNode {
  const selection = useRecipientSelection(form);
  const [isPicking, setIsPicking] = useState(false);
  const original = useDelivery(draft.replyTo);
  const replyAllIds = original ? getReplyAllIds(original) : [];
  const canReplyToAll =
    replyAllIds.length > 1 && replyAllIds.some((id) => !selection.ids.includes(id));
  const hiddenCount = selection.ids.length - MAX_CHIP_COUNT;

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  return (
    <>
      <ChipGroup>
        {selection.ids.slice(0, MAX_CHIP_COUNT).map((memberId) => (
          <RecipientChip
            key={memberId}
            memberId={memberId}
            onRemove={() => selection.remove([memberId])}
          />
        ))}
        {hiddenCount > 0 && <Chip label={`${hiddenCount} more`} onPress={openPicker} />}
        {selection.ids.length === 0 ? (
          <Chip label="Add recipients" icon={Plus} onPress={openPicker} />
        ) : (
          <IconButton
            icon={Plus}
            label="Add recipients"
            size={36}
            iconSize={18}
            color="accent"
            onPress={openPicker}
          />
        )}
        {canReplyToAll && (
          <Chip label="Reply to all" icon={ReplyAll} onPress={() => selection.add(replyAllIds)} />
        )}
      </ChipGroup>
      {selection.limitMessage && !isPicking ? (
        <InlineError message={selection.limitMessage} style={styles.error} />
      ) : null}
      <RecipientPicker
        visible={isPicking}
        selection={selection}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}

function RecipientChip({ memberId, onRemove }: { memberId: string; onRemove(): void }): ReactNode {
  const member = useMember(memberId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const name = getMemberName(member);
  return (
    <>
      <Chip
        label={name}
        aria-label={`Recipient ${name}`}
        leading={<MemberAvatar member={member} size={AVATAR_SIZE} />}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        visible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={name}
        message={getMemberDetails(member)}
        actions={[{ label: 'Remove recipient', icon: X, destructive: true, onPress: onRemove }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 0 },
  fixedRecipient: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flexShrink: 1 },
  error: { marginTop: SPACING.sm },
});
