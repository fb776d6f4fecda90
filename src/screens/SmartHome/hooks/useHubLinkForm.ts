import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useLinkHub } from '../../../hooks/useHomeLink';
import { i18n } from '../../../i18n';
import { getErrorMessage } from '../../../i18n/errorMessage';
import { serializeError } from '../../../services/api/ApiError';
import { playHaptic } from '../../../services/haptics';
import type { HubCredentialsRequest } from '../../../types/api';

type FieldName = keyof HubCredentialsRequest;
type FormErrors = Partial<Record<FieldName | 'form', string>>;

interface HubLinkFormState {
  values: HubCredentialsRequest;
  errors: FormErrors;
  isTesting: boolean;
  setValue: (fieldName: FieldName, value: string) => void;
  submitForm: () => void;
}

function findMissingValues({ baseUrl, token }: HubCredentialsRequest): FormErrors {
  return {
    baseUrl: baseUrl.trim() ? undefined : i18n.t('home:link.addressRequired'),
    token: token.trim() ? undefined : i18n.t('home:link.tokenRequired'),
  };
}

/** Assigns a failed connection test to the field that the user can correct. */
function convertToFormErrors(error: Error): FormErrors {
  const { code, fieldErrors } = serializeError(error);

  if (code === 'hub_unauthorized') return { token: i18n.t('home:link.tokenUnauthorized') };
  if (code.startsWith('hub_')) return { baseUrl: getErrorMessage(error) };
  if (fieldErrors?.token) return { token: i18n.t('home:link.tokenInvalid') };
  return { form: getErrorMessage(error) };
}

export function useHubLinkForm(initialAddress: string, onChange: () => void): HubLinkFormState {
  const linkHub = useLinkHub();
  const [values, setValues] = useState({ baseUrl: initialAddress, token: '' });
  const [errors, setErrors] = useState<FormErrors>({});

  function setValue(fieldName: FieldName, value: string): void {
    setValues((previousValues) => ({ ...previousValues, [fieldName]: value }));
    setErrors((previousErrors) => ({ ...previousErrors, [fieldName]: undefined }));
    onChange();
  }

  function submitForm(): void {
    const missingValues = findMissingValues(values);
    setErrors(missingValues);
    if (missingValues.baseUrl || missingValues.token || linkHub.isPending) {
      return;
    }

    Keyboard.dismiss();
    linkHub.mutate(values, {
      onError: (error) => {
        playHaptic('failure');
        setErrors(convertToFormErrors(error));
      },
    });
  }

  return { values, errors, isTesting: linkHub.isPending, setValue, submitForm };
}
