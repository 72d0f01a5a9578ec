import fc from 'fast-check';
import type { AnswerValue, KeyedQuestion, KeyedQuestionOf } from '../../core/contract';
import { gradeAttempt } from '../../core/grading';
import { drag, fill, long, mcq, section, short } from '../../dev/seed/questions';
import { revisionOf } from './sampleExam';

export type Answered = [KeyedQuestion, AnswerValue, { seconds?: number; staffMarks?: number }?];

/** Grades a paper that is written down together with its answers, by section name. */
export function gradeSections(sections: Record<string, Answered[]>) {
  const entries = Object.values(sections)
    .flat()
    .map(([question, value, { seconds = 10, staffMarks } = {}]) => ({
      ...revisionOf(question, value, { timeSpentSec: seconds }),
      staffMarks,
    }));
  return gradeAttempt(
    {
      sections: Object.entries(sections).map(([name, answered]) =>
        section(
          name,
          answered.map(([question]) => question),
        ),
      ),
    },
    {
      answers: new Map(entries.map(entry => [entry.questionId, entry])),
      grades: entries.flatMap(({ id, questionId, staffMarks }) =>
        staffMarks === undefined ? [] : { questionId, revisionId: id, marks: staffMarks },
      ),
      timeSpentSec: {},
    },
  ).summary;
}

export function wrongOption({ options, answerKey }: KeyedQuestionOf<'mcq'>) {
  return options.find(({ id }) => id !== answerKey)!.id;
}

export function choice(
  outcome: 'right' | 'wrong' | 'skipped',
  { marks = 4, negativeMarks = 1, seconds = 10 } = {},
): Answered {
  const question = mcq('Which is a noble gas?', ['*Xenon', 'Chlorine'], { marks, negativeMarks });
  const values = { right: question.answerKey, wrong: wrongOption(question), skipped: null };
  return [question, values[outcome], { seconds }];
}

export function blanks(right: number, outOf: number, marks = 1): Answered {
  const key = Array(outOf).fill('Xenon');
  const typed = key.map((text, blank) => (blank < right ? text : 'Chlorine'));
  return [fill('___ '.repeat(outOf), key, { marks }), typed];
}

const anyMarks = fc.integer({ min: 1, max: 1000 }).map(hundredths => hundredths / 100);

export const anyAnswered: fc.Arbitrary<Answered> = fc.oneof(
  fc
    .tuple(fc.constantFrom('right', 'wrong', 'skipped'), anyMarks, fc.constantFrom(0, 0.33, 1))
    .map(([outcome, marks, negativeMarks]) => choice(outcome, { marks, negativeMarks })),
  fc.tuple(fc.nat(7), fc.integer({ min: 1, max: 7 }), anyMarks).map(shape => blanks(...shape)),
  fc
    .tuple(fc.constantFrom('Xenon', 'xenon', ' '), anyMarks)
    .map(([text, marks]): Answered => [short('Name it.', 'Xenon', { marks }), text]),
  fc.tuple(fc.nat(3), anyMarks).map(([placed, marks]): Answered => {
    const question = drag('Match.', { Xe: 'Xenon', Ne: 'Neon', Ar: 'Argon' }, [], { marks });
    return [question, Object.fromEntries(Object.entries(question.answerKey).slice(0, placed))];
  }),
  fc
    .option(fc.nat(4), { nil: undefined })
    .map((staffMarks): Answered => [long('Discuss.'), 'It depends.', { staffMarks }]),
);
