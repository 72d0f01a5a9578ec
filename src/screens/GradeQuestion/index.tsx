import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { routes } from '../../../core/contract';
import { EmptyState } from '../../components/molecules/EmptyState';
import { Fetched } from '../../components/organisms/Fetched';
import { InnerHeader } from '../../components/organisms/InnerHeader';
import { Screen } from '../../components/templates/Screen';
import { useApiQuery } from '../../hooks/useApi';
import type { ScreenProps } from '../../navigation/stack';
import { GradeForm } from './components/GradeForm';

export function GradeQuestionScreen({
  route,
  navigation,
}: ScreenProps<'GradeQuestion'>): ReactElement {
  const [attemptId, setAttemptId] = useState<string>();
  // An answer stays as it is while it is being read, and is fetched afresh on a return to it.
  const query = useApiQuery(
    routes.answerToGrade,
    { ...route.params, body: { attemptId } },
    { staleTime: Infinity, gcTime: 0 },
  );
  const { question, answer } = query.data ?? {};
  const header = (
    <InnerHeader
      title={question ? `Question ${question.number}` : 'Grading'}
      onBack={navigation.goBack}
    />
  );

  if (question && answer) {
    return (
      <GradeForm
        key={answer.attemptId + answer.revisionId}
        header={header}
        question={question}
        answer={answer}
        onOpen={setAttemptId}
      />
    );
  }
  return (
    <Screen header={header}>
      <Fetched query={query} what="the answer">
        {() => (
          <EmptyState
            icon={FileText}
            title="No answers to grade"
            message="They appear here as candidates submit. A blank answer needs no grade."
          />
        )}
      </Fetched>
    </Screen>
  );
}
