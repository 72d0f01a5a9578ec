import { z } from 'zod';
import { idSchema, instantSchema } from './fields';
import type { Route } from './route';

export const resultSchema = z.object({
  attemptId: idSchema,
  title: z.string(),
  windowEnd: instantSchema,
  state: z.enum(['submitted', 'auto_submitted']),
  submittedAt: instantSchema,
  score: z.number(),
  totalMarks: z.number(),
  correct: z.int(),
  attempted: z.int(),
  accuracyPct: z.number(),
  percentile: z.number().nullable(),
  rank: z.int().nullable(),
  rankOf: z.int(),
  /** Grading or hand-ins are outstanding, so the rank may still move. */
  provisional: z.boolean(),
  sectionScores: z.array(
    z.object({
      sectionId: idSchema,
      name: z.string(),
      questionCount: z.int(),
      score: z.number(),
      total: z.number(),
      attempted: z.int(),
      accuracyPct: z.number(),
      pendingMarks: z.number(),
    }),
  ),
  /** In the paper's order. */
  secondsPerQuestion: z.array(z.int()),
  feedback: z.array(z.string()),
  gradingPending: z.boolean(),
  pendingMarks: z.number(),
});
export type Result = z.infer<typeof resultSchema>;
export type SectionScore = Result['sectionScores'][number];

export const resultRoutes = {
  result: {
    method: 'GET',
    path: '/attempts/:attemptId/result',
    access: ['candidate'],
    reply: resultSchema,
  },
} as const satisfies Record<string, Route>;
