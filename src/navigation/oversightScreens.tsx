import { DeletionRequestsScreen } from '../screens/DeletionRequests';
import { TestCandidatesScreen } from '../screens/TestCandidates';
import { Stack } from './stack';

export type OversightParams = {
  TestCandidates: { testId: string };
  DeletionRequests: undefined;
};

export const oversightScreens = (
  <Stack.Group>
    <Stack.Screen name="TestCandidates" component={TestCandidatesScreen} />
    <Stack.Screen name="DeletionRequests" component={DeletionRequestsScreen} />
  </Stack.Group>
);
