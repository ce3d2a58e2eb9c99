import type { Point } from '../box';
import { hasEqualsSign } from './signs';
import {
  byOrder,
  extentOf,
  grow,
  holds,
  isSymbol,
  overlapY,
  pointExtent,
  sizeOf,
  widthOf,
  type Extent,
  type Piece,
} from './pieces';
import type { Sheet } from './sheet';
import { distance, isStraight, lengthOf, swingsOf } from './traces';

/** Ink laid over other ink, or a scribble over nothing. */
export interface Strike {
  /** A slash is one slanting stroke, which can cancel as well as delete. */
  form: 'scribble' | 'level' | 'slash';
  pieces: Piece[];
  extent: Extent;
  /** The earlier strokes that it runs through. */
  struck: Piece[];
}

const MIN_SWINGS = 6;
/** Path length over size. Joined writing reaches about 4. */
const DENSE = 5.5;
const MIN_HATCHES = 7;
const MIN_STRIKE_WIDTH = 1.4;
/** A stroke this soon after another can belong to its symbol, as the slash of ≠ does. */
const SYMBOL_STROKES = 3;
const CHUNK_POINTS = 12;

/** The earlier small strokes near a path, each with whether the path runs through its middle. */
function met(stroke: Piece, { findSmall, traceOf }: Sheet): Map<Piece, boolean> {
  const path = traceOf(stroke);
  const found = new Map<Piece, boolean>();
  for (let at = 0; at < path.length; at += CHUNK_POINTS) {
    const chunk = path.slice(at, at + CHUNK_POINTS);
    const reach = extentOf(chunk.map(pointExtent));
    for (const piece of findSmall(grow(reach, 0.1, 0.3))) {
      if (piece.order >= stroke.order || found.get(piece)) continue;
      const isInMiddle = ({ x, y }: Point): boolean =>
        Math.abs(x - piece.x) < piece.width / 2 + 0.1 &&
        Math.abs(y - piece.y) < (piece.isDash ? 0.2 : 0.4 * piece.height);
      found.set(piece, (isSymbol(piece) || piece.isDash) && chunk.some(isInMiddle));
    }
  }
  return found;
}

function scribbleOf(pieces: Piece[], { findSmall }: Sheet): Strike {
  const extent = extentOf(pieces);
  const reach = grow(extent, 0.1, 0.2);
  const struck = findSmall(reach).filter((piece) => piece.order < pieces[0]!.order && holds(reach, piece));
  return { form: 'scribble', pieces, extent, struck };
}

function asScribble(piece: Piece, sheet: Sheet): Strike | undefined {
  if (sizeOf(piece) < 0.6 || piece.travel < 3 * sizeOf(piece)) return undefined;
  const path = sheet.traceOf(piece);
  const swings = Math.max(swingsOf(path, 'x', 0.3 * piece.width), swingsOf(path, 'y', 0.3 * piece.height));
  if (swings < MIN_SWINGS) return undefined;
  const scribble = scribbleOf([piece], sheet);
  const density = lengthOf(path) / Math.hypot(piece.width, piece.height);
  const covers = scribble.struck.some((old) => isSymbol(old) && holds(grow(piece, -0.15, -0.05), old));
  return (covers && density > 3) || (density > DENSE && swings > MIN_SWINGS + 2) ? scribble : undefined;
}

