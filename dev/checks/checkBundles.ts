/** Exports the iOS and Android production bundles, and fails if either holds unshipped code. */
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';

const REPOSITORY_ROOT = resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = join(REPOSITORY_ROOT, 'dist');
const PLATFORMS = ['ios', 'android'];
/** Source maps list paths from the repository's root. */
const UNSHIPPED_PATTERN = /^\/(dev|tests)\/|^\/src\/.*\.test\.tsx?$/;
const APP_SOURCE = '/src/App.tsx';

function readOutputJson<Content>(path: string): Content {
  return JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, path), 'utf8'));
}

function checkBundle(platform: string, bundlePath: string): void {
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundlePath}.map`);
  if (!sources.includes(APP_SOURCE)) {
    throw new Error(`The ${platform} source map lacks ${APP_SOURCE}: its path format has changed`);
  }
  const unshippedSources = sources.filter((source) => UNSHIPPED_PATTERN.test(source));
  if (unshippedSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${unshippedSources.join(', ')}`);
  }
  const megabytes = (statSync(join(OUTPUT_DIRECTORY, bundlePath)).size / 1e6).toFixed(1);
  console.log(`${platform}: ${megabytes} MB, ${sources.length} modules, none from dev/ or tests/`);
}

// The Hermes compiler has no build for Linux on Arm.
const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';

execFileSync(
  'npx',
  ['expo', 'export', '--source-maps', ...(canCompileBytecode ? [] : ['--no-bytecode'])],
  {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  },
);

const { fileMetadata } = readOutputJson<{ fileMetadata: Record<string, { bundle: string }> }>(
  'metadata.json',
);
PLATFORMS.forEach((platform) => checkBundle(platform, fileMetadata[platform].bundle));
