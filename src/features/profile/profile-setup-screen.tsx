import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FormScreen } from '@/components/form-screen';
import { PageHeading } from '@/components/page-heading';
import { SignOutButton } from '@/components/sign-out-button';
import { FORM_MARGIN, SPACING } from '@/constants/layout';

import { ProfileFields, SaveProfileButton } from './profile-fields';
import { useProfileForm } from './use-profile-form';

export function ProfileSetupScreen(): ReactNode {
  const form = useProfileForm();
  return (
    <FormScreen horizontalMargin={FORM_MARGIN} footer={<SaveProfileButton form={form} />}>
      <View style={styles.signOut}>
        <SignOutButton variant="text" size="small" />
      </View>
      <PageHeading title="Introduce yourself" message="This is what other members see." />
      <ProfileFields form={form} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  signOut: { alignItems: 'flex-end', marginBottom: -SPACING.md },
});
