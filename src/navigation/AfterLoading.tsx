import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { ErrorState } from '../components/molecules/ErrorState';
import { HomeHeader } from '../components/organisms/HomeHeader';
import { Screen } from '../components/templates/Screen';
import { describeFailure } from '../services/api/failures';
import type { SplashPort } from '../services/ports';
import { ThemeProvider } from '../theme';

interface AfterLoadingProps<Value> {
  load(): Promise<Value>;
  splash: SplashPort;
  children(value: Value): ReactNode;
}

/** Holds the screens back until something has been read from the device. */
export function AfterLoading<Value>({
  load,
  splash,
  children,
}: AfterLoadingProps<Value>): ReactNode {
  const [outcome, setOutcome] = useState<{ value: Value } | { error: unknown }>();
  const attempt = useEffectEvent(async () => {
    try {
      setOutcome({ value: await load() });
    } catch (error) {
      setOutcome({ error });
      await splash.hide();
    }
  });
  useEffect(() => {
    if (!outcome) {
      void attempt();
    }
  }, [outcome]);

  if (outcome && 'error' in outcome) {
    return (
      <ThemeProvider preference="system">
        <Screen header={<HomeHeader title="Quillseal" />}>
          <ErrorState
            title="Quillseal could not start"
            message={describeFailure(outcome.error)}
            onRetry={() => setOutcome(undefined)}
          />
        </Screen>
      </ThemeProvider>
    );
  }
  return outcome && children(outcome.value);
}
