/** Runs commands and loopback servers for the tests and the screenshots. */
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { promisify } from 'node:util';

import { waitUntil } from './waitUntil';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const START_TIMEOUT_MS = 120_000;

export type Command = {
  /** Relative to the project directory. */
  file: string;
  args: string[];
  env: NodeJS.ProcessEnv;
};

export type RunningServer = { url: string; stop: () => Promise<void> };

/** Rejects with the command's standard error if its exit code is not 0. */
export async function runCommand({ file, args, env }: Command): Promise<void> {
  await promisify(execFile)(file, args, { cwd: PROJECT_DIRECTORY, env });
}

export function waitForServer(url: string): Promise<void> {
  const isAnswering = async () => {
    const [result] = await Promise.allSettled([fetch(url)]);
    return result.status === 'fulfilled';
  };
  return waitUntil(`a response from ${url}`, isAnswering, START_TIMEOUT_MS);
}

/** Resolves when `url` answers. */
export async function startServer(
  { file, args, env }: Command,
  url: string,
): Promise<RunningServer> {
  const child = spawn(file, args, {
    cwd: PROJECT_DIRECTORY,
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(child, 'exit');

  async function stop(): Promise<void> {
    child.kill();
    await exit;
  }

  process.once('exit', () => child.kill());
  await Promise.race([waitForServer(url), exit]);
  if (child.exitCode !== null) {
    throw new Error(`${file} ${args.join(' ')}: exit code ${child.exitCode}`);
  }
  return { url, stop };
}
