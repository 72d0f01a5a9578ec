import { createContext, use } from 'react';
import type { Ports } from '../services/ports';
import type { Services } from '../services/startServices';

export interface AppServices extends Services {
  ports: Ports;
}

export const AppContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(AppContext);
  if (!services) {
    throw new Error('useServices needs an AppContext above it');
  }
  return services;
}
