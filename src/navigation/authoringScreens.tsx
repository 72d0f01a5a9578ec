import { AdminTestsScreen } from '../screens/AdminTests';
import { Stack } from './stack';

export type AuthoringParams = {
  AdminTests: undefined;
  /** Without an id, it begins a new test. */
  TestEditor: { testId?: string };
  AssignCandidates: { testId: string };
};

export const authoringScreens = (
  <Stack.Group>
    <Stack.Screen name="AdminTests" component={AdminTestsScreen} />
  </Stack.Group>
);
