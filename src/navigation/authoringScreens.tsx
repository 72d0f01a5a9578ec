import type { Question } from '../../core/contract';
import { AdminTestsScreen } from '../screens/AdminTests';
import { AssignCandidatesScreen } from '../screens/AssignCandidates';
import { QuestionEditorScreen } from '../screens/QuestionEditor';
import { QuestionPreviewScreen } from '../screens/QuestionPreview';
import { TestEditorScreen } from '../screens/TestEditor';
import { Stack } from './stack';

export type AuthoringParams = {
  AdminTests: undefined;
  /** Without an id, it begins a new test. */
  TestEditor: { testId?: string };
  /** Without a question's id, it begins a new question. */
  QuestionEditor: { testId: string; sectionId: string; questionId?: string };
  QuestionPreview: { question: Question; number: number };
  AssignCandidates: { testId: string };
};

export const authoringScreens = (
  <Stack.Group>
    <Stack.Screen name="AdminTests" component={AdminTestsScreen} />
    <Stack.Screen name="TestEditor" component={TestEditorScreen} />
    <Stack.Screen name="QuestionEditor" component={QuestionEditorScreen} />
    <Stack.Screen name="QuestionPreview" component={QuestionPreviewScreen} />
    <Stack.Screen name="AssignCandidates" component={AssignCandidatesScreen} />
  </Stack.Group>
);
