import type { UseQueryResult } from '@tanstack/react-query';
import Settings from 'lucide-react-native/icons/settings';
import { useTransition, type ReactElement, type ReactNode } from 'react';
import { useStack } from '../../navigation/stack';
import { IconButton } from '../atoms/IconButton';
import { OutOfDateStrip } from '../organisms/Fetched';
import { HomeHeader } from '../organisms/HomeHeader';
import { Screen } from './Screen';

interface HomeScreenProps {
  title: string;
  /** What pulling down fetches again. */
  query: UseQueryResult;
  children: ReactNode;
}

export function HomeScreen({ title, query, children }: HomeScreenProps): ReactElement {
  const stack = useStack();
  const [refreshing, refresh] = useTransition();
  return (
    <Screen
      header={
        <HomeHeader title={title}>
          <IconButton
            icon={Settings}
            label="Settings"
            filled
            onPress={() => stack.navigate('Settings')}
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
      {children}
    </Screen>
  );
}
