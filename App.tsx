import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Ports } from './src/services/ports';

export function App(_props: { ports: Ports }): ReactElement {
  return <SafeAreaProvider />;
}
