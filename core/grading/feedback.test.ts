import fc from 'fast-check';
import { long } from '../../dev/seed/questions';
import { anyAnswered, blanks, choice, gradeSections } from '../../test/support/scripts';
import type { Answered } from '../../test/support/scripts';

const feedbackOn = (...answered: Answered[]) => gradeSections({ Paper: answered }).feedback;

test('a mixed paper hears what went well, then where its marks went', () => {
  expect(
    gradeSections({
      Mechanics: [choice('right'), choice('right'), choice('wrong')],
      Optics: [choice('right'), choice('wrong'), choice('skipped', { negativeMarks: 0 })],
    }).feedback,
  ).toEqual([
    'Your best work was in Mechanics, where you earned 7 of 12 marks.',
    'Optics has the most to win back, 9 marks, so start your revision there.',
    'Negative marking cost you 2 marks, so rule out an option or two before you guess.',
    'You left 1 question worth 4 marks unanswered; a try there would have cost nothing.',
  ]);
});

test('a perfect paper is given nothing to revise', () => {
  expect(feedbackOn(choice('right', { seconds: 50 }), choice('right', { seconds: 75 }))).toEqual([
    'You earned 8 of 8 marks, without a single slip.',
    'You spent 2 min 5 s on 2 questions, and none held you for more than 1 min 15 s.',
  ]);
});

test('a slow question is named, unless its marks deserved the time', () => {
  const quick = choice('right', { seconds: 30 });
  expect(feedbackOn(quick, choice('right', { seconds: 300 }))[1]).toMatch(
    /^Question 2 took 5 min of your 5 min 30 s;/,
  );
  expect(feedbackOn(quick, choice('right', { seconds: 300, marks: 40 }))[1]).toMatch(/^You spent/);
});

test('marks that await grading are not called lost', () => {
  const essay: Answered = [long('Discuss.', { marks: 20 }), 'It depends.'];
  expect(feedbackOn(essay)[0]).toContain('can still earn up to 20 marks');
  expect(gradeSections({ Essay: [essay], Gaps: [blanks(1, 2, 4)] }).feedback[1]).toMatch(
    /^That section also has the most to win back, 2 marks/,
  );
});

test('two papers with the same figures read the same, whichever question was the wrong one', () => {
  const penalised = (outcome: 'right' | 'wrong') => choice(outcome, { marks: 3 });
  expect(feedbackOn(penalised('wrong'), blanks(1, 1, 4))).toEqual(
    feedbackOn(penalised('right'), blanks(0, 1, 4)),
  );
});

test('any paper gets two to four whole sentences, with figures and without a key', () => {
  const anySection = fc.array(anyAnswered, { minLength: 1, maxLength: 5 });
  fc.assert(
    fc.property(
      fc.dictionary(fc.constantFrom('Heat', 'Light', 'Sound'), anySection, { minKeys: 1 }),
      sections => {
        const { feedback } = gradeSections(sections);
        expect([2, 3, 4]).toContain(feedback.length);
        for (const sentence of feedback) {
          expect(sentence).toMatch(/^[A-Z].*\d.*\.$/);
          expect(sentence).not.toMatch(/[Xx]enon|NaN|undefined|Infinity|\.\d{3}| 0 marks/);
        }
      },
    ),
    { seed: 4, numRuns: 300 },
  );
});
