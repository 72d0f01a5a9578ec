import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { routes, type User } from '../../core/contract';
import { useServices } from '../context/AppContext';
import { SignedInContext } from '../context/SignedInContext';
import { useApiQuery } from '../hooks/useApi';
import { useInstantResults } from '../hooks/useInstantResults';
import { useRetryNotice } from '../hooks/useRetryNotice';
import { themedStyles } from '../theme';
import { AfterLoading } from './AfterLoading';
import { firstScreensOf } from './firstScreens';
import { RootStack } from './RootStack';

/** Each user gets screens and a cache of their own, so that nothing passes to the next. */
export function SessionGate(): ReactElement {
  const styles = useStyles();
  const { sessions } = useServices();
  const user = useStore(sessions.state, state => state.session?.user);
  const [restoredSecret] = useState(sessions.current?.sessionSecret);
  const justSignedIn = sessions.current?.sessionSecret !== restoredSecret;
  useRetryNotice();
  return (
    <View style={styles.page}>
      <FreshQueries key={user?.id}>
        {user ? (
          <SignedIn user={user} justSignedIn={justSignedIn} />
        ) : (
          <RootStack audience="stranger" />
        )}
      </FreshQueries>
    </View>
  );
}

function FreshQueries({ children }: { children: ReactNode }): ReactElement {
  // Only trying tells whether the server can be reached, and each screen offers its own retry.
  const [client] = useState(
    () =>
      new QueryClient({
        defaultOptions: {
          queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
          mutations: { networkMode: 'always' },
        },
      }),
  );
  useEffect(() => () => client.clear(), [client]);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}

function SignedIn({ user, justSignedIn }: { user: User; justSignedIn: boolean }): ReactElement {
  const { sessions, ports, deskOf } = useServices();
  const desk = deskOf(user.id);
  useInstantResults(desk);

  const { data: freshUser } = useApiQuery(routes.me, {});
  useEffect(() => {
    if (freshUser) {
      void sessions.updateUser(freshUser);
    }
  }, [freshUser, sessions]);

  return (
    <SignedInContext value={user}>
      <AfterLoading load={() => desk.open()} splash={ports.splash}>
        {() => (
          <RootStack audience={user.role} firstScreens={firstScreensOf(user, desk, justSignedIn)} />
        )}
      </AfterLoading>
    </SignedInContext>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
}));
