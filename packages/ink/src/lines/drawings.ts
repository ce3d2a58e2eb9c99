import type { Emphasis } from './frames';
import { Groups } from './groups';
import { InkGrid } from './inkGrid';
import {
  extentOf,
  heightOf,
  overlapX,
  overlapY,
  pointExtent,
  sizeOf,
  widthOf,
  type Extent,
  type Piece,
} from './pieces';
import { isArrow, isNotation, isNumberLine, isUpright, isWire } from './shapes';
import type { Sheet } from './sheet';
import { hasEqualsSign } from './signs';
import { enclosedArea, isStraight } from './traces';

/** The long strokes of a diagram. Its labels and small parts are found later. */
export interface Drawing {
  pieces: Piece[];
  extent: Extent;
}

const MIN_STROKE_SIZE = 1.6;
const TOUCHING = 0.25;
/** The gap that a battery, a switch or a careless corner leaves between strokes drawn in turn. */
const BREAK = 0.9;
/** Arrows start from a body, and wires from a component, that can be as small as a symbol. */
const PART_SIZE = 2.2;
/** Anything larger rules off the page, or is a table, and what lies in it is working. */
const MAX_ENCLOSING = 16;
const IN_TURN = 6;

const PART_REACH = 1.6;

export const encloses = ({ extent }: Drawing): boolean =>
  Math.max(widthOf(extent), heightOf(extent)) < MAX_ENCLOSING;

/** Sets of long strokes that touch, or that nearly do and were drawn in turn. */
function connected(pieces: readonly Piece[], sheet: Sheet): Drawing[] {
  const { traceOf } = sheet;
  const spanning = new Set(pieces.filter((piece) => isArrow(piece, sheet) || isWire(piece, sheet)));
  const groups = new Groups(pieces);
  const grid = new InkGrid<Piece>();
  for (const piece of pieces) {
    const path = traceOf(piece);
    const touched = new Set<Piece>();
    for (let at = 0; at < path.length; at += 2) grid.near(pointExtent(path[at]!), TOUCHING, touched);
    for (const end of [path[0]!, path[path.length - 1]!])
      for (const other of grid.near(pointExtent(end), BREAK))
        if (piece.order - other.order <= IN_TURN) touched.add(other);
    if (spanning.has(piece))
      for (const other of grid.near(pointExtent(path[0]!), PART_SIZE))
        if (spanning.has(other) && piece.order - other.order <= 2 * IN_TURN) touched.add(other);
    for (const other of touched) groups.join(piece, other);
    grid.add(path, piece);
  }
  return groups.all();
}

function isFigure({ pieces, extent }: Drawing, frames: ReadonlyMap<Piece, Emphasis>, sheet: Sheet): boolean {
  const { traceOf } = sheet;
  const frame = pieces.map((piece) => frames.get(piece)).find(Boolean);
  const others = pieces.filter((piece) => !frames.has(piece));
  const arrows = others.filter((piece) => isArrow(piece, sheet));
  const wires = others.filter((piece) => isWire(piece, sheet));
  // A box with writing in it is an answer, unless forces or wires come out of it.
  if (frame) return arrows.length + wires.length > (hasEqualsSign(frame.writing) ? 1 : 0);
  const [narrow, wide] = [
    Math.min(widthOf(extent), heightOf(extent)),
    Math.max(widthOf(extent), heightOf(extent)),
  ];

  if (arrows.length > 1 && wide > 3.5 && arrows.some((arrow) => arrow.height > MIN_STROKE_SIZE)) return true;
  if (wide > 3.5 && wires.length > 1) return true;
  const areBrackets = pieces.every((piece) => isUpright(piece) && piece.height > 0.6 * heightOf(extent));
  const isBowed = (piece: Piece): boolean =>
    isUpright(piece) && piece.opensTo !== undefined && piece.width > 0.15 * piece.height;
  const areBracketsAndBars = pieces.some(isBowed) && pieces.every((piece) => piece.isDash || isBowed(piece));
  if (areBrackets || areBracketsAndBars) return false;
  const isOutline = (piece: Piece): boolean =>
    Math.min(piece.width, piece.height) > 2.2 &&
    sizeOf(piece) > 2.8 &&
    enclosedArea(traceOf(piece)) > 0.35 * piece.width * piece.height;
  if (pieces.some(isOutline)) return true;
  if (pieces.length === 1) return narrow > 4;
  // Large letters, brackets and bars touch too, but few of them are long and ruled.
  const isRuled =
    pieces.filter((piece) => sizeOf(piece) > 2.7 && isStraight(traceOf(piece)) && !isBowed(piece)).length >
      1 ||
    pieces.some((piece) => sizeOf(piece) > 4 && !piece.isDash && !isUpright(piece)) ||
    arrows.length + wires.length > 0;
  const isLarge =
    (narrow > 3 && wide > 3.8) || (narrow > 1.8 && wide > 5 && pieces.some((piece) => piece.height > 2));
  return isRuled && isLarge;
}

