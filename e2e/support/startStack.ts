import { execSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { resolve } from 'node:path';

import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

import { getTestDatabaseUrl, PORTS } from './urls';
import { startStandInServers } from '../../dev/servers';
import { getStandInVariables } from '../../dev/stack/environment';
import { runUntilFirstExit } from '../../dev/stack/processes';
import { checkServerPackages, getServerCommands, prepareDatabase } from '../../dev/stack/server';

const DATA_DIRECTORY = resolve('server/var/e2e');
const PREVIEW_OUTPUT_DIRECTORY = 'dev/preview/dist';

function servePreview() {
  execSync('npx expo export --platform web --no-minify', { cwd: 'dev/preview', stdio: 'inherit' });

  const app = new Hono()
    .use(serveStatic({ root: PREVIEW_OUTPUT_DIRECTORY }))
    .use(serveStatic({ root: PREVIEW_OUTPUT_DIRECTORY, path: 'index.html' }));
  serve({ fetch: app.fetch, hostname: '127.0.0.1', port: PORTS.preview });
}

// The stand-in variables come last, so a real LLM named in `.env` is never called by a test.
const env = {
  ...process.env,
  ...getStandInVariables(PORTS),
  DATA_DIRECTORY,
  DATABASE_URL: getTestDatabaseUrl(),
  SIGN_IN_CODES_PER_IP_PER_HOUR: '10000',
};

checkServerPackages();
rmSync(DATA_DIRECTORY, { recursive: true, force: true });
prepareDatabase(env, { shouldRecreate: true });
servePreview();
startStandInServers(PORTS);
runUntilFirstExit(
  getServerCommands(env, { host: '127.0.0.1', port: PORTS.api, shouldReload: false }),
);
