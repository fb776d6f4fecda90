import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Improvement } from './hooks/useImprovement';
import { BuildProgress } from '../../components/apps/BuildProgress';
import { Banner, Button, Sheet, Text, TextField } from '../../components/shared';
import { MAX_PROMPT_LENGTH } from '../../config/miniAppLimits';
import { useCancelBuild } from '../../hooks/useBuilds';
import { useIsOnline } from '../../hooks/useIsOnline';
import { isBuildRunning } from '../../utils/buildStages';

interface ImproveSheetProps {
  improvement: Improvement;
}

export function ImproveSheet({ improvement }: ImproveSheetProps): ReactElement {
  const { t } = useTranslation('apps');
  const { mutate: cancelBuild, isPending: isCancelling } = useCancelBuild();
  const isOnline = useIsOnline();
  const { build, isSheetOpen, closeSheet } = improvement;

  return (
    <Sheet
      isOpen={isSheetOpen}
      onClose={closeSheet}
      label={t('improve.title')}
      title={t('improve.title')}
    >
      {!isOnline && <Banner tone="warning" icon="wifi-off" message={t('improve.offline')} />}
      {build && isBuildRunning(build) ? (
        <>
          <Text color="textSecondary" numberOfLines={3}>
            {build.prompt}
          </Text>
          <BuildProgress build={build} />
        </>
      ) : (
        <InstructionForm improvement={improvement} />
      )}
      {build && (
        <Button
          variant="secondary"
          label={t('improve.cancel')}
          isLoading={isCancelling}
          onPress={() => cancelBuild(build.id)}
        />
      )}
    </Sheet>
  );
}

function InstructionForm({ improvement }: ImproveSheetProps): ReactElement {
  const { t } = useTranslation(['apps', 'common']);
  const { instruction, failureMessage } = improvement;
  // The sheet's portal delivers props one render late, which would move a controlled input's caret.
  const [initialInstruction] = useState(instruction);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isEmpty = instruction.trim() === '';

  function submitForm(): void {
    setWasSubmitted(true);
    if (!isEmpty) {
      improvement.submitInstruction();
    }
  }

  return (
    <>
      <TextField
        isInSheet
        multiline
        label={t('improve.instruction')}
        placeholder={t('improve.placeholder')}
        hint={t('improve.hint')}
        error={wasSubmitted && isEmpty ? t('improve.instructionRequired') : null}
        maxLength={MAX_PROMPT_LENGTH}
        defaultValue={initialInstruction}
        onChangeText={improvement.setInstruction}
      />
      {failureMessage ? <Banner message={failureMessage} /> : null}
      <Button
        label={failureMessage ? t('common:retry') : t('improve.submit')}
        isLoading={improvement.isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
