import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams, useRouter } from 'expo-router';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AuthError } from '@/components/auth-error';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { FormScreen } from '@/components/form-screen';
import { PageHeading } from '@/components/page-heading';
import { ScreenHeader } from '@/components/screen-header';
import { FORM_MARGIN, SPACING } from '@/constants/layout';

import { passwordResetSchema } from './credential-schemas';
import { EmailField } from './email-field';
import { usePasswordReset } from './use-password-reset';

export function ResetPasswordScreen(): ReactNode {
  const router = useRouter();
  const params = useLocalSearchParams<{ email?: string }>();
  const passwordReset = usePasswordReset();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordResetSchema),
    defaultValues: { email: params.email ?? '' },
  });
  const submitForm = handleSubmit(({ email }) => passwordReset.mutate(email));

  if (passwordReset.isSuccess) {
    return (
      <FormScreen header={<ScreenHeader />} horizontalMargin={0}>
        <EmptyState
          icon={MailCheck}
          title="Check your e-mail"
          message={`If ${passwordReset.variables} has an account, a link to choose a new password is on its way.`}
          action={{ label: 'Back to sign in', onPress: () => router.dismissTo('/sign-in') }}
        />
      </FormScreen>
    );
  }

  return (
    <FormScreen header={<ScreenHeader />} horizontalMargin={FORM_MARGIN}>
      <PageHeading title="Reset password" message="We’ll e-mail you a reset link." />
      <EmailField
        control={control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
      <AuthError error={passwordReset.error} onRetry={submitForm} />
      <Button
        label="Send reset link"
        loading={passwordReset.isPending}
        onPress={submitForm}
        style={styles.submit}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  submit: { marginTop: SPACING.sm },
});
