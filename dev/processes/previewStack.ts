/** A preview build, its API server and Chromium, isolated from other runs. */
import { type Browser, chromium } from 'playwright-core';
import which from 'which';

import { startApiServer } from './apiServer';
import { startPreviewServer } from './previewServer';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const CHROMIUM_ARGS = [
  // Software compositing is faster than an emulated GPU.
  '--disable-gpu',
  // Phones draw text without hinting or subpixel antialiasing.
  '--disable-lcd-text',
  '--font-render-hinting=none',
];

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

export async function startPreviewStack(options: {
  isSeeded: boolean;
}): Promise<PreviewStack> {
  const executablePath = findChromium();
  const preview = await startPreviewServer();
  const [server, browser] = await Promise.all([
    startApiServer({ ...options, previewUrl: preview.url }),
    chromium.launch({ executablePath, args: CHROMIUM_ARGS }),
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
