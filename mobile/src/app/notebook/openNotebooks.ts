import type { Stroke } from '@whiteboard/ink';
import type { Tasks } from '../../lib/tasks';
import { insertPage, listPages, type PageUpdate } from '../../storage/pages';
import { loadStrokes } from '../../storage/strokes';
import { Notebook } from './notebook';
import { PenWatch } from './penWatch';

interface Entry {
  opening: Promise<Notebook>;
  notebook?: Notebook;
  holders: number;
}

export interface NotebookHold {
  notebook: Promise<Notebook>;
  release(): Promise<void>;
}

function whenSaved({ store }: Notebook): Promise<void> {
  return new Promise((resolve) => {
    const stop = store.subscribe(({ saveStatus }) => {
      if (saveStatus !== 'saved') return;
      stop();
      resolve();
    });
  });
}

/** The notebooks that are in memory: those in use, and those with work that is not yet stored. */
export class OpenNotebooks {
  readonly pen = new PenWatch();
  /** Called after each save of a notebook, and when one is closed. */
  onSettled: (() => void) | undefined;
  private readonly entries = new Map<string, Entry>();

  constructor(private readonly tasks: Tasks) {}

  /**
   * Opens a session's notebook, or joins the one that is open. It stays open until its last holder lets go
   * and all its work is stored, so coming back after a failed save finds the ink still there.
   */
  hold(sessionId: string): NotebookHold {
    const entry = this.entries.get(sessionId) ?? { opening: this.load(sessionId), holders: 0 };
    const forget = () => {
      if (this.entries.get(sessionId) === entry) this.entries.delete(sessionId);
      this.onSettled?.();
    };
    this.entries.set(sessionId, entry);
    entry.holders++;
    entry.opening.then((notebook) => (entry.notebook = notebook), forget);
    return {
      notebook: entry.opening,
      async release() {
        const notebook = await entry.opening.catch(() => undefined);
        if (notebook && !(await notebook.autosave.flush())) await whenSaved(notebook);
        if (--entry.holders === 0) forget();
      },
    };
  }

  /** Saves everything now. Never rejects: false means that something is still unsaved. */
  async saveAll(): Promise<boolean> {
    return (await Promise.all(this.loaded().map(({ autosave }) => autosave.flush()))).every(Boolean);
  }

  /** What a sudden stop would lose, oldest first. */
  unsavedUpdates(): PageUpdate[] {
    return this.loaded().flatMap(({ autosave }) => autosave.outstanding());
  }

  /** An edit of the problem counts as a change of every page, whether or not the notebook is on screen. */
  async markProblemEdited(sessionId: string): Promise<void> {
    const hold = this.hold(sessionId);
    try {
      await (await hold.notebook).markProblemEdited();
    } finally {
      void hold.release();
    }
  }

  isOpen(sessionId: string): boolean {
    return this.entries.has(sessionId);
  }

  /** A page's ink as it is now, from memory if its notebook is open. */
  async strokesOf(sessionId: string, pageId: string): Promise<readonly Stroke[]> {
    const page = this.entries.get(sessionId)?.notebook?.findPage(pageId);
    return (await (page?.read() ?? loadStrokes(pageId))).strokes;
  }

  private loaded(): Notebook[] {
    return [...this.entries.values()].flatMap(({ notebook }) => notebook ?? []);
  }

  private load(sessionId: string): Promise<Notebook> {
    return this.tasks.run(async () => {
      const pages = await listPages(sessionId);
      if (pages.length === 0) pages.push(await insertPage(sessionId));
      const notebook = new Notebook(sessionId, pages, this.tasks);
      this.pen.watch(notebook.board);
      notebook.store.subscribe(
        (now, before) => now.saveStatus === 'saved' && before.saveStatus !== 'saved' && this.onSettled?.(),
      );
      void notebook.goToPage(pages[0]!.id);
      return notebook;
    });
  }
}
