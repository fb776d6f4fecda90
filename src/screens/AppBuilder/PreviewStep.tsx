import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useStyles } from './AppBuilder.styles';
import { useSaveApp } from './hooks/useSaveApp';
import { StartOverButton } from './StartOverButton';
import { AppSandbox } from '../../components/apps/AppSandbox';
import { OfflineBanner } from '../../components/offline/OfflineBanner';
import { Banner, BarHeader, Button, Screen, Text } from '../../components/shared';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { getErrorMessage } from '../../i18n/errorMessage';
import type { BuildDetail } from '../../types/api';
import type { StoredValues, ValueWrite } from '../../utils/sandbox/storedValues';

const NO_VALUES: StoredValues = new Map();

interface PreviewStepProps {
  build: BuildDetail;
  /** Only a saved app can be improved, so "Fix it" calls this and then saves. */
  onFixError: (errorMessage: string) => void;
  /** Also called after a failed Save, since the server may have saved and lost its response. */
  onWriteAfterSave: (write: ValueWrite) => void;
}

export function PreviewStep({
  build,
  onFixError,
  onWriteAfterSave,
}: PreviewStepProps): ReactElement {
  const { t } = useTranslation(['apps', 'common']);
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const { mutate: saveApp, error, isIdle, isPending } = useSaveApp(build);
  const [values, setValues] = useState(NO_VALUES);
  useUnsavedChangesGuard(values.size > 0);

  function handleWrite(write: ValueWrite, nextValues: StoredValues): void {
    setValues(nextValues);
    if (!isIdle) {
      onWriteAfterSave(write);
    }
  }

  function saveAndFix(errorMessage: string): void {
    onFixError(errorMessage);
    saveApp(values);
  }

  return (
    <Screen edges={['top', 'bottom']} avoidsKeyboard>
      <BarHeader
        title={build.name}
        leading="close"
        trailing={isNarrow && <StartOverButton buildId={build.id} isIconOnly />}
      />
      <OfflineBanner />
      <AppSandbox
        appHtml={build.html}
        title={build.name}
        initialValues={NO_VALUES}
        onWrite={handleWrite}
        onFixError={saveAndFix}
      />
      {!isKeyboardVisible && (
        <View style={styles.previewFooter}>
          {error && <Banner message={getErrorMessage(error)} />}
          <Text variant="caption" color="textSecondary" align="center">
            {t('builder.previewMessage')}
          </Text>
          <View style={styles.previewButtons}>
            {!isNarrow && <StartOverButton buildId={build.id} />}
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
