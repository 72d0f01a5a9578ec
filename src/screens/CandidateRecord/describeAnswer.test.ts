import { sampleExam } from '../../../test/support/sampleExam';
import { describeAnswer } from './describeAnswer';

const { mcq, msq, fill, drag, long } = sampleExam().questions;

it.each([
  ['Mercury', mcq, mcq.answerKey],
  ['Velocity\nForce', msq, [...msq.answerKey].reverse()],
  ['1. mass\n2. (empty)', fill, ['mass']],
  [
    'A rainbow: (empty)\nA bent straw: Polarisation',
    drag,
    { [drag.slots[1].id]: drag.tokens[2].id },
  ],
  ['Drop a ball.', long, 'Drop a ball.'],
  ['Not answered', long, ' \n'],
  ['Not answered', msq, []],
])('puts an answer into words: %j', (words, question, value) => {
  expect(describeAnswer(question, value)).toBe(words);
});
