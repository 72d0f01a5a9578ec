import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import FilePen from 'lucide-react-native/icons/file-pen';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import UserX from 'lucide-react-native/icons/user-x';
import { useCallback, useState, type ReactElement } from 'react';
import { SectionList, View } from 'react-native';
import { routes } from '../../../core/contract';
import { testTitle } from '../../../core/text/authoringWords';
import { Button } from '../../components/atoms/Button';
import { GroupLabel } from '../../components/atoms/GroupLabel';
import { IconButton } from '../../components/atoms/IconButton';
import { EmptyState } from '../../components/molecules/EmptyState';
import { ListRow } from '../../components/molecules/ListRow';
import { Fetched, OutOfDateStrip } from '../../components/organisms/Fetched';
import { HomeHeader } from '../../components/organisms/HomeHeader';
import { Screen } from '../../components/templates/Screen';
import { useApiQuery } from '../../hooks/useApi';
import { useTestDrafts } from '../../hooks/useTestDraft';
import type { ScreenProps } from '../../navigation/stack';
import { pageContent } from '../../theme';
import { TestCard } from './components/TestCard';
import { useTestGroups } from './hooks/useTestGroups';
import { styles } from './styles';

export function AdminTestsScreen({ navigation }: ScreenProps<'AdminTests'>): ReactElement {
  const drafts = useTestDrafts();
  const query = useApiQuery(routes.listTests, {});
  const { data, refetch } = query;
  const { data: unsaved = [], refetch: refetchUnsaved } = useQuery({
    queryKey: ['unsaved drafts', drafts.userId],
    queryFn: () => drafts.listUnsaved(),
  });
  const groups = useTestGroups(data?.tests ?? []);
  const [pulling, setPulling] = useState(false);

  useFocusEffect(
    useCallback(() => {
      void refetch({ cancelRefetch: false });
      void refetchUnsaved();
    }, [refetch, refetchUnsaved]),
  );

  async function pull(): Promise<void> {
    setPulling(true);
    await refetch();
    setPulling(false);
  }

  return (
    <Screen
      scroll={false}
      header={
        <HomeHeader title="Tests">
          <IconButton
            filled
            icon={UserX}
            label="Deletion requests"
            onPress={() => navigation.navigate('DeletionRequests')}
          />
          <IconButton
            filled
            icon={Settings}
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </HomeHeader>
      }
      banner={<OutOfDateStrip query={query} />}
      footer={
        <Button
          label="New test"
          icon={Plus}
          onPress={() => navigation.navigate('TestEditor', {})}
        />
      }
    >
      <SectionList
        sections={groups}
        keyExtractor={test => test.id}
        contentContainerStyle={pageContent}
        stickySectionHeadersEnabled={false}
        refreshing={pulling}
        onRefresh={pull}
        renderSectionHeader={({ section }) => <GroupLabel>{section.title}</GroupLabel>}
        renderItem={({ item, section }) => <TestCard test={item} stage={section.key} />}
        ListEmptyComponent={
          <Fetched query={query} what="the tests">
            {() => (
              <EmptyState
                icon={FilePen}
                title="No tests yet"
                message="Tap New test to write your first one. Then assign its candidates and publish it."
              />
            )}
          </Fetched>
        }
        ListHeaderComponent={
          unsaved.length > 0 ? (
            <View style={styles.group}>
              <GroupLabel>Unsaved on this device</GroupLabel>
              {unsaved.map(work => (
                <ListRow
                  key={work.id}
                  icon={FilePen}
                  tone="warning"
                  title={testTitle(work)}
                  subtitle="Continue where you left off"
                  onPress={() => navigation.navigate('TestEditor', { testId: work.id })}
                />
              ))}
            </View>
          ) : null
        }
      />
    </Screen>
  );
}
