import { useCallback, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { AnswerValue } from '../../../../core/contract';
import { CrashBoundary } from '../../../components/organisms/CrashBoundary';
import { QuestionView } from '../../../components/questions/QuestionView';
import { Screen } from '../../../components/templates/Screen';
import { useCurrentQuestion, type SittingProps } from '../useSitting';
import { useSectionNotices } from '../useSectionNotices';
import { ExamHeader, type Panel } from './ExamHeader';
import { Palette } from './Palette';
import { QuestionControls } from './QuestionControls';
import { SubmitDialog } from './SubmitConfirmation';
import { SectionTimer } from './Timers';
import { Warnings } from './Warnings';

/** Each part subscribes to what it shows, so an answer or a turn of the page redraws only that. */
export function Answering({ sitting }: SittingProps): ReactElement {
  const [panel, setPanel] = useState<Panel>();
  const closePanel = (): void => setPanel(undefined);
  useSectionNotices(sitting);
  return (
    <Screen
      scroll={false}
      header={<ExamHeader sitting={sitting} onOpen={setPanel} />}
      banner={<SectionTimer sitting={sitting} />}
      footer={<QuestionControls sitting={sitting} onFinish={() => setPanel('palette')} />}
    >
      <CurrentQuestion sitting={sitting} />
      {/* Beneath the question, so that a flapping network never moves an option under a finger. */}
      <Warnings sitting={sitting} />
      {panel === 'palette' && <Palette sitting={sitting} onClose={closePanel} />}
      {panel === 'submit' && <SubmitDialog sitting={sitting} onCancel={closePanel} />}
    </Screen>
  );
}

function CurrentQuestion({ sitting }: SittingProps): ReactElement {
  const { question, number, section } = useCurrentQuestion(sitting);
  const value = useStore(
    sitting.state,
    state => state.answers[question.id]?.revision.value ?? null,
  );
  const answer = useCallback(
    (changed: AnswerValue) => sitting.answer(question.id, changed),
    [sitting, question],
  );
  const isOpen = useStore(sitting.state, state => state.sectionPhases[section.id] === 'open');
  return (
    <CrashBoundary resetKey={question.id}>
      <QuestionView
        question={question}
        number={number}
        value={value}
        readOnly={!isOpen}
        onChange={answer}
      />
    </CrashBoundary>
  );
}
