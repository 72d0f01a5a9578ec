import { connect } from './api/connect';
import type { Connection, ConnectionPorts } from './api/connect';
import { Appearance } from './appearance';
import { keepDesks } from './attempt/desks';
import type { ExamDesk } from './attempt/examDesk';
import type { EngineDependencies } from './attempt/types';
import { loadDeviceId } from './ids';

export type ServicePorts = ConnectionPorts & EngineDependencies['ports'];

export interface Services extends Connection {
  appearance: Appearance;
  deviceId: string;
  deskOf(userId: string): ExamDesk;
}

/** Everything below the screens, restored from the device. It needs no network. */
export async function startServices(ports: ServicePorts): Promise<Services> {
  const connection = await connect(ports);
  const appearance = new Appearance(ports.storage);
  const [deviceId] = await Promise.all([
    loadDeviceId(ports.storage, connection.newId),
    appearance.restore(),
  ]);
  appearance.followAccount(connection, ports.network);
  ports.lifecycle.subscribe(inFront => connection.clock.setInFront(inFront));
  const deskOf = keepDesks({ ...connection, ports, deviceId }, connection.sessions);
  return { ...connection, appearance, deviceId, deskOf };
}
