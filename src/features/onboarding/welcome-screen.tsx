import { getStringAsync } from 'expo-clipboard';
import { useRouter } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '@/components/brand-mark';
import { Button } from '@/components/button';
import { FormScreen } from '@/components/form-screen';
import { InlineError } from '@/components/inline-error';
import { PageHeading } from '@/components/page-heading';
import { SignOutButton } from '@/components/sign-out-button';
import { FORM_MARGIN, SPACING } from '@/constants/layout';
import { useAuthEmail } from '@/hooks/use-auth-email';
import { useSession } from '@/hooks/use-session';

import { InviteCodeField } from './invite-code-field';
import { PromptRow } from './prompt-row';
import { useInviteCodeForm } from './use-invite-code-form';

export function WelcomeScreen(): ReactNode {
  const router = useRouter();
  const email = useAuthEmail();
  const isSignedIn = useSession().status !== 'signedOut';
  const form = useInviteCodeForm();

  const footer = (
    <>
      <Button label="Continue" loading={form.isPending} onPress={form.submitCode} />
      {isSignedIn ? (
        <>
          <PromptRow prompt="Not your account?">
            <SignOutButton variant="text" size="small" />
          </PromptRow>
          <Button
            label="Delete account"
            variant="text"
            size="small"
            onPress={() => router.push('/delete-account')}
            style={styles.deleteButton}
          />
        </>
      ) : (
        <PromptRow prompt="Already a member?">
          <Button
            label="Sign in"
            variant="text"
            size="small"
            onPress={() => router.push('/sign-in')}
          />
        </PromptRow>
      )}
    </>
  );

  return (
    <FormScreen horizontalMargin={FORM_MARGIN} footer={footer}>
      <View style={styles.topSpacer} />
      <BrandMark />
      {isSignedIn ? (
        <PageHeading
          title="One more step."
          message={`You’re signed in${email ? ` as ${email}` : ''}. Enter an invite code to join.`}
        />
      ) : (
        <PageHeading
          title={'Say it in\n45 seconds.'}
          message="Briefcast is video messaging for work. Enter your invite code to join."
        />
      )}
      <InviteCodeField
        code={form.code}
        hasError={form.errorMessage !== null && !form.canRetry}
        onChangeText={form.changeText}
        onSubmit={form.submitCode}
      />
      {form.errorMessage !== null && (
        <InlineError
          message={form.errorMessage}
          onRetry={form.canRetry ? form.submitCode : undefined}
        />
      )}
      {form.code === '' && (
        <Button
          label="Paste code"
          icon={ClipboardPaste}
          variant="text"
          size="small"
          onPress={() => void getStringAsync().then(form.changeText)}
          style={styles.pasteButton}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  topSpacer: { flexGrow: 1, minHeight: SPACING.md, maxHeight: 72 },
  deleteButton: { alignSelf: 'center' },
  pasteButton: { alignSelf: 'flex-start' },
});
