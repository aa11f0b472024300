import { doc, updateDoc } from 'firebase/firestore';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import type { Account } from '@domain/documents';

import { ListRow } from '@/components/list-row';
import { ListSection } from '@/components/list-section';
import { SwitchRow } from '@/components/switch-row';
import { useAccount } from '@/hooks/use-account';
import { useCurrentMember } from '@/hooks/use-current-member';
import { useIsOnline } from '@/hooks/use-network-state';
import { useRetryingMutation } from '@/hooks/use-retrying-mutation';
import { useServices } from '@/hooks/use-services';
import { useSnackbar } from '@/hooks/use-snackbar';
import { getErrorMessage } from '@/utils/error-message';

import { usePushPermission } from './use-push-permission';

type NotificationChanges = Partial<Pick<Account, 'notify_videos' | 'notify_messages'>>;

export function NotificationSettings(): ReactNode {
  const { accounts } = useServices().backend.collections;
  const memberId = useCurrentMember().id;
  const account = useAccount();
  const isOnline = useIsOnline();
  const { showSnackbar } = useSnackbar();
  const { permission, isRequesting, requestPermission } = usePushPermission();
  const { mutate: saveChanges } = useRetryingMutation(
    (changes: NotificationChanges) => updateDoc(doc(accounts, memberId), changes),
    { onError: (error) => showSnackbar(getErrorMessage(error), { tone: 'error' }) },
  );
  const isDisabled = !account || !isOnline;

  return (
    <ListSection
      title="Notifications"
      footer={isOnline ? undefined : 'Connect to the internet to change these.'}
    >
      {permission === 'denied' && (
        <ListRow
          title="Open Settings"
          subtitle="Notifications are off on this phone."
          icon={BellOff}
          tileColor="warning"
          chevron
          onPress={() => void Linking.openSettings()}
        />
      )}
      {permission === 'undetermined' && (
        <ListRow
          title="Turn on notifications"
          subtitle="Know when a video or message arrives."
          icon={Bell}
          tileColor="warning"
          chevron={!isRequesting}
          loading={isRequesting}
          disabled={!isOnline}
          onPress={requestPermission}
        />
      )}
      <SwitchRow
        title="New videos"
        icon={Video}
        tileColor="accent"
        value={account?.notify_videos ?? false}
        disabled={isDisabled}
        onValueChange={(isEnabled) => saveChanges({ notify_videos: isEnabled })}
      />
      <SwitchRow
        title="New messages"
        icon={MessageCircle}
        tileColor="blue"
        value={account?.notify_messages ?? false}
        disabled={isDisabled}
        onValueChange={(isEnabled) => saveChanges({ notify_messages: isEnabled })}
      />
    </ListSection>
  );
}
