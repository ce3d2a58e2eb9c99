import type { Piece } from './pieces';

/** Pieces known to share a line. */
export interface Group {
  pieces: Piece[];
  /** For each narrow column that the group has symbols in, the top and bottom of their middles. */
  columns: Map<number, { top: number; bottom: number }>;
}

const COLUMN_WIDTH = 0.4;
const SYMBOL_MIN_HEIGHT = 0.4;
const SYMBOL_MAX_SIZE = 1.8;
/** Symbols whose middles are this far apart vertically are one above the other. */
const STACKED_DISTANCE = 0.85;

function groupOfOne(piece: Piece): Group {
  const columns: Group['columns'] = new Map();
  const isSymbol =
    !piece.isDash &&
    piece.height > SYMBOL_MIN_HEIGHT &&
    Math.max(piece.width, piece.height) < SYMBOL_MAX_SIZE;
  if (isSymbol) {
    const last = Math.round(piece.maxX / COLUMN_WIDTH);
    for (let column = Math.round(piece.minX / COLUMN_WIDTH); column <= last; column++) {
      columns.set(column, { top: piece.y, bottom: piece.y });
    }
  }
  return { pieces: [piece], columns };
}

/** Disjoint sets of pieces. The smaller set always moves into the larger, so all joins take n log n. */
export class Groups {
  private readonly byOrder: Group[];

  constructor(pieces: readonly Piece[]) {
    this.byOrder = pieces.map(groupOfOne);
  }

  of(piece: Piece): Group {
    return this.byOrder[piece.order]!;
  }

  all(): Group[] {
    return [...new Set(this.byOrder)];
  }

  /** Whether one group has symbols above the other's, as two lines do. */
  areStacked(a: Piece, b: Piece): boolean {
    const [small, large] = this.bySize(a, b);
    let stacked = 0;
    for (const [column, span] of small.columns) {
      const other = large.columns.get(column);
      if (other && Math.max(span.top - other.bottom, other.top - span.bottom) > STACKED_DISTANCE) stacked++;
      if (stacked > 1) return true;
    }
    return false;
  }

  join(a: Piece, b: Piece): void {
    const [small, large] = this.bySize(a, b);
    if (small === large) return;
    for (const piece of small.pieces) {
      large.pieces.push(piece);
      this.byOrder[piece.order] = large;
    }
    for (const [column, span] of small.columns) {
      const other = large.columns.get(column) ?? span;
      large.columns.set(column, {
        top: Math.min(span.top, other.top),
        bottom: Math.max(span.bottom, other.bottom),
      });
    }
  }

  private bySize(a: Piece, b: Piece): [Group, Group] {
    const [first, second] = [this.of(a), this.of(b)];
    return first.pieces.length < second.pieces.length ? [first, second] : [second, first];
  }
}
