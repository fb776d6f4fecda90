import { spawnSync, type SpawnSyncOptions } from 'node:child_process';

import type { ConcurrentlyCommandInput } from 'concurrently';

const POETRY_RUN_ARGUMENTS = ['--quiet', '-C', 'server', 'run'];
const POETRY_RUN_COMMAND = `poetry ${POETRY_RUN_ARGUMENTS.join(' ')}`;

/** Runs Python in the server's directory and virtual environment, and returns its exit code. */
export function runPython(pythonArguments: string[], options: SpawnSyncOptions = {}): number {
  const { status } = spawnSync('poetry', [...POETRY_RUN_ARGUMENTS, 'python', ...pythonArguments], {
    stdio: 'inherit',
    ...options,
  });
  return status ?? 1;
}

function exitOnFailure(exitCode: number): void {
  if (exitCode !== 0) {
    process.exit(exitCode);
  }
}

export function checkServerPackages(): void {
  const exitCode = runPython(['-c', 'import celery, django, psycopg, uvicorn'], {
    stdio: 'ignore',
  });
  if (exitCode !== 0) {
    console.error("The server's packages are missing: run `poetry -C server install`.");
    process.exit(exitCode);
  }
}

export function prepareDatabase(env: NodeJS.ProcessEnv, { shouldRecreate = false } = {}): void {
  const flags = shouldRecreate ? ['--recreate'] : [];
  exitOnFailure(runPython(['../dev/stack/create_database.py', ...flags], { env }));
  exitOnFailure(runPython(['manage.py', 'migrate', '--verbosity', '0'], { env }));
}

export function getServerCommands(
  env: NodeJS.ProcessEnv,
  { host, port, shouldReload }: { host: string; port: number; shouldReload: boolean },
): ConcurrentlyCommandInput[] {
  const uvicornOptions = [
    `--host ${host} --port ${port} --log-level warning --timeout-graceful-shutdown 1`,
    ...(shouldReload ? ['--reload'] : []),
  ].join(' ');

  return [
    {
      name: 'server',
      command: `${POETRY_RUN_COMMAND} uvicorn config.asgi:application ${uvicornOptions}`,
      env,
    },
    {
      name: 'worker',
      command: `${POETRY_RUN_COMMAND} celery --quiet -A config worker --pool threads`,
      env,
    },
  ];
}
