import { z } from 'zod';
import { flagKindSchema, sessionEventSchema } from './attempts';
import { emptySchema, idSchema, instantSchema, textSchema } from './fields';
import { keyedQuestionSchema } from './keyedPaper';
import { answerValueSchema, marksSchema } from './paper';
import { ROLES } from './route';
import type { Route } from './route';

/** Rows in one page of an admin's list. */
export const ADMIN_PAGE_SIZE = 25;

const pageSchema = z.object({ page: z.int32().min(0).default(0) });
const personSchema = z.object({ displayName: z.string(), email: z.string() });
export type Person = z.infer<typeof personSchema>;

/** What only an admin can settle, most urgent first. */
export const NEEDS = [
  'proctor_locked',
  'face_locked',
  'unconfirmed',
  'late_answers',
  'answers_after_hand_in',
  'abandoned',
] as const;
export type Need = (typeof NEEDS)[number];

const candidateSchema = personSchema.extend({
  attemptId: idSchema,
  status: z.enum([
    'unregistered',
    'not_started',
    'checks_passed',
    'in_progress',
    'submitted',
    'auto_submitted',
    'abandoned',
    'absent',
  ]),
  needs: z.array(z.enum(NEEDS)),
  flags: z.array(flagKindSchema),
  answered: z.int(),
  lastContactAt: instantSchema.nullable(),
  submittedAt: instantSchema.nullable(),
  score: z.number().nullable(),
  gradingPending: z.boolean(),
});
export type Candidate = z.infer<typeof candidateSchema>;
export type CandidateStatus = Candidate['status'];

const testTotalsSchema = z.object({
  title: z.string(),
  closed: z.boolean(),
  questionCount: z.int(),
  totalMarks: z.number(),
});
export type TestTotals = z.infer<typeof testTotalsSchema>;

const plainActionSchema = z.enum([
  'reset_proctor',
  'reset_face',
  'waive_face',
  'confirm_email',
  'count_late',
  'discount_late',
  'discount_after_hand_in',
  'hand_in',
]);
const actionRequestSchema = z.discriminatedUnion('action', [
  z.object({ action: plainActionSchema }),
  /** Names the capture that the admin looked at. */
  z.object({ action: z.literal('admit_face'), captureId: z.int() }),
  /** Likewise, so that no answer slips in between the look and the decision. */
  z.object({ action: z.literal('count_after_hand_in'), lastArrivedAt: instantSchema }),
]);
export type ActionRequest = z.infer<typeof actionRequestSchema>;
export type AdminAction = ActionRequest['action'];

/** Answers that reached the server out of time, and what they are worth. */
const latecomersSchema = z.object({
  arrival: z.enum(['late', 'after_hand_in']),
  questionNumbers: z.array(z.int()),
  /** From the section's close, or from the hand-in, to the last of them. */
  delayMs: z.number(),
  lastArrivedAt: instantSchema,
  counted: z.boolean(),
  scoreWith: z.number(),
  scoreWithout: z.number(),
});
export type Latecomers = z.infer<typeof latecomersSchema>;

const candidateRecordSchema = candidateSchema.extend({
  test: testTotalsSchema,
  startedAt: instantSchema.nullable(),
  deadline: instantSchema.nullable(),
  proctorFailCount: z.int(),
  faceFailCount: z.int(),
  lastCaptureId: z.int().nullable(),
  /** The test needs a face check, and no capture of theirs has been matched or excused. */
  mayWaiveFace: z.boolean(),
  latecomers: z.array(latecomersSchema),
});
export type CandidateRecord = z.infer<typeof candidateRecordSchema>;

const reviewedAnswerSchema = z.object({
  number: z.int(),
  question: keyedQuestionSchema,
  /** The answer that counts. */
  value: answerValueSchema,
  /** Null while it waits to be graded. */
  marks: z.number().nullable(),
  latecomers: z.array(
    latecomersSchema.pick({ arrival: true, counted: true }).extend({ value: answerValueSchema }),
  ),
});
export type ReviewedAnswer = z.infer<typeof reviewedAnswerSchema>;

const historyEntrySchema = z.discriminatedUnion('source', [
  z.object({ source: z.literal('log'), what: sessionEventSchema, at: instantSchema }),
  z.object({ source: z.literal('flag'), what: flagKindSchema, at: instantSchema }),
  z.object({
    source: z.literal('admin'),
    what: z.enum([...plainActionSchema.options, 'admit_face']),
    at: instantSchema,
    /** Null once that admin's account has been erased. */
    adminName: z.string().nullable(),
  }),
]);
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

