import type { Emphasis } from './frames';
import {
  byOrder,
  coveredWidth,
  dashY,
  extentOf,
  grow,
  heightOf,
  isSymbol,
  overlapX,
  widthOf,
  type Piece,
} from './pieces';
import type { Sheet } from './sheet';
import { hasEqualsSign } from './signs';

const MIN_WIDTH = 0.9;
const LONG_WIDTH = 2.5;
const MAX_WIDTH = 40;
const MAX_GAP = 0.8;
/** How far over a rule the middles of one row lie, and those of a line with fractions or limits. */
const ROW_DEPTH = 1.6;
const LINE_DEPTH = 2.6;
/** How far under a bar its denominator can start. */
const TERM_GAP = 2.2;
const RECENT_STROKES = 30;

const dropTo = (rule: Piece, piece: Piece, y: number): number => y - dashY(rule, piece.x);
const isWithin = (rule: Piece, piece: Piece): boolean =>
  piece.x > rule.minX - 0.2 && piece.x < rule.maxX + 0.2;

/** A radical's bar, or the top of a T, can pass under the line before. */
const isRoof = (rule: Piece, { pieces }: Sheet): boolean =>
  [pieces[rule.order - 1], pieces[rule.order + 1]].some(
    (piece) =>
      piece &&
      !piece.isDash &&
      overlapX(piece, rule) > -0.4 &&
      Math.abs(dropTo(rule, piece, piece.minY)) < 0.25,
  );

/** Under one symbol a dash is more often its foot, or the bar of ≤ or ±, unless it ends an equation. */
function isShortAnswer(symbols: readonly Piece[], gap: number, around: readonly Piece[]): boolean {
  const span = extentOf(symbols);
  const row = around.filter((piece) => piece.y > span.minY && piece.y < span.maxY + gap);
  const endsLine = !row.some((piece) => piece.minX > span.maxX);
  return (
    gap > 0.2 && heightOf(span) > 0.6 && endsLine && hasEqualsSign(row.filter((piece) => piece.x < span.minX))
  );
}

function underlinedBy(rule: Piece, sheet: Sheet): Piece[] | undefined {
  const around = sheet
    .findSmall(grow(rule, 3, LINE_DEPTH))
    .filter((piece) => piece !== rule)
    .sort(byOrder);
  const isOver = (piece: Piece, depth: number): boolean =>
    piece.order < rule.order && dropTo(rule, piece, piece.y) < -0.2 && dropTo(rule, piece, piece.y) > -depth;
  const rowOver = around.filter((piece) => isOver(piece, ROW_DEPTH));
  const lineOver = rule.width > LONG_WIDTH ? around.filter((piece) => isOver(piece, LINE_DEPTH)) : rowOver;
  const writing = lineOver.filter((piece) => isWithin(rule, piece));
  const symbols = writing.filter(
    (piece) => isSymbol(piece) && (rule.width > LONG_WIDTH || dropTo(rule, piece, piece.maxY) > -MAX_GAP),
  );
  if (symbols.length === 0) return undefined;
  // Tall brackets and descenders come lowest, and can be too large for the search.
  const recent = sheet.pieces.slice(Math.max(0, rule.order - RECENT_STROKES), rule.order);
  const lowest = [
    ...symbols,
    ...recent.filter((piece) => isSymbol(piece) && isWithin(rule, piece) && isOver(piece, LINE_DEPTH)),
  ];
  const gap = -Math.max(...lowest.map((piece) => dropTo(rule, piece, piece.maxY)));
  const width = widthOf(extentOf(symbols));
  const isOneSymbol =
    Math.min(width, rule.width) < 1.3 || (width < LONG_WIDTH && coveredWidth(symbols) > 0.95 * width);
  const fits = isOneSymbol
    ? isShortAnswer(symbols, gap, around)
    : widthOf(extentOf(writing)) > 0.6 * rule.width;
  const isOnAxis = around.some(
    (piece) => overlapX(piece, rule) < 0 && Math.abs(dropTo(rule, piece, piece.y)) < 0.2,
  );
  if (gap > MAX_GAP || !fits || isOnAxis || isRoof(rule, sheet)) return undefined;

  const under = around.filter(
    (piece) =>
      dropTo(rule, piece, piece.y) > 0.2 &&
      dropTo(rule, piece, piece.minY) < TERM_GAP &&
      !(piece.isDash && piece.width > 0.6 * rule.width),
  );
  const term = under.filter((piece) => isWithin(rule, piece) && isSymbol(piece));
  if (term.length === 0) return writing;
  const top = Math.min(...term.map((piece) => piece.minY));
  const rowUnder = under.filter((piece) => piece.y > top - 0.2 && piece.y < top + 1.1);
  const isLineUnder =
    hasEqualsSign(rowUnder) || rowUnder.filter((piece) => piece.maxX < rule.minX - 0.3).length > 1;
  const isClear = top - rule.y > Math.max(gap, 0) + 0.4;
  const isNoNumerator = !isOneSymbol && hasEqualsSign(rowOver.filter((piece) => isWithin(rule, piece)));
  const isRule =
    isNoNumerator ||
    (hasEqualsSign(lineOver) && (isLineUnder || (isClear && !isOneSymbol))) ||
    (isClear && hasEqualsSign(rowUnder));
  return isRule ? writing : undefined;
}

/** Rules under writing that have no denominator to make them a fraction's bar. */
export function findUnderlines(pieces: readonly Piece[], sheet: Sheet): Emphasis[] {
  const underlines: Emphasis[] = [];
  for (const rule of pieces) {
    const isFlat = rule.isDash || (rule.height < 0.6 && rule.width > 2 && rule.width > 6 * rule.height);
    if (!isFlat || rule.width < MIN_WIDTH || rule.width > MAX_WIDTH) continue;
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
