import { placeToken } from './placeToken';

const placed = { first: 'red', second: 'green' };

test.each([
  ['fills an empty slot', 'blue', 'third', { first: 'red', second: 'green', third: 'blue' }],
  ['moves', 'red', 'third', { second: 'green', third: 'red' }],
  ['swaps', 'red', 'second', { first: 'green', second: 'red' }],
  ['replaces', 'blue', 'second', { first: 'red', second: 'blue' }],
  ['is taken out', 'red', undefined, { second: 'green' }],
  ['stays when dropped where it was', 'red', 'first', placed],
])('a token %s', (_name, token, slot, expected) => {
  expect(placeToken(placed, token, slot)).toEqual(expected);
});
