import { onlineManager, queryOptions } from '@tanstack/react-query';

import type { Build, BuildDetail } from '../../types/api';
import { isBuildRunning, isBuildSaved } from '../../utils/buildStages';
import { hasErrorCode } from '../api/ApiError';
import { getBuild, listBuilds } from '../api/generated';
import type { Cache } from '../Cache';
import type { QueryDefinition } from '../queryClient';

// Live updates announce that a build has ended, but not its progress.
const POLL_INTERVAL_MS = 1000;

export const openBuildsQuery = queryOptions({
  queryKey: ['builds'],
  queryFn: async ({ signal }) => (await listBuilds({ signal })).data,
  refetchInterval: ({ state }) => getPollInterval(state.data ?? []),
});

export function createBuildQuery(buildId: string): QueryDefinition<BuildDetail> {
  return queryOptions<BuildDetail>({
    queryKey: ['builds', buildId],
    queryFn: async ({ signal }) => (await getBuild({ path: { buildId }, signal })).data,
    refetchInterval: ({ state: { data, error } }) =>
      data && !hasErrorCode(error, 'not_found') ? getPollInterval([data]) : false,
  });
}

function getPollInterval(builds: Build[]): number | false {
  return onlineManager.isOnline() && builds.some(isBuildRunning) ? POLL_INTERVAL_MS : false;
}

export async function storeBuild(cache: Cache, build: BuildDetail): Promise<void> {
  await cache.updateQuery(createBuildQuery(build.id).queryKey, () => build);
  await cache.updateQuery(openBuildsQuery.queryKey, (builds = []) => {
    const otherBuilds = builds.filter(({ id }) => id !== build.id);
    return build.status === 'cancelled' || isBuildSaved(build)
      ? otherBuilds
      : [build, ...otherBuilds];
  });
}
