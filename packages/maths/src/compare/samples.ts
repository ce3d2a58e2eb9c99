import type { Point } from '../expr/evaluate';

const SCALES = [1, 0.3, 3, 0.6, 12, 1.7, 0.1, 40];
const GOLDEN = 0.6180339887;

/** Positive points that no line agrees with by coincidence. */
export function genericPoints(variables: readonly string[]): Point[] {
  return SCALES.map((scale, round) =>
    Object.fromEntries(
      variables.map((name, at) => [
        name,
        scale * (0.7 + 1.6 * (((round + 1) * GOLDEN + at * at * 0.37 + at * 0.23) % 1)),
      ]),
    ),
  );
}

export const mirrored = (point: Point): Point =>
  Object.fromEntries(Object.entries(point).map(([name, value]) => [name, -value]));

const EASY = [2, 3, 1, 5, 4, 10, 0.5, 6];

/** Points that a student can try by hand. */
export function easyPoints(variables: readonly string[]): Point[] {
  return EASY.map((_, round) =>
    Object.fromEntries(variables.map((name, at) => [name, EASY[(round + at) % EASY.length] ?? 1])),
  );
}
