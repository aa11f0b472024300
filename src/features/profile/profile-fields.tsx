import type { ReactNode } from 'react';

import { MAX_TEXT_LENGTHS } from '@domain/limits';

import { Button } from '@/components/button';
import { FormTextField } from '@/components/form-text-field';
import { InlineError } from '@/components/inline-error';
import { useCurrentMember } from '@/hooks/use-current-member';
import { getErrorMessage } from '@/utils/error-message';
import { isVerifiedMember } from '@/utils/member-text';

import { ProfileVideoField } from './profile-video-field';
import type { ProfileForm } from './use-profile-form';

export function ProfileFields({ form }: { form: ProfileForm }): ReactNode {
  const { control, setFocus } = form;
  const isVerified = isVerifiedMember(useCurrentMember());
  const singleLineProps = {
    control,
    autoCapitalize: 'words',
    returnKeyType: 'next',
    submitBehavior: 'submit',
  } as const;

  return (
    <>
      <ProfileVideoField />
      <FormTextField
        {...singleLineProps}
        name="displayName"
        label="Display name"
        autoComplete="name"
        autoCorrect={false}
        onSubmitEditing={() => setFocus('jobTitle')}
      />
      <FormTextField
        {...singleLineProps}
        name="jobTitle"
        label="Job title"
        autoComplete="organization-title"
        onSubmitEditing={() => setFocus(isVerified ? 'bio' : 'organization')}
      />
      <FormTextField
        {...singleLineProps}
        name="organization"
        label="Organization"
        autoComplete="organization"
        locked={isVerified}
        hint={isVerified ? 'Verified by your organization’s invite.' : undefined}
        onSubmitEditing={() => setFocus('bio')}
      />
      <FormTextField
        control={control}
        name="bio"
        label="Bio"
        multiline
        characterLimit={MAX_TEXT_LENGTHS.bio}
      />
    </>
  );
}

export function SaveProfileButton({ form }: { form: ProfileForm }): ReactNode {
  return (
    <>
      {form.saveError && (
        <InlineError message={getErrorMessage(form.saveError)} onRetry={form.saveProfile} />
      )}
      <Button
        label="Save"
        loading={form.saveStatus === 'pending' || form.saveStatus === 'success'}
        onPress={form.saveProfile}
      />
    </>
  );
}
