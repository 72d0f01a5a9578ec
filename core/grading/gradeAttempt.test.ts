import fc from 'fast-check';
import { drag, fill, long, msq, paragraph, section, short } from '../../dev/seed/questions';
import { revisionOf, rightAnswer, sampleExam } from '../../test/support/sampleExam';
import { anyAnswered, blanks, choice, gradeSections } from '../../test/support/scripts';
import type { Answered } from '../../test/support/scripts';
import { gradeAttempt } from './gradeAttempt';

const grade = (...answered: Answered[]) => gradeSections({ Paper: answered });
const scoreOf = (...answered: Answered[]) => grade(...answered).score;

describe('each type', () => {
  test('multiple choice earns its marks, loses its penalty, or gives nothing when blank', () => {
    expect(scoreOf(choice('right'))).toBe(4);
    expect(grade(choice('wrong'))).toMatchObject({ score: -1, attempted: 1, accuracyPct: 0 });
    expect(scoreOf(choice('skipped'))).toBe(0);
    expect(scoreOf(choice('wrong', { negativeMarks: 0 }))).toBe(0);
  });

  test.each([
    ['AC', 4],
    ['CA', 4],
    ['A', -2],
    ['ABC', -2],
    ['AB', -2],
    ['', 0],
  ])('multiple select with key A and C gives "%s" %d', (letters, score) => {
    const question = msq('Pick.', ['*A', 'B', '*C'], { negativeMarks: 2 });
    const ids = [...letters].map(letter => question.options['ABC'.indexOf(letter)].id);
    expect(scoreOf([question, ids])).toBe(score);
  });

  test('blanks count one by one, in their own places, and never negatively', () => {
    const question = fill('___ times ___', ['mass', 'speed'], { marks: 3, negativeMarks: 1 });
    expect(scoreOf([question, [' MASS ']])).toBe(1.5);
    expect(scoreOf([question, ['', 'Speed']])).toBe(1.5);
    expect(grade([question, ['speed', 'mass']])).toMatchObject({ score: 0, attempted: 1 });
  });

  test('slots count one by one, and never negatively', () => {
    const question = drag('Match.', { a: 'A', b: 'B', c: 'C' }, ['D'], { negativeMarks: 1 });
    const [first, second] = question.slots;
    const [right, , , spare] = question.tokens;
    expect(scoreOf([question, { [first.id]: right.id, [second.id]: spare.id }])).toBe(1.33);
    expect(scoreOf([question, { [second.id]: right.id }])).toBe(0);
  });

  test('a right answer to every type earns all that needs no grading', () => {
    const questions = Object.values(sampleExam().questions);
    expect(
      grade(...questions.map((question): Answered => [question, rightAnswer(question)])),
    ).toMatchObject({
      score: 20,
      totalMarks: 28,
      correct: 5,
      attempted: 5,
      accuracyPct: 100,
      gradingPending: true,
      pendingMarks: 8,
    });
  });
});

test.each([
  ["lion's", 'lion’s', true, true],
  ['i--', 'i—', true, true],
  ['“Hamlet”', '"Hamlet"', true, true],
  ['caf\u00e9', 'cafe\u0301', true, true],
  ['New Delhi', ' New\u00a0\t Delhi\n', true, true],
  ['Hz', 'hz', false, true],
  ['\u00c9cole', 'e\u0301cole', false, true],
  ['Straße', 'STRASSE', false, true],
  ['x²', 'x2', false, false],
  ['café', 'cafe', false, false],
  ['a lot', 'alot', false, false],
])('key %j and answer %j: short answer %s, blank %s', (key, typed, asShort, asBlank) => {
  expect(scoreOf([short('Say it.', key, { negativeMarks: 1 }), typed])).toBe(asShort ? 4 : 0);
  expect(scoreOf([fill('___', [key]), [typed]])).toBe(asBlank ? 4 : 0);
});

