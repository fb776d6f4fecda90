import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 5_500_000;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

function readJson<Value>(path: string): Value {
  return JSON.parse(readFileSync(path, 'utf8')) as Value;
}

function checkBundle(platform: string, bundlePath: string): void {
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  const developmentSources = sources.filter((source) => source.startsWith('/dev/'));
  const byteCount = statSync(bundlePath).size;

  if (!sources.includes('/src/App.tsx')) {
    throw new Error(`${platform}: source map paths are not relative to the project root`);
  }
  if (developmentSources.length > 0) {
    throw new Error(`${platform}: the bundle holds ${developmentSources.join(', ')}`);
  }
  if (byteCount > MAX_BUNDLE_BYTES) {
    throw new Error(`${platform}: the bundle has ${byteCount} bytes, over ${MAX_BUNDLE_BYTES}`);
  }
  console.log(`${platform}: ${byteCount} bytes, ${sources.length} modules, none from dev/`);
}

execSync('expo export --platform ios --platform android --source-maps', { stdio: 'inherit' });

const { fileMetadata } = readJson<ExportMetadata>(join(OUTPUT_DIRECTORY, 'metadata.json'));
for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  checkBundle(platform, join(OUTPUT_DIRECTORY, bundle));
}
