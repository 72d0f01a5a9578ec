import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { withQuestionMoved, type Step } from '../../../../core/authoring/edits';
import { errorsIn } from '../../../../core/authoring/questionGaps';
import type { KeyedQuestion } from '../../../../core/contract';
import { QUESTION_TYPES } from '../../../../core/text/authoringWords';
import { counted } from '../../../../core/text/words';
import { Card } from '../../../components/atoms/Card';
import { Chip } from '../../../components/atoms/Chip';
import { Icon } from '../../../components/atoms/Icon';
import { IconButton } from '../../../components/atoms/IconButton';
import { Text } from '../../../components/atoms/Text';
import { useStack } from '../../../navigation/stack';
import type { TestDraft } from '../../../services/drafts/testDraft';
import { useStyles } from '../styles';

interface QuestionRowProps {
  draft: TestDraft;
  sectionId: string;
  question: KeyedQuestion;
  number: number;
  mode: 'edit' | 'reorder' | 'preview';
  isFirst: boolean;
  isLast: boolean;
}

function Row({
  draft,
  sectionId,
  question,
  number,
  mode,
  isFirst,
  isLast,
}: QuestionRowProps): ReactElement {
  const styles = useStyles();
  const navigation = useStack();
  const move = (step: Step): void =>
    draft.editSections(sections => withQuestionMoved(sections, question.id, step));
  const open = (): void =>
    mode === 'preview'
      ? navigation.navigate('QuestionPreview', { question, number })
      : navigation.navigate('QuestionEditor', {
          testId: draft.id,
          sectionId,
          questionId: question.id,
        });

  return (
    <Card style={styles.question} onPress={mode === 'reorder' ? undefined : open}>
      <View style={styles.number}>
        <Text variant="captionStrong" color="heading" centered tabular>
          {number}
        </Text>
      </View>
      <View style={styles.questionText}>
        <Text variant="bodyStrong" color="heading" numberOfLines={2}>
          {question.prompt.trim() || 'Untitled question'}
        </Text>
        <Text variant="caption" color="muted">
          {QUESTION_TYPES[question.type].name} · {counted(question.marks || 0, 'mark')}
        </Text>
        {Object.keys(errorsIn(question)).length > 0 && <Chip label="Unfinished" tone="warning" />}
      </View>
      {mode === 'reorder' ? (
        <View style={styles.arrows}>
          <IconButton
            icon={ArrowUp}
            label={`Move question ${number} up`}
            disabled={isFirst}
            onPress={() => move(-1)}
          />
          <IconButton
            icon={ArrowDown}
            label={`Move question ${number} down`}
            disabled={isLast}
            onPress={() => move(1)}
          />
        </View>
      ) : (
        <Icon icon={ChevronRight} color="muted" />
      )}
    </Card>
  );
}

export const QuestionRow = memo(Row);
