import { Redirect, useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type FlatList } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { memberIdSchema } from '@domain/ids';

import { OfflineBanner } from '@/components/offline-banner';
import { Screen } from '@/components/screen';
import { SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { useAccountSession } from '@/hooks/use-account-session';
import { useMember } from '@/hooks/use-member';

import { ConversationFooter, type ConversationFooterHandle } from './conversation-footer';
import { ConversationHeader } from './conversation-header';
import { MessageList } from './message-list';
import { MessageSheets, type MessageSelection } from './message-sheets';
import type { TimelineEntry } from './timeline';

export function ConversationScreen(): ReactNode {
  const { memberId } = useAccountSession();
  const otherMemberId = memberIdSchema.safeParse(useLocalSearchParams().memberId).data;
  if (otherMemberId === undefined || otherMemberId === memberId) {
    return <Redirect href="/messages" />;
  }
  return <Conversation key={otherMemberId} otherMemberId={otherMemberId} />;
}

/** The list and the footer hold their own state, so that typing renders no message. */
function Conversation({ otherMemberId }: { otherMemberId: string }): ReactNode {
  const insets = useSafeAreaInsets();
  const otherMember = useMember(otherMemberId);
  const listRef = useRef<FlatList<TimelineEntry>>(null);
  const footerRef = useRef<ConversationFooterHandle>(null);
  const [selection, setSelection] = useState<MessageSelection | null>(null);

  return (
    <Screen>
      <ConversationHeader member={otherMember} />
      <OfflineBanner detail="Messages send when you’re back" style={styles.banner} />
      {/* The open keyboard covers the footer's padding for the home indicator. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.body}
      >
        <MessageList ref={listRef} otherMemberId={otherMemberId} onSelect={setSelection} />
        <ConversationFooter
          ref={footerRef}
          otherMemberId={otherMemberId}
          onSend={() => listRef.current?.scrollToOffset({ offset: 0 })}
        />
      </KeyboardAvoidingView>
      <MessageSheets
        selection={selection}
        senderId={otherMember ? otherMemberId : null}
        onChangeSelection={setSelection}
        onEditMessage={(message) => footerRef.current?.restoreMessage(message)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_MARGIN, marginTop: SPACING.sm },
  body: { flex: 1 },
});
