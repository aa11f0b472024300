import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';

import { inviteCodeSchema } from '@domain/invites';
import { INVITE_CODE_LENGTH } from '@domain/limits';
import { countCodePoints } from '@domain/text';

import { useRetryingMutation } from '@/hooks/use-retrying-mutation';
import { useServices } from '@/hooks/use-services';
import { isTemporaryAuthError } from '@/utils/auth-error-message';
import { getErrorMessage } from '@/utils/error-message';
import { playHaptic } from '@/utils/haptics';

import { getInstallationId } from './installation-id';
import { extractInviteCode } from './invite-code-input';

interface InviteCodeForm {
  code: string;
  errorMessage: string | null;
  canRetry: boolean;
  isPending: boolean;
  changeText(text: string): void;
  submitCode(): void;
}

function getFormatError(code: string): string | null {
  return inviteCodeSchema.safeParse(code).error?.issues[0]?.message ?? null;
}

/** Checks the code and opens Sign up, or redeems it if an account is already signed in. */
export function useInviteCodeForm(): InviteCodeForm {
  const services = useServices();
  const router = useRouter();
  const { code: linkedCode } = useLocalSearchParams<{ code?: string }>();
  const [appliedLinkedCode, setAppliedLinkedCode] = useState<string>();
  const [code, setCode] = useState('');
  const [formatError, setFormatError] = useState<string | null>(null);

  const submission = useRetryingMutation(
    async (submittedCode: string) => {
      const { auth, callFunction } = services.backend;
      const request = { code: submittedCode, installationId: await getInstallationId(services) };
      if (auth.currentUser) return callFunction('redeemInvite', request);
      const { organizationName } = await callFunction('checkInvite', request);
      router.push({
        pathname: '/sign-up',
        params: { code: submittedCode, ...(organizationName && { organizationName }) },
      });
    },
    { onError: () => playHaptic('error') },
  );

  function applyText(text: string): void {
    const nextCode = extractInviteCode(text);
    const isTooLong = countCodePoints(nextCode) > INVITE_CODE_LENGTH;
    if (!isTooLong) setCode(nextCode);
    // Padding leaves only the characters to judge while the code is incomplete.
    setFormatError(getFormatError(nextCode.padEnd(INVITE_CODE_LENGTH, 'A')));
  }

  // A link can also arrive while this screen is open.
  if (linkedCode !== appliedLinkedCode) {
    setAppliedLinkedCode(linkedCode);
    if (typeof linkedCode === 'string') applyText(linkedCode);
  }

  function submitCode(): void {
    const nextFormatError = getFormatError(code);
    setFormatError(nextFormatError);
    if (nextFormatError === null && !submission.isPending) submission.mutate(code);
  }

  const submissionError = submission.variables === code ? submission.error : null;
  return {
    code,
    errorMessage: formatError ?? (submissionError && getErrorMessage(submissionError)),
    canRetry: !formatError && submissionError !== null && isTemporaryAuthError(submissionError),
    isPending: submission.isPending,
    changeText: applyText,
    submitCode,
  };
}
