import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

const POSTGRES_PORT = 5432;

export interface TcpProxy {
  /** The target's URL with the proxy's host and port. */
  url: string;
  /** Drops every open connection, and each new one until `endOutage`. */
  startOutage(): void;
  endOutage(): void;
  stop(): Promise<void>;
}

export async function startTcpProxy(targetUrl: string): Promise<TcpProxy> {
  const target = new URL(targetUrl);
  const openSockets = new Set<Socket>();
  let isInOutage = false;

  const server = createServer((socket) => {
    if (isInOutage) {
      socket.resetAndDestroy();
      return;
    }
    openSockets.add(socket);
    const targetSocket = connect(Number(target.port || POSTGRES_PORT), target.hostname);
    pipeline(socket, targetSocket, socket, () => openSockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function startOutage(): void {
    isInOutage = true;
    for (const socket of openSockets) socket.destroy();
  }

  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url: url.href,
    startOutage,
    endOutage() {
      isInOutage = false;
    },
    async stop() {
      startOutage();
      await once(server.close(), 'close');
    },
  };
}
