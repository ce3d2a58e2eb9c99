import type { Group, Groups } from './groups';
import { byOrder, extentOf, grow, heightOf, overlapX, overlapY, type Extent, type Piece } from './pieces';
import { hasEqualsSign } from './signs';
import type { FindPieces } from './spatial';

const MAX_STROKES = 40;
const WORD_STROKES = 6;
const REACH = 2.5;
const FLANK_SPACE = 1.6;
const WORD_SPACE = 7;

/** The share of the lower one's height that both cover. */
function sharedHeight(a: Extent, b: Extent): number {
  const overlap = overlapY(a, b);
  return overlap > 0 ? overlap / Math.min(heightOf(a), heightOf(b)) : 0;
}

function isWithin(
  { extent: part, pieces }: Group,
  line: Group,
  findInLine: FindPieces,
  areStacked: boolean,
): boolean {
  const near = findInLine(grow(part, REACH, REACH));
  if (near.length === 0) return false;
  const beside = extentOf(near.filter((piece) => piece.x > part.maxX || piece.x < part.minX));
  if (sharedHeight(part, beside) > 0.4 && overlapX(part, beside) > -FLANK_SPACE) return true;
  if (sharedHeight(part, extentOf(near)) > 0.6 && overlapX(part, line.extent) > 0 && !areStacked) return true;
  // "lim" can stand well apart from its fraction, with only the limit under it close by.
  if (pieces.length > WORD_STROKES || hasEqualsSign([...pieces].sort(byOrder))) return false;
  const ahead = findInLine({ ...grow(part, 0, REACH), maxX: part.maxX + WORD_SPACE });
  return (
    ahead.some((piece) => piece.minX > part.maxX) && overlapY(part, extentOf(ahead)) > 0.75 * heightOf(part)
  );
}

/**
 * Joins parts that were written in turn and lie within each other's height, such as an integral with
 * its limits and the fraction after it. Two lines never do.
 */
export function joinInterlocked(pieces: readonly Piece[], find: FindPieces, groups: Groups): void {
  for (let at = 1; at < pieces.length; at++) {
    const [a, b] = [pieces[at - 1]!, pieces[at]!];
    if (groups.of(a) === groups.of(b)) continue;
    const [small, large] = groups.bySize(a, b);
    if (small.pieces.length > MAX_STROKES) continue;
    const findInLine: FindPieces = (area) => find(area).filter((piece) => groups.of(piece) === large);
    if (isWithin(small, large, findInLine, groups.areStacked(a, b))) groups.join(a, b);
  }
}
