/** A preview build, its API server and Chromium, isolated from other runs. */
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import getPort from 'get-port';
import { type Browser, chromium } from 'playwright-core';
import which from 'which';

import { startApiServer } from './apiServer';
import {
  type Command,
  runCommand,
  type RunningServer,
  startServer,
} from './childProcesses';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export type PreviewStack = {
  browser: Browser;
  previewUrl: string;
  serverUrl: string;
  stop: () => Promise<void>;
};

function findChromium(): string {
  const { CHROMIUM_PATH } = process.env;
  const executablePath = (CHROMIUM_PATH ? [CHROMIUM_PATH] : CHROMIUM_COMMANDS)
    .map(command => which.sync(command, { nothrow: true }))
    .find(commandPath => commandPath !== null);
  if (executablePath === undefined) {
    throw new Error(
      'Missing prerequisite: Chromium, on PATH or at CHROMIUM_PATH.',
    );
  }
  return executablePath;
}

/** Serves a build, which loads faster than Vite's modules and ignores later edits. */
async function startPreviewServer(url: URL): Promise<RunningServer> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'platen-preview-'));

  function buildCommand(...args: string[]): Command {
    return {
      file: 'node_modules/.bin/vite',
      args: [...args, 'dev/preview', '--outDir', outputDirectory],
      // React logs its warnings only in development.
      env: { ...process.env, NODE_ENV: 'development' },
    };
  }

  await runCommand(buildCommand('build'));
  const server = await startServer(
    buildCommand('preview', '--host', url.hostname, '--port', url.port),
    url.origin,
  );
  return {
    url: server.url,
    async stop() {
      await server.stop();
      await rm(outputDirectory, { recursive: true });
    },
  };
}

export async function startPreviewStack(options: {
  isSeeded: boolean;
}): Promise<PreviewStack> {
  const executablePath = findChromium();
  const previewPort = await getPort({ host: '127.0.0.1' });
  const preview = await startPreviewServer(
    new URL(`http://127.0.0.1:${previewPort}`),
  );
  const [server, browser] = await Promise.all([
    startApiServer({ ...options, previewUrl: preview.url }),
    chromium.launch({ executablePath }),
  ]);
  return {
    browser,
    previewUrl: preview.url,
    serverUrl: server.url,
    async stop() {
      await browser.close();
      await Promise.all([preview.stop(), server.stop()]);
    },
  };
}
