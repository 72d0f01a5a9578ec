import { useCallback, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { AnswerValue } from '../../../../core/contract';
import { CrashBoundary } from '../../../components/organisms/CrashBoundary';
import { AnswerArea, type AnswerAreaProps } from '../../../components/questions/AnswerArea';
import { QuestionPage } from '../../../components/questions/QuestionPage';
import { answerTo } from '../../../services/attempt/selectors';
import { useCurrentQuestion, type SittingProps } from '../useSitting';

export function CurrentQuestion({ sitting }: SittingProps): ReactElement {
  const { question, number, section } = useCurrentQuestion(sitting);
  const readOnly = useStore(sitting.state, state => state.sectionPhases[section.id] !== 'open');
  return (
    <CrashBoundary resetKey={question.id}>
      <QuestionPage question={question} number={number} readOnly={readOnly}>
        {scroller => (
          <Answer sitting={sitting} question={question} readOnly={readOnly} scroller={scroller} />
        )}
      </QuestionPage>
    </CrashBoundary>
  );
}

function Answer({
  sitting,
  ...area
}: SittingProps & Omit<AnswerAreaProps, 'value' | 'onChange'>): ReactElement {
  const { id } = area.question;
  const value = useStore(sitting.state, state => answerTo(state, id));
  const answer = useCallback((changed: AnswerValue) => sitting.answer(id, changed), [sitting, id]);
  return <AnswerArea {...area} value={value} onChange={answer} />;
}
