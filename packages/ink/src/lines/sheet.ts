import type { Stroke } from '../types';
import { measure, sizeOf, type Piece } from './pieces';
import { slantOf } from './slant';
import { indexPieces, thinOut, type FindPieces } from './spatial';
import { findTangle } from './tangle';
import { tracer, type TraceOf } from './traces';

/** Few symbols are larger than this, in digit heights. */
const SYMBOL_MAX_SIZE = 1.8;

/** Strokes written at one size, levelled and measured in digit heights. */
export interface Sheet {
  /** All of them, each at the position of its `order`. */
  pieces: Piece[];
  tangle: ReadonlySet<Piece>;
  slant: number;
  traceOf: TraceOf;
  /** Searches the pieces that are no larger than a symbol. */
  findSmall: FindPieces;
}

export function sheetOf(strokes: readonly Stroke[], unit: number): Sheet {
  const asWritten = strokes.map((stroke, order) => measure(stroke, order, unit, 0));
  const slant = slantOf(asWritten);
  const pieces =
    slant === 0 ? asWritten : strokes.map((stroke, order) => measure(stroke, order, unit, slant));
  const tangle = new Set(findTangle(pieces));
  const small = thinOut(pieces.filter((piece) => sizeOf(piece) <= SYMBOL_MAX_SIZE && !tangle.has(piece)));
  return { pieces, tangle, slant, traceOf: tracer(strokes, unit, slant), findSmall: indexPieces(small) };
}
