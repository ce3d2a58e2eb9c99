import type { Point } from '../box';
import {
  coveredWidth,
  dashY,
  extentOf,
  grow,
  holds,
  isSymbol,
  overlapX,
  overlapY,
  sizeOf,
  widthOf,
  type Piece,
} from './pieces';
import type { Sheet } from './sheet';
import { distance, isStraight } from './traces';

const MIN_TICKS = 3;
const TERM_GAP = 1.3;
const TERM_STROKES = 5;
const TERM_DEPTH = 3.2;
const HEAD_MAX_SIZE = 1;

export const isUpright = (piece: Piece): boolean => piece.width < 0.45 * piece.height;

export function isNumberLine(line: Piece, { findSmall, traceOf }: Sheet): boolean {
  if (line.width < 4 || line.height > 0.25 * line.width) return false;
  const ticks = findSmall(line).filter(
    (tick) =>
      tick.order > line.order &&
      isUpright(tick) &&
      tick.height < 1.2 &&
      Math.abs(tick.y - dashY(line, tick.x)) < 0.3 * tick.height + 0.05 &&
      isStraight(traceOf(tick)),
  );
  return ticks.length >= MIN_TICKS && widthOf(extentOf(ticks)) > 0.4 * line.width;
}

/** Whether a long stroke ends in a head, drawn straight after it or without lifting the pen. */
export function isArrow(shaft: Piece, { pieces, traceOf }: Sheet): boolean {
  const path = traceOf(shaft);
  const [tail, end] = [path[0]!, path[path.length - 1]!];
  const tip = path.reduce((far, point) => (distance(tail, point) > distance(tail, far) + 0.1 ? point : far));
  if (!isStraight(path.slice(0, path.indexOf(tip) + 1))) return false;
  const barbs = path.slice(path.indexOf(tip) + 1);
  // The stem of a k or a p is retraced too, but not to both sides.
  const aside = barbs.map(
    ({ x, y }) => ((x - tip.x) * (tip.y - tail.y) - (y - tip.y) * (tip.x - tail.x)) / distance(tail, tip),
  );
  if (barbs.length > 3)
    return distance(tip, end) < HEAD_MAX_SIZE && Math.min(...aside) < -0.05 && Math.max(...aside) > 0.05;
  const head = pieces[shaft.order + 1];
  return (
    head !== undefined &&
    sizeOf(head) < Math.min(HEAD_MAX_SIZE, 0.38 * distance(tail, tip)) &&
    holds(grow(head, 0.25, 0.25), tip)
  );
}

/** Whether a stroke runs across and down in straight legs, as a circuit's wires do. */
export const isWire = (piece: Piece, { traceOf }: Sheet): boolean => {
  const path = traceOf(piece);
  const isLevelOrUpright = (to: Point, at: number): boolean => {
    const from = path[Math.max(0, at - 2)]!;
    const [across, down] = [Math.abs(to.x - from.x), Math.abs(to.y - from.y)];
    return Math.min(across, down) <= 0.3 * Math.max(across, down);
  };
  return Math.min(piece.width, piece.height) > 1 && path.filter(isLevelOrUpright).length > 0.8 * path.length;
};

/** Whether a dash is the bar of a fraction or a radical. */
function isBar(dash: Piece, { pieces, findSmall }: Sheet): boolean {
  const sideOf = (term: Piece): number => {
    if (
      term === dash ||
      sizeOf(term) > 3.2 ||
      term.x < dash.minX ||
      term.x > dash.maxX ||
      overlapY(term, dash) < -TERM_GAP
    )
      return 0;
    const drop = term.y - dashY(dash, term.x);
    return Math.abs(drop) > Math.max(0.2, 0.35 * term.height) && overlapX(term, dash) >= 0.5 * term.width
      ? Math.sign(drop)
      : 0;
  };
  const written = pieces.slice(Math.max(0, dash.order - 2), dash.order + 3).map(sideOf);
  const near = findSmall(grow(dash, 0, TERM_GAP));
  const [over, under] = [-1, 1].map((side) => near.filter((piece) => sideOf(piece) === side)) as [
    Piece[],
    Piece[],
  ];
  if (written.includes(-1) && written.includes(1) && over.length + under.length > 0) return true;
  const next = pieces.slice(dash.order + 1, dash.order + 1 + TERM_STROKES);
  const room = { ...dash, minY: dash.y + 0.3, maxY: dash.maxY + TERM_DEPTH };
  if (next.filter((piece) => holds(room, piece)).length >= TERM_STROKES - 1) return true;
  const filled = Math.max(coveredWidth(over), coveredWidth(under)) / dash.width;
  return over.some(isSymbol) && under.some(isSymbol) ? filled > 0.3 : coveredWidth(under) > 0.5 * dash.width;
}

/** Whether a stroke dips to a point at its left, then runs along its top over some writing. */
function isRadical(piece: Piece, { findSmall, traceOf }: Sheet): boolean {
  const path = traceOf(piece);
  const foot = path.reduce((lowest, point) => (point.y > lowest.y ? point : lowest));
  const isHooked =
    foot.x - piece.minX < 0.6 * piece.height &&
    foot !== path[0] &&
    piece.leftY > piece.minY + 0.25 * piece.height;
  const roof = path.filter((point) => point.x > foot.x + 0.45 * piece.height);
  const isRoofed =
    roof.filter((point) => point.y > piece.minY + 0.3 * piece.height + 0.05 * piece.width).length <= 3;
  return (
    isHooked &&
    isRoofed &&
    findSmall(grow(piece, 1, 0)).some(
      (other) => other.x > foot.x && isSymbol(other) && other.y > piece.minY && other.y < piece.maxY,
    )
  );
}

export const isNotation = (piece: Piece, sheet: Sheet): boolean =>
  piece.width > 1.2 &&
  ((piece.isDash && isBar(piece, sheet)) || (piece.height > 1 && isRadical(piece, sheet)));
