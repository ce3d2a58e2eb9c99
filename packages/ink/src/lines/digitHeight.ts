import { DASH_MAX_SLOPE, quantile, sizeOf, type Piece } from './pieces';

/** In page units. Smaller ink is dots, and measuring by them would make the page vast. */
const MIN_HEIGHT = 5;
/** In page units. A stroke this small is a symbol, however tiny the scripts beside it are. */
const SURELY_WRITTEN = 55;
const DRAWN_RATIO = 2.2;
/** A few tall letters move the estimate by less than this. */
const DRAWN_EFFECT = 1.4;

/** Whether the pen is still where it was three strokes ago, as in shading. */
function isRepeat(piece: Piece, earlier: Piece | undefined): boolean {
  return (
    earlier !== undefined &&
    Math.hypot(piece.x - earlier.x, piece.y - earlier.y) < 0.4 * Math.min(sizeOf(piece), sizeOf(earlier))
  );
}

function usualHeight(pieces: readonly Piece[]): number | undefined {
  const heights = pieces.map((piece) => piece.height);
  const rough = quantile(heights, 0.75) ?? 0;
  return quantile(
    heights.filter((height) => height > 0.4 * rough),
    0.75,
  );
}

/**
 * The height of a digit in this hand, from pieces in the order of writing. Dashes and dots say nothing
 * about it, brackets are too tall, and shading or a diagram's lines can outnumber the symbols.
 */
export function digitHeight(pieces: readonly Piece[]): number {
  const upright = pieces.filter(
    (piece, at) => piece.height > DASH_MAX_SLOPE * piece.width && !isRepeat(piece, pieces[at - 3]),
  );
  const small = quantile(
    upright.map((piece) => piece.height).filter((height) => height > 2 * MIN_HEIGHT),
    0.4,
  );
  const most = Math.max(SURELY_WRITTEN, DRAWN_RATIO * (small ?? Infinity));
  const ofAll = usualHeight(upright);
  const ofSymbols = usualHeight(
    upright.filter((piece) => piece.height <= most && piece.width <= Math.max(most, 1.6 * SURELY_WRITTEN)),
  );
  const height = ofAll && ofSymbols && ofAll > DRAWN_EFFECT * ofSymbols ? ofSymbols : ofAll;
  return Math.max(
    MIN_HEIGHT,
    height ??
      quantile(
        pieces.map((piece) => piece.width),
        0.5,
      ) ??
      0,
  );
}
