import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

/** Returns the server's loopback URL. The server does not keep Node running. */
export async function listenOnFreePort(server: Server): Promise<string> {
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  // A server that listens on a TCP port has an AddressInfo.
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
