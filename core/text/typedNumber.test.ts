import { readTypedNumber } from './typedNumber';

test.each([
  ['4', 4],
  [' 2,5 ', 2.5],
  ['.25', 0.25],
  ['3,', 3],
  ['−1', -1],
  ['1,000', NaN],
  ['1e2', NaN],
  ['1/4', NaN],
  ['', NaN],
])('reads “%s” as %d', (typed, value) => {
  expect(readTypedNumber(typed)).toBe(value);
});
