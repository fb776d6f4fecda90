import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from './AppRunner.styles';
import { ConflictChoice } from './ConflictChoice';
import { useAppDataSync } from './hooks/useAppDataSync';
import { AppSandbox } from '../../components/apps/AppSandbox';
import { FailedEntryNotice } from '../../components/offline/FailedEntryNotice';
import { Banner } from '../../components/shared';
import { isConflict } from '../../services/outbox/appDataOperations';
import type { AppData, MiniAppDetail } from '../../types/api';

interface RunningAppProps {
  app: MiniAppDetail;
  data: AppData;
  /** Must remount this component, which starts a new run from the current `data`. */
  onRestart: () => void;
  onFixError: (errorMessage: string) => void;
}

export function RunningApp({ app, data, onRestart, onFixError }: RunningAppProps): ReactElement {
  const { t } = useTranslation('apps');
  const styles = useStyles();
  const { initialValues, isOutdated, hasWritten, failedEntries, queueWrite } = useAppDataSync(
    app.id,
    data,
  );
  const hasConflict = failedEntries.some(isConflict);
  const refusedEntry = failedEntries.find((entry) => !isConflict(entry));

  // An app opens from the cache, so newer data can arrive a moment later. Once the user has
  // entered something, a banner offers the restart instead.
  useEffect(() => {
    if (isOutdated && !hasWritten) {
      onRestart();
    }
  }, [hasWritten, isOutdated, onRestart]);

  return (
    <>
      {hasConflict && <ConflictChoice appId={app.id} onRemoteCopyKept={onRestart} />}
      {isOutdated && hasWritten && !hasConflict && (
        <Banner
          tone="info"
          icon="refresh-cw"
          message={t('runner.changedElsewhere')}
          action={{ label: t('runner.refresh'), onPress: onRestart }}
          style={styles.notice}
        />
      )}
      {refusedEntry && (
        <View style={styles.notice}>
          <FailedEntryNotice entry={refusedEntry} />
        </View>
      )}
      <AppSandbox
        appHtml={app.html}
        title={app.name}
        initialValues={initialValues}
        onWrite={queueWrite}
        onFixError={onFixError}
      />
    </>
  );
}
