import Copy from 'lucide-react-native/icons/copy';
import { useImperativeHandle, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { ListRow } from '@/components/list-row';
import { ListSection } from '@/components/list-section';
import { ScreenFooter } from '@/components/screen';
import { SPACING } from '@/constants/layout';
import { useMember } from '@/hooks/use-member';
import { useMemberBlock } from '@/hooks/use-member-block';
import type { MessageInput } from '@/services/outbox/outbox-types';
import { getMemberName } from '@/utils/member-text';

import { MessageComposer } from './message-composer';
import { useComposer } from './use-composer';
import { useCopyMessage } from './use-copy-message';

export interface ConversationFooterHandle {
  /** Returns a cancelled message to the composer. */
  restoreMessage(message: MessageInput): void;
}

interface ConversationFooterProps {
  ref: Ref<ConversationFooterHandle>;
  otherMemberId: string;
  onSend(): void;
}

/** The composer, or the reason why the conversation is read-only. */
export function ConversationFooter({
  ref,
  otherMemberId,
  onSend,
}: ConversationFooterProps): ReactNode {
  const otherMember = useMember(otherMemberId);
  const { isBlocked, isPending, setBlocked } = useMemberBlock(otherMemberId);
  const composer = useComposer(otherMemberId);
  const copyMessage = useCopyMessage();
  useImperativeHandle(ref, () => ({ restoreMessage: composer.restore }));

  if (otherMember === null) {
    return (
      <ScreenFooter>
        {composer.text.trim() !== '' && (
          <ListSection>
            <ListRow
              title={composer.text}
              subtitle="Not sent. Tap to copy."
              icon={Copy}
              numberOfLines={3}
              onPress={() => void copyMessage(composer.text)}
            />
          </ListSection>
        )}
        <AppText variant="subhead" color="textSecondary" centered style={styles.notice}>
          You can’t reply to a member who has left.
        </AppText>
      </ScreenFooter>
    );
  }
  if (isBlocked) {
    return (
      <ScreenFooter>
        <AppText variant="subhead" color="textSecondary" centered style={styles.notice}>
          {`You blocked ${getMemberName(otherMember)}.`}
        </AppText>
        <Button
          label="Unblock"
          variant="secondary"
          loading={isPending}
          onPress={() => setBlocked(false)}
        />
      </ScreenFooter>
    );
  }
  return <MessageComposer composer={composer} recipientId={otherMemberId} onSend={onSend} />;
}

const styles = StyleSheet.create({
  notice: { paddingVertical: SPACING.sm },
});
