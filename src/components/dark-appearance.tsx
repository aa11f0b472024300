import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';

import { ColorSchemeContext } from '@/hooks/use-color-tokens';

/** Light status bar content for as long as the enclosing screen has focus. */
export function LightStatusBar(): ReactNode {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}

/** Gives a screen the dark tokens and a light status bar, whatever the member's preference. */
export function DarkAppearance({ children }: PropsWithChildren): ReactNode {
  return (
    <ColorSchemeContext value="dark">
      <LightStatusBar />
      {children}
    </ColorSchemeContext>
  );
}
