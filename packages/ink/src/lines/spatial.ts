import RBush from 'rbush';

import type { Extent, Piece } from './pieces';

/** Handwriting never centres more strokes than this in one digit's square. Shading and scribbles do. */
const MAX_PER_SQUARE = 10;

export type FindPieces = (area: Extent) => Piece[];

export function indexPieces<T extends Extent>(pieces: readonly T[]): (area: Extent) => T[] {
  const tree = new RBush<T>().load(pieces);
  return (area) => tree.search(area);
}

/** Drops the surplus of each crowded spot, so that no search is quadratic. */
export function thinOut(
  pieces: readonly Piece[],
  onSurplus?: (kept: Piece, surplus: Piece) => void,
): Piece[] {
  const squares = new Map<number, { first: Piece; count: number }>();
  return pieces.filter((piece) => {
    const key = Math.floor(piece.y) * 2 ** 21 + Math.floor(piece.x);
    const square = squares.get(key) ?? { first: piece, count: 0 };
    squares.set(key, square);
    if (++square.count <= MAX_PER_SQUARE) return true;
    onSurplus?.(square.first, piece);
    return false;
  });
}

/** Splits items wherever a gap wider than `minGap` runs clear through all of them. */
export function splitAtGaps<T extends Extent>(items: readonly T[], axis: 'X' | 'Y', minGap: number): T[][] {
  const [from, to] = [`min${axis}`, `max${axis}`] as const;
  const parts: T[][] = [];
  let reach = -Infinity;
  for (const item of [...items].sort((a, b) => a[from] - b[from])) {
    if (item[from] - reach > minGap) parts.push([]);
    parts[parts.length - 1]!.push(item);
    reach = Math.max(reach, item[to]);
  }
  return parts;
}
