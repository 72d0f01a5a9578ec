import type { AnswerValue } from '../../core/contract';
import type { sampleExam } from '../support/sampleExam';
import type { Chance } from './chance';

export type PricedAnswer = [value: AnswerValue, marks: number];

/** Answers to the sample exam with their worth written out, so that no scoring code is trusted. */
export function pricedAnswers(
  { questions }: ReturnType<typeof sampleExam>,
  chance: Chance,
): Record<string, PricedAnswer[]> {
  const { mcq, msq, short, fill, drag, paragraph, long } = questions;
  const [venus, mercury, mars] = mcq.options.map(({ id }) => id);
  const [velocity, mass, force] = msq.options.map(({ id }) => id);
  const [rainbow, straw] = drag.slots.map(({ id }) => id);
  const [dispersion, refraction, polarisation] = drag.tokens.map(({ id }) => id);
  const essays = Array.from({ length: 8 }, (): PricedAnswer => [
    'नीला "sky" 🌤\n'.repeat(1 + chance.below(100)),
    0,
  ]);
  return {
    [mcq.id]: [
      [mercury, 4],
      [venus, -1],
      [mars, -1],
      [null, 0],
    ],
    [msq.id]: [
      [[force, velocity], 4],
      [[velocity], -2],
      [[velocity, mass, force], -2],
      [[], 0],
    ],
    [short.id]: [
      ['Hz', 4],
      [' Hz ', 4],
      ['hz', 0],
      ['H', 0],
    ],
    [fill.id]: [
      [['Mass', 'acceleration'], 4],
      [['mass', 'speed'], 2],
      [['', 'm'], 0],
    ],
    [drag.id]: [
      [{ [rainbow]: dispersion, [straw]: refraction }, 4],
      [{ [straw]: refraction }, 2],
      [{ [rainbow]: polarisation }, 0],
    ],
    [paragraph.id]: essays,
    [long.id]: essays,
  };
}
