import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import type { HoldPort } from '../ports';

export const wakeLock: HoldPort = {
  acquire: async () => activateKeepAwake(),
  release: async () => deactivateKeepAwake(),
};
