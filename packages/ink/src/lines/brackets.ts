import type { Groups } from './groups';
import { overlapY, type Piece } from './pieces';
import type { FindPieces } from './spatial';

const MIN_HEIGHT = 2;
const MAX_SPAN = 14;

const isTallBracket = (piece: Piece): boolean =>
  piece.height > MIN_HEIGHT && piece.width < 0.4 * piece.height;

/** Joins what stands between a pair of tall brackets, which keeps a matrix or a column vector in one line. */
export function joinBrackets(pieces: readonly Piece[], find: FindPieces, groups: Groups): void {
  for (const open of pieces.filter((piece) => piece.opensTo === 'right' && isTallBracket(piece))) {
    const beyond = find({ ...open, maxX: open.maxX + MAX_SPAN }).filter((piece) => piece.x > open.x);
    const [close] = beyond
      .filter((piece) => piece.opensTo === 'left' && isTallBracket(piece))
      .filter((piece) => overlapY(piece, open) > 0.75 * Math.max(piece.height, open.height))
      .sort((a, b) => a.x - b.x);
    if (!close) continue;
    const [top, bottom] = [Math.max(open.minY, close.minY), Math.min(open.maxY, close.maxY)];
    for (const piece of beyond)
      if (piece.x <= close.x && piece.y > top && piece.y < bottom) groups.join(open, piece);
  }
}
