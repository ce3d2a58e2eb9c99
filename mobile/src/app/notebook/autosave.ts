import type { PageChange, PageStroke } from '@whiteboard/ink';
import pLimit from 'p-limit';
import type { Tasks } from '../../lib/tasks';
import { savePages, type PageUpdate } from '../../storage/pages';
import type { NotebookState } from './types';

export const SAVE_AFTER_MS = 1000;
/** Most pauses between strokes are under a second. This leaves a save time to finish within two. */
export const SAVE_AT_LEAST_EVERY_MS = 1700;
export const RETRY_AFTER_MS = 3000;

/** For each order, the stroke to write, or null to delete its row. */
type Rows = Map<number, PageStroke | null>;
type Timer = ReturnType<typeof setTimeout> | undefined;

export interface SaveSource {
  /** The page's own fields as they are now. */
  describe(pageId: string): Omit<PageUpdate, 'written' | 'deleted'> | undefined;
  /** Called as a save begins, to note anything that is still under the pen. */
  beforeSave(): void;
  /** Ends the gesture in hand, because the app may be about to stop. */
  finishGesture(): void;
  onStatus(status: NotebookState['saveStatus']): void;
}

/** Collects what changed in a notebook and writes only that. Nothing is forgotten until it is stored. */
export class Autosave {
  private pending = new Map<string, Rows>();
  private writing = new Map<string, Rows>();
  private readonly inTurn = pLimit(1);
  private pauseTimer: Timer;
  private deadlineTimer: Timer;
  private failing = false;

  constructor(
    private readonly source: SaveSource,
    private readonly tasks: Tasks,
  ) {}

  /** Notes that a page's view or revision changed. */
  notePage(pageId: string): void {
    if (this.pending.has(pageId)) return;
    this.pending.set(pageId, new Map());
    this.saveByDeadline();
    this.report();
  }

  noteEdit(pageId: string, { written, deleted }: NonNullable<PageChange['edit']>): void {
    this.notePage(pageId);
    const rows = this.pending.get(pageId)!;
    for (const order of deleted) rows.set(order, null);
    for (const stroke of written) rows.set(stroke.order, stroke);
    clearTimeout(this.pauseTimer);
    this.pauseTimer = setTimeout(() => void this.save(), SAVE_AFTER_MS);
  }

  saveByDeadline(delayMs = SAVE_AT_LEAST_EVERY_MS): void {
    this.deadlineTimer ??= setTimeout(() => void this.save(), delayMs);
  }

  /** Keeps the gesture in hand and saves. */
  flush(): Promise<boolean> {
    this.source.finishGesture();
    return this.save();
  }

  /** Never rejects: false means that the save failed and will be tried again. */
  save(): Promise<boolean> {
    return this.inTurn(() => this.write());
  }

  outstanding(): PageUpdate[] {
    this.source.finishGesture();
    return [...this.updatesOf(this.writing), ...this.updatesOf(this.pending)];
  }

  private async write(): Promise<boolean> {
    clearTimeout(this.deadlineTimer);
    this.deadlineTimer = undefined;
    this.source.beforeSave();
    clearTimeout(this.pauseTimer);
    this.writing = this.pending;
    this.pending = new Map();
    try {
      if (this.writing.size > 0) await this.tasks.run(() => savePages(this.updatesOf(this.writing)));
      this.failing = false;
    } catch {
      this.failing = true;
      for (const [pageId, rows] of this.writing)
        this.pending.set(pageId, new Map([...rows, ...(this.pending.get(pageId) ?? [])]));
      if (!this.tasks.isClosed) this.saveByDeadline(RETRY_AFTER_MS);
    }
    this.writing = new Map();
    this.report();
    return !this.failing;
  }

  private updatesOf(pages: Map<string, Rows>): PageUpdate[] {
    return [...pages].flatMap(([pageId, rows]) => {
      const page = this.source.describe(pageId);
      const written = [...rows.values()].filter((stroke) => stroke !== null);
      const deleted = [...rows.keys()].filter((order) => rows.get(order) === null);
      return page ? [{ ...page, written, deleted }] : [];
    });
  }

  private report() {
    this.source.onStatus(this.failing ? 'failed' : this.pending.size > 0 ? 'unsaved' : 'saved');
  }
}
