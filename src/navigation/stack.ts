import { useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { Question } from '../../core/contract';

type ForAttempt = { attemptId: string };

export type ScreenParams = {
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
  AdminTests: undefined;
  /** Without an id, it begins a new test. */
  TestEditor: { testId?: string };
  /** Without a question's id, it begins a new question. */
  QuestionEditor: { testId: string; sectionId: string; questionId?: string };
  QuestionPreview: { question: Question; number: number };
  AssignCandidates: { testId: string };
  TestCandidates: { testId: string };
  CandidateRecord: ForAttempt;
  GradeQuestion: { testId: string; questionId: string };
  DeletionRequests: undefined;
};

export type ScreenProps<Name extends keyof ScreenParams> = NativeStackScreenProps<
  ScreenParams,
  Name
>;

export const Stack = createNativeStackNavigator<ScreenParams>();

export function useStack(): NativeStackNavigationProp<ScreenParams> {
  return useNavigation();
}
