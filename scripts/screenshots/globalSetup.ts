import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sirv from 'sirv';

import { exportPreview } from './exportPreview';

/** Returns the teardown. Each run has its own export and port, so runs can be concurrent. */
export default async function servePreview(): Promise<() => Promise<void>> {
  const exportDirectory = await mkdtemp(path.join(tmpdir(), 'sixwit-preview-export-'));
  exportPreview(exportDirectory);

  const server = createServer(sirv(exportDirectory, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { address, port } = server.address() as AddressInfo;
  process.env.PREVIEW_URL = `http://${address}:${port}`;

  return async () => {
    server.close();
    await rm(exportDirectory, { recursive: true });
  };
}
