import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import type { AddressInfo, Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** A way to PostgreSQL that can be cut, leaving PostgreSQL itself alone. */
export async function cuttableLink(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isCut = false;

  const relay = createServer({ noDelay: true }, socket => {
    if (isCut) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    const upstream = connect({
      host: target.hostname,
      port: Number(target.port || 5432),
      noDelay: true,
    });
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  await once(relay.listen(0, '127.0.0.1').unref(), 'listening');

  return {
    url: Object.assign(new URL(databaseUrl), {
      host: `127.0.0.1:${(relay.address() as AddressInfo).port}`,
    }).href,
    setCut(cut: boolean) {
      isCut = cut;
      sockets.forEach(socket => socket.destroy());
    },
  };
}
