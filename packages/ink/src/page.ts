import { EditHistory, type Edit } from './history';
import { FIRST_REVISION, revisionAfterChange, type RevisionState } from './revision';
import { translateStroke, type PageStroke } from './stroke';
import { StrokeIndex, type IndexedStroke } from './strokeIndex';
import { POINT_STRIDE, type Box, type Stroke } from './types';

export const MAX_STROKES = 20_000;

export interface PageChange {
  /** What must be repainted. */
  appeared: readonly IndexedStroke[];
  vanished: readonly IndexedStroke[];
  /** What must be saved. Absent while a gesture only conceals or shows strokes. */
  edit?: { written: readonly PageStroke[]; deleted: readonly number[] };
}

/** The student's ink on one page. It reports what changed, and knows nothing of screens or storage. */
export class InkPage {
  private index = new StrokeIndex();
  private readonly history = new EditHistory();
  private readonly listeners = new Set<(change: PageChange) => void>();
  private nextOrder = 0;
  private points = 0;

  constructor(public revisionState: RevisionState = FIRST_REVISION) {}

  get strokeCount(): number {
    return this.index.size;
  }

  get pointCount(): number {
    return this.points;
  }

  get candidatesFound(): number {
    return this.index.candidatesFound;
  }

  get isFull(): boolean {
    return this.strokeCount >= MAX_STROKES;
  }

  get canUndo(): boolean {
    return this.history.canUndo;
  }

  get canRedo(): boolean {
    return this.history.canRedo;
  }

  subscribe(listener: (change: PageChange) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** `nextOrder` is past every stored row, damaged ones included. */
  load(strokes: readonly PageStroke[], nextOrder: number): void {
    this.unload();
    this.insert(strokes);
    this.nextOrder = Math.max(this.nextOrder, nextOrder);
  }

  /** Frees the strokes but keeps the history, which works again after the next `load`. */
  unload(): void {
    this.index = new StrokeIndex();
    this.points = 0;
  }

  /** In writing order. */
  strokes(): PageStroke[] {
    return this.index
      .all()
      .map((entry) => entry.stroke)
      .sort((a, b) => a.order - b.order);
  }

  search(box: Box): IndexedStroke[] {
    return this.index.search(box);
  }

  /** The stroke as `add` would store it now. */
  placed(stroke: Stroke): PageStroke {
    const { revision } = revisionAfterChange(this.revisionState);
    return { ...stroke, order: this.nextOrder, createdRevision: revision };
  }

  /** False when the page is full. */
  add(stroke: Stroke): boolean {
    if (this.isFull) return false;
    const placed = this.placed(stroke);
    this.nextOrder++;
    this.perform({ op: 'add', strokes: [placed] });
    return true;
  }

  delete(entries: readonly IndexedStroke[]): void {
    if (entries.length > 0) this.perform({ op: 'delete', strokes: entries.map((entry) => entry.stroke) });
  }

  /** Returns the strokes in their new place. The distances must be on the grid of `snapToGrid`. */
  move(entries: readonly IndexedStroke[], dx: number, dy: number): readonly IndexedStroke[] {
    return this.perform({ op: 'move', orders: entries.map((entry) => entry.stroke.order), dx, dy });
  }

  undo(): void {
    const edit = this.history.stepBack();
    if (edit) this.apply(edit);
  }

  redo(): void {
    const edit = this.history.stepForward();
    if (edit) this.apply(edit);
  }

  /** Takes strokes out of sight without editing the page, so that a cancelled gesture leaves no trace. */
  conceal(entries: readonly IndexedStroke[]): void {
    for (const entry of entries) entry.state = 'concealed';
    if (entries.length > 0) this.emit({ appeared: [], vanished: entries });
  }

  show(entries: readonly IndexedStroke[]): void {
    const appeared = entries.filter((entry) => entry.state === 'concealed');
    for (const entry of appeared) entry.state = 'shown';
    if (appeared.length > 0) this.emit({ appeared, vanished: [] });
  }

  markReferenced(): void {
    this.revisionState = { ...this.revisionState, referenced: true };
  }

  /** For a change outside the ink, such as an edit of the problem. */
  markChanged(): void {
    this.revisionState = revisionAfterChange(this.revisionState);
  }

  /** Housekeeping for a moment when no gesture is under way. */
  compact(): void {
    this.index.compact();
  }

  private perform(edit: Edit): readonly IndexedStroke[] {
    this.history.record(edit);
    return this.apply(edit);
  }

  private apply(edit: Edit): readonly IndexedStroke[] {
    const leaving = this.entriesLeaving(edit);
    const vanished = leaving.filter((entry) => entry.state === 'shown');
    for (const entry of leaving) {
      this.index.remove(entry);
      this.points -= entry.stroke.points.length / POINT_STRIDE;
    }
    let written: readonly PageStroke[] = [];
    if (edit.op === 'add') written = edit.strokes;
    if (edit.op === 'move') written = leaving.map(({ stroke }) => translateStroke(stroke, edit.dx, edit.dy));
    const deleted = edit.op === 'delete' ? leaving.map(({ stroke }) => stroke.order) : [];
    const appeared = this.insert(written);
    this.markChanged();
    this.emit({ appeared, vanished, edit: { written, deleted } });
    return appeared;
  }

  private entriesLeaving(edit: Edit): IndexedStroke[] {
    if (edit.op === 'add') return [];
    const orders = edit.op === 'move' ? edit.orders : edit.strokes.map(({ order }) => order);
    // A stroke can be missing when its row was found damaged on a reload.
    return orders.map((order) => this.index.get(order)).filter((entry) => entry !== undefined);
  }

  private insert(strokes: readonly PageStroke[]): IndexedStroke[] {
    for (const { points } of strokes) this.points += points.length / POINT_STRIDE;
    return this.index.add(strokes);
  }

  private emit(change: PageChange) {
    for (const listener of this.listeners) listener(change);
  }
}
