/** Serves a preview build, which loads faster than Vite's modules and ignores later edits. */
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { lock } from 'proper-lockfile';
import sirv from 'sirv';

import {
  PROJECT_DIRECTORY,
  runCommand,
  type RunningServer,
} from './childProcesses';
import { listenOnFreePort } from './listenOnFreePort';

/** Vite allows one build of a project at a time, so concurrent runs queue. */
async function buildPreview(outputDirectory: string): Promise<void> {
  const releaseLock = await lock(
    path.join(PROJECT_DIRECTORY, 'node_modules/.preview-build'),
    {
      realpath: false,
      retries: { retries: 600, factor: 1, minTimeout: 500 },
      stale: 30_000,
    },
  );
  try {
    await runCommand({
      file: 'node_modules/.bin/vite',
      args: ['build', 'dev/preview', '--outDir', outputDirectory],
      // React logs its warnings only in development.
      env: { ...process.env, NODE_ENV: 'development' },
    });
  } finally {
    await releaseLock();
  }
}

export async function startPreviewServer(): Promise<RunningServer> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'platen-preview-'));
  await buildPreview(outputDirectory);
  const server = createServer(sirv(outputDirectory));
  return {
    url: await listenOnFreePort(server),
    async stop() {
      await once(server.close(), 'close');
      await rm(outputDirectory, { recursive: true });
    },
  };
}
