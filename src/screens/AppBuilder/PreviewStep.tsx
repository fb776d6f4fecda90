import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useStyles } from './AppBuilder.styles';
import { usePreviewValues } from './hooks/usePreviewValues';
import { useSaveApp } from './hooks/useSaveApp';
import { StartOverButton } from './StartOverButton';
import { AppSandbox } from '../../components/apps/AppSandbox';
import { OfflineBanner } from '../../components/offline/OfflineBanner';
import { Banner, BarHeader, Button, Screen, Text } from '../../components/shared';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { getErrorMessage } from '../../i18n/errorMessage';
import type { BuildDetail } from '../../types/api';
import type { StoredValues, ValueWrite } from '../../utils/sandbox/storedValues';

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
}: PreviewStepProps): ReactElement | null {
  const { t } = useTranslation(['apps', 'common']);
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const { mutate: saveApp, error, isIdle, isPending } = useSaveApp(build);
  const { values, updateValues } = usePreviewValues(build.id);

  if (!values) {
    return null;
  }

  function handleWrite(write: ValueWrite, nextValues: StoredValues): void {
    updateValues(nextValues);
    if (!isIdle) {
      onWriteAfterSave(write);
    }
  }

  const saveAndFix = (errorMessage: string): void => {
    onFixError(errorMessage);
    saveApp(values);
  };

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
        initialValues={values}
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
