import type { ScoreCount, Summary } from '../../../core/grading';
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
  scoreCounts: ScoreCount & { testId: string; atLeast: number };
  scoreChanges: ScoreCount & { testId: string };
}
