import type {
  AttemptState,
  BodyOf,
  ParamsOf,
  ReplyOf,
  TestContent,
  User,
  routes,
} from '../../core/contract';
import type { Check } from '../../core/rules/checks';
import type { ReceivedRevision } from '../../core/rules/revisions';
import type { AttemptTimes } from '../../core/rules/schedule';

export type FakeUser = User & { password: string; photo?: string };
export type FakeSession = {
  user: FakeUser;
  accessToken: string;
  refreshToken: string;
  sessionSecret: string;
};
export type FakeTest = {
  id: string;
  version: number;
  published: boolean;
  content: TestContent;
  proctorCode?: string;
};

export interface FakeAttempt {
  id: string;
  test: FakeTest;
  email: string;
  state: AttemptState;
  times?: AttemptTimes;
  submittedAt?: number;
  failures: { proctor: number; face: number };
  passedAt: Record<Check, number | null>;
  revisions: ReceivedRevision[];
}

export interface Records {
  users: FakeUser[];
  sessions: FakeSession[];
  tests: FakeTest[];
  attempts: FakeAttempt[];
}

type Routes = typeof routes;

export type FakeHandlers = {
  [Name in keyof Routes]?: (
    call: ParamsOf<Routes[Name]> & {
      body: BodyOf<Routes[Name]>;
      user: FakeUser;
      records: Records;
      now: number;
    },
  ) => ReplyOf<Routes[Name]>;
};
