import type { Groups } from './groups';
import type { FindPieces } from './neighbours';
import { dashY, grow, overlapX, overlapY, type Piece } from './pieces';

/** The widest space inside a line. Anything further off is another column. */
const MAX_SPACE = 2;
/** The same, where the pen went straight on from one stroke to the next. */
const MAX_WRITTEN_SPACE = 3;
const MAX_RISE = 0.35;

interface Link {
  a: Piece;
  b: Piece;
  cost: number;
}

const middleNear = (piece: Piece, other: Piece): number => (piece.isDash ? dashY(piece, other.x) : piece.y);

/** How unlike neighbours in one line two pieces are, or undefined when they cannot be. */
function linkCost(a: Piece, b: Piece): number | undefined {
  const space = Math.max(0, -overlapX(a, b));
  const rise = Math.max(0, -overlapY(a, b));
  const offset = Math.abs(middleNear(a, b) - middleNear(b, a));
  const consecutive = Math.abs(a.order - b.order) === 1;
  if (rise > 0 && space > 0.8 && offset > 0.5) return undefined;
  if (!consecutive && offset > 0.75 && overlapY(a, b) < 0.5 * Math.min(a.height, b.height) + 0.01)
    return undefined;
  return 0.4 * space + offset + rise - (consecutive ? 0.5 : 0);
}

/** Chains pieces side by side, surest links first, and never joins groups that stand one above the other. */
export function joinRows(pieces: readonly Piece[], find: FindPieces, groups: Groups): void {
  const links: Link[] = [];
  for (const a of pieces) {
    for (const b of find(grow(a, MAX_SPACE, MAX_RISE))) {
      if (b.order <= a.order) continue;
      const cost = linkCost(a, b);
      if (cost !== undefined) links.push({ a, b, cost });
    }
  }
  for (let order = 1; order < pieces.length; order++) {
    const [a, b] = [pieces[order - 1]!, pieces[order]!];
    const space = b.minX - a.maxX;
    const rise = Math.max(0, -overlapY(a, b));
    if (space > 0 && space < MAX_WRITTEN_SPACE && rise < 0.8)
      links.push({ a, b, cost: 1 + 0.4 * space + rise });
  }
  for (const { a, b } of links.sort((first, second) => first.cost - second.cost)) {
    if (groups.of(a) !== groups.of(b) && !groups.areStacked(a, b)) groups.join(a, b);
  }
}
