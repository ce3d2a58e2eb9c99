import type { Piece } from './pieces';

const SLOPES = Array.from({ length: 41 }, (_, step) => (step - 20) / 50);
const PARTNERS = 8;
const TOLERANCE = 0.2;
const LONG_DASH = 2;
/** The rules hold up to this slope, and levelling by a poor estimate does more harm than good. */
const HARMLESS_SLOPE = 0.05;
const CLEAR_MAJORITY = 1.3;

/**
 * The page's slant in radians, or 0 when it is level enough. Pairs of like symbols in a line vote for the
 * slope between them, as long bars do for their own. Exponents and fractions scatter their votes.
 */
export function slantOf(lines: readonly Piece[][]): number {
  const votes = SLOPES.map(() => 0);
  const vote = (run: number, rise: number, weight: number): void =>
    SLOPES.forEach((slope, at) => {
      votes[at]! += weight * Math.max(0, 1 - Math.abs(rise - slope * run) / TOLERANCE);
    });

  for (const line of lines) {
    const across = [...line].sort((a, b) => a.x - b.x);
    for (const [at, left] of across.entries()) {
      if (left.isDash && left.width > LONG_DASH) vote(left.width, left.rightY - left.leftY, left.width);
      for (const right of across.slice(at + 1, at + 1 + PARTNERS)) {
        const areAlike = Math.abs(right.height - left.height) < 0.25;
        if (areAlike && right.x - left.x > 0.8) vote(right.x - left.x, right.y - left.y, 1);
      }
    }
  }

  const most = Math.max(...votes);
  const slope = SLOPES[votes.indexOf(most)]!;
  const isClear = most > 2 + CLEAR_MAJORITY * votes[SLOPES.indexOf(0)]!;
  return isClear && Math.abs(slope) > HARMLESS_SLOPE ? Math.atan(slope) : 0;
}
