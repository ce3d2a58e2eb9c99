import type { Groups } from './groups';
import type { FindPieces } from './spatial';
import { extentOf, grow, isExponentOf, overlapX, overlapY, type Piece } from './pieces';

const REACH = 1;
const MAX_STROKES = 5;
const MAX_WIDTH = 1.7;
const MAX_HEIGHT = 0.75;
const MAX_EXPONENT_HEIGHT = 1.05;

function hasEqualsSign(pieces: readonly Piece[]): boolean {
  const dashes = pieces.filter((piece) => piece.isDash && piece.width > 0.3);
  return (
    pieces.length > 2 && dashes.some((a) => dashes.some((b) => a !== b && overlapX(a, b) > 0.6 * a.width))
  );
}

/** Gives dots, accents, exponents and limits that no row took to the line they are closest to. */
export function joinStrays(find: FindPieces, groups: Groups): void {
  for (const group of groups.all().sort((a, b) => a.pieces.length - b.pieces.length)) {
    if (groups.of(group.pieces[0]!) !== group || group.pieces.length > MAX_STROKES) continue;
    const extent = extentOf(group.pieces);
    if (extent.maxX - extent.minX > MAX_WIDTH || hasEqualsSign(group.pieces)) continue;
    const height = Math.max(...group.pieces.map((piece) => piece.height));
    let best: { host: Piece; distance: number } | undefined;
    for (const host of find(grow(extent, REACH, REACH))) {
      const isRaised = isExponentOf(extent, host);
      if (groups.of(host) === group || height > (isRaised ? MAX_EXPONENT_HEIGHT : MAX_HEIGHT)) continue;
      const consecutive = group.pieces.some((piece) => Math.abs(piece.order - host.order) === 1);
      const gap = Math.hypot(Math.max(0, -overlapX(host, extent)), Math.max(0, -overlapY(host, extent)));
      const distance = gap - (consecutive ? 0.3 : 0) - (isRaised ? 0.5 : 0);
      if (!best || distance < best.distance) best = { host, distance };
    }
    if (best) groups.join(best.host, group.pieces[0]!);
  }
}
