import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { sendSignInCode } from '../../../services/account/signIn';
import { hasErrorCode } from '../../../services/api/ApiError';
import { isValidEmail, normalizeEmail } from '../../../utils/signInInput';

interface EmailSubmission {
  submitEmail: () => void;
  isPending: boolean;
  fieldError: string | undefined;
  requestError: Error | null;
}

export function useEmailSubmission(emailText: string, onCodeSent: () => void): EmailSubmission {
  const { t } = useTranslation('signIn');
  const [submittedEmail, setSubmittedEmail] = useState<string | null>(null);
  const request = useMutation({ mutationFn: sendSignInCode, onSuccess: onCodeSent });

  const email = normalizeEmail(emailText);
  const isSubmitted = email === submittedEmail;
  const isInvalid = !isValidEmail(email) || hasErrorCode(request.error, 'invalid_request');

  function submitEmail(): void {
    setSubmittedEmail(email);
    if (isValidEmail(email) && !request.isPending) request.mutate(email);
  }

  return {
    submitEmail,
    isPending: request.isPending,
    fieldError: isSubmitted && isInvalid ? t('email.invalid') : undefined,
    requestError: isSubmitted && !isInvalid ? request.error : null,
  };
}
