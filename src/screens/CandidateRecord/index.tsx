import { useState } from 'react';
import type { ReactElement } from 'react';
import { routes } from '../../../core/contract';
import { Segments } from '../../components/molecules/Segments';
import { Fetched, OutOfDateStrip } from '../../components/organisms/Fetched';
import { InnerHeader } from '../../components/organisms/InnerHeader';
import { Screen } from '../../components/templates/Screen';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { usePaging } from '../../hooks/usePaging';
import type { ScreenProps } from '../../navigation/stack';
import { AnswerList } from './components/AnswerList';
import { Concerns } from './components/Concerns';
import { History } from './components/History';
import { Summary } from './components/Summary';

const TABS = [
  { value: 'answers', label: 'Answers' },
  { value: 'history', label: 'Session log' },
];

export function CandidateRecordScreen({
  route,
  navigation,
}: ScreenProps<'CandidateRecord'>): ReactElement {
  const { attemptId } = route.params;
  const [tab, setTab] = useState('answers');
  const { paging, scrollRef } = usePaging();
  const query = useLiveQuery(routes.candidateRecord, { attemptId });
  const Details = tab === 'answers' ? AnswerList : History;

  return (
    <Screen
      scrollRef={scrollRef}
      header={<InnerHeader title="Candidate" onBack={navigation.goBack} />}
      banner={<OutOfDateStrip query={query} />}
    >
      <Fetched query={query} what="the candidate">
        {record => (
          <>
            <Summary record={record} />
            <Concerns record={record} />
            <Segments
              label="Details"
              items={TABS}
              value={tab}
              onChange={next => {
                setTab(next);
                paging.onPageChange(0);
              }}
            />
            <Details attemptId={attemptId} paging={paging} />
          </>
        )}
      </Fetched>
    </Screen>
  );
}
