import { LIMITS } from '@whiteboard/contract';
import { spotsAlong, TestBoard } from '@whiteboard/ink/testing';
import fc from 'fast-check';
import { AppState } from 'react-native';
import { database } from '../../storage/database';
import { listPages } from '../../storage/pages';
import { createSession, deleteSession, readSession } from '../../storage/sessions';
import { loadStrokes } from '../../storage/strokes';
import { flushAllSaves, freshWorkspace, holdNotebook } from '../../testing/harness';
import { guardInk } from '../workspace/guardInk';
import { currentWorkspace } from '../workspace/workspace';
import { RETRY_AFTER_MS } from './autosave';

const dash = (y: number) => spotsAlong([100, y], [200, y]);
const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);

async function open(sessionId: string) {
  const { notebook: opening, release } = holdNotebook(sessionId);
  const notebook = await opening;
  await pass(0);
  const state = () => notebook.store.getState();
  const rig = state().pageStatus === 'ready' ? new TestBoard(notebook.board) : undefined;
  return { notebook, release, state, rig: rig!, pageId: state().currentPageId };
}

const storedCount = async (pageId: string) => (await loadStrokes(pageId)).strokes.length;
const rowsChanged = async () => (await database.first<{ n: number }>('SELECT total_changes() AS n'))!.n;
const fillDisk = () => jest.spyOn(database, 'transaction').mockRejectedValue(new Error('disk full'));

let sessionId: string;
let opened: Awaited<ReturnType<typeof open>>;
beforeEach(async () => {
  await freshWorkspace();
  sessionId = await createSession({ title: 'Test', subject: 'maths', origin: 'drawn' });
  jest.useFakeTimers();
  opened = await open(sessionId);
});
afterEach(async () => {
  jest.restoreAllMocks();
  await flushAllSaves();
  jest.useRealTimers();
});

async function reopen() {
  await opened.release();
  opened = await open(sessionId);
  return opened;
}

describe('autosave', () => {
  it('saves 1 s after the last stroke, and marks the session as edited', async () => {
    const { rig, pageId } = opened;
    rig.pen.trace(dash(100));
    await pass(990);
    expect(await storedCount(pageId)).toBe(0);
    await pass(20);
    expect(await storedCount(pageId)).toBe(1);
    const { createdAt, updatedAt } = (await readSession(sessionId))!;
    expect(updatedAt).toBeGreaterThan(createdAt);
  });

  it('is never more than 2 s behind writing that does not pause', async () => {
    for (let written = 1; written <= 20; written++) {
      opened.rig.pen.trace(dash(written * 10));
      await pass(500);
      expect(await storedCount(opened.pageId)).toBeGreaterThanOrEqual(written - 3);
    }
  });

  it('is never more than 2 s behind one long stroke, which ends as one row', async () => {
    const { rig, pageId } = opened;
    for (let sent = 1; sent <= 60; sent++) {
      rig.pen.send(sent === 1 ? 'down' : 'move', [sent, 50]);
      await pass(100);
      const saved = ((await loadStrokes(pageId)).strokes[0]?.points.length ?? 0) / 3;
      expect(saved).toBeGreaterThan(sent - 20);
    }
    rig.pen.send('up', [60, 50]);
    await pass(1000);
    expect((await loadStrokes(pageId)).strokes).toEqual(rig.page.strokes());
  });

  it('takes back a saved part of a finger stroke that a second finger cancels', async () => {
    const { notebook, rig, pageId } = opened;
    await notebook.markReferenced(pageId);
    rig.pointer('touch').hold(dash(100));
    await pass(2000);
    expect(await listPages(sessionId)).toMatchObject([{ strokeCount: 1, revision: 2 }]);
    rig.pointer('touch').hold(dash(300));
    await pass(2000);
    expect(await listPages(sessionId)).toMatchObject([{ strokeCount: 0, revision: 1, referenced: true }]);
  });

  it.each<[string, () => Promise<unknown>]>([
    ['going back', () => opened.release()],
    ['switching page', () => opened.notebook.addPage().then(() => pass(0))],
    [
      'leaving the app',
      async () => {
        const listen = jest.spyOn(AppState, 'addEventListener');
        await guardInk();
        listen.mock.lastCall![1]('inactive');
        await pass(0);
      },
    ],
  ])('saves at once on %s, with the stroke still under the pen', async (_name, leave) => {
    opened.rig.pen.trace(dash(100));
    opened.rig.pen.hold(dash(200));
    await leave();
    expect(await storedCount(opened.pageId)).toBe(2);
  });

  it("writes one row for a stroke, beside the page's and the session's", async () => {
    for (let y = 0; y < 500; y++) opened.rig.pen.trace(dash(y));
    await flushAllSaves();
    const before = await rowsChanged();
    opened.rig.pen.trace(dash(550));
    await pass(5000);
    expect((await rowsChanged()) - before).toBe(3);
  });

  it('shows a failed save, and tries again without undoing later edits', async () => {
    const { rig, state, pageId } = opened;
    const full = fillDisk();
    rig.pen.trace(dash(100));
    rig.pen.trace(dash(200));
    expect([await flushAllSaves(), state().saveStatus]).toEqual([false, 'failed']);
    rig.board.undo();
    await pass(1000);
    full.mockRestore();
    await pass(RETRY_AFTER_MS);
    expect([await storedCount(pageId), state().saveStatus]).toEqual([1, 'saved']);
  });

  it('still holds unsaved ink after a switch of page, and after leaving and coming back', async () => {
    const { notebook, rig, pageId, release } = opened;
    await notebook.addPage();
    const secondId = opened.state().currentPageId;
    await notebook.goToPage(pageId);
    fillDisk();
    rig.pen.trace(dash(100));
    await notebook.goToPage(secondId);
    void release();
    await pass(10_000);
    expect((await (await open(sessionId)).notebook.readPage(pageId)).strokes).toHaveLength(1);
  });

  it('drops the ink of a session that was deleted meanwhile', async () => {
    opened.rig.pen.trace(dash(100));
    await deleteSession(sessionId);
    expect(await flushAllSaves()).toBe(true);
    expect(await database.all('SELECT * FROM strokes')).toEqual([]);
  });
});

