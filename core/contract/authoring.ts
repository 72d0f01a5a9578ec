import { z } from 'zod';
import { MAX_QUESTIONS, MAX_SECTIONS } from '../rules/limits';
import { emptySchema, idSchema, textSchema } from './fields';
import { keyedSectionSchema } from './keyedPaper';
import type { KeyedQuestion, KeyedSection } from './keyedPaper';
import { testSettingsSchema, testStateSchema } from './paper';
import { proctorCodeSchema } from './proctoring';
import type { Route } from './route';

const questionsIn = (sections: KeyedSection[]): KeyedQuestion[] =>
  sections.flatMap(section => section.questions);

function partsOf(question: KeyedQuestion): { id: string }[] {
  if (question.type === 'drag') {
    return [...question.slots, ...question.tokens];
  }
  return 'options' in question ? question.options : [];
}

function hasDistinctIds(sections: KeyedSection[]): boolean {
  const questions = questionsIn(sections);
  return [sections, questions, ...questions.map(partsOf)].every(
    items => new Set(items.map(item => item.id)).size === items.length,
  );
}

/** All that the editor writes. A draft may be incomplete, but never past a limit. */
export const testContentSchema = testSettingsSchema.extend({
  sections: z
    .array(keyedSectionSchema)
    .max(MAX_SECTIONS, `A test can have at most ${MAX_SECTIONS} sections`)
    .refine(
      sections => questionsIn(sections).length <= MAX_QUESTIONS,
      `A test can have at most ${MAX_QUESTIONS} questions`,
    )
    .refine(hasDistinctIds, 'Each section, question, option, slot and token needs its own id'),
});
export type TestContent = z.infer<typeof testContentSchema>;

const standingSchema = z.object({
  id: idSchema,
  state: testStateSchema,
  candidateCount: z.int(),
  startedCount: z.int(),
});

const listedTestSchema = standingSchema.extend({
  ...testSettingsSchema.shape,
  questionCount: z.int(),
  totalMarks: z.number(),
});
export type ListedTest = z.infer<typeof listedTestSchema>;

const authoredTestSchema = standingSchema.extend({
  version: z.int(),
  hasProctorCode: z.boolean(),
  content: testContentSchema,
});
export type AuthoredTest = z.infer<typeof authoredTestSchema>;

/** The version that the admin last saw. If it has moved on, the refusal is `edited_elsewhere`. */
const seenSchema = z.object({ version: z.int() });
const editSchema = z.object({
  content: testContentSchema,
  /** Left out, the present code stays. */
  proctorCode: proctorCodeSchema.optional(),
});
const mailedSchema = z.object({ proctorsMailed: z.int() });
const savedSchema = mailedSchema.extend({ version: z.int() });

const assignmentSchema = z.object({
  attemptId: idSchema,
  email: z.string(),
  displayName: z.string(),
  registered: z.boolean(),
  started: z.boolean(),
});
export type Assignment = z.infer<typeof assignmentSchema>;

const assignmentReportSchema = z.object({
  added: z.int(),
  alreadyAssigned: z.int(),
  repeats: z.int(),
  /** Addresses of admins and proctors, who cannot sit a test. */
  staff: z.array(z.string()),
  unreadableCount: z.int(),
  /** The first few of them. */
  unreadable: z.array(z.object({ line: z.int(), text: z.string() })),
});
export type AssignmentReport = z.infer<typeof assignmentReportSchema>;

const access = ['admin'] as const;

export const authoringRoutes = {
  listTests: {
    method: 'GET',
    path: '/admin/tests',
    access,
    reply: z.object({ tests: z.array(listedTestSchema) }),
  },
  /** The editor picks the id, so that saving again after a lost reply makes no second test. */
  createTest: {
    method: 'POST',
    path: '/admin/tests',
    access,
    size: 'paper',
    body: editSchema.extend({ id: idSchema }),
    reply: savedSchema,
  },
  readTest: { method: 'GET', path: '/admin/tests/:testId', access, reply: authoredTestSchema },
  updateTest: {
    method: 'PUT',
    path: '/admin/tests/:testId',
    access,
    size: 'paper',
    body: editSchema.extend(seenSchema.shape),
    reply: savedSchema,
  },
  deleteTest: { method: 'DELETE', path: '/admin/tests/:testId', access, reply: emptySchema },
  /** Refuses with `test_incomplete` and its `problems`. */
  publishTest: {
    method: 'POST',
    path: '/admin/tests/:testId/publish',
    access,
    body: seenSchema,
    reply: seenSchema,
  },
  issueProctorCode: {
    method: 'POST',
    path: '/admin/tests/:testId/proctor-code',
    access,
    body: z.object({ proctorCode: proctorCodeSchema }),
    reply: mailedSchema,
  },
  /** The first page by address; searching finds the rest. */
  listAssignments: {
    method: 'GET',
    path: '/admin/tests/:testId/assignments',
    access,
    body: z.object({ search: textSchema(254).default('') }),
    reply: z.object({
      title: z.string(),
      total: z.int(),
      matching: z.int(),
      assignments: z.array(assignmentSchema),
    }),
  },
  assignCandidates: {
    method: 'POST',
    path: '/admin/tests/:testId/assignments',
    access,
    size: 'paper',
    body: z.object({ list: z.string() }),
    reply: assignmentReportSchema,
  },
  removeAssignment: {
    method: 'DELETE',
    path: '/admin/tests/:testId/assignments/:attemptId',
    access,
    reply: emptySchema,
  },
} as const satisfies Record<string, Route>;
