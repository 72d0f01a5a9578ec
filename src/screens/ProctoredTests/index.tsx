import Mail from 'lucide-react-native/icons/mail';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTransition } from 'react';
import type { ReactElement } from 'react';
import { routes } from '../../../core/contract';
import { IconButton } from '../../components/atoms/IconButton';
import { EmptyState } from '../../components/molecules/EmptyState';
import { Notice } from '../../components/molecules/Notice';
import { Fetched, OutOfDateStrip } from '../../components/organisms/Fetched';
import { HomeHeader } from '../../components/organisms/HomeHeader';
import { Screen } from '../../components/templates/Screen';
import { useApiQuery } from '../../hooks/useApi';
import { useUser } from '../../hooks/useUser';
import type { ScreenProps } from '../../navigation/stack';
import { ProctoredTestCard } from './components/ProctoredTestCard';

export function ProctoredTestsScreen({ navigation }: ScreenProps<'ProctoredTests'>): ReactElement {
  const { email } = useUser();
  const query = useApiQuery(routes.proctoredTests, {});
  const [refreshing, refresh] = useTransition();
  return (
    <Screen
      header={
        <HomeHeader title="Proctored Tests">
          <IconButton
            icon={Settings}
            label="Settings"
            filled
            onPress={() => navigation.navigate('Settings')}
          />
        </HomeHeader>
      }
      banner={<OutOfDateStrip query={query} />}
      onRefresh={() =>
        refresh(async () => {
          await query.refetch();
        })
      }
      refreshing={refreshing}
    >
      <Fetched query={query} what="the proctored tests">
        {({ tests }) =>
          tests.length === 0 ? (
            <EmptyState
              icon={ShieldCheck}
              title="No tests to proctor"
              message="When a test needs a proctor, it appears here and its code is e-mailed to you."
            />
          ) : (
            <>
              <Notice
                icon={Mail}
                message={`Each test’s code was e-mailed to ${email}, and works until the test closes. Enter it on each candidate’s phone. If you can’t find it, ask the admin for a new one.`}
              />
              {tests.map(test => (
                <ProctoredTestCard key={test.id} test={test} />
              ))}
            </>
          )
        }
      </Fetched>
    </Screen>
  );
}
