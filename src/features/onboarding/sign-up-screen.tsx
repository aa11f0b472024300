import { zodResolver } from '@hookform/resolvers/zod';
import { Redirect, useLocalSearchParams, useRouter } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '@domain/format';
import { formatInviteCode, inviteCodeSchema } from '@domain/invites';
import { MIN_PASSWORD_LENGTH } from '@domain/limits';
import { Refusal } from '@domain/refusals';

import { AppText } from '@/components/app-text';
import { AuthError } from '@/components/auth-error';
import { Button } from '@/components/button';
import { FormScreen } from '@/components/form-screen';
import { FormTextField } from '@/components/form-text-field';
import { PageHeading } from '@/components/page-heading';
import { ScreenHeader } from '@/components/screen-header';
import { FORM_MARGIN, SPACING } from '@/constants/layout';
import { useColorTokens } from '@/hooks/use-color-tokens';
import { useSession } from '@/hooks/use-session';

import { signUpSchema } from './credential-schemas';
import { EmailField } from './email-field';
import { LegalNotice } from './legal-notice';
import { useSignUp } from './use-sign-up';

export function SignUpScreen(): ReactNode {
  const params = useLocalSearchParams<{ code?: string; organizationName?: string }>();
  const code = inviteCodeSchema.safeParse(params.code).data;
  if (!code) return <Redirect href="/welcome" />;
  return <SignUpForm code={code} organizationName={params.organizationName} />;
}

interface SignUpFormProps {
  code: string;
  organizationName?: string;
}

function SignUpForm({ code, organizationName }: SignUpFormProps): ReactNode {
  const colors = useColorTokens();
  const router = useRouter();
  const hasAuthUser = useSession().status !== 'signedOut';
  const signUp = useSignUp(code);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { email: '', password: '' },
  });

  // After success the button stays busy until the member arrives and Profile setup opens.
  const isBusy = signUp.isPending || signUp.isSuccess;
  const submitForm = handleSubmit((credentials) => {
    if (!isBusy) signUp.mutate(credentials);
  });
  const isInviteLost = signUp.error instanceof Refusal && signUp.error.reason === 'inviteNotValid';

  return (
    <FormScreen header={<ScreenHeader />} horizontalMargin={FORM_MARGIN}>
      <PageHeading title="Create your account">
        {!isInviteLost && (
          <View style={styles.invite}>
            <CircleCheck size={16} color={colors.success} />
            <AppText variant="subhead" color="textSecondary" style={styles.inviteText}>
              {joinDetails(`Invite ${formatInviteCode(code)} accepted`, organizationName)}
            </AppText>
          </View>
        )}
      </PageHeading>
      <EmailField
        control={control}
        name="email"
        locked={hasAuthUser && !isBusy}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label="Password"
        password
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        locked={hasAuthUser && !isBusy}
        autoComplete="new-password"
        passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <AuthError error={signUp.error} onRetry={submitForm} />
      {isInviteLost ? (
        <Button label="Enter another code" onPress={() => router.dismissTo('/welcome')} />
      ) : (
        <Button
          label="Create account"
          loading={isBusy}
          onPress={submitForm}
          style={styles.submit}
        />
      )}
      <LegalNotice />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  invite: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  inviteText: { flex: 1 },
  submit: { marginTop: SPACING.sm },
});
