import type { Groups } from './groups';
import type { FindPieces } from './spatial';
import { hasEqualsSign } from './signs';
import { byOrder, dashY, grow, isExponentOf, overlapX, overlapY, type Piece } from './pieces';

const BAR_MIN_WIDTH = 0.4;
/** A longer stroke rules off part of the page. */
const BAR_MAX_WIDTH = 40;
/** No minus sign or stroke of a letter is this long. */
const LONG_BAR_WIDTH = 1.4;
/** Nor is the top of a large T or Σ. */
const WIDE_BAR_WIDTH = 3;
const MAX_GAP = 1.4;
const WIDE_BAR_MAX_GAP = 2.2;
/** How deep a term with exponents reaches from the bar. */
const TERM_DEPTH = 2.2;
const TERM_STROKES = 40;
const BASE_STROKES = 10;
const MAX_DOUBT = 1.1;
/** How far past a bar's ends to look for signs that it lies between two lines. */
const SURROUNDINGS = 2.5;

/** The symbols of a numerator or denominator that are nearest to the bar. */
interface Term {
  pieces: Piece[];
  gap: number;
}

function isWithin(piece: Piece, bar: Piece): boolean {
  return piece.x > bar.minX - 0.1 && piece.x < bar.maxX + 0.1 && piece.width < bar.width + 0.6;
}

function termOf(bar: Piece, near: readonly Piece[], side: 1 | -1): Term | undefined {
  const gapOf = (piece: Piece): number => side * ((side > 0 ? piece.minY : piece.maxY) - dashY(bar, piece.x));
  const inside = near.filter((piece) => isWithin(piece, bar) && gapOf(piece) > -0.25 * piece.height);
  const gap = Math.max(
    0,
    Math.min(...inside.filter((piece) => !piece.isDash && piece.height > 0.25).map(gapOf)),
  );
  if (gap > (bar.width > WIDE_BAR_WIDTH ? WIDE_BAR_MAX_GAP : MAX_GAP)) return undefined;
  const nearest = inside.filter((piece) => gapOf(piece) < gap + (bar.width > LONG_BAR_WIDTH ? 0.6 : 0.35));
  // Under a bar an exponent can be all that comes close.
  const bases = inside.filter(
    (base) =>
      side > 0 &&
      base.height > 0.35 &&
      gapOf(base) < gap + 0.85 &&
      nearest.some((piece) => isExponentOf(piece, base)),
  );
  return { pieces: [...nearest, ...bases], gap };
}

/** Whether the dash belongs to a symbol: it caps a 5 or T, crosses a +, t or 7, or is half of an equals sign. */
function isPartOfSymbol(dash: Piece, near: readonly Piece[]): boolean {
  if (dash.width > LONG_BAR_WIDTH) return false;
  return near.some((piece) => {
    if (piece.isDash) {
      const isTwin = overlapX(piece, dash) > 0.6 * Math.max(piece.width, dash.width);
      return isTwin && Math.abs(piece.order - dash.order) === 1 && Math.abs(piece.y - dash.y) < 0.45;
    }
    const isCapped = piece.order === dash.order - 1 && Math.abs(piece.minY - dash.y) < 0.08;
    if (isCapped && dash.width < 1 && overlapX(piece, dash) > 0) return true;
    const margin = 0.25 * piece.height;
    const isCrossed = piece.minY + margin < dash.y && dash.y < piece.maxY - margin;
    return isCrossed && piece.height < 1.5 && Math.abs(piece.x - dash.x) < 0.35 * dash.width;
  });
}

/**
 * Counts the symbols beside the bar whose row goes on from the term with no bar of their own.
 * A numerator ends where its bar ends; a neighbouring line does not.
 */
function overrun(term: Term, bar: Piece, side: 1 | -1, around: readonly Piece[], groups: Groups): number {
  const rows = new Set(term.pieces.map((piece) => groups.of(piece)));
  const bars = around.filter((dash) => dash.isDash && dash.width > BAR_MIN_WIDTH);
  const isNested = bars.some(
    (outer) => outer.width > bar.width + 0.2 && isWithin(bar, outer) && side * (outer.y - bar.y) > 0.5,
  );
  if (isNested) return 0;
  return around.filter((piece) => {
    if (isWithin(piece, bar) || !rows.has(groups.of(piece))) return false;
    const gap = side * ((side > 0 ? piece.minY : piece.maxY) - dashY(bar, piece.x));
    if (gap < term.gap - 0.25 || gap > term.gap + 0.6 || side * (piece.y - bar.y) < 0.3) return false;
    return !bars.some((dash) => dash !== piece && isWithin(piece, dash) && Math.abs(dash.y - bar.y) < 0.35);
  }).length;
}

const stepsBetween = (first: readonly Piece[], second: readonly Piece[]): number =>
  Math.min(...first.map((a) => Math.min(...second.map((b) => Math.abs(a.order - b.order)))));

/** Whether the bar rests on a stem, as the top of a T, F or I does. */
const restsOn = (bar: Piece, stem: Piece): boolean =>
  stem.minY - dashY(bar, stem.x) < 0.15 && stem.height > 0.45 * bar.width && stem.width < 0.6 * stem.height;

/** Whether the line comes in or goes on at the bar's own level. */
const isOnAxis = (bar: Piece, around: readonly Piece[]): boolean =>
  around.some((piece) => overlapX(piece, bar) < 0.2 && Math.abs(piece.y - dashY(bar, piece.x)) < 0.35);

