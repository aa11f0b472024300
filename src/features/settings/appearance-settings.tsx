import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/list-row';
import { ListSection } from '@/components/list-section';
import {
  APPEARANCE_PREFERENCES,
  useAppearancePreference,
  type AppearancePreference,
} from '@/hooks/use-appearance-preference';
import { useSnackbar } from '@/hooks/use-snackbar';

const OPTIONS = {
  system: { title: 'Automatic', icon: SunMoon },
  light: { title: 'Light', icon: Sun },
  dark: { title: 'Dark', icon: Moon },
};

export function AppearanceSettings(): ReactNode {
  const { preference, savePreference } = useAppearancePreference();
  const { showSnackbar } = useSnackbar();

  function selectOption(option: AppearancePreference): void {
    savePreference(option).catch(() =>
      showSnackbar('Couldn’t save this choice on your phone.', { tone: 'error' }),
    );
  }

  return (
    <ListSection title="Appearance">
      {APPEARANCE_PREFERENCES.map((option) => (
        <ListRow
          {...OPTIONS[option]}
          key={option}
          tileColor="indigo"
          role="radio"
          checked={option === preference}
          onPress={() => selectOption(option)}
        />
      ))}
    </ListSection>
  );
}
