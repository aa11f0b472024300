import type { BottomTabBarProps } from 'expo-router/js-tabs';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColorTokens } from '@/hooks/use-color-tokens';
import { useUnreadDeliveries } from '@/hooks/use-unread-deliveries';
import { useUnreadMessageCount } from '@/hooks/use-unread-message-count';

import { TabButton } from './tab-button';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const colors = useColorTokens();
  const unreadVideoCount = useUnreadDeliveries().length;
  const unreadMessageCount = useUnreadMessageCount();
  const tabs = [
    { routeName: 'index', label: 'Inbox', icon: Inbox, unreadCount: unreadVideoCount },
    {
      routeName: 'messages',
      label: 'Messages',
      icon: MessageCircle,
      unreadCount: unreadMessageCount,
    },
    { routeName: 'profile', label: 'My profile', icon: CircleUserRound, unreadCount: 0 },
  ];

  function openTab(routeName: string): void {
    // A list scrolls to its top on this event if its tab is already open.
    const target = state.routes.find((route) => route.name === routeName)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.background,
          borderColor: colors.separator,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {tabs.map(({ routeName, ...tab }) => (
        <TabButton
          key={routeName}
          {...tab}
          isSelected={state.routes[state.index]?.name === routeName}
          onPress={() => openTab(routeName)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
});
