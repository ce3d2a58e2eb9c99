import type { Groups } from './groups';
import type { FindPieces } from './spatial';
import { hasEqualsSign } from './signs';
import { byOrder, grow, isExponentOf, overlapX, overlapY, type Piece } from './pieces';

const REACH = 1;
const MAX_STROKES = 5;
const MAX_WIDTH = 1.7;
const MAX_STROKE_WIDTH = 2.6;
const MAX_HEIGHT = 0.75;
const MAX_EXPONENT_HEIGHT = 1.05;

/** Gives dots, accents, exponents and limits that no row took to the line they are closest to. */
export function joinStrays(pieces: readonly Piece[], find: FindPieces, groups: Groups): void {
  const positions = new Map(pieces.map((piece, at) => [piece, at]));
  for (const group of groups.all().sort((a, b) => a.pieces.length - b.pieces.length)) {
    if (groups.of(group.pieces[0]!) !== group || group.pieces.length > MAX_STROKES) continue;
    const { extent } = group;
    if (
      extent.maxX - extent.minX > (group.pieces.length > 1 ? MAX_WIDTH : MAX_STROKE_WIDTH) ||
      (group.pieces.length > 2 && hasEqualsSign(group.pieces.sort(byOrder)))
    )
      continue;
    const written = group.pieces.flatMap((piece) => positions.get(piece) ?? []);
    const [before, after] = [pieces[Math.min(...written) - 1], pieces[Math.max(...written) + 1]];
    const isPartOf = (host: Piece): boolean => {
      const [isBefore, isAfter] = [before, after].map(
        (piece) => piece && groups.of(piece) === groups.of(host),
      );
      const isOver = extent.maxY < host.y;
      return Boolean(
        (isBefore && (isAfter || isOver)) ||
        (isAfter && isOver && host.height > 1.4 && host.width > 1 && host.width < 1.6 * host.height),
      );
    };
    const height = Math.max(...group.pieces.map((piece) => piece.height));
    let best: { host: Piece; distance: number } | undefined;
    for (const host of find(grow(extent, REACH, REACH))) {
      const isRaised = isExponentOf(extent, host);
      const isPart = isPartOf(host);
      const isSmall = height <= (isRaised ? MAX_EXPONENT_HEIGHT : MAX_HEIGHT);
      if (groups.of(host) === group || !(isPart || isSmall)) continue;
      const consecutive = group.pieces.some((piece) => Math.abs(piece.order - host.order) === 1);
      const gap = Math.hypot(Math.max(0, -overlapX(host, extent)), Math.max(0, -overlapY(host, extent)));
      const distance = gap - (consecutive || isPart ? 0.3 : 0) - (isRaised ? 0.5 : 0);
      if (!best || distance < best.distance) best = { host, distance };
    }
    if (best) groups.join(best.host, group.pieces[0]!);
  }
}
