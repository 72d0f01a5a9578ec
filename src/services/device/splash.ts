import BootSplash from 'react-native-bootsplash';
import type { SplashPort } from '../ports';

export const splash: SplashPort = {
  hide: () => BootSplash.hide({ fade: true }),
};
