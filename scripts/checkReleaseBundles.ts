// Fails if a bundle from `expo export --source-maps` contains development or test code.
import { readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'] as const;
const RELEASE_ENTRY_POINT = '/index.ts';
const NON_RELEASE_SOURCE_PATTERN = /^\/(dev|test|benchmarks|scripts)\//;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

const exportDirectory = process.argv[2] ?? 'dist';

function readExportFile<T>(relativePath: string): T {
  return JSON.parse(readFileSync(path.join(exportDirectory, relativePath), 'utf8')) as T;
}

const { fileMetadata } = readExportFile<ExportMetadata>('metadata.json');
for (const platform of PLATFORMS) {
  const { sources } = readExportFile<{ sources: string[] }>(`${fileMetadata[platform].bundle}.map`);
  if (!sources.includes(RELEASE_ENTRY_POINT)) {
    throw new Error(`${platform} source map does not list ${RELEASE_ENTRY_POINT}`);
  }
  const nonReleaseSources = sources.filter((source) => NON_RELEASE_SOURCE_PATTERN.test(source));
  if (nonReleaseSources.length > 0) {
    throw new Error(`${platform} bundle contains ${nonReleaseSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from development or test code`);
}