/** Finds the diagrams among strokes that are too long to be symbols and are no known notation. */
export function findDrawings(pieces: readonly Piece[], frames: readonly Emphasis[], sheet: Sheet): Drawing[] {
  const frameOf = new Map(frames.flatMap((frame) => frame.pieces.map((piece) => [piece, frame] as const)));
  const long = pieces.filter((piece) => sizeOf(piece) > MIN_STROKE_SIZE || frameOf.has(piece));
  const numberLines = new Set(long.filter((piece) => isNumberLine(piece, sheet)));
  const drawn = long.filter(
    (piece) => numberLines.has(piece) || frameOf.has(piece) || !isNotation(piece, sheet),
  );
  const parts = connected(drawn, sheet);
  const drawings = parts.filter(
    (part) => part.pieces.some((piece) => numberLines.has(piece)) || isFigure(part, frameOf, sheet),
  );
  const figures = new Set(drawings);
  return gathered(
    drawings,
    parts.filter((part) => !figures.has(part) && !part.pieces.some((piece) => frameOf.has(piece))),
    sheet,
  );
}

/** Merges drawings that lie within each other, and adds the loose strokes that lie in or against one. */
function gathered(drawings: readonly Drawing[], loose: readonly Drawing[], { traceOf }: Sheet): Drawing[] {
  const whole: Drawing[] = [];
  const grid = new InkGrid<Drawing>();
  const area = ({ extent }: Drawing): number => (widthOf(extent) + 1) * (heightOf(extent) + 1);
  const isInside = (part: Drawing, host: Drawing): boolean =>
    Math.max(0, overlapX(part.extent, host.extent) + 1) *
      Math.max(0, overlapY(part.extent, host.extent) + 1) >
    0.6 * area(part);
  const add = (part: Drawing, host: Drawing): void => {
    for (const piece of part.pieces) {
      host.pieces.push(piece);
      grid.add(traceOf(piece), host);
    }
    host.extent = extentOf([host.extent, part.extent]);
  };
  const hostOf = (part: Drawing): Drawing | undefined => {
    const hosts = new Set<Drawing>();
    const reach = part.pieces.some((piece) => !isUpright(piece)) ? PART_REACH : BREAK / 2;
    for (const piece of part.pieces) {
      const path = traceOf(piece);
      for (const end of [path[0]!, path[path.length - 1]!]) grid.near(pointExtent(end), reach, hosts);
    }
    return [...hosts][0];
  };
  for (const part of [...drawings].sort((a, b) => area(b) - area(a))) {
    const host = whole.find((other) => isInside(part, other)) ?? { pieces: [], extent: part.extent };
    if (host.pieces.length === 0) whole.push(host);
    add(part, host);
  }
  if (whole.length === 0) return whole;
  for (const part of loose) {
    const isLine = part.pieces.every((piece) => isStraight(traceOf(piece))) || part.pieces.length > 1;
    const host =
      isLine || sizeOf(part.pieces[0]!) > 3.5
        ? (hostOf(part) ?? whole.find((other) => encloses(other) && isInside(part, other)))
        : undefined;
    const drawnBy = host
      ? host.pieces.some((piece) => Math.abs(piece.order - part.pieces[0]!.order) <= 2 * IN_TURN)
      : false;
    if (host && (drawnBy || (encloses(host) && isInside(part, host)))) add(part, host);
  }
  return whole;
}
