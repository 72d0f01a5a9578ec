import type { Generated } from 'kysely';
import type { AnswerValue, AttemptState, FlagKind, SessionEvent } from '../../../core/contract';
import type { Arrival } from '../../../core/rules/revisions';
import type { Json } from '../database/columns';

export interface AttemptTables {
  attempts: {
    id: Generated<string>;
    testId: string;
    userId: string;
    state: Generated<AttemptState>;
    assignedAt: Date;
    startedAt: Date | null;
    deadline: Date | null;
    endsAt: Date | null;
    submittedAt: Date | null;
    handedInAt: Date | null;
    lastContactAt: Date | null;
    timeSpentSec: Json<Record<string, number>, string | undefined>;
    countLate: Generated<boolean>;
    countAfterHandIn: Generated<boolean>;
    proctorFailCount: Generated<number>;
    faceFailCount: Generated<number>;
    faceWaivedAt: Date | null;
  };
  attemptDevices: {
    attemptId: string;
    deviceId: string;
    cameraPassedAt: Date | null;
    proctorPassedAt: Date | null;
    facePassedAt: Date | null;
    admittedAt: Date | null;
  };
  responses: {
    attemptId: string;
    questionId: string;
    deviceId: string;
    arrival: Arrival;
    id: string;
    counter: number;
    value: Json<AnswerValue>;
    attempted: boolean;
    markedForReview: boolean;
    timeSpentSec: number;
    updatedAt: Date;
    receivedAt: Date;
  };
  sessionLogs: { attemptId: string; id: Generated<string>; event: SessionEvent; at: Date };
  attemptFlags: { attemptId: string; kind: FlagKind; raisedAt: Date };
}
