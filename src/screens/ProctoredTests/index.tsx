import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { routes } from '../../../core/contract';
import { EmptyState } from '../../components/molecules/EmptyState';
import { Notice } from '../../components/molecules/Notice';
import { Fetched } from '../../components/organisms/Fetched';
import { HomeScreen } from '../../components/templates/HomeScreen';
import { useApiQuery } from '../../hooks/useApi';
import { useUser } from '../../hooks/useUser';
import { ProctoredTestCard } from './components/ProctoredTestCard';

export function ProctoredTestsScreen(): ReactElement {
  const { email } = useUser();
  const query = useApiQuery(routes.proctoredTests, {}, { refetchInterval: 15_000 });
  return (
    <HomeScreen title="Proctored Tests" query={query}>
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
    </HomeScreen>
  );
}
