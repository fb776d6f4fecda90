import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useStyles } from './AppBuilder.styles';
import { useSaveApp } from './hooks/useSaveApp';
import { AppSandbox } from '../../components/apps/AppSandbox';
import { Banner, BarHeader, Button, Screen, Text } from '../../components/shared';
import { useOverlays } from '../../contexts/OverlayContext';
import { useCancelBuild } from '../../hooks/useBuilds';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { getErrorMessage } from '../../i18n/errorMessage';
import type { BuildDetail } from '../../types/api';
import type { StoredValues } from '../../utils/sandbox/storedValues';

const NO_VALUES: StoredValues = new Map();

interface PreviewStepProps {
  build: BuildDetail;
  /** Only a saved app can be improved, so "Fix it" calls this and then saves. */
  onFixError: (errorMessage: string) => void;
}

export function PreviewStep({ build, onFixError }: PreviewStepProps): ReactElement {
  const { t } = useTranslation(['apps', 'common']);
  const styles = useStyles();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const { mutate: saveApp, error, isPending } = useSaveApp(build);
  const [values, setValues] = useState(NO_VALUES);
  useUnsavedChangesGuard(values.size > 0);

  function saveAndFix(errorMessage: string): void {
    onFixError(errorMessage);
    saveApp(values);
  }

  return (
    <Screen edges={['top', 'bottom']} avoidsKeyboard>
      <BarHeader title={build.name} leading="close" />
      <AppSandbox
        appHtml={build.html}
        title={build.name}
        initialValues={NO_VALUES}
        onWrite={(_write, nextValues) => setValues(nextValues)}
        onFixError={saveAndFix}
      />
      {!isKeyboardVisible && (
        <View style={styles.previewFooter}>
          {error && <Banner message={getErrorMessage(error)} />}
          <Text variant="caption" color="textSecondary" align="center">
            {t('builder.previewMessage')}
          </Text>
          <View style={styles.previewButtons}>
            <StartOverButton buildId={build.id} />
            <Button
              label={t('common:save')}
              isLoading={isPending}
              onPress={() => saveApp(values)}
              style={styles.previewButton}
            />
          </View>
        </View>
      )}
    </Screen>
  );
}

function StartOverButton({ buildId }: { buildId: string }): ReactElement {
  const { t } = useTranslation('apps');
  const styles = useStyles();
  const { requestConfirmation } = useOverlays();
  const { mutate: cancelBuild, isPending } = useCancelBuild();

  async function confirmStartOver(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('builder.startOverTitle'),
      message: t('builder.startOverMessage'),
      confirmLabel: t('builder.startOver'),
      isDestructive: true,
    });
    if (isConfirmed) {
      cancelBuild(buildId);
    }
  }

  return (
    <Button
      variant="secondary"
      label={t('builder.startOver')}
      isLoading={isPending}
      onPress={() => void confirmStartOver()}
      style={styles.previewButton}
    />
  );
}
