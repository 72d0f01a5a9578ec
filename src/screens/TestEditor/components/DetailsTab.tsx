import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { detailProblems, type Problem } from '../../../../core/authoring/problems';
import { useServices } from '../../../context/AppContext';
import type { DraftProps } from '../../../hooks/useTestDraft';
import { hasCode, invalidValues } from '../../../services/drafts/draftState';
import { pageContent } from '../../../theme';
import { CandidateLinks } from './CandidateLinks';
import { BasicsCard, ChecksCard, ScheduleCard } from './DetailCards';
import { LockedSummary } from './LockedSummary';
import { TestActions } from './TestActions';

interface DetailsTabProps extends DraftProps {
  locked: boolean;
  /** The problem that the admin last chose from the list. */
  pointedAt: Problem | undefined;
}

const CARDS = [
  { Fields: BasicsCard, names: ['title'] },
  { Fields: ScheduleCard, names: ['windowStart', 'windowEnd', 'durationMin'] },
  { Fields: ChecksCard, names: ['proctorCode'] },
];

export function DetailsTab({ draft, state, locked, pointedAt }: DetailsTabProps): ReactElement {
  const { clock } = useServices();
  const scroller = useRef<ScrollView>(null);
  const [cardTops, setCardTops] = useState<Record<number, number>>({});
  const pointedTop =
    cardTops[CARDS.findIndex(({ names }) => names.includes(pointedAt?.field ?? ''))];

  useEffect(() => {
    if (pointedTop !== undefined) {
      scroller.current?.scrollTo({ y: pointedTop });
    }
  }, [pointedAt, pointedTop]);

  const problems = [
    // Without the paper, so that a keystroke doesn't check a thousand questions.
    ...invalidValues({ ...state, content: { ...state.content, sections: [] } }),
    ...detailProblems(state.content, hasCode(state), clock.now()).filter(
      ({ field }) => pointedAt || field !== 'title',
    ),
  ];
  const errorFor = (name: string): string | undefined =>
    problems.find(({ field }) => field === name)?.message;

  return (
    <ScrollView
      ref={scroller}
      contentContainerStyle={pageContent}
      keyboardShouldPersistTaps="handled"
    >
      {locked ? (
        <LockedSummary draft={draft} state={state} />
      ) : (
        CARDS.map(({ Fields }, index) => (
          <View
            key={index}
            onLayout={({ nativeEvent: { layout } }) =>
              setCardTops(tops => ({ [index]: layout.y, ...tops }))
            }
          >
            <Fields draft={draft} state={state} errorFor={errorFor} />
          </View>
        ))
      )}
      <CandidateLinks draft={draft} state={state} />
      <TestActions draft={draft} state={state} />
    </ScrollView>
  );
}
