import { useRouter } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { ConfirmationSheet } from '@/components/confirmation-sheet';
import { FormScreen } from '@/components/form-screen';
import { ScreenHeader } from '@/components/screen-header';
import { useGoBack } from '@/hooks/use-go-back';
import { useSnackbar } from '@/hooks/use-snackbar';

import { ProfileFields, SaveProfileButton } from './profile-fields';
import { useProfileForm } from './use-profile-form';

export function EditProfileScreen(): ReactNode {
  const form = useProfileForm();
  const router = useRouter();
  const goBack = useGoBack();
  const { showSnackbar } = useSnackbar();
  const [discardStatus, setDiscardStatus] = useState<'idle' | 'asking' | 'confirmed'>('idle');
  const isSaved = form.saveStatus === 'success';

  usePreventRemove(form.isDirty && !isSaved && discardStatus !== 'confirmed', () =>
    setDiscardStatus('asking'),
  );

  // Leaving waits for the render that lifts the guard above.
  const leaveAfterSave = useEffectEvent(() => {
    showSnackbar('Profile saved');
    router.dismissTo('/');
  });
  useEffect(() => {
    if (isSaved) leaveAfterSave();
  }, [isSaved]);

  return (
    <FormScreen
      header={<ScreenHeader title="Edit profile" />}
      footer={<SaveProfileButton form={form} />}
    >
      <ProfileFields form={form} />
      <ConfirmationSheet
        visible={discardStatus === 'asking'}
        title="Discard your profile changes?"
        message="What you typed hasn’t been saved."
        confirmLabel="Discard changes"
        cancelLabel="Keep editing"
        onConfirm={() => setDiscardStatus('confirmed')}
        onClose={() => setDiscardStatus('idle')}
        onDismissed={discardStatus === 'confirmed' ? goBack : undefined}
      />
    </FormScreen>
  );
}
