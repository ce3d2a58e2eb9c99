import { byOrder, extentOf, overlapX, widthOf, type Extent, type Piece } from './pieces';
import { hasArrow } from './signs';

const MIN_STROKES = 3;
const MAX_INDENT = 3;
const MIN_SHARED_WIDTH = 0.8;
const LIMIT_STROKES = 10;
const TERM_STROKES = 60;
const BAR_REACH = 0.4;

/** The extent of the first piece, of the first two, and so on. */
function runningExtents(pieces: readonly Piece[]): Extent[] {
  let all = extentOf([]);
  return pieces.map((piece) => (all = extentOf([all, piece])));
}

/** Whether a dash at the boundary spans one of the parts, and is not the top of a T. */
function hasBarBetween(pieces: readonly Piece[], upper: Extent, lower: Extent): boolean {
  return pieces.some((bar, at) => {
    const isBetween = bar.maxY > upper.maxY - BAR_REACH && bar.minY < lower.minY + BAR_REACH;
    if (!bar.isDash || !isBetween) return false;
    const spans = (part: Extent): boolean => overlapX(bar, part) > 0.6 * widthOf(part);
    const isCap = [pieces[at - 1], pieces[at + 1]].some(
      (stem) =>
        stem &&
        Math.abs(stem.minY - bar.y) < 0.2 &&
        stem.height > 0.45 * bar.width &&
        overlapX(stem, bar) >= 0,
    );
    return spans(lower) || (spans(upper) && !isCap);
  });
}

/**
 * Cuts a group wherever the pen went back to the left, under all that it had written, and never came up
 * again. That is a new line, whatever made the two look joined, unless a fraction's bar lies between.
 */
export function splitAtReturns(group: Piece[]): Piece[][] {
  const lines: Piece[][] = [];
  const pieces = group.sort(byOrder);
  const rest = runningExtents([...pieces].reverse()).reverse();
  let [start, upper] = [0, extentOf([])];
  for (const [at, piece] of pieces.entries()) {
    const lower = rest[at]!;
    const isReturn =
      at - start >= MIN_STROKES &&
      pieces.length - at >= MIN_STROKES &&
      lower.minY > upper.maxY &&
      piece.minX < upper.minX + MAX_INDENT &&
      overlapX(upper, lower) > MIN_SHARED_WIDTH;
    const isLimit = (): boolean => pieces.length - at <= LIMIT_STROKES && hasArrow(pieces.slice(at));
    if (isReturn && !isLimit() && !hasBarBetween(pieces.slice(start, at + TERM_STROKES), upper, lower)) {
      lines.push(pieces.slice(start, at));
      [start, upper] = [at, piece];
    }
    upper = extentOf([upper, piece]);
  }
  return [...lines, pieces.slice(start)];
}
