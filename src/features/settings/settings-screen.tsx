import { useRouter } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { FormScreen } from '@/components/form-screen';
import { ListRow } from '@/components/list-row';
import { ListSection } from '@/components/list-section';
import { ScreenHeader } from '@/components/screen-header';
import { SPACING } from '@/constants/layout';
import { useOpenUrl } from '@/hooks/use-open-url';
import { useServices } from '@/hooks/use-services';

import { AppearanceSettings } from './appearance-settings';
import { NotificationSettings } from './notification-settings';
import { SignOutSection } from './sign-out-section';

export function SettingsScreen(): ReactNode {
  const router = useRouter();
  const { version, termsUrl, privacyUrl } = useServices().config;
  const openUrl = useOpenUrl();

  return (
    <FormScreen header={<ScreenHeader title="Settings" />} contentStyle={styles.content}>
      <NotificationSettings />
      <AppearanceSettings />
      <ListSection title="Privacy and terms">
        <ListRow
          title="Blocked members"
          icon={Ban}
          tileColor="textSecondary"
          chevron
          onPress={() => router.push('/blocked')}
        />
        <ListRow
          title="Privacy policy"
          role="link"
          icon={ShieldCheck}
          tileColor="textSecondary"
          chevron
          onPress={() => openUrl(privacyUrl)}
        />
        <ListRow
          title="Terms of use"
          role="link"
          icon={FileText}
          tileColor="textSecondary"
          chevron
          onPress={() => openUrl(termsUrl)}
        />
      </ListSection>
      <SignOutSection />
      <AppText variant="footnote" color="textSecondary" centered>
        {`Briefcast ${version}`}
      </AppText>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
});
