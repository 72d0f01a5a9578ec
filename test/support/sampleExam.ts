import { randomUUID } from 'node:crypto';
import type { AnswerValue, KeyedQuestion, Revision } from '../../core/contract';
import { drag, fill, long, mcq, msq, paragraph, section, short } from '../../dev/seed/questions';

/** One question of each type, 4 marks each. The first five are scored at once. */
export function sampleExam() {
  const questions = {
    mcq: mcq('Which planet is nearest the Sun?', ['Venus', '*Mercury', 'Mars'], {
      negativeMarks: 1,
    }),
    msq: msq('Which of these are vectors?', ['*Velocity', 'Mass', '*Force'], { negativeMarks: 2 }),
    short: short('Give the symbol for the unit of frequency.', 'Hz'),
    fill: fill('Force is ___ times ___.', ['mass', 'acceleration']),
    drag: drag(
      'Match each effect to its cause.',
      { 'A rainbow': 'Dispersion', 'A bent straw': 'Refraction' },
      ['Polarisation'],
    ),
    paragraph: paragraph('Why is the sky blue?'),
    long: long('Describe an experiment that measures gravity.'),
  };
  return { questions, sections: [section('Physics', Object.values(questions))] };
}

export function rightAnswer(question: KeyedQuestion): AnswerValue {
  return 'answerKey' in question ? question.answerKey : 'Short waves scatter the most.';
}

let counter = 0;

/** Each one made is newer than the last. */
export function revisionOf(
  question: { id: string },
  value: AnswerValue,
  overrides: Partial<Revision> = {},
): Revision {
  counter += 1;
  return {
    id: randomUUID(),
    questionId: question.id,
    counter,
    value,
    markedForReview: false,
    timeSpentSec: 10,
    updatedAt: Date.now(),
    ...overrides,
  };
}
