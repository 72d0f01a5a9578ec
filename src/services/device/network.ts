import NetInfo from '@react-native-community/netinfo';
import type { NetworkPort } from '../ports';

export function createNetwork(): NetworkPort {
  // Left alone, the library tests the connection by calling a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // While the state is unknown, a request is worth trying.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected ?? true)),
  };
}
