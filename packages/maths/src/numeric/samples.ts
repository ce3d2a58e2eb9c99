import type { Point } from '../expr/evaluate';
import type { Range } from '../expr/roots';

/** Where the problem says that letters lie. */
export type Domains = Readonly<Record<string, Range>>;

const SCALES = [1, 0.3, 3, 0.6, 12, 1.7, 0.1, 40];
const GOLDEN = 0.6180339887;

/** A positive sample, moved into the range unless it is there already. */
function placed(sample: number, range: Range | undefined): number {
  if (!range || (sample > range.from && sample < range.to)) return sample;
  const { from, to } = range;
  if (Number.isFinite(from + to)) return from + ((to - from) * sample) / (sample + 1);
  return Number.isFinite(from) ? from + sample : to - sample;
}

/** Points that no line agrees with by coincidence: positive, unless a letter's domain says otherwise. */
export function genericPoints(variables: readonly string[], domains: Domains = {}): Point[] {
  return SCALES.map((scale, round) =>
    Object.fromEntries(
      variables.map((name, at) => [
        name,
        placed(
          scale * (0.7 + 1.6 * (((round + 1) * GOLDEN + at * at * 0.37 + at * 0.23) % 1)),
          domains[name],
        ),
      ]),
    ),
  );
}

export const mirrored = (point: Point): Point =>
  Object.fromEntries(Object.entries(point).map(([name, value]) => [name, -value]));

const EASY = [2, 3, 1, 5, 4, 10, 0.5, 6];

/** Points that a student can try by hand. */
export function easyPoints(variables: readonly string[], domains: Domains = {}): Point[] {
  return EASY.map((_, round) =>
    Object.fromEntries(
      variables.map((name, at) => [name, placed(EASY[(round + at) % EASY.length] ?? 1, domains[name])]),
    ),
  );
}
