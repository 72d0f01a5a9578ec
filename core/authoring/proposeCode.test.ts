import { randomBytes } from 'node:crypto';
import { proposeProctorCode } from './proposeCode';

test('codes differ, and have six characters with no look-alikes', () => {
  const codes = Array.from({ length: 200 }, () => proposeProctorCode(randomBytes));
  expect(new Set(codes).size).toBeGreaterThan(190);
  expect(codes.filter(code => !/^[A-Z\d]{6}$/.test(code) || /[0O1IL2Z5S8B]/.test(code))).toEqual(
    [],
  );
});
