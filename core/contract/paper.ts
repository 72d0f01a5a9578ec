import { z } from 'zod';
import { MAX_CHARS, MAX_DURATION_MIN, MAX_MARKS, MAX_PARTS } from '../rules/limits';
import { idSchema, instantSchema, textSchema } from './fields';

export const marksSchema = z
  .number('Enter a number')
  .min(0, 'Enter 0 or more')
  .max(MAX_MARKS, `Enter at most ${MAX_MARKS}`)
  .multipleOf(0.01, 'Use at most two decimals');

const minutesSchema = z
  .int('Enter whole minutes')
  .min(1, 'Enter at least 1 minute')
  .max(MAX_DURATION_MIN, `Enter at most ${MAX_DURATION_MIN} minutes`);

const choicesSchema = z.array(z.object({ id: idSchema, text: textSchema(1000) })).max(MAX_PARTS);
const slotsSchema = z.array(z.object({ id: idSchema, label: textSchema(1000) })).max(MAX_PARTS);
const upTo = (most: number): z.ZodInt =>
  z.int('Enter a whole number').min(1, 'Enter at least 1').max(most, `Enter at most ${most}`);

const common = z.object({
  id: idSchema,
  prompt: textSchema(10_000),
  marks: marksSchema.positive('Enter more than 0'),
  negativeMarks: marksSchema,
});

/** Questions as candidates get them. No field here can hold a key. */
export const questionSchemas = {
  mcq: common.extend({ type: z.literal('mcq'), options: choicesSchema }),
  msq: common.extend({ type: z.literal('msq'), options: choicesSchema }),
  short: common.extend({ type: z.literal('short'), maxChars: upTo(MAX_CHARS.short) }),
  paragraph: common.extend({ type: z.literal('paragraph'), maxChars: upTo(MAX_CHARS.paragraph) }),
  long: common.extend({ type: z.literal('long'), maxChars: upTo(MAX_CHARS.long) }),
  fill: common.extend({
    type: z.literal('fill'),
    blanks: z.int().min(0).max(MAX_PARTS, `Use at most ${MAX_PARTS} blanks`),
  }),
  drag: common.extend({ type: z.literal('drag'), slots: slotsSchema, tokens: choicesSchema }),
};

const { mcq, msq, short, paragraph, long, fill, drag } = questionSchemas;
const questionSchema = z.discriminatedUnion('type', [mcq, msq, short, paragraph, long, fill, drag]);
export type Question = z.infer<typeof questionSchema>;
export type QuestionType = Question['type'];
export type QuestionOf<Type extends QuestionType> = Extract<Question, { type: Type }>;

export const sectionSchema = z.object({
  id: idSchema,
  name: textSchema(100),
  timeLimitMin: minutesSchema.nullable(),
  questions: z.array(questionSchema),
});
export type Section = z.infer<typeof sectionSchema>;

/** What may be known of a section before Start. */
export const sectionOutlineSchema = sectionSchema.omit({ questions: true }).extend({
  questionCount: z.int(),
  totalMarks: z.number(),
  /** The most that one wrong answer can cost. */
  maxNegativeMarks: z.number(),
});
export type SectionOutline = z.infer<typeof sectionOutlineSchema>;

export const testSettingsSchema = z.object({
  title: textSchema(200),
  kind: z.enum(['sectional', 'full']),
  windowStart: instantSchema,
  windowEnd: instantSchema,
  durationMin: minutesSchema,
  cameraRequired: z.boolean(),
  faceCheckRequired: z.boolean(),
  proctorRequired: z.boolean(),
});
export type TestSettings = z.infer<typeof testSettingsSchema>;

export const testStateSchema = z.enum(['draft', 'published', 'closed']);
export type TestState = z.infer<typeof testStateSchema>;

export const paperSchema = testSettingsSchema
  .pick({ title: true, kind: true, cameraRequired: true })
  .extend({ sections: z.array(sectionSchema) });
export type Paper = z.infer<typeof paperSchema>;

/**
 * mcq: an option's id. msq: options' ids. short, paragraph and long: the text.
 * fill: a text for each blank. drag: token ids by slot id. Null is no answer.
 */
export const answerValueSchema = z
  .union([z.string(), z.array(z.string()), z.record(z.string(), z.string())])
  .nullable();
export type AnswerValue = z.infer<typeof answerValueSchema>;
