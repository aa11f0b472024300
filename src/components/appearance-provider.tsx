import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Appearance, useColorScheme } from 'react-native';

import { COLOR_TOKENS } from '@/constants/colors';
import {
  APPEARANCE_PREFERENCES,
  AppearanceSettingContext,
  type AppearancePreference,
} from '@/hooks/use-appearance-preference';
import { ColorSchemeContext } from '@/hooks/use-color-tokens';
import { useServices } from '@/hooks/use-services';

const STORAGE_KEY = 'appearance';

function parsePreference(storedValue: string | null): AppearancePreference {
  return APPEARANCE_PREFERENCES.find((preference) => preference === storedValue) ?? 'system';
}

/** Renders nothing until the stored preference is read, so the wrong scheme never flashes. */
export function AppearanceProvider({ children }: PropsWithChildren): ReactNode {
  const { storage } = useServices();
  const [preference, setPreference] = useState<AppearancePreference | null>(null);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === null || preference === 'system' ? systemScheme : preference;

  useEffect(() => {
    storage.getItem(STORAGE_KEY).then(
      (storedValue) => setPreference(parsePreference(storedValue)),
      () => setPreference('system'),
    );
  }, [storage]);

  useEffect(() => {
    if (preference === null) return;
    // Makes the keyboard, pickers and share sheet follow. react-native-web lacks this function.
    Appearance.setColorScheme?.(preference === 'system' ? 'unspecified' : preference);
  }, [preference]);

  useEffect(() => {
    void setBackgroundColorAsync(COLOR_TOKENS[scheme].background);
  }, [scheme]);

  async function savePreference(nextPreference: AppearancePreference): Promise<void> {
    setPreference(nextPreference);
    await storage.setItem(STORAGE_KEY, nextPreference);
  }

  if (preference === null) return null;
  return (
    <AppearanceSettingContext value={{ preference, savePreference }}>
      <ColorSchemeContext value={scheme}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </ColorSchemeContext>
    </AppearanceSettingContext>
  );
}
