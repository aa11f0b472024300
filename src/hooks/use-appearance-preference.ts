import { createContext, use } from 'react';

export const APPEARANCE_PREFERENCES = ['system', 'light', 'dark'] as const;
export type AppearancePreference = (typeof APPEARANCE_PREFERENCES)[number];

interface AppearanceSetting {
  preference: AppearancePreference;
  /** Applies `preference` at once, and resolves when it is stored. */
  savePreference(preference: AppearancePreference): Promise<void>;
}

export const AppearanceSettingContext = createContext<AppearanceSetting | null>(null);

export function useAppearancePreference(): AppearanceSetting {
  const setting = use(AppearanceSettingContext);
  if (!setting) throw new Error('useAppearancePreference requires an AppearanceProvider ancestor');
  return setting;
}
