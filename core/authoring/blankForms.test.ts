import { randomUUID } from 'node:crypto';
import { fill, mcq, msq } from '../../dev/seed/questions';
import { blankQuestion, withPrompt, withType } from './blankForms';

test('the next question keeps the type and marks, and nothing else', () => {
  const previous = msq('Which?', ['*a', 'b'], { marks: 2.5, negativeMarks: 0.5 });
  expect(blankQuestion(previous, randomUUID)).toMatchObject({
    type: 'msq',
    marks: 2.5,
    negativeMarks: 0.5,
    prompt: '',
    answerKey: [],
  });
});

test('changing between the choice types keeps the options and the key', () => {
  const question = mcq('Which?', ['a', '*b'], { negativeMarks: 1 });
  expect(withType(withType(question, 'msq', randomUUID), 'mcq', randomUUID)).toEqual(question);
});

test.each([
  ['Net ___ is ___ times ___.', ['', 'mass', 'acceleration']],
  ['Net force is ___ times ___ in ___.', ['mass', 'acceleration', '']],
  ['Net force is __ times ___.', ['acceleration']],
  ['Net force is _____ times ___.', ['mass', 'acceleration']],
])('answers stay with their blanks in “%s”', (prompt, answerKey) => {
  const question = fill('Net force is ___ times ___.', ['mass', 'acceleration']);
  expect(withPrompt(question, prompt)).toMatchObject({ answerKey, blanks: answerKey.length });
});
