import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactElement } from 'react';
import type { AnswerValue, Question } from '../../../core/contract';
import { StatusStrip } from '../../components/molecules/StatusStrip';
import { InnerHeader } from '../../components/organisms/InnerHeader';
import { AnswerArea } from '../../components/questions/AnswerArea';
import { QuestionPage } from '../../components/questions/QuestionPage';
import { Screen } from '../../components/templates/Screen';
import type { ScreenProps } from '../../navigation/stack';

/** Ids are random, so their order is a shuffle that holds still. */
function withTokensShuffled(question: Question): Question {
  return question.type === 'drag'
    ? {
        ...question,
        tokens: [...question.tokens].sort((left, right) => left.id.localeCompare(right.id)),
      }
    : question;
}

export function QuestionPreviewScreen({
  route,
  navigation,
}: ScreenProps<'QuestionPreview'>): ReactElement {
  const [value, setValue] = useState<AnswerValue>(null);
  const question = withTokensShuffled(route.params.question);
  return (
    <Screen
      scroll={false}
      header={<InnerHeader title="Preview" onBack={navigation.goBack} />}
      banner={<StatusStrip icon={Eye} tone="info" message="As candidates see it. Try it out." />}
    >
      <QuestionPage question={question} number={route.params.number}>
        {scroller => (
          <AnswerArea question={question} value={value} onChange={setValue} scroller={scroller} />
        )}
      </QuestionPage>
    </Screen>
  );
}
