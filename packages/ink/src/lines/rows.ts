import type { Groups } from './groups';
import type { FindPieces } from './spatial';
import { isEqualsSign } from './signs';
import { dashY, grow, isExponentOf, overlapX, overlapY, type Piece } from './pieces';

/** The widest space inside a line. Anything further off is another column. */
const MAX_SPACE = 2;
/** The same, between strokes that were written close together in time. */
const MAX_WRITTEN_SPACE = 3;
const MAX_RISE = 0.35;
const STROKES_PER_SYMBOL = 3;
/** Enough strokes to reach over an exponent or a small fraction. */
const RECENT_STROKES = 7;
/** A taller stroke is a drawing, or a rule between columns. */
const MAX_SYMBOL_HEIGHT = 8;
/** Links up to this cost are safe before fractions are known. */
const SURE_COST = 0.65;

export interface Link {
  a: Piece;
  b: Piece;
  cost: number;
}

const middleNear = (piece: Piece, other: Piece): number => (piece.isDash ? dashY(piece, other.x) : piece.y);

/** Whether the pen's move from `a` straight to `b` is one that happens inside a line. */
function isStepInLine(a: Piece, b: Piece, space: number, rise: number): boolean {
  const drop = b.y - a.y;
  if (space > MAX_WRITTEN_SPACE || (b.maxX < a.minX + 0.1 && drop > 0.5)) return false;
  if (rise === 0 || Math.abs(drop) < 0.8 || (a.isDash && drop < 0)) return rise < MAX_RISE;
  const isBackFromExponent = drop > 0 && a.height < 0.95 && b.minX > a.maxX && space < 2 && rise < 0.9;
  const isWithinSymbol = space === 0 && rise < MAX_RISE && Math.min(a.height, b.height) < 0.5;
  return isBackFromExponent || isWithinSymbol;
}

/** How unlike neighbours in one line two pieces are, `a` written first, or undefined when they cannot be. */
function linkCost(a: Piece, b: Piece): number | undefined {
  if (a.height > MAX_SYMBOL_HEIGHT !== b.height > MAX_SYMBOL_HEIGHT) return undefined;
  const steps = b.order - a.order;
  const space = Math.max(0, -overlapX(a, b));
  const rise = Math.max(0, -overlapY(a, b));
  const offset = Math.abs(middleNear(a, b) - middleNear(b, a));
  const cost = 0.4 * space + offset + rise;
  if (steps === 1 && isEqualsSign([a, b], 0) && offset < 0.5) return Math.min(cost, SURE_COST);
  // The foot of an I or the bar of a ≤ touches the rest of its symbol.
  if (steps <= 2 && b.isDash && b.width < 2 && space === 0 && rise < 0.1 && a.height > 0.5 * b.width)
    return Math.min(cost, SURE_COST);
  if (steps <= STROKES_PER_SYMBOL && isExponentOf(b, a))
    return steps === 1 ? Math.min(cost, SURE_COST) : cost;
  if (steps === 1 && isStepInLine(a, b, space, rise)) return cost - 0.4;
  if (space > (steps <= RECENT_STROKES && b.x > a.x ? MAX_WRITTEN_SPACE : MAX_SPACE) || rise > MAX_RISE)
    return undefined;
  const shared = overlapY(a, b) / Math.min(a.height, b.height);
  if (offset < 0.55 || shared > 0.6) return cost;
  return shared > 0.25 && space < 1 ? cost + 1 : undefined;
}

/** Every pair of pieces that could be neighbours in a line, likeliest first. */
export function findLinks(pieces: readonly Piece[], find: FindPieces): { sure: Link[]; doubtful: Link[] } {
  const links: Link[] = [];
  const consider = (a: Piece, b: Piece): void => {
    const cost = linkCost(a, b);
    if (cost !== undefined) links.push({ a, b, cost });
  };
  for (const [at, a] of pieces.entries()) {
    for (const b of pieces.slice(at + 1, at + 1 + RECENT_STROKES)) consider(a, b);
    for (const b of find(grow(a, MAX_SPACE, MAX_RISE)))
      if (b.order > a.order + RECENT_STROKES) consider(a, b);
  }
  links.sort((first, second) => first.cost - second.cost);
  return {
    sure: links.filter((link) => link.cost <= SURE_COST),
    doubtful: links.filter((link) => link.cost > SURE_COST),
  };
}

/** Follows the links in turn, but never joins groups that stand one above the other. */
export function joinRows(links: readonly Link[], groups: Groups): void {
  for (const { a, b } of links) {
    if (groups.of(a) === groups.of(b)) continue;
    if ((b.order === a.order + 1 && isExponentOf(b, a)) || !groups.areStacked(a, b)) groups.join(a, b);
  }
}