const writtenQuestionSchema = z.object({
  questionId: idSchema,
  number: z.int(),
  prompt: z.string(),
  marks: z.number(),
  answerCount: z.int(),
  gradedCount: z.int(),
});
export type GradingProgress = z.infer<typeof writtenQuestionSchema>;

const answerToGradeSchema = personSchema.extend({
  attemptId: idSchema,
  revisionId: idSchema,
  text: z.string(),
  grade: z
    .object({ marks: z.number(), adminName: z.string().nullable(), at: instantSchema })
    .nullable(),
  /** Counted from 1. The ids below are of attempts. */
  position: z.int(),
  previousId: idSchema.nullable(),
  nextId: idSchema.nullable(),
  nextUngradedId: idSchema.nullable(),
});
export type AnswerToGrade = z.infer<typeof answerToGradeSchema>;

export function gradeSchema(questionMarks: number): z.ZodNumber {
  return marksSchema.max(questionMarks, `Enter at most ${questionMarks}`);
}

const deletionRequestSchema = personSchema.extend({
  userId: idSchema,
  role: z.enum(ROLES),
  requestedAt: instantSchema,
  /** Why it cannot be completed yet. */
  obstacle: z.string().nullable(),
});
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;

const adminRead = { method: 'GET', access: ['admin'] } as const;
const adminWrite = { method: 'POST', access: ['admin'], reply: emptySchema } as const;

export const oversightRoutes = {
  testCandidates: {
    ...adminRead,
    path: '/admin/tests/:testId/attempts',
    body: pageSchema.extend({ search: textSchema(254).default('') }),
    reply: z.object({
      test: testTotalsSchema,
      counts: z.object({
        assigned: z.int(),
        writing: z.int(),
        submitted: z.int(),
        inNeed: z.int(),
      }),
      matchCount: z.int(),
      candidates: z.array(candidateSchema),
    }),
  },
  candidateRecord: {
    ...adminRead,
    path: '/admin/attempts/:attemptId',
    reply: candidateRecordSchema,
  },
  candidateAnswers: {
    ...adminRead,
    path: '/admin/attempts/:attemptId/answers',
    body: pageSchema,
    reply: z.object({ total: z.int(), answers: z.array(reviewedAnswerSchema) }),
  },
  candidateHistory: {
    ...adminRead,
    path: '/admin/attempts/:attemptId/history',
    body: pageSchema,
    reply: z.object({ total: z.int(), entries: z.array(historyEntrySchema) }),
  },
  /** A capture, and the profile photo that it was matched against, as JPEGs in base64. */
  faceComparison: {
    ...adminRead,
    path: '/admin/attempts/:attemptId/photos',
    body: z.object({ captureId: z.int() }),
    reply: z.object({ profilePhoto: z.string(), capture: z.string(), score: z.number() }),
  },
  actOnAttempt: {
    ...adminWrite,
    path: '/admin/attempts/:attemptId/actions',
    body: actionRequestSchema,
  },
  gradingProgress: {
    ...adminRead,
    path: '/admin/tests/:testId/grading',
    reply: z.object({ questions: z.array(writtenQuestionSchema) }),
  },
  /** Without an attempt, the first answer that waits for a grade, or else the first of all. */
  answerToGrade: {
    ...adminRead,
    path: '/admin/tests/:testId/grading/:questionId',
    body: z.object({ attemptId: idSchema.optional() }),
    reply: z.object({ question: writtenQuestionSchema, answer: answerToGradeSchema.nullable() }),
  },
  gradeAnswer: {
    ...adminWrite,
    path: '/admin/attempts/:attemptId/grades/:questionId',
    body: z.object({ revisionId: idSchema, marks: marksSchema }),
  },
  exportMarks: {
    ...adminRead,
    path: '/admin/tests/:testId/marks',
    reply: z.object({ fileName: z.string(), csv: z.string() }),
  },
  deletionRequests: {
    ...adminRead,
    path: '/admin/deletions',
    body: pageSchema,
    reply: z.object({ total: z.int(), requests: z.array(deletionRequestSchema) }),
  },
  completeDeletion: { ...adminWrite, path: '/admin/deletions/:userId' },
} as const satisfies Record<string, Route>;
