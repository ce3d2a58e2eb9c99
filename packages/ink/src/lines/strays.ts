import type { Groups } from './groups';
import type { FindPieces } from './neighbours';
import { extentOf, grow, overlapX, overlapY, type Piece } from './pieces';

const REACH = 1;

/** Gives dots, accents, exponents and limits that no row took to the line they are closest to. */
export function joinStrays(find: FindPieces, groups: Groups): void {
  for (const group of groups.all().sort((a, b) => a.pieces.length - b.pieces.length)) {
    if (groups.of(group.pieces[0]!) !== group || group.pieces.length > 5) continue;
    const extent = extentOf(group.pieces);
    const isSmall = group.pieces.every((piece) => piece.height < 0.8) && extent.maxX - extent.minX < 1.5;
    if (!isSmall) continue;
    let best: { host: Piece; distance: number } | undefined;
    for (const host of find(grow(extent, REACH, REACH))) {
      if (groups.of(host) === group) continue;
      const consecutive = group.pieces.some((piece) => Math.abs(piece.order - host.order) === 1);
      const distance =
        Math.hypot(Math.max(0, -overlapX(host, extent)), Math.max(0, -overlapY(host, extent))) -
        (consecutive ? 0.3 : 0);
      if (!best || distance < best.distance) best = { host, distance };
    }
    if (best) groups.join(best.host, group.pieces[0]!);
  }
}
