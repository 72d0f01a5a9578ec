import { useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { AuthoringParams } from './authoringScreens';
import type { OversightParams } from './oversightScreens';

type ForAttempt = { attemptId: string };

export type ScreenParams = AuthoringParams &
  OversightParams & {
    SignIn: undefined;
    Register: undefined;
    ResetPassword: { email: string };
    ConfirmEmail: undefined;
    Settings: undefined;
    /** `canWait` offers to leave the photo until a test needs it. */
    ProfilePhoto: { canWait: boolean } | undefined;
    MyTests: undefined;
    PreTestChecks: ForAttempt;
    ProctorEntry: ForAttempt;
    Exam: ForAttempt;
    Results: ForAttempt;
    ProctoredTests: undefined;
  };

export type ScreenProps<Name extends keyof ScreenParams> = NativeStackScreenProps<
  ScreenParams,
  Name
>;

export const Stack = createNativeStackNavigator<ScreenParams>();

export function useStack(): NativeStackNavigationProp<ScreenParams> {
  return useNavigation();
}
