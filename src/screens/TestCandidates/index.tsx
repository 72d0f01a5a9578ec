import { useState } from 'react';
import type { ReactElement } from 'react';
import { routes } from '../../../core/contract';
import { StatTile, StatTiles } from '../../components/atoms/StatTile';
import { SearchField } from '../../components/molecules/SearchField';
import { Segments } from '../../components/molecules/Segments';
import { Fetched, OutOfDateStrip } from '../../components/organisms/Fetched';
import { InnerHeader } from '../../components/organisms/InnerHeader';
import { Screen } from '../../components/templates/Screen';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { usePaging } from '../../hooks/usePaging';
import type { ScreenProps } from '../../navigation/stack';
import { CandidateList } from './components/CandidateList';
import { ExportButton } from './components/ExportButton';
import { GradingList } from './components/GradingList';

const TABS = [
  { value: 'candidates', label: 'Candidates' },
  { value: 'grading', label: 'Grading' },
];

export function TestCandidatesScreen({
  route,
  navigation,
}: ScreenProps<'TestCandidates'>): ReactElement {
  const { testId } = route.params;
  const [tab, setTab] = useState('candidates');
  const [search, setSearch] = useState('');
  const { paging, scrollRef } = usePaging();
  const query = useLiveQuery(routes.testCandidates, {
    testId,
    body: { search, page: paging.page },
  });
  const counts = query.data?.counts;

  return (
    <Screen
      scrollRef={scrollRef}
      banner={<OutOfDateStrip query={query} />}
      header={
        <InnerHeader
          title={query.data?.test.title || 'Candidates'}
          onBack={navigation.goBack}
          action={<ExportButton testId={testId} />}
        />
      }
    >
      <StatTiles>
        <StatTile value={counts?.writing ?? '–'} label="Writing" tone="info" />
        <StatTile value={counts?.submitted ?? '–'} label="Submitted" tone="success" />
        <StatTile
          value={counts?.inNeed ?? '–'}
          label="Need you"
          tone={counts?.inNeed ? 'warning' : 'neutral'}
        />
      </StatTiles>
      <Segments label="Show" items={TABS} value={tab} onChange={setTab} />
      {tab === 'grading' ? (
        <GradingList testId={testId} />
      ) : (
        <>
          {counts?.assigned !== 0 && (
            <SearchField
              label="Search by name or e-mail"
              value={search}
              onChangeText={text => {
                setSearch(text);
                paging.onPageChange(0);
              }}
            />
          )}
          <Fetched query={query} what="candidates">
            {roster => <CandidateList testId={testId} roster={roster} paging={paging} />}
          </Fetched>
        </>
      )}
    </Screen>
  );
}
