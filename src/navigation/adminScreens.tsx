import { lazy } from 'react';
import { Stack } from './stack';

// Loaded when first shown, so that a candidate resuming an exam does not wait for them.
const AdminTests = lazy(async () => ({
  default: (await import('../screens/AdminTests')).AdminTestsScreen,
}));
const TestEditor = lazy(async () => ({
  default: (await import('../screens/TestEditor')).TestEditorScreen,
}));
const QuestionEditor = lazy(async () => ({
  default: (await import('../screens/QuestionEditor')).QuestionEditorScreen,
}));
const QuestionPreview = lazy(async () => ({
  default: (await import('../screens/QuestionPreview')).QuestionPreviewScreen,
}));
const AssignCandidates = lazy(async () => ({
  default: (await import('../screens/AssignCandidates')).AssignCandidatesScreen,
}));
const TestCandidates = lazy(async () => ({
  default: (await import('../screens/TestCandidates')).TestCandidatesScreen,
}));
const CandidateRecord = lazy(async () => ({
  default: (await import('../screens/CandidateRecord')).CandidateRecordScreen,
}));
const GradeQuestion = lazy(async () => ({
  default: (await import('../screens/GradeQuestion')).GradeQuestionScreen,
}));
const DeletionRequests = lazy(async () => ({
  default: (await import('../screens/DeletionRequests')).DeletionRequestsScreen,
}));

export const adminScreens = (
  <>
    <Stack.Screen name="AdminTests" component={AdminTests} />
    <Stack.Screen name="TestEditor" component={TestEditor} />
    <Stack.Screen name="QuestionEditor" component={QuestionEditor} />
    <Stack.Screen name="QuestionPreview" component={QuestionPreview} />
    <Stack.Screen name="AssignCandidates" component={AssignCandidates} />
    <Stack.Screen name="TestCandidates" component={TestCandidates} />
    <Stack.Screen name="CandidateRecord" component={CandidateRecord} />
    <Stack.Screen name="GradeQuestion" component={GradeQuestion} />
    <Stack.Screen name="DeletionRequests" component={DeletionRequests} />
  </>
);
