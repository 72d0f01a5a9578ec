import { z } from 'zod';
import { MAX_QUESTIONS } from '../rules/limits';
import { emptySchema, idSchema, instantSchema } from './fields';
import { answerValueSchema, paperSchema } from './paper';
import { resultSchema } from './results';
import type { Route } from './route';

export const MAX_LOGS_PER_CALL = 1000;

export const attemptStateSchema = z.enum([
  'not_started',
  'checks_passed',
  'in_progress',
  'submitted',
  'auto_submitted',
]);
export type AttemptState = z.infer<typeof attemptStateSchema>;

const countSchema = z.int32().min(0);

/** One question's whole state after a change. */
export const revisionSchema = z.object({
  id: idSchema,
  questionId: idSchema,
  /** Rises with each revision on a device, whatever its clock does. */
  counter: countSchema,
  value: answerValueSchema,
  markedForReview: z.boolean(),
  timeSpentSec: countSchema,
  /** When the value last changed. Marking for review leaves it alone. */
  updatedAt: instantSchema,
});
export type Revision = z.infer<typeof revisionSchema>;

/** Only the id is checked here, so that a malformed item is refused alone. */
const revisionBatchSchema = z.array(z.looseObject({ id: z.string().max(36) })).max(MAX_QUESTIONS);

const receiptSchema = z.object({
  id: z.string(),
  /** `stored` also covers a repeat, and a revision that a newer one has replaced. */
  status: z.enum(['stored', 'too_late', 'invalid']),
});
export type Receipt = z.infer<typeof receiptSchema>;

const deviceEventSchema = z.enum([
  'camera_on',
  'camera_off',
  'app_background',
  'reconnect',
  'submit',
]);

/** Verdicts are logged by the server alone. */
export const sessionEventSchema = z.enum([
  ...deviceEventSchema.options,
  'face_pass',
  'face_fail',
  'proctor_ok',
  'proctor_fail',
]);
export type SessionEvent = z.infer<typeof sessionEventSchema>;

/** Things that an honest candidate can cause, but that the admin should see. */
export const flagKindSchema = z.enum([
  'late_answers',
  'answers_after_hand_in',
  'second_device',
  'clock_jump',
  'photo_replaced',
  'photo_recent',
]);
export type FlagKind = z.infer<typeof flagKindSchema>;

const logEntrySchema = z.object({
  id: idSchema,
  at: instantSchema,
  /** A clock jump queues like an event, and becomes a flag. */
  event: z.enum([...deviceEventSchema.options, 'clock_jump']),
});
export type LogEntry = z.infer<typeof logEntrySchema>;

const logBatchSchema = z.array(logEntrySchema).max(MAX_LOGS_PER_CALL);

export const fromDeviceSchema = z.object({ deviceId: idSchema });

const startedAttemptSchema = z.object({
  attemptId: idSchema,
  startedAt: instantSchema,
  deadline: instantSchema,
  paper: paperSchema,
  /** What the server already holds, for a second phone. */
  responses: z.array(revisionSchema),
});
export type StartedAttempt = z.infer<typeof startedAttemptSchema>;

const handInSchema = fromDeviceSchema.extend({
  /** The timer ran out; the candidate did not ask. */
  auto: z.boolean(),
  /** The candidate has chosen not to wait for the device that was used last. */
  otherDeviceGone: z.boolean().default(false),
  submittedAt: instantSchema,
  responses: revisionBatchSchema.default([]),
  logs: logBatchSchema.default([]),
  /** By question id. Covers reading time, which makes no revision. */
  timeSpentSec: z.record(idSchema, countSchema).default({}),
});

export const attemptRoutes = {
  start: {
    method: 'POST',
    path: '/attempts/:attemptId/start',
    access: ['candidate'],
    body: fromDeviceSchema,
    reply: startedAttemptSchema,
  },
  saveResponses: {
    method: 'PUT',
    path: '/attempts/:attemptId/responses',
    access: ['candidate'],
    repeatable: true,
    body: fromDeviceSchema.extend({
      responses: revisionBatchSchema,
      /** The revisions on a device that has been out of touch. */
      heldIds: z.array(idSchema).max(MAX_QUESTIONS).optional(),
    }),
    reply: z.object({
      receipts: z.array(receiptSchema),
      handedIn: z.boolean(),
      /** Each question's newest revision, where `heldIds` lacks it. */
      missing: z.array(revisionSchema).optional(),
    }),
  },
  saveLogs: {
    method: 'POST',
    path: '/attempts/:attemptId/logs',
    access: ['candidate'],
    repeatable: true,
    body: z.object({ logs: logBatchSchema }),
    reply: emptySchema,
  },
  submit: {
    method: 'POST',
    path: '/attempts/:attemptId/submit',
    access: ['candidate'],
    size: 'paper',
    body: handInSchema,
    reply: z.object({
      receipts: z.array(receiptSchema),
      /** None while time remains, or while the device that was used last is awaited. */
      result: resultSchema.nullable(),
      awaitsOtherDevice: z.boolean().optional(),
    }),
  },
} as const satisfies Record<string, Route>;
