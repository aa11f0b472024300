import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control, type UseFormSetFocus } from 'react-hook-form';

import { profileSchema, type ProfileInput } from '@domain/members';

import { useCallable } from '@/hooks/use-callable';
import { useCurrentMember } from '@/hooks/use-current-member';

export interface ProfileForm {
  control: Control<ProfileInput>;
  setFocus: UseFormSetFocus<ProfileInput>;
  isDirty: boolean;
  saveStatus: 'idle' | 'pending' | 'error' | 'success';
  saveError: Error | null;
  saveProfile(): void;
}

export function useProfileForm(): ProfileForm {
  const member = useCurrentMember();
  const updateProfile = useCallable('updateProfile');
  const { control, setFocus, handleSubmit, formState } = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: {
      displayName: member.display_name,
      jobTitle: member.title ?? '',
      organization: member.organization ?? '',
      bio: member.bio ?? '',
    },
  });

  return {
    control,
    setFocus,
    isDirty: formState.isDirty,
    saveStatus: updateProfile.status,
    saveError: updateProfile.error,
    saveProfile: handleSubmit((profile) => updateProfile.mutate(profile)),
  };
}
