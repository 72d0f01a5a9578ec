import type { HoldPort } from '../../../src/services/ports';
import { deviceFlags, panelLink, type DeviceFlag } from '../panelLink';

/** Browser tests read these from `<html>`, as in `data-wake-lock="true"`. */
export function recordDeviceState(flag: DeviceFlag, isOn: boolean): void {
  document.documentElement.dataset[flag] = String(isOn);
  panelLink.write(flag, String(isOn));
}

export function resetDeviceState(): void {
  deviceFlags.forEach(flag => recordDeviceState(flag, false));
}

export function recordedHold(flag: DeviceFlag): HoldPort {
  return {
    acquire: async () => recordDeviceState(flag, true),
    release: async () => recordDeviceState(flag, false),
  };
}
