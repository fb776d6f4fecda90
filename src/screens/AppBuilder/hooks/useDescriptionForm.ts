import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { MIN_DESCRIPTION_LENGTH } from '../../../config/miniAppLimits';
import { useOverlays } from '../../../contexts/OverlayContext';
import { useStartBuild } from '../../../hooks/useBuilds';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { getBuildFailureMessage } from '../../../i18n/buildFailureMessage';
import type { Build } from '../../../types/api';
import type { AppStackScreenProps } from '../../../types/navigation';

interface DescriptionForm {
  description: string;
  name: string;
  descriptionError: string | null;
  failureMessage: string | null;
  isSubmitting: boolean;
  setDescription: (description: string) => void;
  setName: (name: string) => void;
  applyIdea: (ideaDescription: string) => void;
  submitForm: () => void;
}

export function useDescriptionForm(previousBuild: Build | undefined): DescriptionForm {
  const { t } = useTranslation(['apps', 'common']);
  const navigation = useNavigation<AppStackScreenProps<'AppBuilder'>['navigation']>();
  const { showToast } = useOverlays();
  const { mutate: startBuild, error, isPending } = useStartBuild(previousBuild);

  // The latest description that the user did not type here, and so cannot lose.
  const [presetDescription, setPresetDescription] = useState(previousBuild?.prompt ?? '');
  const [description, setDescription] = useState(presetDescription);
  const [name, setName] = useState(previousBuild?.name ?? '');
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const hasTypedText = description.trim() !== '' && description !== presetDescription;
  const isTooShort = [...description.trim()].length < MIN_DESCRIPTION_LENGTH;
  const tooShortMessage = t('builder.descriptionTooShort', { minLength: MIN_DESCRIPTION_LENGTH });
  useUnsavedChangesGuard(hasTypedText);

  function applyIdea(ideaDescription: string): void {
    if (hasTypedText) {
      const undo = { label: t('common:undo'), onPress: () => setDescription(description) };
      showToast({ message: t('builder.descriptionReplaced'), action: undo });
    }
    setPresetDescription(ideaDescription);
    setDescription(ideaDescription);
  }

  function submitForm(): void {
    setWasSubmitted(true);
    if (!isTooShort) {
      Keyboard.dismiss();
      startBuild(
        { description, name },
        { onSuccess: ({ id }) => navigation.setParams({ buildId: id }) },
      );
    }
  }

  return {
    description,
    name,
    descriptionError: wasSubmitted && isTooShort ? tooShortMessage : null,
    failureMessage: getBuildFailureMessage(error, previousBuild),
    isSubmitting: isPending,
    setDescription,
    setName,
    applyIdea,
    submitForm,
  };
}
