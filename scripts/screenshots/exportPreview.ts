import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ROOT_DIRECTORY } from './paths';

const PUBLIC_VARIABLES = {
  EXPO_PUBLIC_PREVIEW: '1',
  EXPO_PUBLIC_AD_CONSENT: 'granted',
  EXPO_PUBLIC_AD_BANNER: 'banner',
  EXPO_PUBLIC_SAMPLE_SESSIONS: '0',
};

/** Metro's cache key omits the values that it inlines, so each set of values has its own cache. */
function createCacheDirectory(): string {
  const hash = createHash('sha256').update(JSON.stringify(PUBLIC_VARIABLES)).digest('hex');
  const cacheDirectory = path.join(tmpdir(), `sixwit-preview-cache-${hash.slice(0, 12)}`);
  mkdirSync(cacheDirectory, { recursive: true });
  return cacheDirectory;
}

/** Exports the dev/ entry point for the web. */
export function exportPreview(outputDirectory: string, extraArguments: string[] = []): void {
  execFileSync(
    'npx',
    [
      'expo',
      'export',
      '--platform',
      'web',
      '--max-workers',
      '2',
      '--output-dir',
      outputDirectory,
      ...extraArguments,
    ],
    {
      cwd: path.join(ROOT_DIRECTORY, 'dev'),
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {
        ...process.env,
        ...PUBLIC_VARIABLES,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        // Metro keeps its cache under TMPDIR.
        TMPDIR: createCacheDirectory(),
      },
    },
  );
}
