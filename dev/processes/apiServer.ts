/** A dev API server on a free port, with a database of its own. */
import { randomBytes } from 'node:crypto';

import getPort from 'get-port';

import {
  type Command,
  runCommand,
  type RunningServer,
  startServer,
} from './childProcesses';

type Options = { isSeeded?: boolean; previewUrl?: string };

/** Names a new database on the PostgreSQL server of DATABASE_URL. */
function createDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL || 'postgresql://localhost');
  url.pathname = `platen_temporary_${randomBytes(6).toString('hex')}`;
  return url.href;
}

/** `stop` also drops the database and deletes its uploads and mail. */
export async function startApiServer({
  isSeeded = false,
  previewUrl,
}: Options = {}): Promise<RunningServer> {
  const port = await getPort({ host: '127.0.0.1' });
  const env = {
    ...process.env,
    DATABASE_URL: createDatabaseUrl(),
    PREVIEW_URL: previewUrl,
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    UPLOAD_DIRECTORY: undefined,
  };

  function buildCommand(...args: string[]): Command {
    return {
      file: 'scripts/run-in-server',
      args: ['python', '-m', 'dev', ...args],
      env,
    };
  }

  await runCommand(buildCommand('prepare', ...(isSeeded ? [] : ['--no-seed'])));
  const server = await startServer(
    buildCommand('serve', '--port', String(port), '--log-level', 'warning'),
    env.PUBLIC_URL,
  );

  return {
    url: server.url,
    async stop() {
      await server.stop();
      await runCommand(buildCommand('drop'));
    },
  };
}
