import RBush, { type BBox } from 'rbush';
import { strokeBounds, type PageStroke } from './stroke';
import type { Box } from './types';

/** A stroke with its cached bounds. A moved stroke is a new object, so caches can use this as a key. */
export interface IndexedStroke extends BBox {
  readonly stroke: PageStroke;
  readonly bounds: Box;
  /** Concealed: still on the page, but lifted by an unfinished erase or move. */
  state: 'shown' | 'concealed' | 'removed';
}

const SPARE_REMOVED = 500;

const toExtent = ({ x, y, width, height }: Box): BBox => ({
  minX: x,
  minY: y,
  maxX: x + width,
  maxY: y + height,
});

function indexed(stroke: PageStroke): IndexedStroke {
  const bounds = strokeBounds(stroke);
  const { minX, minY, maxX, maxY } = toExtent(bounds);
  return { minX, minY, maxX, maxY, stroke, bounds, state: 'shown' };
}

/**
 * An R-tree of strokes. Removing only marks an entry, which keeps a big erase and its undo cheap;
 * `compact` drops the marked entries later.
 */
export class StrokeIndex {
  private tree = new RBush<IndexedStroke>();
  private byOrder = new Map<number, IndexedStroke>();
  private removed = new Map<PageStroke, IndexedStroke>();
  /** Strokes that searches have returned so far. */
  candidatesFound = 0;

  get size(): number {
    return this.byOrder.size;
  }

  get(order: number): IndexedStroke | undefined {
    return this.byOrder.get(order);
  }

  all(): IndexedStroke[] {
    return [...this.byOrder.values()];
  }

  add(strokes: readonly PageStroke[]): IndexedStroke[] {
    const fresh: IndexedStroke[] = [];
    const entries = strokes.map((stroke) => {
      let entry = this.removed.get(stroke);
      if (entry) this.removed.delete(stroke);
      else fresh.push((entry = indexed(stroke)));
      entry.state = 'shown';
      this.byOrder.set(stroke.order, entry);
      return entry;
    });
    this.tree.load(fresh);
    return entries;
  }

  remove(entry: IndexedStroke): void {
    entry.state = 'removed';
    this.byOrder.delete(entry.stroke.order);
    this.removed.set(entry.stroke, entry);
  }

  /** The shown strokes whose bounds meet the box, in no order. */
  search(box: Box): IndexedStroke[] {
    const found = this.tree.search(toExtent(box)).filter((entry) => entry.state === 'shown');
    this.candidatesFound += found.length;
    return found;
  }

  compact(): void {
    if (this.removed.size < SPARE_REMOVED + this.size / 4) return;
    this.removed.clear();
    this.tree.clear().load(this.all());
  }
}
