import type { Unsubscribe } from '../../src/services/ports';

export const deviceFlags = ['wakeLock', 'foregroundService', 'cameraOn', 'settingsOpened'] as const;

export type DeviceFlag = (typeof deviceFlags)[number];
export type LinkKey = DeviceFlag | 'offline' | 'picture' | 'sent' | 'received';

const storageKey = (key: LinkKey): string => `panel:${key}`;

/** Values that the panel and the framed app share, through their tab's session storage. */
export const panelLink = {
  read: (key: LinkKey): string => sessionStorage.getItem(storageKey(key)) ?? '',
  write(key: LinkKey, value: string): void {
    sessionStorage.setItem(storageKey(key), value);
    // The browser tells every window but the one that wrote.
    window.dispatchEvent(new StorageEvent('storage', { key: storageKey(key) }));
  },
  watch(key: LinkKey, onChange: () => void): Unsubscribe {
    function onStorage(event: StorageEvent): void {
      if (event.key === storageKey(key)) {
        onChange();
      }
    }
    window.addEventListener('storage', onStorage);
    return () => window.removeEventListener('storage', onStorage);
  },
};
