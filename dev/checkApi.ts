import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';

const SCHEMA_PATH = 'server/openapi.yaml';
const CLIENT_DIRECTORY = 'src/services/api/generated';

function readGeneratedFiles(): Record<string, string> {
  const clientPaths = readdirSync(CLIENT_DIRECTORY, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));

  return Object.fromEntries(
    [SCHEMA_PATH, ...clientPaths].map((path) => [path, readFileSync(path, 'utf8')]),
  );
}

const previousFiles = readGeneratedFiles();
execSync('npm run --silent generate:api', { stdio: 'inherit' });

if (!isDeepStrictEqual(readGeneratedFiles(), previousFiles)) {
  console.error(`${SCHEMA_PATH} or ${CLIENT_DIRECTORY} was stale: commit the regenerated files.`);
  process.exitCode = 1;
}