function asStrike(piece: Piece, sheet: Sheet): Strike | undefined {
  const size = Math.hypot(piece.width, piece.height);
  if (size < 1.1 || piece.width < 0.4 * piece.height) return undefined;
  const isOverInk = (old: Piece): boolean =>
    old.order < piece.order &&
    isSymbol(old) &&
    overlapY(old, piece) > -0.01 &&
    holds(grow(piece, 0, 0.6), old);
  if (size < 4 && !sheet.findSmall(piece).some(isOverInk)) return undefined;
  const near = met(piece, sheet);
  const hit = [...near.keys()].filter((old) => near.get(old)).sort(byOrder);
  const symbols = hit.filter(isSymbol);
  if (symbols.length === 0 && !(piece.width > 3 && hasEqualsSign(hit))) return undefined;
  const path = sheet.traceOf(piece);
  const isSlash =
    isStraight(path) &&
    Math.abs(piece.rightY - piece.leftY) > Math.max(0.12 * piece.width, Math.min(0.7, 0.3 * piece.width));
  const span = extentOf(hit);
  const spread = Math.max(...hit.map((old) => old.x)) - Math.min(...hit.map((old) => old.x));
  const runsThrough =
    piece.width > MIN_STRIKE_WIDTH &&
    ((spread > 0.5 && widthOf(span) > 0.5 * piece.width) ||
      (piece.width > 2.5 && (hasEqualsSign(hit) || (symbols.length > 3 && spread > 2))));
  const diagonal = Math.hypot(widthOf(span), span.maxY - span.minY);
  const cancels =
    isSlash &&
    size < 3 * diagonal &&
    hit.every((old) => piece.order - old.order > SYMBOL_STROKES) &&
    size > 1.25 * diagonal &&
    holds(grow(span, 0.15, 0.15), piece);
  if (!runsThrough && !cancels) return undefined;
  // A radical or a ring that clips some symbols bends round them. A strike is straight, or goes to and fro.
  const isPlain =
    isStraight(path) ||
    piece.isDash ||
    swingsOf(path, 'x', 0.5 * piece.width) > 1 ||
    swingsOf(path, 'y', 0.4 * piece.height) > 3;
  if (!isPlain) return undefined;
  const struck = [...near.keys()].filter(
    (old) => old.x > piece.minX - 0.1 && old.x < piece.maxX + 0.1 && (near.get(old) || !isSymbol(old)),
  );
  return { form: isSlash ? 'slash' : 'level', pieces: [piece], extent: piece, struck };
}

/** Two long strokes that cross at their middles, over writing. On a tall line they miss most of its symbols. */
function asCross(a: Piece, b: Piece | undefined, sheet: Sheet): Strike[] | undefined {
  if (!b || Math.min(a.width, b.width) < 2.5 || Math.min(a.height, b.height) < 1) return undefined;
  const isMirrored =
    (a.rightY - a.leftY) * (b.rightY - b.leftY) < 0 &&
    Math.abs(a.x - b.x) < 0.25 * a.width &&
    Math.abs(a.y - b.y) < 0.25 * a.height;
  if (!isMirrored || ![a, b].every((piece) => isStraight(sheet.traceOf(piece)))) return undefined;
  const struck = [...new Set([a, b].flatMap((piece) => [...met(piece, sheet).keys()]))];
  if (
    struck.length < 4 ||
    widthOf(extentOf(struck)) < 0.4 * a.width ||
    !struck.some((old) => holds(grow(old, 1.2, 1.2), a))
  )
    return undefined;
  return [a, b].map((piece) => ({
    form: 'slash',
    pieces: [piece],
    extent: piece,
    struck: struck.filter((old) => holds(piece, old)),
  }));
}

/** Whether two strokes are alike and lie side by side, much closer than they are long. */
function areHatched(a: Piece, b: Piece): boolean {
  const [small, large] = [Math.min(sizeOf(a), sizeOf(b)), Math.max(sizeOf(a), sizeOf(b))];
  const lean = (piece: Piece): number => Math.atan2(piece.rightY - piece.leftY, piece.width);
  const isParallel = Math.abs(Math.sin(lean(a) - lean(b))) < 0.4;
  return (
    isParallel &&
    small > 0.5 &&
    small > 0.5 * large &&
    distance(a, b) < 0.3 * large &&
    b.travel < 1.4 * (b.width + b.height)
  );
}

/** Finds what crosses out, cancels, scribbles or shades. */
export function findStrikes(pieces: readonly Piece[], sheet: Sheet): Strike[] {
  const strikes: Strike[] = [];
  for (let at = 0; at < pieces.length; at++) {
    const cross = asCross(pieces[at]!, pieces[at + 1], sheet);
    if (cross) {
      strikes.push(...cross);
      at++;
      continue;
    }
    let end = at + 1;
    while (end < pieces.length && areHatched(pieces[end - 1]!, pieces[end]!)) end++;
    const isHatching = end - at >= MIN_HATCHES;
    const strike = isHatching
      ? scribbleOf(pieces.slice(at, end), sheet)
      : (asScribble(pieces[at]!, sheet) ?? asStrike(pieces[at]!, sheet));
    if (strike) strikes.push(strike);
    if (isHatching) at = end - 1;
  }
  return strikes;
}
