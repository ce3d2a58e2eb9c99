import RBush from 'rbush';
import type { Extent, Piece } from './pieces';

/** Handwriting never puts this many strokes around one symbol; shading does, and comparing them all is quadratic. */
const MAX_NEIGHBOURS = 160;

export type FindPieces = (area: Extent) => Piece[];

export function indexPieces(pieces: readonly Piece[]): FindPieces {
  const tree = new RBush<Piece>().load(pieces);
  return (area) => tree.search(area).slice(0, MAX_NEIGHBOURS);
}
