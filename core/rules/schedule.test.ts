import { MINUTE_MS } from './limits';
import { scheduleOf } from './schedule';

function minutesOf(kind: 'full' | 'sectional', limits: (number | null)[]) {
  const sections = limits.map((timeLimitMin, index) => ({
    id: String(index),
    name: '',
    timeLimitMin,
    questions: [],
  }));
  const schedule = scheduleOf({ kind, sections }, { startedAt: 0, deadline: 30 * MINUTE_MS });
  return [
    ...schedule.sections.map(span => `${span.opensAt / MINUTE_MS}-${span.closesAt / MINUTE_MS}`),
    schedule.endsAt / MINUTE_MS,
  ];
}

test('timed sections run back to back around an untimed one', () => {
  expect(minutesOf('sectional', [5, null, 10])).toEqual(['0-5', '0-30', '5-15', 30]);
});

test('the deadline caps them', () => {
  expect(minutesOf('sectional', [20, 20, 20])).toEqual(['0-20', '20-30', '30-30', 30]);
});

test('the test ends with its last section when all are timed', () => {
  expect(minutesOf('sectional', [5, 10])).toEqual(['0-5', '5-15', 15]);
});

test('a full test has no section timers', () => {
  expect(minutesOf('full', [5, 10])).toEqual(['0-30', '0-30', 30]);
});
