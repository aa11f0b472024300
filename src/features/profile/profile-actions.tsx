import { useRouter } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Video from 'lucide-react-native/icons/video';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Member } from '@domain/documents';

import { Banner } from '@/components/banner';
import { BlockMemberSheet } from '@/components/block-member-sheet';
import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { BUTTON_HEIGHT, SPACING } from '@/constants/layout';
import { useMemberBlock } from '@/hooks/use-member-block';

export function OwnProfileActions(): ReactNode {
  const router = useRouter();
  return (
    <Button
      label="Edit profile"
      icon={Pencil}
      variant="secondary"
      onPress={() => router.push('/edit-profile')}
    />
  );
}

export function OtherProfileActions({ member }: { member: Member }): ReactNode {
  const { isBlocked } = useMemberBlock(member.id);
  const [isUnblocking, setIsUnblocking] = useState(false);

  return (
    <>
      {isBlocked ? (
        <Banner
          icon={Ban}
          tone="info"
          title="You blocked this member"
          action={{ label: 'Unblock', onPress: () => setIsUnblocking(true) }}
        />
      ) : (
        <ContactActions member={member} />
      )}
      <BlockMemberSheet
        member={member}
        isVisible={isUnblocking}
        onClose={() => setIsUnblocking(false)}
      />
    </>
  );
}

function ContactActions({ member }: { member: Member }): ReactNode {
  const router = useRouter();
  if (member.status !== 'active') {
    return <Banner icon={Ban} tone="info" title="This member isn’t active" />;
  }
  return (
    <View style={styles.contactActions}>
      <Button
        label="Message"
        icon={MessageCircle}
        onPress={() => router.navigate(`/conversations/${member.id}`)}
        style={styles.messageButton}
      />
      <IconButton
        icon={Video}
        label="Send a video"
        shape="square"
        size={BUTTON_HEIGHT}
        onPress={() => router.push({ pathname: '/record', params: { to: member.id } })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  contactActions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  messageButton: { flex: 1 },
});
