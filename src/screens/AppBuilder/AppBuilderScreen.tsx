import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DescriptionStep } from './DescriptionStep';
import { PreviewStep } from './PreviewStep';
import { ProgressStep } from './ProgressStep';
import { BarHeader, ErrorState, Screen, SkeletonRows } from '../../components/shared';
import { getErrorMessage } from '../../i18n/errorMessage';
import { createBuildQuery } from '../../services/builds';
import type { AppNavigation, AppStackScreenProps } from '../../types/navigation';
import { isBuildRunning } from '../../utils/buildStages';

export function AppBuilderScreen({ route }: AppStackScreenProps<'AppBuilder'>): ReactElement {
  const buildId = route.params?.buildId;

  return buildId ? <BuildSteps key={buildId} buildId={buildId} /> : <DescriptionStep />;
}

function BuildSteps({ buildId }: { buildId: string }): ReactElement {
  const { t } = useTranslation('apps');
  const navigation = useNavigation<AppNavigation>();
  const { data: build, error, refetch } = useQuery(createBuildQuery(buildId));
  const [scriptError, setScriptError] = useState<string>();
  const savedAppId = build?.appId;

  useEffect(() => {
    if (savedAppId) {
      navigation.replace('AppRunner', { appId: savedAppId, scriptError });
    }
  }, [navigation, savedAppId, scriptError]);

  if (!build || savedAppId) {
    return (
      <Screen>
        <BarHeader title={t('builder.title')} leading="close" />
        {error ? (
          <ErrorState message={getErrorMessage(error)} onRetry={() => void refetch()} />
        ) : (
          <SkeletonRows rowCount={3} />
        )}
      </Screen>
    );
  }
  if (isBuildRunning(build)) {
    return <ProgressStep build={build} />;
  }
  if (build.status === 'done') {
    return <PreviewStep build={build} onFixError={setScriptError} />;
  }
  return <DescriptionStep previousBuild={build} />;
}
