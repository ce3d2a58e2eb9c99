import {
  byOrder,
  extentOf,
  grow,
  heightOf,
  holds,
  isSymbol,
  sizeOf,
  widthOf,
  type Extent,
  type Piece,
} from './pieces';
import type { Sheet } from './sheet';
import { hasEqualsSign } from './signs';
import { distance } from './traces';

/** An underline, a box or a ring, and the writing that it sets off. */
export interface Emphasis {
  pieces: Piece[];
  writing: Piece[];
}

const FRAME_MAX_STROKES = 4;
const FRAME_MIN_SIDE = 1.1;
const FRAME_MAX_SIDE = 45;
const SECTORS = 16;
const CORNER_GAP = 0.6;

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

/** Whether each stroke ends on another. The last symbol of the writing, which comes just before, does not. */
function areChained(pieces: readonly Piece[], { traceOf }: Sheet): boolean {
  return pieces.every((piece) => {
    const path = traceOf(piece);
    const others = pieces.filter((other) => other !== piece).flatMap(traceOf);
    return [path[0]!, path[path.length - 1]!].every((end) =>
      others.some((point) => distance(point, end) < CORNER_GAP),
    );
  });
}

function framedBy(pieces: Piece[], sheet: Sheet): Emphasis | undefined {
  const extent = extentOf(pieces);
  const [width, height] = [widthOf(extent), heightOf(extent)];
  if (Math.min(width, height) < FRAME_MIN_SIDE || Math.max(width, height) > FRAME_MAX_SIDE) return undefined;
  if (pieces.reduce((sum, piece) => sum + piece.travel, 0) < 1.5 * (width + height)) return undefined;
  if (!isFrame(pieces, extent, sheet) || (pieces.length > 1 && !areChained(pieces, sheet))) return undefined;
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
  return isFilled || (height < 6 && writing.length > 3 && hasEqualsSign(writing))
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
      // A bracket can end close to the frame that is drawn after it.
      const isLedByWriting = [0, 1].some(
        (more) => end + more > at + 1 && framedBy(pieces.slice(at + 1, end + more), sheet),
      );
      if (isLedByWriting) break;
      frames.push(frame);
      at = end - 1;
      break;
    }
  }
  return frames;
}
