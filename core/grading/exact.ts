import Fraction from 'fraction.js';

/** Marks have two decimals, so they are whole hundredths. */
export function exactly(marks: number): Fraction {
  return new Fraction(Math.round(marks * 100), 100);
}

/** Rounded once, after adding, so the order of the parts cannot matter. */
export function roundedSum(parts: Fraction[]): number {
  return toTwoDecimals(parts.reduce((sum, part) => sum.add(part), new Fraction(0)));
}

/** A share of nothing is 0. */
export function percentOf(part: number, whole: number): number {
  return whole === 0 ? 0 : toTwoDecimals(new Fraction(part * 100, whole));
}

/** Halves go away from zero; the library alone would round them upwards. */
function toTwoDecimals(value: Fraction): number {
  return value.abs().round(2).mul(value.s).valueOf();
}
