import {
  byOrder,
  coveredWidth,
  extentOf,
  grow,
  heightOf,
  holds,
  isSymbol,
  overlapX,
  overlapY,
  widthOf,
  type Piece,
} from './pieces';
import { hasEqualsSign } from './signs';
import type { Strike } from './strikes';

/** The share of a line's width that strikes must span. People start late and stop short. */
const WHOLE = 0.7;

const middleOf = ({ extent }: Strike): number => (extent.minY + extent.maxY) / 2;

const areCrossed = (a: Strike, b: Strike): boolean =>
  a !== b &&
  overlapX(a.extent, b.extent) > 0.5 * widthOf(a.extent) &&
  Math.abs(middleOf(a) - middleOf(b)) < Math.max(0.7, 0.3 * heightOf(a.extent));

/** Whether the strike cancels a factor or a term, which leaves the line true as it was written. */
function cancels(strike: Strike, all: readonly Strike[]): boolean {
  if (strike.form === 'scribble' || all.some((other) => areCrossed(strike, other))) return false;
  return (
    strike.form === 'slash' ||
    all.some((other) => other.form !== 'scribble' && Math.abs(middleOf(other) - middleOf(strike)) > 0.9)
  );
}

/** What lies under a strike, with the exponents and caps that were written along with it. */
function coveredBy({ extent, pieces: [mark] }: Strike, line: readonly Piece[]): Piece[] {
  const reach = grow(extent, 0.12, 0.45);
  const within = line.filter(
    (piece) =>
      piece.order < mark!.order &&
      overlapX(piece, reach) >= 0.5 * piece.width &&
      (piece.width < 1.4 || holds(extent, piece)),
  );
  const under = within
    .filter((piece) => holds(reach, piece) || overlapY(piece, extent) > 0.3 * piece.height)
    .sort(byOrder);
  const [first, last] = [under[0], under[under.length - 1]];
  if (!first || !last) return [];
  const isCap = (piece: Piece): boolean =>
    piece.order === last.order + 1 && piece.width < 1 && !isSymbol(piece) && overlapY(piece, last) > -0.1;
  const isAmong = (piece: Piece): boolean =>
    piece.order > first.order && piece.order < last.order && overlapY(piece, reach) > -0.6;
  return [...new Set([...under, ...within.filter((piece) => isCap(piece) || isAmong(piece))])];
}

/** What strikes do to a line: cross all of it out, or delete the pieces that are returned. */
export function deletedBy(strikes: readonly Strike[], line: readonly Piece[]): Piece[] | 'all' {
  const extent = extentOf(line);
  const middle = (extent.minY + extent.maxY) / 2;
  const lastStruck = Math.max(...strikes.map((strike) => strike.pieces[0]!.order));
  const isCarriedOn = line.some((piece) => piece.order > lastStruck && isSymbol(piece));
  const arePaired = strikes.length > 1 && strikes.every((strike) => cancels(strike, strikes));
  const across = strikes.filter(
    (strike) =>
      hasEqualsSign([...strike.struck].sort(byOrder)) ||
      Math.abs(middleOf(strike) - middle) <
        Math.max(0.5, heightOf(strike.extent) / 2 - 0.3, 0.22 * heightOf(extent)),
  );
  const spanned = coveredWidth(
    across.map(({ extent: { minX, maxX } }) => ({
      minX: Math.max(minX, extent.minX),
      maxX: Math.min(maxX, extent.maxX),
    })),
  );
  if (!isCarriedOn && !arePaired && spanned > WHOLE * widthOf(extent)) return 'all';

  const deleting = strikes.filter(
    (strike) =>
      !cancels(strike, strikes) || (isCarriedOn && strikes.length === 1 && widthOf(strike.extent) > 2.5),
  );
  const deleted = new Set(deleting.flatMap((strike) => coveredBy(strike, line)));
  const isMostlyGone = !isCarriedOn && deleted.size > WHOLE * line.length;
  return isMostlyGone || (deleted.size > 0 && line.every((piece) => deleted.has(piece) || !isSymbol(piece)))
    ? 'all'
    : [...deleted];
}
