/**
 * A number as typed, with a point or a comma before its decimals. NaN for anything else,
 * including "1,000", which could be one or a thousand.
 */
export function readTypedNumber(typed: string): number {
  const text = typed.trim().replace(',', '.').replace('−', '-');
  return /^[+-]?(?:\d+\.?|\d*\.\d{1,2})$/.test(text) ? Number(text) : NaN;
}
