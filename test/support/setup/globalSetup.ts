/** Starts the API server that all app tests of one Jest run share. */
import { startApiServer } from '../../../dev/processes/apiServer';
import type { RunningServer } from '../../../dev/processes/childProcesses';

declare global {
  var apiServer: RunningServer;
}

export default async function startSharedServer(): Promise<void> {
  globalThis.apiServer = await startApiServer();
  process.env.TEST_SERVER_URL = globalThis.apiServer.url;
}
