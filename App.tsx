import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { CrashBoundary } from './src/components/organisms/CrashBoundary';
import { AppContext } from './src/context/AppContext';
import { ToastProvider } from './src/context/ToastContext';
import { AfterLoading } from './src/navigation/AfterLoading';
import { SessionGate } from './src/navigation/SessionGate';
import { launch, type AppServices } from './src/services/launch';
import type { Ports } from './src/services/ports';
import { ThemeProvider } from './src/theme';

export function App({ ports }: { ports: Ports }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <AfterLoading load={() => launch(ports)} splash={ports.splash}>
          {services => <Launched services={services} />}
        </AfterLoading>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Launched({ services }: { services: AppServices }): ReactElement {
  const themePref = useStore(services.appearance.state, state => state.themePref);
  return (
    <AppContext value={services}>
      <ThemeProvider preference={themePref}>
        <CrashBoundary>
          <ToastProvider>
            <SessionGate />
          </ToastProvider>
        </CrashBoundary>
      </ThemeProvider>
    </AppContext>
  );
}
