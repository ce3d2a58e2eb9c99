import {
  byOrder,
  coveredWidth,
  dashY,
  extentOf,
  grow,
  heightOf,
  holds,
  isSymbol,
  overlapX,
  sizeOf,
  widthOf,
  type Extent,
  type Piece,
} from './pieces';
import type { Sheet } from './sheet';
import { hasEqualsSign } from './signs';

/** An underline, a box or a ring, and the writing that it sets off. */
export interface Emphasis {
  pieces: Piece[];
  writing: Piece[];
}

const FRAME_MAX_STROKES = 4;
const FRAME_MIN_SIDE = 1.1;
const FRAME_MAX_SIDE = 30;
const SECTORS = 16;
const UNDERLINE_MIN_WIDTH = 0.9;
const UNDERLINE_MAX_WIDTH = 40;
const UNDERLINE_MAX_GAP = 0.75;
/** How far under a bar its denominator can start. */
const TERM_GAP = 2.2;

/** Whether the strokes go all the way round their extent and keep out of its middle. */
function isFrame(pieces: readonly Piece[], extent: Extent, { traceOf }: Sheet): boolean {
  const sectors = new Set<number>();
  for (const { x, y } of pieces.flatMap(traceOf)) {
    const across = (2 * (x - extent.minX)) / widthOf(extent) - 1;
    const down = (2 * (y - extent.minY)) / heightOf(extent) - 1;
    if (across ** 2 + down ** 2 < 0.3) return false;
    sectors.add(Math.floor((SECTORS * Math.atan2(down, across)) / (2 * Math.PI)));
  }
  return sectors.size >= SECTORS - 1;
}

function framedBy(pieces: Piece[], sheet: Sheet): Emphasis | undefined {
  const extent = extentOf(pieces);
  const [width, height] = [widthOf(extent), heightOf(extent)];
  if (Math.min(width, height) < FRAME_MIN_SIDE || Math.max(width, height) > FRAME_MAX_SIDE) return undefined;
  if (pieces.reduce((sum, piece) => sum + piece.travel, 0) < 1.5 * (width + height)) return undefined;
  if (!isFrame(pieces, extent, sheet)) return undefined;
  const writing = sheet
    .findSmall(extent)
    .filter((piece) => !pieces.includes(piece) && holds(grow(extent, -0.2, -0.2), piece));
  const isMeant =
    writing.length > 2 ||
    writing.some((piece) => isSymbol(piece) && piece.height > 0.55 && piece.order < pieces[0]!.order);
  if (!isMeant) return undefined;
  const ink = extentOf(writing);
  const isFilled =
    widthOf(ink) > Math.min(0.55 * width, width - 2) && heightOf(ink) > Math.min(0.5 * height, height - 2);
  writing.sort(byOrder);
  return isFilled || (height < 4.5 && writing.length > 3 && hasEqualsSign(writing))
    ? { pieces, writing }
    : undefined;
}

/** Boxes and rings that writing fills, each drawn in up to four strokes in a row. */
export function findFrames(pieces: readonly Piece[], sheet: Sheet): Emphasis[] {
  const frames: Emphasis[] = [];
  for (let at = 0; at < pieces.length; at++) {
    for (let end = at + 1; end <= Math.min(pieces.length, at + FRAME_MAX_STROKES); end++) {
      if (sizeOf(pieces[end - 1]!) < FRAME_MIN_SIDE) break;
      const frame = framedBy(pieces.slice(at, end), sheet);
      if (!frame) continue;
      frames.push(frame);
      at = end - 1;
      break;
    }
  }
  return frames;
}

