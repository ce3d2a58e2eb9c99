import { insertPage, listPages } from '../../storage/pages';
import { Notebook } from './notebook';

interface Held {
  notebook: Promise<Notebook>;
  holders: number;
}

const held = new Map<string, Held>();

async function load(sessionId: string): Promise<Notebook> {
  const pages = await listPages(sessionId);
  if (pages.length === 0) pages.push(await insertPage(sessionId));
  const notebook = new Notebook(sessionId, pages);
  void notebook.goToPage(pages[0]!.id);
  return notebook;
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

/**
 * Opens a session's notebook, or joins the one that is open. It stays open until its last holder lets go
 * and all its work is stored, so coming back after a failed save finds the ink still there.
 */
export function holdNotebook(sessionId: string): { notebook: Promise<Notebook>; release(): Promise<void> } {
  const entry = held.get(sessionId) ?? { notebook: load(sessionId), holders: 0 };
  const forget = () => held.get(sessionId) === entry && held.delete(sessionId);
  held.set(sessionId, entry);
  entry.holders++;
  entry.notebook.catch(forget);
  return {
    notebook: entry.notebook,
    async release() {
      const notebook = await entry.notebook.catch(() => undefined);
      if (notebook && !(await notebook.autosave.flush())) await whenSaved(notebook);
      if (--entry.holders === 0) forget();
    },
  };
}

/** An edit of the problem counts as a change of every page, whether or not the notebook is on screen. */
export async function markProblemEdited(sessionId: string): Promise<void> {
  const hold = holdNotebook(sessionId);
  try {
    await (await hold.notebook).markProblemEdited();
  } finally {
    void hold.release();
  }
}
