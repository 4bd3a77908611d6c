import { once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

const DEFAULT_POSTGRES_PORT = 5432;

/** Starts a loopback TCP proxy to `databaseUrl` that simulates network faults until the current test ends. */
export async function startDatabaseProxy(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = [];
  let applyFault = null;

  const server = net.createServer(clientSocket => {
    const databaseSocket = net.connect(port || DEFAULT_POSTGRES_PORT, hostname);
    // Socket errors are the faults under test, so the callback ignores them.
    pipeline(clientSocket, databaseSocket, clientSocket, () => {});
    sockets.push(clientSocket);
    applyFault?.(clientSocket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setFault(fault) {
    applyFault = fault;
    sockets.forEach(fault);
  }
  const closeConnections = () => setFault(socket => socket.destroy());
  onTestFinished(() => {
    closeConnections();
    server.close();
  });

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${server.address().port}`;
  return {
    url: url.href,
    closeConnections,
    /** Leaves connections open, but delivers nothing to PostgreSQL. */
    stallConnections: () => setFault(socket => socket.unpipe()),
    restoreService() {
      closeConnections();
      applyFault = null;
    },
  };
}
