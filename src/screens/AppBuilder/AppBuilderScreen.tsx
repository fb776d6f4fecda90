import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DescriptionStep } from './DescriptionStep';
import { useRunnerRedirect } from './hooks/useRunnerRedirect';
import { PreviewStep } from './PreviewStep';
import { ProgressStep } from './ProgressStep';
import { BarHeader, ErrorState, Screen, SkeletonRows } from '../../components/shared';
import { getErrorMessage } from '../../i18n/errorMessage';
import { hasErrorCode } from '../../services/api/ApiError';
import { createBuildQuery } from '../../services/miniApps/builds';
import type { AppStackScreenProps } from '../../types/navigation';
import { isBuildRunning } from '../../utils/buildStages';

export function AppBuilderScreen({ route }: AppStackScreenProps<'AppBuilder'>): ReactElement {
  const buildId = route.params?.buildId;

  return buildId ? <BuildSteps key={buildId} buildId={buildId} /> : <DescriptionStep />;
}

function BuildSteps({ buildId }: { buildId: string }): ReactElement {
  const { t } = useTranslation('apps');
  const { data: build, error, refetch } = useQuery(createBuildQuery(buildId));
  const savedAppId = build?.appId;
  const { setScriptError, deferWrite } = useRunnerRedirect(savedAppId);

  // The server deletes old builds, whose cached status would otherwise stay on screen.
  if (hasErrorCode(error, 'not_found')) {
    return <DescriptionStep previousBuild={build} />;
  }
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
    return <PreviewStep build={build} onFixError={setScriptError} onWriteAfterSave={deferWrite} />;
  }
  return <DescriptionStep previousBuild={build} />;
}
