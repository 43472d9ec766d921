import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { getListeningPort } from '../listening-port.ts';

export interface DatabaseProxy {
  url: string;
  dropConnections(): void;
  /** Drops the open connections and refuses new ones, as a stopped PostgreSQL does. */
  stop(): void;
  resume(): Promise<void>;
}

/** A loopback TCP proxy that simulates outages of `databaseUrl` without touching PostgreSQL. */
export async function startDatabaseProxy(
  databaseUrl: string,
  requestedPort = 0,
): Promise<DatabaseProxy> {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432), noDelay: true };
  const sockets = new Set<Socket>();

  function forwardData(source: Socket, destination: Socket): void {
    sockets.add(source);
    source.on('error', () => destination.destroy());
    source.on('close', () => sockets.delete(source));
    source.pipe(destination);
  }

  function dropConnections(): void {
    sockets.forEach((socket) => socket.destroy());
  }

  const server = createServer({ noDelay: true }, (clientSocket) => {
    const databaseSocket = connect(target);
    forwardData(clientSocket, databaseSocket);
    forwardData(databaseSocket, clientSocket);
  });
  await once(server.listen(requestedPort, '127.0.0.1'), 'listening');
  const port = getListeningPort(server);
  url.host = `127.0.0.1:${port}`;

  return {
    url: url.href,
    dropConnections,
    stop() {
      server.close();
      dropConnections();
    },
    async resume() {
      await once(server.listen(port, '127.0.0.1'), 'listening');
    },
  };
}
