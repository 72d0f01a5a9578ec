import { useCallback, useSyncExternalStore } from 'react';
import { panelLink, type LinkKey } from './panelLink';

export function useLinked(key: LinkKey): string {
  const subscribe = useCallback((onChange: () => void) => panelLink.watch(key, onChange), [key]);
  return useSyncExternalStore(subscribe, () => panelLink.read(key));
}
