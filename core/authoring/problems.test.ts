import { randomUUID } from 'node:crypto';
import { drag, fill, long, mcq, msq, section, short } from '../../dev/seed/questions';
import { sampleExam } from '../../test/support/sampleExam';
import type { KeyedQuestion, TestContent } from '../contract';
import { blankTest } from './blankForms';
import { invalidValuesIn, publishingProblems } from './problems';

const { sections, questions } = sampleExam();
const complete = { ...blankTest(0, randomUUID), title: 'Physics', sections };

test('a test with all seven types is ready', () => {
  expect(publishingProblems(complete, false, 0)).toEqual([]);
});

test.each<[string, Partial<TestContent>]>([
  ['title', { title: ' ' }],
  ['windowEnd', { windowEnd: complete.windowStart }],
  ['windowEnd', { windowStart: 1, windowEnd: 2 }],
  ['proctorCode', { proctorRequired: true }],
  ['sections', { sections: [] }],
  ['questions', { sections: [section('Optics', [])] }],
  ['name', { sections: [section('', [long('Why?')])] }],
  ['durationMin', { kind: 'sectional', sections: [section('Optics', [long('Why?')], 61)] }],
])('finds what is wrong with %s', (field, changes) => {
  expect(publishingProblems({ ...complete, ...changes }, false, 5)).toMatchObject([{ field }]);
});

test.each<[string, KeyedQuestion]>([
  ['Write the question', long(' ')],
  ['Mark the correct option', mcq('?', ['a', 'b'])],
  ['Mark the correct option', { ...questions.mcq, answerKey: randomUUID() }],
  ['Mark the correct options', msq('?', ['a', 'b'])],
  ['Add at least two options', mcq('?', ['*a'])],
  ['Fill in or remove each empty option', mcq('?', ['*a', ''])],
  ['Enter the correct answer', short('?', ' ')],
  ['The correct answer is longer than the character limit', { ...short('?', 'Hz'), maxChars: 1 }],
  ['Write the question, with ___ for each blank', fill('___ and ___', ['a'])],
  ['Enter the answer for every blank', fill('___ and ______', ['a', ''])],
  ['Two tokens read the same', drag('?', { Dog: 'Mammal', Cat: 'Mammal' })],
  ['Choose the correct token for every slot', { ...questions.drag, answerKey: {} }],
])('says “%s”', (message, question) => {
  const content = { ...complete, sections: [section('Optics', [question])] };
  expect(publishingProblems(content, false, 0)).toMatchObject([
    { message, questionId: question.id },
  ]);
});

test('places an invalid value at its question', () => {
  const question = long('Why?', { marks: 0 });
  const content = { ...complete, sections: [...sections, section('Essays', [question])] };
  expect(invalidValuesIn(content)).toMatchObject([{ field: 'marks', questionId: question.id }]);
});
