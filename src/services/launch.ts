import { focusManager, onlineManager } from '@tanstack/react-query';
import { TransportError } from './api/failures';
import { passesCryptoSelfTest } from './cryptoSelfTest';
import type { Ports } from './ports';
import { startServices, type Services } from './startServices';

export interface AppServices extends Services {
  ports: Ports;
}

// Android mounts the app again in a runtime that the foreground service kept alive, and an exam
// must never have two engines.
const launches = new WeakMap<Ports, Promise<AppServices>>();

export function launch(ports: Ports): Promise<AppServices> {
  const launching = launches.get(ports) ?? launchAfresh(ports);
  launches.set(ports, launching);
  launching.catch(() => launches.delete(ports));
  return launching;
}

async function launchAfresh(ports: Ports): Promise<AppServices> {
  if (!(await passesCryptoSelfTest(ports.webCrypto))) {
    throw new TransportError('faulty_crypto');
  }
  const services = await startServices(ports);
  ports.lifecycle.subscribe(inFront => focusManager.setFocused(inFront));
  ports.network.subscribe(connected => onlineManager.setOnline(connected));
  return { ...services, ports };
}
