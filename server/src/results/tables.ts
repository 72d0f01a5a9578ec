import type { Json } from '../database/columns';

export interface ResultTables {
  results: {
    attemptId: string;
    testId: string;
    score: number;
    gradingPending: boolean;
    summary: Json<unknown>;
  };
  grades: {
    attemptId: string;
    questionId: string;
    revisionId: string;
    marks: number;
    gradedBy: string | null;
    gradedAt: Date;
  };
}
