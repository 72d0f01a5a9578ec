import { useIsFocused } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';
import { GroupLabel } from '../../components/atoms/GroupLabel';
import { EmptyState } from '../../components/molecules/EmptyState';
import { Fetched } from '../../components/organisms/Fetched';
import { HomeScreen } from '../../components/templates/HomeScreen';
import { useExamDesk, useUser } from '../../hooks/useUser';
import { isAnyAnswering } from '../../services/attempt/selectors';
import { CompletedCard } from './components/CompletedCard';
import { ConfirmAddressCard } from './components/ConfirmAddressCard';
import { OpenCard } from './components/OpenCard';
import { SittingCard } from './components/SittingCard';
import { UpcomingCard } from './components/UpcomingCard';
import { useMyTests } from './useMyTests';

/** Draws nothing beneath a running exam, which its cards and countdowns would only slow. */
export function MyTestsScreen(): ReactNode {
  const isFocused = useIsFocused();
  const answering = useStore(useExamDesk().state, ({ stages }) => isAnyAnswering(stages));
  return (isFocused || !answering) && <MyTests />;
}

function MyTests(): ReactElement {
  const { emailConfirmed } = useUser();
  const { query, sittings, open, upcoming, completed } = useMyTests();
  const openCount = sittings.length + open.length;
  return (
    <HomeScreen title="My Tests" query={query}>
      {!emailConfirmed && <ConfirmAddressCard />}

      {openCount > 0 && <GroupLabel>Open now</GroupLabel>}
      {sittings.map(sitting => (
        <SittingCard key={sitting.attemptId} sitting={sitting} />
      ))}
      {open.map(test => (
        <OpenCard key={test.id} test={test} />
      ))}

      {upcoming.length > 0 && <GroupLabel>Upcoming</GroupLabel>}
      {upcoming.map(test => (
        <UpcomingCard key={test.id} test={test} />
      ))}

      {completed.length > 0 && <GroupLabel>Completed</GroupLabel>}
      {completed.map(test => (
        <CompletedCard key={test.id} test={test} />
      ))}

      <Fetched query={query} what="your tests">
        {() =>
          openCount + upcoming.length + completed.length === 0 && (
            <EmptyState
              icon={ClipboardList}
              title="No tests assigned yet"
              message="When your institution schedules a test for you, it will appear here."
            />
          )
        }
      </Fetched>
    </HomeScreen>
  );
}
