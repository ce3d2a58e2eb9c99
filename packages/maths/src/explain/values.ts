import type { Complex } from '../expr/complex';
import { evaluate, type Point } from '../expr/evaluate';
import { maths, printName, printValue } from '../expr/print';
import { lastSide, type Part } from '../read/statement';

/** What a sentence calls the line that is judged, and what it was held to. */
export interface Names {
  here: string;
  above: string;
}

export const shown = (value: number): string => maths(printValue(value));

/** Two values, with enough figures to tell them apart. */
export function shownApart(a: number, b: number): [string, string] {
  const figures = [4, 6, 9].find((count) => printValue(a, count) !== printValue(b, count)) ?? 14;
  return [maths(printValue(a, figures)), maths(printValue(b, figures))];
}

export function shownPoint(point: Point): string {
  return Object.entries(point)
    .map(([name, value]) => maths(`${printName(name)} = ${printValue(value)}`))
    .join(', ');
}

export function printComplex({ re, im }: Complex): string {
  const imaginary = `${Math.abs(im) === 1 ? '' : printValue(Math.abs(im))}i`;
  if (Math.abs(im) < 1e-12) return printValue(re);
  return Math.abs(re) < 1e-12
    ? `${im < 0 ? '-' : ''}${imaginary}`
    : `${printValue(re)} ${im < 0 ? '-' : '+'} ${imaginary}`;
}

/** "its left side is 7 and its right side is 5". */
export function sidesAt(part: Part, point: Point): string {
  const [left, right] = [evaluate(part.sides[0], point), evaluate(lastSide(part), point)];
  if (Number.isNaN(left + right)) return 'it has no value there';
  const [shownLeft, shownRight] = shownApart(left, right);
  return `its left side is ${shownLeft} and its right side is ${shownRight}`;
}
