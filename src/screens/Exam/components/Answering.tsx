import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { CrashBoundary } from '../../../components/organisms/CrashBoundary';
import { QuestionView } from '../../../components/questions/QuestionView';
import { Screen } from '../../../components/templates/Screen';
import type { QuestionProps } from '../useSitting';
import { useSectionNotices } from '../useSectionNotices';
import { ExamHeader, type Panel } from './ExamHeader';
import { Palette } from './Palette';
import { QuestionControls } from './QuestionControls';
import { SubmitDialog } from './SubmitConfirmation';
import { SectionTimer } from './Timers';
import { Warnings } from './Warnings';

export function Answering({ sitting, current }: QuestionProps): ReactElement {
  const [panel, setPanel] = useState<Panel>();
  const closePanel = (): void => setPanel(undefined);
  useSectionNotices(sitting);
  return (
    <Screen
      scroll={false}
      header={<ExamHeader sitting={sitting} sectionId={current.section.id} onOpen={setPanel} />}
      banner={
        <>
          <Warnings sitting={sitting} />
          {current.span.timed && <SectionTimer closesAt={current.span.closesAt} />}
        </>
      }
      footer={
        <QuestionControls
          sitting={sitting}
          current={current}
          onFinish={() => setPanel('palette')}
        />
      }
    >
      <CrashBoundary resetKey={current.question.id}>
        <CurrentQuestion sitting={sitting} current={current} />
      </CrashBoundary>
      {panel === 'palette' && <Palette sitting={sitting} current={current} onClose={closePanel} />}
      {panel === 'submit' && <SubmitDialog sitting={sitting} onCancel={closePanel} />}
    </Screen>
  );
}

function CurrentQuestion({
  sitting,
  current: { question, number, section },
}: QuestionProps): ReactElement {
  const value = useStore(
    sitting.state,
    state => state.answers[question.id]?.revision.value ?? null,
  );
  const isOpen = useStore(sitting.state, state => state.sectionPhases[section.id] === 'open');
  return (
    <QuestionView
      question={question}
      number={number}
      value={value}
      readOnly={!isOpen}
      onChange={changed => sitting.answer(question.id, changed)}
    />
  );
}
