import { MINUTE_MS } from '../../core/rules/limits';
import { DEV_PROCTOR_CODE } from '../logins';
import { drag, fill, long, mcq, msq, paragraph, section, short } from './questions';
import type { NewTest } from './records';

export type SampleTest = NewTest & { title: string };

const HOUR_MS = 60 * MINUTE_MS;
const penalised = { negativeMarks: 1 };

/** From the start of the current hour. */
function hours(
  now: number,
  from: number,
  until: number,
): Pick<NewTest, 'windowStart' | 'windowEnd'> {
  const hour = now - (now % HOUR_MS);
  return { windowStart: hour + from * HOUR_MS, windowEnd: hour + until * HOUR_MS };
}

export function physicsMidterm(now: number): SampleTest {
  return {
    title: 'Physics Midterm',
    ...hours(now, -1, 8),
    durationMin: 30,
    sections: [
      section('Mechanics', [
        mcq(
          'A stone is dropped from a bridge and hits the water 3 s later. How far does it fall? Take g as 10 m/s².',
          ['15 m', '30 m', '*45 m', '90 m'],
          penalised,
        ),
        msq(
          'Which of these quantities are vectors?',
          ['*Momentum', 'Kinetic energy', '*Weight', 'Power'],
          penalised,
        ),
        fill('The net force on a body equals its ___ multiplied by its ___.', [
          'mass',
          'acceleration',
        ]),
        mcq(
          'A cyclist doubles her speed. What happens to her kinetic energy?',
          ['It stays the same', 'It doubles', '*It quadruples', 'It halves'],
          penalised,
        ),
      ]),
      section('Optics', [
        drag(
          'Match each sight to the effect behind it.',
          {
            'Colours from a prism': 'Dispersion',
            'A pool that looks shallow': 'Refraction',
            'Bands on a soap bubble': 'Interference',
          },
          ['Polarisation'],
          { marks: 3 },
        ),
        mcq(
          'A converging lens has a focal length of 25 cm. What is its power?',
          ['0.25 D', '2.5 D', '*4 D', '25 D'],
          penalised,
        ),
        paragraph('In a few sentences, explain why the sky is blue at noon and red at sunset.', {
          marks: 5,
        }),
      ]),
      section('Waves', [
        short('Write the symbol for the SI unit of frequency.', 'Hz', { marks: 2 }),
        msq(
          'Which of these can travel through a vacuum?',
          ['*Radio waves', 'Ultrasound', '*X-rays', 'Seismic waves'],
          penalised,
        ),
        long(
          'Describe how you would measure the speed of sound in air. Name your apparatus, your readings and the largest source of error.',
          { marks: 6 },
        ),
      ]),
    ],
  };
}

export function aptitudeSprint(now: number): SampleTest {
  return {
    title: 'Aptitude Sprint',
    kind: 'sectional',
    ...hours(now, 0, 9),
    durationMin: 4,
    cameraRequired: true,
    faceCheckRequired: true,
    proctorCode: DEV_PROCTOR_CODE,
    sections: [
      section(
        'Numbers',
        [
          mcq('What comes next: 2, 6, 12, 20, 30?', ['36', '40', '*42', '44'], penalised),
          short(
            'A coat costs 80 after a 20% discount. What was its price before? Use digits only.',
            '100',
          ),
        ],
        2,
      ),
      section(
        'Words',
        [
          mcq(
            'Which word is closest in meaning to “frugal”?',
            ['Generous', '*Thrifty', 'Fragile', 'Fruitful'],
            penalised,
          ),
          drag(
            'Match each word to its opposite.',
            { Scarce: 'Plentiful', Timid: 'Bold', Vague: 'Precise' },
            ['Hollow'],
            { marks: 3 },
          ),
        ],
        2,
      ),
    ],
  };
}

export function organicChemistry(now: number): SampleTest {
  return {
    title: 'Organic Chemistry',
    ...hours(now, 5, 7),
    durationMin: 45,
    sections: [
      section('Functional groups', [
        mcq(
          'Which family does propanone belong to?',
          ['Alcohols', 'Aldehydes', '*Ketones', 'Esters'],
          penalised,
        ),
        msq(
          'Which of these decolourise bromine water?',
          ['*Ethene', 'Ethane', '*Propyne', 'Cyclohexane'],
          penalised,
        ),
        fill('An alcohol and a carboxylic acid react to give an ___ and ___.', ['ester', 'water']),
      ]),
    ],
  };
}

export function calculusQuiz(now: number): SampleTest {
  return {
    title: 'Calculus Quiz 3',
    ...hours(now, -50, -48),
    durationMin: 25,
    sections: [
      section('Limits', [
        mcq(
          'What is the limit of sin(x) / x as x approaches 0?',
          ['0', '*1', 'π', 'It has none'],
          penalised,
        ),
        short('Find the limit of (x² − 9) / (x − 3) as x approaches 3.', '6'),
        msq(
          'Which of these are continuous at x = 0?',
          ['*|x|', '1 / x', '*cos x', 'ln x'],
          penalised,
        ),
      ]),
      section('Derivatives', [
        drag(
          'Match each function to its derivative.',
          { 'sin x': 'cos x', 'ln x': '1 / x', 'x³': '3x²' },
          ['−sin x'],
          { marks: 6 },
        ),
        mcq(
          'Where does x² − 8x + 1 have its minimum?',
          ['x = −4', 'x = 1', '*x = 4', 'x = 8'],
          penalised,
        ),
        fill('Differentiate f(g(x)) with the ___ rule, and f(x)g(x) with the ___ rule.', [
          'chain',
          'product',
        ]),
        mcq('What is the slope of y = x³ at x = 2?', ['6', '8', '*12', '24'], penalised),
      ]),
      section('Integrals', [
        short('Integrate 2x from 0 to 5.', '25'),
        mcq('What is the integral of cos x from 0 to π?', ['*0', '1', '2', 'π'], penalised),
        msq(
          'Which of these are antiderivatives of 2x?',
          ['*x²', '*x² + 7', '2x²', '(x + 1)²'],
          penalised,
        ),
        paragraph(
          'Explain why an indefinite integral needs a constant and a definite one does not.',
          { marks: 8 },
        ),
      ]),
    ],
  };
}
