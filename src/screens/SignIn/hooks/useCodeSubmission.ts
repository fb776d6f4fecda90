import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../../contexts/SessionProvider';
import { getErrorMessage } from '../../../i18n/errorMessage';
import { authenticateWithCode } from '../../../services/account/signIn';
import { hasErrorCode } from '../../../services/api/ApiError';
import { playHaptic } from '../../../services/haptics';
import { extractSignInCode, SIGN_IN_CODE_LENGTH } from '../../../utils/signInInput';

interface CodeSubmission {
  code: string;
  /** Submits the code as soon as `text` completes it. */
  changeCode: (text: string) => void;
  submitCode: () => void;
  isPending: boolean;
  fieldError: string | undefined;
  requestError: Error | null;
}

export function useCodeSubmission(email: string): CodeSubmission {
  const { t } = useTranslation('signIn');
  const session = useSession();
  const [code, setCode] = useState('');
  const [fieldError, setFieldError] = useState<string>();

  const {
    mutate: verifyCode,
    isPending,
    error,
  } = useMutation({
    mutationFn: async (submittedCode: string) => {
      await session.signIn(await authenticateWithCode(email, submittedCode));
    },
    onError: (verificationError) => {
      playHaptic('failure');
      if (hasErrorCode(verificationError, 'invalid_code')) {
        setCode('');
        setFieldError(getErrorMessage(verificationError));
      }
    },
  });

  function changeCode(text: string): void {
    if (isPending) return;

    const nextCode = extractSignInCode(text);
    setCode(nextCode);
    setFieldError(undefined);
    if (nextCode.length === SIGN_IN_CODE_LENGTH && nextCode !== code) verifyCode(nextCode);
  }

  function submitCode(): void {
    if (code.length === SIGN_IN_CODE_LENGTH) {
      verifyCode(code);
    } else {
      setFieldError(t('code.incomplete'));
    }
  }

  const requestError = hasErrorCode(error, 'invalid_code') ? null : error;
  return { code, changeCode, submitCode, isPending, fieldError, requestError };
}
