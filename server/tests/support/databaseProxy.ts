import { once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

/** Forwards a loopback port to PostgreSQL, so that a test can cut only its own connections. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set<net.Socket>();
  let isAccepting = true;
  const proxy = net.createServer({ noDelay: true }, (socket) => {
    if (!isAccepting) return void socket.resetAndDestroy();
    sockets.add(socket);
    const upstream = net.connect({ host: hostname, port: Number(port || 5432), noDelay: true });
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function cutConnections() {
    isAccepting = false;
    for (const socket of sockets) socket.destroy();
  }

  onTestFinished(() => {
    cutConnections();
    proxy.close();
  });
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${proxy.address().port}`;
  return {
    databaseUrl: proxyUrl.href,
    cutConnections,
    acceptConnections() {
      isAccepting = true;
    },
  };
}
