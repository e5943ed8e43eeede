/** Stops the shared API server and drops its database. */
export default function stopSharedServer(): Promise<void> {
  return globalThis.apiServer.stop();
}
