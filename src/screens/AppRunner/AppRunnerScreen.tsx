import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from './AppRunner.styles';
import { LoadedApp } from './LoadedApp';
import {
  BarHeader,
  EmptyState,
  ErrorState,
  Screen,
  Skeleton,
  SkeletonGroup,
} from '../../components/shared';
import { getErrorMessage } from '../../i18n/errorMessage';
import { hasErrorCode } from '../../services/api/ApiError';
import { createAppDataQuery, createAppQuery } from '../../services/miniApps/apps';
import { openTab } from '../../services/navigation';
import { radius } from '../../theme';
import type { AppStackScreenProps } from '../../types/navigation';

export function AppRunnerScreen({ route }: AppStackScreenProps<'AppRunner'>): ReactElement {
  const styles = useStyles();
  const { appId, scriptError } = route.params;
  const appResult = useQuery(createAppQuery(appId));
  const dataResult = useQuery(createAppDataQuery(appId));
  const error = appResult.error ?? dataResult.error;

  function refetchApp(): void {
    void appResult.refetch();
    void dataResult.refetch();
  }

  return (
    <Screen background="surface" edges={['top', 'bottom']} avoidsKeyboard>
      {appResult.data && dataResult.data && !hasErrorCode(error, 'not_found') ? (
        <LoadedApp
          key={appId}
          app={appResult.data}
          data={dataResult.data}
          scriptError={scriptError}
        />
      ) : (
        <>
          <BarHeader title={appResult.data?.name} />
          <View style={styles.body}>
            <UnavailableApp error={error} onRetry={refetchApp} />
          </View>
        </>
      )}
    </Screen>
  );
}

interface UnavailableAppProps {
  error: Error | null;
  onRetry: () => void;
}

function UnavailableApp({ error, onRetry }: UnavailableAppProps): ReactElement {
  const { t } = useTranslation('apps');
  const styles = useStyles();

  if (hasErrorCode(error, 'not_found')) {
    return (
      <EmptyState
        icon="trash-2"
        tone="neutral"
        title={t('runner.deletedTitle')}
        message={t('runner.deletedMessage')}
        action={{ label: t('runner.openList'), onPress: () => openTab('MyApps') }}
      />
    );
  }
  if (error) {
    return <ErrorState message={getErrorMessage(error)} onRetry={onRetry} />;
  }
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton height={128} radius={radius.card} />
      <Skeleton height={80} radius={radius.card} />
      <Skeleton height={80} radius={radius.card} />
    </SkeletonGroup>
  );
}
