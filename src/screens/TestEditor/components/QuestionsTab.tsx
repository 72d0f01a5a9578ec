import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { MAX_QUESTIONS } from '../../../../core/rules/limits';
import { sumMarks } from '../../../../core/rules/outline';
import { counted } from '../../../../core/text/words';
import { Button } from '../../../components/atoms/Button';
import { Row } from '../../../components/atoms/Row';
import { Text } from '../../../components/atoms/Text';
import { useNotify } from '../../../context/ToastContext';
import type { DraftProps } from '../../../hooks/useTestDraft';
import { useStack } from '../../../navigation/stack';
import { pageContent } from '../../../theme';
import { useStyles } from '../styles';
import { QuestionRow } from './QuestionRow';
import { SectionCard } from './SectionCard';
import { SectionTabs } from './SectionTabs';

interface QuestionsTabProps extends DraftProps {
  locked: boolean;
  sectionId: string | undefined;
  onSection(sectionId: string): void;
}

export function QuestionsTab({
  draft,
  state,
  locked,
  sectionId,
  onSection,
}: QuestionsTabProps): ReactElement {
  const styles = useStyles();
  const navigation = useStack();
  const notify = useNotify();
  const [reordering, setReordering] = useState(false);
  const { sections } = locked ? state.saved.content : state.content;
  const section = sections.find(({ id }) => id === sectionId) ?? sections[0];
  const questions = section?.questions ?? [];
  const wholePaper = sections.flatMap(each => each.questions);
  const firstNumber = wholePaper.findIndex(question => question === questions[0]) + 1;
  const marks = sumMarks(questions.map(question => question.marks || 0));

  function addQuestion(inSection: string): void {
    if (wholePaper.length >= MAX_QUESTIONS) {
      return notify(`A test can have at most ${MAX_QUESTIONS} questions`, 'warning');
    }
    navigation.navigate('QuestionEditor', { testId: draft.id, sectionId: inSection });
  }

  const header = (
    <View style={styles.group}>
      <SectionTabs
        draft={draft}
        sections={sections}
        locked={locked}
        sectionId={section?.id}
        onSection={onSection}
      />
      {section && !locked && (
        <>
          <SectionCard
            key={section.id}
            draft={draft}
            state={state}
            section={section}
            onMoved={onSection}
          />
          <Button label="Add question" icon={Plus} onPress={() => addQuestion(section.id)} />
        </>
      )}
      <Row>
        <Text variant="label" color="muted" style={styles.fill}>
          {questions.length > 0
            ? `${counted(questions.length, 'question')} · ${counted(marks, 'mark')}`
            : 'No questions here yet'}
        </Text>
        {!locked && questions.length > 1 && (
          <Button
            compact
            variant="plain"
            label={reordering ? 'Done' : 'Reorder'}
            icon={reordering ? Check : ArrowUpDown}
            onPress={() => setReordering(!reordering)}
          />
        )}
      </Row>
    </View>
  );

  const mode = reordering && questions.length > 1 ? 'reorder' : 'edit';
  return (
    <FlatList
      data={questions}
      keyExtractor={question => question.id}
      contentContainerStyle={pageContent}
      keyboardShouldPersistTaps="handled"
      windowSize={7}
      ListHeaderComponent={header}
      renderItem={({ item, index }) => (
        <QuestionRow
          draft={draft}
          sectionId={section?.id ?? ''}
          question={item}
          number={firstNumber + index}
          mode={locked ? 'preview' : mode}
          isFirst={index === 0}
          isLast={index === questions.length - 1}
        />
      )}
    />
  );
}