/** Whether the pen wrote both terms and the bar in one go, and neither term goes on past the bar's ends. */
function isWrittenAsOne(bar: Piece, pieces: readonly Piece[], at: number): boolean {
  const sides = new Set<number>();
  const span = bar.width > WIDE_BAR_WIDTH ? grow(bar, 0.2 * bar.width, 0) : bar;
  const isUnder = (piece: Piece): boolean => piece.x > span.minX - 0.1 && piece.x < span.maxX + 0.1;
  for (const step of [-1, 1]) {
    let next = at + step;
    for (; pieces[next] && Math.abs(next - at) <= TERM_STROKES && isUnder(pieces[next]!); next += step) {
      if (Math.abs(pieces[next]!.y - bar.y) > TERM_DEPTH + 1) break;
      sides.add(Math.sign(pieces[next]!.y - dashY(bar, pieces[next]!.x)));
    }
    const [outer, inner] = [pieces[next], pieces[next - step]!];
    const runsOn =
      outer &&
      inner !== bar &&
      overlapX(outer, inner) > -1.2 &&
      Math.abs(outer.y - inner.y) < Math.abs(outer.y - dashY(bar, outer.x)) &&
      Math.abs(outer.y - inner.y) < 0.6;
    if (runsOn && bar.width < WIDE_BAR_WIDTH) return false;
  }
  return sides.has(1) && sides.has(-1);
}

/** Whether the row on one side of the bar has an equals sign, which makes it a line and no term. */
function isEquation(term: Term, bar: Piece, near: readonly Piece[], groups: Groups): boolean {
  const rows = new Set(term.pieces.map((piece) => groups.of(piece)));
  const side = term.pieces[0]!.y - bar.y;
  const row = near.filter(
    (piece) => side * (piece.y - bar.y) > 0 && isWithin(piece, bar) && rows.has(groups.of(piece)),
  );
  return hasEqualsSign(row.sort(byOrder));
}

/** The nearest symbols of both terms, if the piece at this position is a fraction's bar. */
function termsAround(
  pieces: readonly Piece[],
  at: number,
  find: FindPieces,
  groups: Groups,
): Piece[] | undefined {
  const bar = pieces[at]!;
  const near = find(grow(bar, 0.2, TERM_DEPTH)).filter((piece) => piece !== bar);
  if (isPartOfSymbol(bar, near)) return undefined;
  const above = termOf(bar, near, -1);
  const below = termOf(bar, near, 1);
  if (!above || !below) return undefined;
  // A base can lie deeper than its exponent by more than a term allows for.
  const bases = below.pieces.flatMap((raised) =>
    near.filter(
      (base) =>
        base.order === raised.order - 1 &&
        Math.abs(base.order - bar.order) < BASE_STROKES &&
        base.y > raised.y &&
        isWithin(base, bar) &&
        overlapY(base, raised) > -0.4 &&
        base.x < raised.x,
    ),
  );
  const terms = [...above.pieces, ...below.pieces, ...bases];
  const around = find(grow(bar, SURROUNDINGS, TERM_DEPTH));
  const isLong = bar.width > LONG_BAR_WIDTH;
  const isHeld = isLong && isOnAxis(bar, around);
  const isOne = isWrittenAsOne(bar, pieces, at);
  const mayRuleOff = isLong && !isHeld && !(isOne && above.gap > 0.5 && below.gap < 1.2);
  if (mayRuleOff && [above, below].some((term) => isEquation(term, bar, near, groups))) return undefined;
  const isCapping = below.pieces.some(
    (stem) => restsOn(bar, stem) && (!isOne || Math.abs(stem.order - bar.order) === 1),
  );
  if (isOne && !isCapping && bar.width > WIDE_BAR_WIDTH) return terms;

  const overruns = [overrun(above, bar, -1, around, groups), overrun(below, bar, 1, around, groups)];
  const steps = Math.max(stepsBetween([bar], above.pieces), stepsBetween([bar], below.pieces));
  const writtenTogether = Math.min(steps, stepsBetween(above.pieces, below.pieces)) <= 3;
  const takesExponent = around.some(
    (base) =>
      !isWithin(base, bar) && base.y > bar.y + 1 && below.pieces.some((piece) => isExponentOf(piece, base)),
  );
  const doubt =
    above.gap +
    below.gap +
    overruns.reduce((sum, count) => sum + 0.35 * Math.min(count, 3), 0) +
    (takesExponent ? 0.5 : 0) +
    (isCapping ? 1.4 : 0) -
    (writtenTogether ? 0.4 : 0) -
    (isLong ? 0.5 : 0) -
    (isHeld ? 1 : 0) -
    (isOne ? 1 : 0);
  return doubt <= MAX_DOUBT ? terms : undefined;
}

/** Joins each fraction bar with the rows over and under it. */
export function joinFractions(pieces: readonly Piece[], find: FindPieces, groups: Groups): void {
  const fractions: [Piece, Piece[]][] = [];
  for (const [at, bar] of pieces.entries()) {
    if (!bar.isDash || bar.width <= BAR_MIN_WIDTH || bar.width > BAR_MAX_WIDTH) continue;
    const terms = termsAround(pieces, at, find, groups);
    if (terms) fractions.push([bar, terms]);
  }
  for (const [bar, terms] of fractions) groups.joinAround(bar, terms);
}
