import {
  hashKey,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef } from 'react';

import { useOverlays } from '../contexts/OverlayContext';
import { useUserStore } from '../contexts/UserStoreProvider';
import { getErrorMessage } from '../i18n/errorMessage';
import { cancelBuild, createBuild } from '../services/api/generated';
import { appsQuery } from '../services/miniApps/apps';
import { openBuildsQuery, storeBuild } from '../services/miniApps/builds';
import { removePreviewValues } from '../services/miniApps/previewValues';
import type { Build, BuildDetail, ImprovementBuildRequest, NewAppBuildRequest } from '../types/api';
import { isBuildRunning } from '../utils/buildStages';

type BuildFields = Omit<NewAppBuildRequest, 'id'> | Omit<ImprovementBuildRequest, 'id'>;

/** Returns the running, failed and unsaved builds, and refetches the apps when one stops running. */
export function useOpenBuilds(): Build[] {
  const queryClient = useQueryClient();
  const { data: builds = [] } = useQuery(openBuildsQuery);
  const runningCount = builds.filter(isBuildRunning).length;
  const previousRunningCountRef = useRef(runningCount);

  useEffect(() => {
    if (runningCount < previousRunningCountRef.current) {
      void queryClient.invalidateQueries({ queryKey: appsQuery.queryKey });
    }
    previousRunningCountRef.current = runningCount;
  }, [queryClient, runningCount]);

  return builds;
}

/** Starts a build. If `previousBuild` has failed, the new one replaces it. */
export function useStartBuild(
  previousBuild: Build | undefined,
): UseMutationResult<BuildDetail, Error, BuildFields> {
  const { cache } = useUserStore();
  const { mutate: discardBuild } = useCancelBuild();
  // A request whose response was lost is repeated under its first id, so it builds only once.
  const unansweredIdsRef = useRef(new Map<string, string>());

  return useMutation({
    async mutationFn(fields: BuildFields) {
      const fieldsHash = hashKey([fields]);
      const id = unansweredIdsRef.current.get(fieldsHash) ?? randomUUID();
      unansweredIdsRef.current.set(fieldsHash, id);

      const { data: build } = await createBuild({ body: { id, ...fields } });
      unansweredIdsRef.current.delete(fieldsHash);
      return build;
    },
    async onSuccess(build) {
      await storeBuild(cache, build);
      if (previousBuild?.status === 'failed') {
        discardBuild(previousBuild.id);
      }
    },
  });
}

export function useCancelBuild(): UseMutationResult<BuildDetail, Error, string> {
  const { cache, drafts } = useUserStore();
  const { showToast } = useOverlays();

  return useMutation({
    mutationFn: async (buildId: string) => (await cancelBuild({ path: { buildId } })).data,
    async onSuccess(build) {
      await storeBuild(cache, build);
      await removePreviewValues(drafts, build.id);
    },
    onError: (error) => showToast({ message: getErrorMessage(error) }),
  });
}
