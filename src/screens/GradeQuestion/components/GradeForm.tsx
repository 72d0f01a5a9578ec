import { usePreventRemove } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import type { ReactElement } from 'react';
import type { AnswerToGrade, GradingProgress } from '../../../../core/contract';
import { Button } from '../../../components/atoms/Button';
import { ProgressBar } from '../../../components/atoms/ProgressBar';
import { Row } from '../../../components/atoms/Row';
import { Text } from '../../../components/atoms/Text';
import { FormTextField } from '../../../components/molecules/FormTextField';
import { Notice } from '../../../components/molecules/Notice';
import { Stepper } from '../../../components/molecules/Pager';
import { ConfirmDialog } from '../../../components/organisms/ConfirmDialog';
import { Screen } from '../../../components/templates/Screen';
import { useStack } from '../../../navigation/stack';
import { useGradeForm } from '../hooks/useGradeForm';
import { styles } from '../styles';
import { WrittenAnswer } from './WrittenAnswer';

const SHORTCUTS = { Zero: 0, Half: 0.5, Full: 1 };

interface GradeFormProps {
  header: ReactElement;
  question: GradingProgress;
  answer: AnswerToGrade;
  onOpen(attemptId: string): void;
}

export function GradeForm({ header, question, answer, onOpen }: GradeFormProps): ReactElement {
  const stack = useStack();
  const { marks, answerCount, gradedCount } = question;
  const { form, saving, save } = useGradeForm(question, answer, () =>
    onOpen(answer.nextUngradedId ?? answer.attemptId),
  );
  const { isDirty } = form.formState;
  const [exit, setExit] = useState<{ take(): void }>();
  usePreventRemove(isDirty, ({ data }) => setExit({ take: () => stack.dispatch(data.action) }));

  function award(share: number): void {
    const awarded = Math.round(marks * share * 100) / 100;
    form.setValue('marks', String(awarded), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={answer.nextUngradedId ? 'Save and next' : 'Save'}
          busy={saving}
          onPress={save}
        />
      }
    >
      <Row>
        <ProgressBar
          value={gradedCount}
          max={answerCount}
          label="Answers graded"
          style={styles.fill}
        />
        <Text variant="caption" color="muted" tabular>
          {gradedCount}/{answerCount} graded
        </Text>
      </Row>
      {gradedCount === answerCount && (
        <Notice
          tone="success"
          icon={CircleCheck}
          message="Every answer to this question is graded."
        >
          <Button label="Done" variant="outlined" compact onPress={stack.goBack} />
        </Notice>
      )}
      <Text variant="question" color="heading">
        {question.prompt}
      </Text>
      <Stepper
        label={`Answer ${answer.position} of ${answerCount}`}
        noun="answer"
        previous={answer.previousId}
        next={answer.nextId}
        onChange={attemptId =>
          isDirty ? setExit({ take: () => onOpen(attemptId) }) : onOpen(attemptId)
        }
      />
      <WrittenAnswer answer={answer} outOf={marks} />
      <FormTextField
        control={form.control}
        name="marks"
        label={`Marks out of ${marks}`}
        inputMode="decimal"
        selectTextOnFocus
        onSubmitEditing={save}
      />
      <Row wraps>
        {Object.entries(SHORTCUTS).map(([label, share]) => (
          <Button
            key={label}
            label={label}
            aria-label={`${label} marks`}
            variant="outlined"
            compact
            style={styles.shortcut}
            onPress={() => award(share)}
          />
        ))}
      </Row>
      <ConfirmDialog
        visible={exit !== undefined}
        icon={TriangleAlert}
        tone="warning"
        title="Discard these marks?"
        message="You have not saved the marks for this answer."
        confirmLabel="Discard"
        confirmVariant="destructive"
        cancelLabel="Stay"
        onCancel={() => setExit(undefined)}
        onConfirm={() => {
          setExit(undefined);
          exit?.take();
        }}
      />
    </Screen>
  );
}
