import { CandidateRecordScreen } from '../screens/CandidateRecord';
import { DeletionRequestsScreen } from '../screens/DeletionRequests';
import { GradeQuestionScreen } from '../screens/GradeQuestion';
import { TestCandidatesScreen } from '../screens/TestCandidates';
import { Stack } from './stack';

export type OversightParams = {
  TestCandidates: { testId: string };
  CandidateRecord: { attemptId: string };
  GradeQuestion: { testId: string; questionId: string };
  DeletionRequests: undefined;
};

export const oversightScreens = (
  <Stack.Group>
    <Stack.Screen name="TestCandidates" component={TestCandidatesScreen} />
    <Stack.Screen name="CandidateRecord" component={CandidateRecordScreen} />
    <Stack.Screen name="GradeQuestion" component={GradeQuestionScreen} />
    <Stack.Screen name="DeletionRequests" component={DeletionRequestsScreen} />
  </Stack.Group>
);
