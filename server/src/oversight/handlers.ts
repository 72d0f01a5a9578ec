import { routes } from '../../../core/contract';
import { serve, write } from '../transport/handler';
import type { Handler } from '../transport/handler';
import { actOnAttempt } from './actions';
import { readAnswers } from './answers';
import { compareFaces } from './captures';
import { completeDeletion, listDeletionRequests } from './deletions';
import { gradeAnswer, readAnswerToGrade, readProgress } from './grading';
import { readHistory } from './history';
import { exportMarks } from './marksSheet';
import { readRecord } from './record';
import { readRoster } from './roster';

// A write's reply is kept for a day under the admin's name, so none says anything of a candidate.
const nothing = (): Record<string, never> => ({});

export const oversightHandlers: Handler[] = [
  serve(routes.testCandidates, readRoster),
  serve(routes.candidateRecord, readRecord),
  serve(routes.candidateAnswers, readAnswers),
  serve(routes.candidateHistory, readHistory),
  serve(routes.faceComparison, compareFaces),
  write(routes.actOnAttempt, call => actOnAttempt(call).then(nothing)),
  serve(routes.gradingProgress, async call => ({ questions: await readProgress(call) })),
  serve(routes.answerToGrade, readAnswerToGrade),
  write(routes.gradeAnswer, call => gradeAnswer(call).then(nothing)),
  serve(routes.exportMarks, exportMarks),
  serve(routes.deletionRequests, listDeletionRequests),
  write(routes.completeDeletion, call => completeDeletion(call).then(nothing)),
];
