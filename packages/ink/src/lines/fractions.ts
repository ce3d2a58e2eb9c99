import type { Groups } from './groups';
import type { FindPieces } from './neighbours';
import { dashY, extentOf, grow, overlapX, overlapY, type Piece } from './pieces';

const BAR_MIN_WIDTH = 0.4;
/** No minus sign or stroke of a letter is this long. */
const LONG_BAR_WIDTH = 1.4;
const MAX_GAP = 0.95;
const MAX_TERM_DEPTH = 1.9;
const MAX_DOUBT = 1.05;

/** The numerator or the denominator. */
interface Term {
  pieces: Piece[];
  gap: number;
}

function isWithin(piece: Piece, bar: Piece): boolean {
  return piece.x > bar.minX - 0.1 && piece.x < bar.maxX + 0.1 && piece.width < bar.width + 0.6;
}

function termOf(bar: Piece, near: readonly Piece[], side: 1 | -1): Term | undefined {
  const gapOf = (piece: Piece): number => side * ((side > 0 ? piece.minY : piece.maxY) - dashY(bar, piece.x));
  const inside = near.filter(
    (piece) => isWithin(piece, bar) && gapOf(piece) > -0.25 * piece.height && gapOf(piece) < MAX_GAP + 0.6,
  );
  const gap = Math.min(...inside.filter((piece) => !piece.isDash && piece.height > 0.25).map(gapOf));
  if (gap > MAX_GAP) return undefined;
  return { pieces: inside.filter((piece) => gapOf(piece) < Math.max(gap, 0) + 0.45), gap: Math.max(gap, 0) };
}

/** Whether the row of symbols goes on past the bar's ends, as a neighbouring line would and a numerator would not. */
function runsPast(term: Term, bar: Piece, near: readonly Piece[]): boolean {
  const row = extentOf(term.pieces);
  const hasOwnBar = (piece: Piece): boolean =>
    near.some(
      (dash) => dash.isDash && dash !== bar && isWithin(piece, dash) && Math.abs(dash.y - bar.y) < 0.3,
    );
  return near.some(
    (piece) =>
      !isWithin(piece, bar) &&
      !piece.isDash &&
      overlapX(piece, row) > -0.7 &&
      overlapY(piece, row) > 0.7 * piece.height &&
      piece.height > 0.4 &&
      !hasOwnBar(piece),
  );
}

/** Whether the dash belongs to a symbol: it crosses a +, t or 7, or is half of an equals sign. */
function isPartOfSymbol(dash: Piece, near: readonly Piece[]): boolean {
  if (dash.width > LONG_BAR_WIDTH) return false;
  return near.some((piece) => {
    if (piece.isDash) {
      const isTwin = overlapX(piece, dash) > 0.6 * Math.max(piece.width, dash.width);
      return isTwin && Math.abs(piece.y - dash.y) < 0.4;
    }
    const margin = 0.25 * piece.height;
    const isCrossed = piece.minY + margin < dash.y && dash.y < piece.maxY - margin;
    return isCrossed && piece.height < 1.5 && Math.abs(piece.x - dash.x) < 0.35 * dash.width;
  });
}

/** Adds the rest of the term's row, such as the base of an exponent that was all that came near the bar. */
function completed(term: Term, bar: Piece, side: 1 | -1, find: FindPieces): Piece[] {
  const members = new Set(term.pieces);
  for (const member of members) {
    for (const piece of find(grow(member, 1.2, 0.3))) {
      const depth = side * (piece.y - dashY(bar, piece.x));
      if (!isWithin(piece, bar) || depth < 0 || depth > MAX_TERM_DEPTH || piece === bar) continue;
      const isLevel = overlapY(piece, member) > 0.5 * Math.min(piece.height, member.height);
      if (isLevel || (Math.abs(piece.order - member.order) === 1 && overlapX(piece, member) < 0.2))
        members.add(piece);
    }
  }
  return [...members];
}

function writtenTogether(above: Term, below: Term): boolean {
  return above.pieces.some((a) => below.pieces.some((b) => Math.abs(a.order - b.order) <= 3));
}

/** Joins each fraction bar with what stands over and under it. */
export function joinFractions(pieces: readonly Piece[], find: FindPieces, groups: Groups): void {
  const dashes = pieces.filter((piece) => piece.isDash && piece.width > BAR_MIN_WIDTH);
  for (const bar of dashes.sort((a, b) => a.width - b.width)) {
    const near = find(grow(bar, 0.8, MAX_GAP + 0.6)).filter((piece) => piece !== bar);
    if (isPartOfSymbol(bar, near)) continue;
    const above = termOf(bar, near, -1);
    const below = termOf(bar, near, 1);
    if (!above || !below) continue;
    const doubt =
      above.gap +
      below.gap +
      (runsPast(above, bar, near) ? 0.6 : 0) +
      (runsPast(below, bar, near) ? 0.6 : 0) -
      (writtenTogether(above, below) ? 0.4 : 0) -
      (bar.width > LONG_BAR_WIDTH ? 0.3 : 0);
    if (doubt > MAX_DOUBT) continue;
    for (const piece of [...completed(above, bar, -1, find), ...completed(below, bar, 1, find)]) {
      groups.join(bar, piece);
    }
  }
}
