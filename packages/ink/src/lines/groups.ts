import { extentOf, overlapX, overlapY, type Extent, type Piece } from './pieces';

interface Span {
  top: number;
  bottom: number;
}

/** Pieces known to share a line. */
export interface Group {
  pieces: Piece[];
  extent: Extent;
  /** For each narrow column that the group has symbols in, the top and bottom of their middles. */
  columns: Map<number, Span>;
}

const COLUMN_WIDTH = 0.35;
const SYMBOL_MIN_HEIGHT = 0.4;
const SYMBOL_MAX_SIZE = 1.8;
/** Symbols whose middles are this far apart vertically are one above the other. */
const STACKED_DISTANCE = 0.85;

/** From this size on, a group that lies clear over another is a line even where no two symbols are stacked. */
const LINE_STROKES = 5;
const LINE_WIDTH = 2;

function cover(group: Group, column: number, span: Span): void {
  const { top, bottom } = group.columns.get(column) ?? span;
  group.columns.set(column, { top: Math.min(top, span.top), bottom: Math.max(bottom, span.bottom) });
}

function coverAcross(group: Group, left: number, right: number, span: Span): void {
  const last = Math.round(right / COLUMN_WIDTH);
  for (let column = Math.round(left / COLUMN_WIDTH); column <= last; column++) cover(group, column, span);
}

function groupOfOne(piece: Piece): Group {
  const group: Group = { pieces: [piece], extent: piece, columns: new Map() };
  const { x, y, width, height } = piece;
  const isSymbol = !piece.isDash && height > SYMBOL_MIN_HEIGHT && Math.max(width, height) < SYMBOL_MAX_SIZE;
  if (isSymbol) coverAcross(group, x - width / 4, x + width / 4, { top: y, bottom: y });
  return group;
}

/** Disjoint sets of pieces. The smaller set always moves into the larger, so all joins take n log n. */
export class Groups {
  private readonly byOrder: Group[] = [];

  constructor(private readonly pieces: readonly Piece[]) {
    for (const piece of pieces) this.byOrder[piece.order] = groupOfOne(piece);
  }

  of(piece: Piece): Group {
    return this.byOrder[piece.order]!;
  }

  all(): Group[] {
    return [...new Set(this.pieces.map((piece) => this.of(piece)))];
  }

  /** Whether one group has symbols above the other's, as two lines do. */
  areStacked(a: Piece, b: Piece): boolean {
    const [small, large] = this.bySize(a, b);
    const isWhole = small.pieces.length >= LINE_STROKES && overlapX(small.extent, large.extent) > LINE_WIDTH;
    if (isWhole && overlapY(small.extent, large.extent) < 0) return true;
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
    large.extent = extentOf([large.extent, small.extent]);
    for (const [column, span] of small.columns) cover(large, column, span);
  }

  /** Joins a fraction, whose two storeys then count as one along the whole bar. */
  joinAround(bar: Piece, terms: readonly Piece[]): void {
    for (const piece of terms) this.join(bar, piece);
    const group = this.of(bar);
    const span = { top: bar.y, bottom: bar.y };
    for (let x = bar.minX; x <= bar.maxX; x += COLUMN_WIDTH) {
      const { top, bottom } = group.columns.get(Math.round(x / COLUMN_WIDTH)) ?? span;
      span.top = Math.min(span.top, top);
      span.bottom = Math.max(span.bottom, bottom);
    }
    coverAcross(group, bar.minX, bar.maxX, span);
  }

  bySize(a: Piece, b: Piece): [Group, Group] {
    const [first, second] = [this.of(a), this.of(b)];
    return first.pieces.length < second.pieces.length ? [first, second] : [second, first];
  }
}
