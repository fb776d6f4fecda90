import type {
  AppDataEntry,
  AppDataWriteRequest,
  AppVersion,
  BuildDetail,
  BuildRequest,
  MiniApp,
  MiniAppDetail,
  SaveAppRequest,
} from '../../../src/types/api';
import { isBuildSaved } from '../../../src/utils/buildStages';
import { buildApp, buildAppBuild } from '../../testing/appBuilders';
import { createErrorResponse } from '../responses';
import type { RouteContext } from '../types';

export type VersionRow = AppVersion & { html: string };
export type AppRow = MiniApp & {
  description: string;
  versions: VersionRow[];
  entries: AppDataEntry[];
};

export interface AppRows {
  apps: AppRow[];
  builds: BuildDetail[];
}

export function createAppRows(): AppRows {
  return { apps: [], builds: [] };
}

export function registerAppRoutes(routeContext: RouteContext): void {
  registerBuildRoutes(routeContext);
  registerSavedAppRoutes(routeContext);
  registerVersionRoutes(routeContext);
  registerDataRoutes(routeContext);
}

/** Answers with what `handleRow` returns for the row with this `id`, or with 404. */
function respondWithRow<Row extends { id: string }>(
  rows: Row[],
  id: string,
  handleRow: (row: Row) => unknown,
): Response {
  const row = rows.find((candidate) => candidate.id === id);
  return row ? new Response(JSON.stringify(handleRow(row))) : createErrorResponse(404, 'not_found');
}

function serializeApp({ versions, entries: _entries, ...app }: AppRow): MiniAppDetail {
  const version = versions.find(({ id }) => id === app.currentVersionId);
  if (!version) {
    throw new Error(`versions must include currentVersionId (${app.currentVersionId})`);
  }
  return { ...app, versionNumber: version.number, html: version.html };
}

function registerBuildRoutes({ app, rows }: RouteContext): void {
  app.get('/builds', (context) =>
    context.json(
      rows.builds.filter((build) => build.status !== 'cancelled' && !isBuildSaved(build)),
    ),
  );

  app.post('/builds', async (context) => {
    const body = await context.req.json<BuildRequest>();
    const build =
      'appId' in body
        ? buildAppBuild({
            id: body.id,
            kind: 'improve',
            appId: body.appId,
            prompt: body.instruction,
          })
        : buildAppBuild({ id: body.id, name: body.name ?? '', prompt: body.description });
    rows.builds.unshift(build);
    return context.json(build, 201);
  });

  app.get('/builds/:id', ({ req }) =>
    respondWithRow(rows.builds, req.param('id'), (build) => build),
  );

  app.post('/builds/:id/cancel', ({ req }) =>
    respondWithRow(rows.builds, req.param('id'), (build) =>
      Object.assign(build, { status: 'cancelled' }),
    ),
  );
}

function registerSavedAppRoutes({ app, rows }: RouteContext): void {
  app.get('/apps', (context) => context.json(rows.apps.map(serializeApp)));

  app.post('/apps', async ({ req }) => {
    const { buildId, entries = [] } = await req.json<SaveAppRequest>();
    return respondWithRow(rows.builds, buildId, (build) => {
      const row = buildApp({
        name: build.name,
        entries: entries.map((entry) => ({ ...entry, revision: 1, writerId: null })),
      });
      rows.apps.unshift(row);
      build.appId = row.id;
      return serializeApp(row);
    });
  });

  app.get('/apps/:id', ({ req }) => respondWithRow(rows.apps, req.param('id'), serializeApp));

  app.patch('/apps/:id', async ({ req }) => {
    const changes = await req.json<Pick<MiniApp, 'name'>>();
    return respondWithRow(rows.apps, req.param('id'), (row) =>
      serializeApp(Object.assign(row, changes)),
    );
  });

  app.delete('/apps/:id', (context) => {
    rows.apps = rows.apps.filter(({ id }) => id !== context.req.param('id'));
    return context.body(null, 204);
  });
}

function registerVersionRoutes({ app, rows }: RouteContext): void {
  app.get('/apps/:id/versions', ({ req }) =>
    respondWithRow(rows.apps, req.param('id'), (row) => row.versions),
  );

  app.post('/apps/:id/versions/:versionId/restore', ({ req }) =>
    respondWithRow(rows.apps, req.param('id'), (row) =>
      serializeApp(Object.assign(row, { currentVersionId: req.param('versionId') })),
    ),
  );
}

function registerDataRoutes({ app, rows }: RouteContext): void {
  app.get('/apps/:id/data', ({ req }) =>
    respondWithRow(rows.apps, req.param('id'), (row) => ({
      revision: row.dataRevision,
      entries: row.entries,
    })),
  );

  app.put('/apps/:id/data', async ({ req }) => {
    const { key, value, writerId = null } = await req.json<AppDataWriteRequest>();
    return respondWithRow(rows.apps, req.param('id'), (row) => {
      const revision = row.dataRevision + 1;
      const otherEntries = row.entries.filter((entry) => entry.key !== key);
      const entries =
        value === null ? otherEntries : [...otherEntries, { key, value, revision, writerId }];
      Object.assign(row, { dataRevision: revision, entries });
      return { revision };
    });
  });
}
