import { createContext, use } from 'react';
import type { AppServices } from '../services/launch';

export const AppContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(AppContext);
  if (!services) {
    throw new Error('useServices needs an AppContext above it');
  }
  return services;
}
