import { z } from 'zod';
import { MAX_CHARS, MAX_PARTS } from '../rules/limits';
import { idSchema, textSchema } from './fields';
import { questionSchemas, sectionSchema } from './paper';
import type { Paper, QuestionType } from './paper';

const { mcq, msq, short, paragraph, long, fill, drag } = questionSchemas;

/** A question with its key, for admins and for scoring. In a draft, the key may be unfinished. */
export const keyedQuestionSchema = z.discriminatedUnion('type', [
  mcq.extend({ answerKey: idSchema.nullable() }),
  msq.extend({ answerKey: z.array(idSchema).max(MAX_PARTS) }),
  short.extend({ answerKey: textSchema(MAX_CHARS.short) }),
  paragraph,
  long,
  fill.extend({
    answerKey: z
      .array(textSchema(MAX_CHARS.blank))
      .max(MAX_PARTS, `Use at most ${MAX_PARTS} blanks`),
  }),
  drag.extend({ answerKey: z.record(idSchema, idSchema) }),
]);
export type KeyedQuestion = z.infer<typeof keyedQuestionSchema>;
export type KeyedQuestionOf<Type extends QuestionType> = Extract<KeyedQuestion, { type: Type }>;

export const keyedSectionSchema = sectionSchema.extend({ questions: z.array(keyedQuestionSchema) });
export type KeyedSection = z.infer<typeof keyedSectionSchema>;

export interface KeyedPaper extends Paper {
  sections: KeyedSection[];
}
