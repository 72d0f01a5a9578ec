import { randomUUID, webcrypto } from 'node:crypto';
import { DEV_PUBLIC_KEY } from '../../dev/devKeys';
import { systemTime } from '../../src/platform/systemTime';
import { connect } from '../../src/services/api/connect';
import type { ConnectionPorts } from '../../src/services/api/connect';
import { memoryKeystore, memoryStorage } from './memoryPorts';

export type Client = Awaited<ReturnType<typeof createClient>>;

/** The app's own transport and session handling, on a device of its own. */
export async function createClient(
  ports: Partial<ConnectionPorts> & Pick<ConnectionPorts, 'http'>,
) {
  const connection = await connect({
    serverPublicKey: DEV_PUBLIC_KEY,
    webCrypto: webcrypto,
    keystore: memoryKeystore(),
    storage: memoryStorage(),
    time: systemTime,
    ...ports,
  });
  return { ...connection, deviceId: randomUUID(), call: connection.api.call.bind(connection.api) };
}
