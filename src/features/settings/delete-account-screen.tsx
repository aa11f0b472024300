import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import Link from 'lucide-react-native/icons/link-2-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Video from 'lucide-react-native/icons/video-off';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { FORMER_MEMBER_NAME } from '@domain/format';
import { currentPasswordSchema } from '@domain/members';
import { Refusal } from '@domain/refusals';

import { AuthError } from '@/components/auth-error';
import { Button } from '@/components/button';
import { ConfirmationSheet } from '@/components/confirmation-sheet';
import { FormScreen } from '@/components/form-screen';
import { FormTextField } from '@/components/form-text-field';
import { InlineError } from '@/components/inline-error';
import { ListRow } from '@/components/list-row';
import { ListSection } from '@/components/list-section';
import { ScreenHeader } from '@/components/screen-header';
import { useAuthEmail } from '@/hooks/use-auth-email';
import { useSession } from '@/hooks/use-session';
import { isWrongCredentialError } from '@/utils/auth-error-message';

import { DeletionProgress } from './deletion-progress';
import { useAccountDeletion } from './use-account-deletion';

const passwordFormSchema = z.object({ password: currentPasswordSchema });

export function DeleteAccountScreen(): ReactNode {
  const router = useRouter();
  const email = useAuthEmail();
  const { status } = useSession();
  const deletion = useAccountDeletion();
  const [sheetStatus, setSheetStatus] = useState<'closed' | 'asking' | 'confirmed'>('closed');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordFormSchema),
    defaultValues: { password: '' },
  });
  const submitForm = handleSubmit(({ password }) => {
    Keyboard.dismiss();
    deletion.verifyPassword(password, () => setSheetStatus('asking'));
  });

  if (deletion.isDeleting || status === 'deleting') {
    return <DeletionProgress canSignOut={!deletion.isDeleting} />;
  }

  const { error } = deletion;
  const isLastAdmin = error instanceof Refusal && error.reason === 'lastAdmin';
  const footer = (
    <Button label="Delete account" loading={deletion.isVerifying} onPress={submitForm} />
  );

  return (
    <FormScreen header={<ScreenHeader title="Delete account" />} footer={footer}>
      <ListSection title="What happens">
        <ListRow
          icon={Video}
          tileColor="accent"
          title="Your profile and videos are deleted"
          subtitle="They leave every recipient’s Inbox too."
        />
        <ListRow
          icon={Link}
          tileColor="accent"
          title="Your links stop working"
          subtitle="Share links and open invites are removed."
        />
        <ListRow
          icon={MessageCircle}
          tileColor="textSecondary"
          title="Your messages lose your name"
          subtitle={`They stay, shown as from “${FORMER_MEMBER_NAME}”.`}
        />
      </ListSection>
      <FormTextField
        control={control}
        name="password"
        label="Password"
        password
        hint="Enter your password to confirm that it’s you."
        autoComplete="current-password"
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      {isWrongCredentialError(error) ? (
        <InlineError message="That password is incorrect." />
      ) : (
        <AuthError error={error} onRetry={submitForm} />
      )}
      {isLastAdmin && (
        <Button
          label="Choose an admin"
          variant="secondary"
          onPress={() => router.push('/organization')}
        />
      )}
      <ConfirmationSheet
        visible={sheetStatus === 'asking'}
        title="Delete your account?"
        message={`${email ? `The account for ${email}` : 'Your account'} will be deleted. This can’t be undone.`}
        confirmLabel="Delete permanently"
        onConfirm={() => setSheetStatus('confirmed')}
        onClose={() => setSheetStatus('closed')}
        onDismissed={sheetStatus === 'confirmed' ? deletion.deleteAccount : undefined}
      />
    </FormScreen>
  );
}
