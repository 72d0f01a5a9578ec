import type { Summary } from '../../../core/grading';
import type { Json } from '../database/columns';

export interface ResultTables {
  results: {
    attemptId: string;
    testId: string;
    score: number;
    gradingPending: boolean;
    writtenAnswers: Json<Record<string, string>>;
    summary: Json<Summary>;
  };
  grades: {
    attemptId: string;
    questionId: string;
    revisionId: string;
    marks: number;
    gradedBy: string | null;
    gradedAt: Date;
  };
  scoreCounts: { testId: string; score: number; count: number; folded: boolean };
}
