import type { Groups } from './groups';
import { extentOf, grow, overlapX, widthOf, type Extent, type Piece } from './pieces';
import { hasArrow, hasEqualsSign, isEqualsSign } from './signs';
import type { FindPieces } from './spatial';

const OPERATOR_STROKES = 8;
const OPERATOR_MIN_SIZE = 0.8;
const LIMIT_STROKES = 12;
const LIMIT_MAX_WIDTH = 7;
/** How far a limit reaches past its operator. */
const OVERHANG = 2.5;
const MAX_GAP = 1.4;
const MAX_SPACE = 4;
/** More than a late correction takes. */
const SEQUEL_STROKES = 3;
const DETOUR_REACH = 2;
const LONG_BAR = 1.4;

/** The lowest of the last strokes that stand over `first`. Higher ones are an upper limit or the line before. */
function operatorOver(first: Piece, recent: readonly Piece[]): Piece[] {
  const over = recent.filter(
    (piece) => piece.maxY < first.y && piece.maxX > first.minX - 0.2 && piece.minX < first.maxX + 4,
  );
  const { maxY: bottom } = extentOf(over);
  const { minY: top } = extentOf(over.filter((piece) => piece.maxY > bottom - 0.6));
  return over.filter((piece) => piece.maxY > top - 0.2);
}

/** The row of strokes from `start` on that stays under the operator. */
function limitFrom(pieces: readonly Piece[], start: number, over: Extent): Piece[] {
  const coming = pieces.slice(start, start + LIMIT_STROKES);
  const end = coming.findIndex(
    (piece, at) =>
      piece.y < over.maxY ||
      piece.minY > coming[0]!.maxY + 0.3 ||
      piece.minX > over.maxX + OVERHANG ||
      piece.minX > Math.max(over.maxX, coming[at - 1]?.maxX ?? -Infinity) + 1.2,
  );
  return end < 0 ? coming : coming.slice(0, end);
}

/**
 * Joins the limit under a sum, an integral or "lim". It starts as a new line would, down and to the
 * left, but the pen soon climbs back, to an upper limit or to what stands beside the operator.
 */
export function joinLimits(pieces: readonly Piece[], find: FindPieces, groups: Groups): void {
  for (let start = 1; start < pieces.length; start++) {
    const [last, first] = [pieces[start - 1]!, pieces[start]!];
    if (first.y < last.maxY || groups.of(first) === groups.of(last)) continue;
    const recent = pieces.slice(Math.max(0, start - OPERATOR_STROKES), start);
    const operator = operatorOver(first, recent);
    if (operator.length === 0 || hasEqualsSign(operator)) continue;
    const over = extentOf(operator);
    const isLarge = Math.max(over.maxX - over.minX, over.maxY - over.minY) > OPERATOR_MIN_SIZE;
    if (!isLarge || recent.some((piece) => piece.minX > over.maxX + 0.3 && piece.y > over.minY)) continue;
    const limit = limitFrom(pieces, start, over);
    const under = extentOf(limit);
    if (limit.length === 0 || under.maxX - under.minX > LIMIT_MAX_WIDTH || isEqualsSign(limit, 0)) continue;
    if (under.minY - over.maxY > MAX_GAP || overlapX(under, over) <= 0) continue;

    const next = pieces[start + limit.length];
    const reach = {
      ...grow(over, 0, 0.5),
      minX: over.maxX,
      maxX: Math.max(over.maxX, under.maxX) + MAX_SPACE,
    };
    const beside = find(reach).filter(
      (piece) =>
        piece.minX > over.maxX - 0.5 &&
        piece.y < over.maxY + (piece.width > LONG_BAR ? 0.3 : 0) &&
        piece.y > over.minY - 1,
    );
    const sequel = beside.filter(
      (piece) =>
        next && next.x > over.maxX - 0.3 && piece.order >= next.order && groups.of(piece) === groups.of(next),
    );
    const upper =
      next && next.y < over.minY && overlapX(next, over) > 0 && over.minY - next.maxY < MAX_GAP ? [next] : [];
    const goesOn = sequel.length > 1 || sequel.some((piece) => piece.width > LONG_BAR);
    const isSnug = under.minY - over.maxY < 0.9 && overlapX(under, over) > 0.7 * (over.maxX - over.minX);
    if (goesOn || upper.length > 0 || (hasArrow(limit) && isSnug))
      for (const piece of [...operator, ...limit, ...sequel, ...upper]) groups.join(first, piece);
  }
}

/** Joins a short run that the pen left a line for and came straight back from, such as a distant limit. */
export function joinDetours(pieces: readonly Piece[], find: FindPieces, groups: Groups): void {
  for (let start = 1; start < pieces.length; start++) {
    const [line, detour] = [groups.of(pieces[start - 1]!), groups.of(pieces[start]!)];
    const count = detour.pieces.length;
    if (line === detour || count > LIMIT_STROKES || widthOf(detour.extent) > LIMIT_MAX_WIDTH) continue;
    const sequel = pieces.slice(start + count, start + count + SEQUEL_STROKES);
    const goesOn =
      sequel.length === SEQUEL_STROKES &&
      sequel.every((piece) => groups.of(piece) === line) &&
      sequel[SEQUEL_STROKES - 1]!.maxX > detour.extent.maxX;
    if (
      goesOn &&
      find(grow(detour.extent, DETOUR_REACH, DETOUR_REACH)).some((piece) => groups.of(piece) === line)
    )
      groups.join(pieces[start - 1]!, pieces[start]!);
  }
}
