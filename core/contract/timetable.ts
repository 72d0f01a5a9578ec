import { z } from 'zod';
import { attemptStateSchema } from './attempts';
import { emptySchema, idSchema, instantSchema } from './fields';
import { sectionOutlineSchema, testSettingsSchema, testStateSchema } from './paper';
import { resultSchema } from './results';
import type { Route } from './route';

const assignedTestSchema = testSettingsSchema.extend({
  id: idSchema,
  state: testStateSchema,
  outline: z.array(sectionOutlineSchema),
  attempt: z.object({
    id: idSchema,
    state: attemptStateSchema,
    /** Or the last section's close, if that comes first. */
    deadline: instantSchema.nullable(),
  }),
  /** Null until the attempt has been handed in. */
  result: resultSchema
    .pick({ score: true, totalMarks: true, rank: true, rankOf: true, gradingPending: true })
    .nullable(),
});
export type AssignedTest = z.infer<typeof assignedTestSchema>;

export const timetableRoutes = {
  /** Every reply carries the server's time, so this one needs no body. */
  time: { method: 'GET', path: '/time', access: 'public', reply: emptySchema },
  assignedTests: {
    method: 'GET',
    path: '/tests',
    access: ['candidate'],
    reply: z.object({ tests: z.array(assignedTestSchema) }),
  },
} as const satisfies Record<string, Route>;
