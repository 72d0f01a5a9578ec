import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { QuestionType } from '../../../core/contract';
import { withPrompt } from '../../../core/authoring/blankForms';
import { QUESTION_TYPES, sectionName } from '../../../core/text/authoringWords';
import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { IconButton } from '../../components/atoms/IconButton';
import { Text } from '../../components/atoms/Text';
import { TextField } from '../../components/molecules/TextField';
import { InnerHeader } from '../../components/organisms/InnerHeader';
import { Screen } from '../../components/templates/Screen';
import type { ScreenProps } from '../../navigation/stack';
import { KeyForm } from './components/KeyForm';
import { MarksCard } from './components/MarksCard';
import { QuestionActions } from './components/QuestionActions';
import { SelectField } from './components/SelectField';
import { useQuestionForm } from './hooks/useQuestionForm';
import { useStyles } from './styles';

const TYPE_CHOICES = Object.entries(QUESTION_TYPES).map(([type, { name, marking }]) => ({
  value: type as QuestionType,
  label: name,
  description: marking,
}));

export function QuestionEditorScreen({
  route,
  navigation,
}: ScreenProps<'QuestionEditor'>): ReactElement {
  const styles = useStyles();
  const form = useQuestionForm(route.params);
  const { question, number, errors, sections } = form;
  const fields = { question, errors, onChange: form.change };
  const [firstError] = Object.values(errors);

  return (
    <Screen
      key={question.id}
      header={
        <InnerHeader
          title={`Question ${number}`}
          onBack={navigation.goBack}
          action={
            <IconButton
              icon={Eye}
              label="Preview"
              onPress={() => navigation.navigate('QuestionPreview', { question, number })}
            />
          }
        />
      }
      footer={
        <View style={styles.stack}>
          {firstError !== undefined && (
            <Text variant="captionStrong" color="danger" centered aria-live="polite">
              {firstError}, or go back to leave it unfinished.
            </Text>
          )}
          <View style={styles.buttons}>
            <Button
              label="Save"
              variant="outlined"
              onPress={() => form.save(navigation.goBack)}
              style={styles.grow}
            />
            <Button
              label="Save and add another"
              onPress={() => form.save(form.beginNext)}
              style={styles.grow}
            />
          </View>
        </View>
      }
    >
      <Card>
        <SelectField
          label="Question type"
          choices={TYPE_CHOICES}
          value={question.type}
          onChange={form.changeType}
        />
        <TextField
          label="Question"
          multiline
          autoFocus={form.isFollowOn}
          value={question.prompt}
          onChangeText={prompt => form.change(withPrompt(question, prompt))}
          hint={question.type === 'fill' ? 'Three underscores make a blank' : undefined}
          error={errors.prompt}
        />
      </Card>
      <KeyForm {...fields} />
      <MarksCard {...fields} />
      {sections.length > 1 && (
        <Card>
          <SelectField
            label="Section"
            choices={sections.map(section => ({ value: section.id, label: sectionName(section) }))}
            value={form.sectionId}
            onChange={form.moveTo}
          />
        </Card>
      )}
      <QuestionActions
        onUndo={form.undo}
        onRemove={() => {
          form.remove();
          navigation.goBack();
        }}
      />
    </Screen>
  );
}
