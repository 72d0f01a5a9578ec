import { createHash } from 'node:crypto';
import type { AnswerValue, KeyedQuestion, Revision } from '../../core/contract';
import { isGradedByStaff } from '../../core/grading';

interface ImaginedAnswer extends Pick<Revision, 'questionId' | 'value' | 'timeSpentSec'> {
  atSecond: number;
  /** What a written answer deserves. */
  staffMarks: number | null;
}

/** Answers to the calculus quiz's written question, from weakest to best. */
const ESSAYS = [
  'You always write + C at the end unless there are numbers on the integral sign.',
  'An indefinite integral is a general formula, so it needs a constant. A definite one is just a number.',
  'A constant disappears when you differentiate, so we cannot know what it was. With limits it does not matter.',
  'Functions that differ by a constant have the same derivative, so an indefinite integral is a whole family, F(x) + C. A definite integral is F(b) + C − (F(a) + C), and the constant cancels.',
];

/** How the candidate in one seat works through a paper. Some skip questions or run out of time. */
export function imagineSitting(
  questions: KeyedQuestion[],
  allowedSec: number,
  seat: number,
): { answers: ImaginedAnswer[]; secondsTaken: number } {
  let draws = 0;
  const random = (): number =>
    createHash('sha256').update(`${seat} ${draws++}`).digest().readUInt32BE() / 2 ** 32;
  const ability = 0.3 + (random() + random()) * 0.35;
  const knows = (): boolean => random() < ability;
  const usualSec = ((0.5 + random() * 0.4) * allowedSec) / questions.length;

  const answers: ImaginedAnswer[] = [];
  let atSecond = 0;
  for (const question of questions) {
    const written = isGradedByStaff(question);
    const timeSpentSec = Math.ceil(usualSec * (0.3 + random() * 1.1) * (written ? 3 : 1));
    const points = [knows(), knows(), knows()].filter(Boolean).length;
    atSecond += timeSpentSec;
    if (atSecond <= allowedSec && (knows() || random() < 0.8)) {
      answers.push({
        questionId: question.id,
        value: written ? (ESSAYS[points] ?? null) : answerTo(question, knows),
        staffMarks: written ? Math.floor((question.marks * (points + 1)) / ESSAYS.length) : null,
        timeSpentSec,
        atSecond,
      });
    }
  }
  return { answers, secondsTaken: Math.min(atSecond, allowedSec) };
}

function answerTo(question: KeyedQuestion, knows: () => boolean): AnswerValue {
  switch (question.type) {
    case 'mcq':
      return knows()
        ? question.answerKey
        : (question.options.find(({ id }) => id !== question.answerKey)?.id ?? null);
    case 'msq':
      return knows() ? question.answerKey : question.answerKey.slice(1);
    case 'short':
      return knows() ? question.answerKey : '10';
    case 'fill':
      return question.answerKey.map(key => (knows() ? key : 'power'));
    case 'drag':
      return Object.fromEntries(Object.entries(question.answerKey).filter(knows));
    default:
      return null;
  }
}
