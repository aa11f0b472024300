import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';

import { useSignedOutPushCleanup } from '@/features/push/use-signed-out-push-cleanup';
import { useColorTokens, useResolvedColorScheme } from '@/hooks/use-color-tokens';
import { useSession } from '@/hooks/use-session';

import { MemberBackgroundWork } from './member-background-work';

// Swiping back is off because these screens ask before they close.
const FULL_SCREEN_TASK = { animation: 'slide_from_bottom', gestureEnabled: false } as const;
// iOS 26 goes back on a swipe anywhere, which competes with dragging the player's timeline.
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false } as const;

/** When the session status closes the current screen, the first screen that it allows opens. */
export function RootNavigator(): ReactNode {
  const session = useSession();
  const { status } = session;
  const { background } = useColorTokens();
  const baseTheme = useResolvedColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  useSignedOutPushCleanup();

  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
      {/* Mounted first, because the outbox hands its held events to the first subscriber. */}
      {status === 'active' && <MemberBackgroundWork />}
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={status === 'active'}>
          <Stack.Screen name="(member)/(tabs)" />
          <Stack.Screen name="(member)/search" />
          <Stack.Screen name="(member)/compose/[draftId]" options={FULL_SCREEN_TASK} />
          <Stack.Screen name="(member)/videos/[videoId]" options={EDGE_SWIPE_ONLY} />
          <Stack.Screen name="(member)/conversations/[memberId]" />
          <Stack.Screen name="(member)/members/index" />
          <Stack.Screen name="(member)/members/[memberId]" />
          <Stack.Screen name="(member)/edit-profile" />
          <Stack.Screen name="(member)/invites" />
          <Stack.Screen name="(member)/settings" />
          <Stack.Screen name="(member)/blocked" />
          <Stack.Protected guard={status === 'active' && session.member.role === 'admin'}>
            <Stack.Screen name="(member)/organization/index" />
            <Stack.Screen name="(member)/organization/invites" />
          </Stack.Protected>
        </Stack.Protected>

        <Stack.Protected guard={status === 'profileSetup'}>
          <Stack.Screen name="profile-setup" />
        </Stack.Protected>
        <Stack.Protected guard={status === 'deactivated'}>
          <Stack.Screen name="deactivated" />
        </Stack.Protected>
        <Stack.Protected guard={status === 'active' || status === 'profileSetup'}>
          <Stack.Screen name="record" options={FULL_SCREEN_TASK} />
        </Stack.Protected>

        <Stack.Protected guard={!('member' in session)}>
          <Stack.Screen name="(onboarding)/welcome" />
          <Stack.Screen name="(onboarding)/sign-up" />
          <Stack.Screen name="(onboarding)/sign-in" />
          <Stack.Screen name="(onboarding)/reset-password" />
        </Stack.Protected>
        <Stack.Protected guard={'member' in session || status === 'noMember'}>
          <Stack.Screen name="delete-account" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