describe('loading', () => {
  it('gives back the same ink and view after any edits and saves', async () => {
    const spot = fc.tuple(
      fc.double({ min: 0, max: 300, noNaN: true }),
      fc.nat(300),
      fc.double({ min: 0, max: 1, noNaN: true }),
    );
    const action = fc.record({
      what: fc.constantFrom('pen', 'pen', 'highlighter', 'eraser', 'lasso', 'undo', 'redo', 'wait', 'zoom'),
      spots: fc.array(spot, { minLength: 1, maxLength: 8 }),
    });
    // Through JSON, which has one zero.
    const plain = ({ page, board }: TestBoard) =>
      JSON.stringify([
        page.strokes().map((s) => [s.id, s.tool, s.color, s.width, s.order, s.points]),
        board.camera.view,
      ]);
    await fc.assert(
      fc.asyncProperty(fc.array(action, { maxLength: 30, size: 'max' }), async (actions) => {
        const { board, pen } = opened.rig;
        for (const { what, spots } of actions) {
          if (what === 'undo' || what === 'redo') board[what]();
          else if (what === 'wait') await pass(1100);
          else if (what === 'zoom') board.camera.zoomBy(0.5 + spots[0]![2]);
          else {
            board.chooseTool({ tool: what, color: '#1D4ED8', width: 3.5 });
            if (what === 'lasso')
              pen.trace([
                [0, 0],
                [300, 0],
                [0, 300],
              ]);
            pen.trace(spots);
          }
        }
        const before = plain(opened.rig);
        expect(plain((await reopen()).rig)).toBe(before);
      }),
      { seed: 21, numRuns: 25 },
    );
  });

  it.each(["x'0102'", "'text'", 'substr(ink, 1, 30)'])(
    'loses one stroke to a row damaged as %s, and writes past it',
    async (damage) => {
      for (const y of [100, 200, 300]) opened.rig.pen.trace(dash(y));
      await flushAllSaves();
      await database.run(`UPDATE strokes SET ink = ${damage} WHERE position = 2`);
      const { rig, state, pageId } = await reopen();
      expect([rig.page.strokeCount, state().damagedStrokes]).toEqual([2, 1]);
      rig.pen.trace(dash(400));
      await flushAllSaves();
      expect(await loadStrokes(pageId)).toMatchObject({ strokes: { length: 3 }, damaged: 1 });
    },
  );

  it('takes no ink on a page that failed to load, until a retry loads it', async () => {
    const { notebook, rig, state, pageId } = opened;
    rig.pen.trace(dash(100));
    await notebook.addPage();
    await pass(0);
    jest.spyOn(database, 'all').mockRejectedValueOnce(new Error('I/O error'));
    await notebook.goToPage(pageId);
    expect(state().pageStatus).toBe('failed');
    rig.pen.trace(dash(200));
    await pass(5000);
    await notebook.goToPage(pageId);
    expect(rig.page.strokes().map(({ points }) => points[1])).toEqual([100]);
  });
});

describe('pages', () => {
  it('stop at 50, and only the one shown is in memory', async () => {
    const { notebook, state } = opened;
    await Promise.all(Array.from({ length: 55 }, () => notebook.addPage()));
    await pass(0);
    expect(await listPages(sessionId)).toHaveLength(LIMITS.pagesPerSession);
    expect(state().pages.filter(({ id }) => notebook.findPage(id)!.isLoaded)).toHaveLength(1);
  });

  it('each keep their own undo history and view', async () => {
    const { notebook, rig, pageId, state } = opened;
    rig.pen.trace(dash(100));
    rig.board.camera.setView({ x: 50, y: 70, zoom: 2 });
    await notebook.addPage();
    await pass(0);
    expect([state().canUndo, rig.board.camera.view.zoom]).toEqual([false, 1]);
    await notebook.goToPage(pageId);
    rig.board.undo();
    expect([rig.page.strokeCount, rig.board.camera.view]).toEqual([0, { x: 50, y: 70, zoom: 2 }]);
  });

  it('leave a blank page when the only one is deleted', async () => {
    const { notebook, rig, pageId, state } = opened;
    rig.pen.trace(dash(100));
    await notebook.deletePage(pageId);
    await flushAllSaves();
    expect(await listPages(sessionId)).toMatchObject([{ id: state().currentPageId, strokeCount: 0 }]);
    expect(await database.all('SELECT * FROM strokes')).toEqual([]);
  });
});

describe('revisions', () => {
  it('go up at the first change after a request, even across a restart', async () => {
    opened.rig.pen.trace(dash(100));
    expect(await opened.notebook.markReferenced(opened.pageId)).toMatchObject({
      revision: 1,
      strokes: { length: 1 },
    });
    const { rig, state } = await reopen();
    rig.pen.trace(dash(200));
    rig.pen.trace(dash(300));
    expect(state().pages[0]!.revision).toBe(2);
  });

  it('go up on each referenced page when the problem is edited', async () => {
    await opened.notebook.addPage();
    await opened.notebook.markReferenced(opened.pageId);
    await opened.release();
    await currentWorkspace().notebooks.markProblemEdited(sessionId);
    expect((await listPages(sessionId)).map(({ revision }) => revision)).toEqual([2, 1]);
  });
});
