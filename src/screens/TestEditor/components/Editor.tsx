import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { isLockedAt, type Problem } from '../../../../core/authoring/problems';
import { Segments } from '../../../components/molecules/Segments';
import { InnerHeader } from '../../../components/organisms/InnerHeader';
import { Screen } from '../../../components/templates/Screen';
import { useServerTime } from '../../../hooks/useServerTime';
import { useTestDraft } from '../../../hooks/useTestDraft';
import { useStack } from '../../../navigation/stack';
import { useLeavingNote } from '../hooks/useLeavingNote';
import { useStyles } from '../styles';
import { DetailsTab } from './DetailsTab';
import { QuestionsTab } from './QuestionsTab';
import { SaveBar } from './SaveBar';

export function Editor({ testId }: { testId: string }): ReactElement {
  const styles = useStyles();
  const navigation = useStack();
  const { draft, state } = useTestDraft(testId);
  const { saved } = state;
  const locked = useServerTime(now => isLockedAt(saved.state !== 'draft', saved.content, now));
  const [tab, setTab] = useState<'details' | 'questions'>('details');
  const [sectionId, setSectionId] = useState<string>();
  const [pointedAt, setPointedAt] = useState<Problem>();

  useLeavingNote(draft);
  useFocusEffect(
    useCallback(() => {
      void draft.refresh();
    }, [draft]),
  );

  function leadTo(problem: Problem): void {
    const { field, sectionId: inSection, questionId } = problem;
    setPointedAt(problem);
    setTab(inSection || field === 'sections' ? 'questions' : 'details');
    setSectionId(inSection ?? sectionId);
    if (inSection && questionId) {
      navigation.navigate('QuestionEditor', { testId, sectionId: inSection, questionId });
    }
  }

  const shared = { draft, state, locked };
  return (
    <Screen
      scroll={false}
      header={
        <InnerHeader title={state.content.title.trim() || 'New test'} onBack={navigation.goBack} />
      }
      footer={<SaveBar {...shared} onProblem={leadTo} />}
    >
      <View style={styles.tabs}>
        <Segments
          label="Parts of the test"
          items={[
            { value: 'details', label: 'Details' },
            { value: 'questions', label: 'Questions' },
          ]}
          value={tab}
          onChange={chosen => setTab(chosen)}
        />
      </View>
      {tab === 'details' ? (
        <DetailsTab {...shared} pointedAt={pointedAt} />
      ) : (
        <QuestionsTab {...shared} sectionId={sectionId} onSection={setSectionId} />
      )}
    </Screen>
  );
}
