import { AdminTestsScreen } from '../screens/AdminTests';
import { Stack } from './stack';

export type AuthoringParams = {
  AdminTests: undefined;
};

export const authoringScreens = (
  <Stack.Group>
    <Stack.Screen name="AdminTests" component={AdminTestsScreen} />
  </Stack.Group>
);