function underlinedBy(rule: Piece, { pieces, findSmall }: Sheet): Piece[] | undefined {
  const around = findSmall(grow(rule, 3, TERM_GAP))
    .filter((piece) => piece !== rule)
    .sort(byOrder);
  const drop = (piece: Piece, y: number): number => y - dashY(rule, piece.x);
  const isWithin = (piece: Piece): boolean => piece.x > rule.minX - 0.2 && piece.x < rule.maxX + 0.2;
  const rowOver = around.filter(
    (piece) => piece.order < rule.order && drop(piece, piece.y) < -0.2 && drop(piece, piece.y) > -1.6,
  );
  const writing = rowOver.filter(isWithin);
  const symbols = writing.filter(isSymbol);
  const gap = -Math.max(...symbols.map((piece) => drop(piece, piece.maxY)));
  if (gap > UNDERLINE_MAX_GAP) return undefined;
  const span = extentOf(symbols);
  const isOneSymbol = widthOf(span) < 1.3 || coveredWidth(symbols) > 0.95 * widthOf(span);
  // Alone under one symbol, a dash is more often its foot, or the bar of ≤ or ±.
  if (
    isOneSymbol &&
    (gap < 0.2 || heightOf(span) < 0.6 || !hasEqualsSign(rowOver.filter((piece) => piece.x < span.minX)))
  )
    return undefined;
  if (
    isOneSymbol &&
    around.some((piece) => piece.minX > span.maxX && piece.y > span.minY && piece.y < rule.y)
  )
    return undefined;
  if (!isOneSymbol && widthOf(extentOf(writing)) < 0.6 * rule.width) return undefined;
  const isOnAxis = around.some((piece) => overlapX(piece, rule) < 0 && Math.abs(drop(piece, piece.y)) < 0.2);
  // A radical's bar, or the top of a T, can pass under the line before.
  const isRoof = [pieces[rule.order - 1], pieces[rule.order + 1]].some(
    (piece) =>
      piece && !piece.isDash && overlapX(piece, rule) > -0.4 && Math.abs(drop(piece, piece.minY)) < 0.25,
  );
  if (isOnAxis || isRoof) return undefined;

  const under = around.filter(
    (piece) => drop(piece, piece.y) > 0.2 && !(piece.isDash && piece.width > 0.6 * rule.width),
  );
  const term = under.filter((piece) => isWithin(piece) && isSymbol(piece));
  if (term.length === 0) return writing;
  const top = Math.min(...term.map((piece) => piece.minY));
  const rowUnder = under.filter((piece) => piece.y > top - 0.2 && piece.y < top + 1.1);
  const isLineOver = hasEqualsSign(rowOver);
  const isLineUnder =
    hasEqualsSign(rowUnder) || rowUnder.filter((piece) => piece.maxX < rule.minX - 0.3).length > 1;
  const isClear = top - rule.y > Math.max(gap, 0) + 0.5;
  const isOverEquation = hasEqualsSign(writing) && symbols.length > 1;
  return (isLineOver && isLineUnder) ||
    (isOverEquation && gap < 0.65) ||
    (isClear && (isOverEquation || hasEqualsSign(rowUnder)))
    ? writing
    : undefined;
}

/** Rules under writing that have no denominator to make them a fraction's bar. */
export function findUnderlines(pieces: readonly Piece[], sheet: Sheet): Emphasis[] {
  const underlines: Emphasis[] = [];
  for (const rule of pieces) {
    const isFlat = rule.isDash || (rule.height < 0.6 && rule.width > 2 && rule.width > 6 * rule.height);
    if (!isFlat || rule.width < UNDERLINE_MIN_WIDTH || rule.width > UNDERLINE_MAX_WIDTH) continue;
    const last = underlines[underlines.length - 1];
    const first = last?.pieces[last.pieces.length - 1];
    if (
      last &&
      first?.order === rule.order - 1 &&
      Math.abs(rule.y - first.y) < 0.6 &&
      overlapX(rule, first) > 0.6 * rule.width
    ) {
      last.pieces.push(rule);
      continue;
    }
    const writing = underlinedBy(rule, sheet);
    if (writing) underlines.push({ pieces: [rule], writing });
  }
  return underlines;
}
