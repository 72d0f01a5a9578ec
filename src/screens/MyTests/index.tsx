import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Settings from 'lucide-react-native/icons/settings';
import { useTransition, type ReactElement } from 'react';
import { GroupLabel } from '../../components/atoms/GroupLabel';
import { IconButton } from '../../components/atoms/IconButton';
import { EmptyState } from '../../components/molecules/EmptyState';
import { Fetched, OutOfDateStrip } from '../../components/organisms/Fetched';
import { HomeHeader } from '../../components/organisms/HomeHeader';
import { Screen } from '../../components/templates/Screen';
import { useUser } from '../../hooks/useUser';
import type { ScreenProps } from '../../navigation/stack';
import { CompletedCard } from './components/CompletedCard';
import { ConfirmAddressCard } from './components/ConfirmAddressCard';
import { OpenCard } from './components/OpenCard';
import { SittingCard } from './components/SittingCard';
import { UpcomingCard } from './components/UpcomingCard';
import { useMyTests } from './useMyTests';

export function MyTestsScreen({ navigation }: ScreenProps<'MyTests'>): ReactElement {
  const { emailConfirmed } = useUser();
  const { query, sittings, open, upcoming, completed } = useMyTests();
  const [refreshing, refresh] = useTransition();
  const openCount = sittings.length + open.length;
  return (
    <Screen
      header={
        <HomeHeader title="My Tests">
          <IconButton
            icon={Settings}
            label="Settings"
            filled
            onPress={() => navigation.navigate('Settings')}
          />
        </HomeHeader>
      }
      banner={<OutOfDateStrip query={query} />}
      refreshing={refreshing}
      onRefresh={() =>
        refresh(async () => {
          await query.refetch();
        })
      }
    >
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
    </Screen>
  );
}
