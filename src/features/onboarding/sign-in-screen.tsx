import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { useEffect, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AuthError } from '@/components/auth-error';
import { Button } from '@/components/button';
import { FormScreen } from '@/components/form-screen';
import { FormTextField } from '@/components/form-text-field';
import { PageHeading } from '@/components/page-heading';
import { ScreenHeader } from '@/components/screen-header';
import { FORM_MARGIN, SPACING } from '@/constants/layout';
import { useRetryingMutation } from '@/hooks/use-retrying-mutation';
import { useServices } from '@/hooks/use-services';
import { useSession } from '@/hooks/use-session';

import { signInSchema, type Credentials } from './credential-schemas';
import { EmailField } from './email-field';

export function SignInScreen(): ReactNode {
  const router = useRouter();
  const { auth } = useServices().backend;
  const { status } = useSession();
  const signIn = useRetryingMutation(({ email, password }: Credentials) =>
    signInWithEmailAndPassword(auth, email, password),
  );
  const { control, handleSubmit, setFocus, getValues } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });

  useEffect(() => {
    if (status === 'noMember') router.dismissTo('/welcome');
  }, [status, router]);

  // After success the button stays busy until the member arrives and the next screen opens.
  const isBusy = signIn.isPending || signIn.isSuccess;
  const submitForm = handleSubmit((credentials) => {
    if (!isBusy) signIn.mutate(credentials);
  });

  return (
    <FormScreen header={<ScreenHeader />} horizontalMargin={FORM_MARGIN}>
      <PageHeading title="Welcome back" message="Sign in to your Briefcast account." />
      <EmailField
        control={control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label="Password"
        password
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <AuthError error={signIn.error} onRetry={submitForm} />
      <Button label="Sign in" loading={isBusy} onPress={submitForm} style={styles.submit} />
      <Button
        label="Forgot your password?"
        variant="text"
        size="small"
        onPress={() =>
          router.push({ pathname: '/reset-password', params: { email: getValues('email') } })
        }
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  submit: { marginTop: SPACING.sm },
});
