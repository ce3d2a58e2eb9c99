import { extentOf, heightOf, widthOf, type Piece } from './pieces';

const MIN_CELL = 4;
const MAX_CELLS_ACROSS = 16;
/** Strokes over one digit's square. Writing has two or three. */
const MAX_DENSITY = 9;

/**
 * The pieces that lie where strokes are heaped too thickly to be writing. Setting them aside bounds how
 * many strokes can overlap, which keeps every later search linear.
 */
export function findTangle(pieces: readonly Piece[]): Piece[] {
  const page = extentOf(pieces);
  const cell = Math.max(MIN_CELL, Math.max(widthOf(page), heightOf(page)) / MAX_CELLS_ACROSS);
  const across = (x: number): number => Math.floor((x - page.minX) / cell);
  const down = (y: number): number => Math.floor((y - page.minY) / cell);
  const stride = MAX_CELLS_ACROSS + 1;
  const loads = new Float64Array(stride * stride);
  for (const { minX, minY, maxX, maxY, width, height } of pieces) {
    // A long stroke crowds a large cell more than a symbol does.
    const load =
      (Math.max(MIN_CELL, Math.min(cell, width)) * Math.max(MIN_CELL, Math.min(cell, height))) /
      MIN_CELL ** 2;
    for (let row = down(minY); row <= down(maxY); row++)
      for (let column = across(minX); column <= across(maxX); column++) loads[row * stride + column]! += load;
  }
  return pieces.filter(({ x, y }) => loads[down(y) * stride + across(x)]! > MAX_DENSITY * cell ** 2);
}
