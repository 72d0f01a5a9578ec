import { importWrappingKey, webCipher } from '../../../core/envelope';
import { idMaker } from '../ids';
import type { Ports } from '../ports';
import { ServerClock } from '../serverClock';
import { SessionKeeper } from '../sessionKeeper';
import { Api } from './api';
import { SecureChannel } from './secureChannel';

export type ConnectionPorts = Pick<
  Ports,
  'serverPublicKey' | 'http' | 'webCrypto' | 'keystore' | 'storage' | 'time'
>;

export interface Connection {
  api: Api;
  channel: SecureChannel;
  clock: ServerClock;
  sessions: SessionKeeper;
  newId(): string;
}

/** Picks up the stored session and clock. It needs no network. */
export async function connect(ports: ConnectionPorts): Promise<Connection> {
  const cipher = webCipher(ports.webCrypto);
  const clock = new ServerClock(ports.time, ports.storage);
  const sessions = new SessionKeeper(ports.keystore);
  const [serverKey] = await Promise.all([
    importWrappingKey(ports.webCrypto, ports.serverPublicKey),
    clock.restore(),
    sessions.restore(),
  ]);
  const channel = new SecureChannel({ http: ports.http, cipher, serverKey, clock });
  const newId = idMaker(cipher);
  return { api: new Api(channel, sessions, newId), channel, clock, sessions, newId };
}
