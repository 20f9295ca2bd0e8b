import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { exportPreview } from './exportPreview';
import { serveExport } from './exportServer';

/** Returns the teardown. Each run has its own export and port, so runs can be concurrent. */
export default async function servePreview(): Promise<() => Promise<void>> {
  const exportDirectory = await mkdtemp(path.join(tmpdir(), 'sixwit-preview-export-'));
  exportPreview(exportDirectory);
  const { server, url } = await serveExport(exportDirectory);
  process.env.PREVIEW_URL = url;

  return async () => {
    server.close();
    await rm(exportDirectory, { recursive: true });
  };
}