describe('totals', () => {
  test('thirds add up to exactly one', () => {
    expect(grade(blanks(3, 3))).toMatchObject({ score: 1, correct: 1 });
    const summary = gradeSections({ A: [blanks(1, 3)], B: [blanks(1, 3)], C: [blanks(1, 3)] });
    expect(summary.score).toBe(1);
    expect(summary.sectionScores.map(({ score }) => score)).toEqual([0.33, 0.33, 0.33]);
  });

  test('a total reached by different routes ties', () => {
    expect(scoreOf(choice('right', { marks: 0.1 }), choice('right', { marks: 0.2 }))).toBe(0.3);
    expect(scoreOf(choice('right', { marks: 1.3 }), choice('wrong'))).toBe(0.3);
  });

  test('halves round away from zero, and nothing rounds to minus zero', () => {
    expect(scoreOf(blanks(1, 2, 2.01))).toBe(1.01);
    expect(scoreOf(blanks(1, 8), choice('wrong'))).toBe(-0.88);
    expect(scoreOf(blanks(2, 3), choice('wrong', { negativeMarks: 0.67 }))).toBe(0);
  });

  test('an all-wrong paper goes negative', () => {
    expect(scoreOf(choice('wrong'), choice('wrong', { negativeMarks: 0.25 }), blanks(0, 2))).toBe(
      -1.25,
    );
  });

  test('empty answers are unattempted, need no grading, and give accuracy 0', () => {
    const { questions } = sampleExam();
    expect(
      grade(
        [questions.msq, []],
        [questions.short, ' '],
        [questions.fill, ['', ' ']],
        [questions.drag, {}],
        [questions.long, '\n'],
      ),
    ).toMatchObject({ score: 0, attempted: 0, accuracyPct: 0, gradingPending: false });
  });

  test('the worked paper of docs/scoring.md', () => {
    const marked = [
      choice('right'),
      choice('wrong', { negativeMarks: 2 }),
      blanks(2, 3),
      blanks(2, 3, 4),
      choice('skipped', { marks: 2 }),
    ];
    const essay = paragraph('Explain.', { marks: 5 });
    expect(grade(...marked, [essay, 'Because.'])).toMatchObject({
      score: 5.33,
      totalMarks: 20,
      accuracyPct: 25,
      pendingMarks: 5,
    });
    expect(grade(...marked, [essay, 'Because.', { staffMarks: 5 }])).toMatchObject({
      score: 10.33,
      accuracyPct: 40,
      gradingPending: false,
    });
  });
});

describe('written answers', () => {
  test.each([
    [4, 1],
    [2.5, 0],
    [0, 0],
  ])('a grade of %d out of 4 is attempted, with %d correct', (staffMarks, correct) => {
    expect(grade([long('Discuss.'), 'Well.', { staffMarks }])).toMatchObject({
      score: staffMarks,
      correct,
      attempted: 1,
      gradingPending: false,
    });
  });

  test('a grade does not carry over to text that nobody read', () => {
    const question = long('Discuss.');
    const [read, rewritten] = [revisionOf(question, 'First.'), revisionOf(question, 'Second.')];
    expect(
      gradeAttempt(
        { sections: [section('Essay', [question])] },
        {
          answers: new Map([[question.id, rewritten]]),
          grades: [{ questionId: question.id, revisionId: read.id, marks: 4 }],
          timeSpentSec: {},
        },
      ),
    ).toMatchObject({
      summary: { score: 0, pendingMarks: 4 },
      writtenAnswers: { [question.id]: rewritten.id },
    });
  });
});

describe('any paper', () => {
  const anyPaper = fc.array(anyAnswered, { minLength: 1, maxLength: 20 });
  const always = (holds: (answered: Answered[]) => void) =>
    fc.assert(fc.property(anyPaper, holds), { seed: 4 });

  test('scores the same in another order and other sections', () =>
    always(answered => {
      const [last, ...rest] = answered.toReversed();
      expect(gradeSections({ A: [last], B: rest }).score).toBe(scoreOf(...answered));
    }));

  test('never scores less when an answer is put right', () =>
    always(([[question, value, more], ...rest]) => {
      expect(scoreOf([question, rightAnswer(question), more], ...rest)).toBeGreaterThanOrEqual(
        scoreOf([question, value, more], ...rest),
      );
    }));

  test('stays within its marks, to two decimals', () =>
    always(answered => {
      const { score, totalMarks, correct, attempted } = grade(...answered);
      expect(score).toBeLessThanOrEqual(totalMarks);
      expect(String(score)).toMatch(/^-?\d+(\.\d\d?)?$/);
      expect(correct).toBeLessThanOrEqual(attempted);
    }));

  test('of blanks agrees with whole-number arithmetic', () => {
    const common = 420;
    const anyShape = fc.tuple(
      fc.nat(7),
      fc.integer({ min: 1, max: 7 }),
      fc.integer({ min: 1, max: 999 }),
    );
    fc.assert(
      fc.property(fc.array(anyShape, { minLength: 1 }), shapes => {
        const units = shapes.reduce(
          (sum, [right, outOf, hundredths]) =>
            sum + Math.min(right, outOf) * hundredths * (common / outOf),
          0,
        );
        const answered = shapes.map(([right, outOf, hundredths]) =>
          blanks(right, outOf, hundredths / 100),
        );
        expect(scoreOf(...answered)).toBe(Math.floor((units + common / 2) / common) / 100);
      }),
      { seed: 4 },
    );
  });
});
