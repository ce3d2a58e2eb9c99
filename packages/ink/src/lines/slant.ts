import { quantile, type Piece } from './pieces';

const SLOPE_STEP = 0.02;
const SLOPES = Array.from({ length: 41 }, (_, step) => (step - 20) * SLOPE_STEP);
/** A longer move of the pen leaves the line. */
const MAX_STEP = 4;
const MAX_BAR_VOTES = 6;
const PARTNERS = 8;
const TOLERANCE = 0.2;
const LONG_DASH = 2;
/** The rules hold up to this slope, and levelling by a poor estimate does more harm than good. */
const HARMLESS_SLOPE = 0.05;
/** How far a hand's dashes tilt against its lines. A run of scripts can vote for a slant that they belie. */
const MAX_DASH_TILT = 0.14;
const CLEAR_MAJORITY = 1.3;

/**
 * The page's slant in radians, or 0 when it is level enough. Pairs of like symbols written in turn vote for the
 * slope between them, as long bars do for their own. Exponents and fractions scatter their votes.
 */
export function slantOf(pieces: readonly Piece[]): number {
  const votes = SLOPES.map(() => 0);
  const vote = (run: number, rise: number, weight: number): void => {
    const first = Math.max(0, Math.ceil(((rise - TOLERANCE) / run - SLOPES[0]!) / SLOPE_STEP));
    for (let at = first; at < SLOPES.length && SLOPES[at]! * run < rise + TOLERANCE; at++)
      votes[at]! += weight * (1 - Math.abs(rise - SLOPES[at]! * run) / TOLERANCE);
  };

  for (const [at, left] of pieces.entries()) {
    if (left.isDash && left.width > LONG_DASH)
      vote(left.width, left.rightY - left.leftY, Math.min(left.width, MAX_BAR_VOTES));
    for (let next = at + 1; next <= at + PARTNERS && next < pieces.length; next++) {
      const right = pieces[next]!;
      if (Math.abs(right.x - pieces[next - 1]!.x) > MAX_STEP || right.x < left.x - 1) break;
      const areAlike = Math.abs(right.height - left.height) < 0.25;
      if (areAlike && right.x - left.x > 0.8) vote(right.x - left.x, right.y - left.y, 1);
    }
  }

  const most = Math.max(...votes);
  const slope = SLOPES[votes.indexOf(most)]!;
  const isClear = most > 2 + CLEAR_MAJORITY * votes[SLOPES.indexOf(0)]!;
  const dashes = pieces.filter((piece) => piece.isDash && piece.width > 0.4);
  const tilt =
    quantile(
      dashes.map((dash) => (dash.rightY - dash.leftY) / dash.width),
      0.5,
    ) ?? slope;
  const isBorneOut = Math.abs(tilt - slope) < Math.max(MAX_DASH_TILT, Math.abs(tilt));
  return isClear && isBorneOut && Math.abs(slope) > HARMLESS_SLOPE ? Math.atan(slope) : 0;
}
