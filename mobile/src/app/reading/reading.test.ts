import { loadReader, SAMPLES_PER_LABEL } from '@whiteboard/handwriting';
import { MAX_STROKES } from '@whiteboard/ink';
import { database } from '../../storage/database';
import { countUnreadPages } from '../../storage/pageSearch';
import { listSessions } from '../../storage/sessionList';
import type { Session } from '../../storage/sessions';
import { listSamples, saveSamples } from '../../storage/symbolSamples';
import { wipeWorkspace } from '../../storage/wipe';
import { connectStandIn, flushAllSaves, freshWorkspace } from '../../testing/harness';
import { drag, openNewNotebook, writeByHand } from '../../testing/writing';
import type { Notebook } from '../notebook/notebook';
import { PageTooFullError, prepareRequest } from '../tutor/prepareRequest';
import { replaceWorkspace } from '../workspace/replaceWorkspace';
import { currentWorkspace } from '../workspace/workspace';
import { toTyped } from './toTyped';

let notebook: Notebook;
let session: Session;
let reads: jest.SpyInstance;
/** How many times the reader has been stepped. */
let steps: number;

const pageId = () => notebook.store.getState().currentPageId;
const sleep = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));
const pause = () => flushAllSaves().then(() => currentWorkspace().backgroundReading.catchUp());
const found = async (search: string) =>
  (await listSessions({ search })).map(({ foundOnPage }) => foundOnPage);
const prepare = () =>
  prepareRequest(notebook, currentWorkspace().handwriting, session, [], {
    mode: 'step_check',
    pageIds: [pageId()],
  });

beforeEach(async () => {
  await freshWorkspace();
  ({ notebook, session } = await openNewNotebook('Solve for x'));
  const prototype = Object.getPrototypeOf(await loadReader());
  const { read } = prototype;
  steps = 0;
  reads = jest.spyOn(prototype, 'read').mockImplementation(function* (this: unknown, ...args) {
    const work = read.apply(this, args);
    for (let step = work.next(); ; step = work.next()) {
      steps++;
      if (step.done) return step.value;
      yield;
    }
  });
});
afterEach(() => jest.restoreAllMocks());

it('reads a line once, in a pause, and again only when its strokes change', async () => {
  writeByHand(notebook, 1, '2x + 3 = 7');
  writeByHand(notebook, 2, '2x = 4');
  await pause();
  expect(reads).toHaveBeenCalledTimes(2);

  drag(notebook, 'lasso', [
    [40, 160],
    [500, 160],
    [500, 260],
    [40, 260],
    [40, 162],
  ]);
  drag(notebook, 'lasso', [
    [120, 200],
    [140, 250],
    [160, 300],
  ]);
  const { lines } = (await prepare()).asked.pageRefs[0]!;
  expect(lines.map(({ reading }) => reading?.text)).toEqual(['2x+3=7', '2x=4']);
  expect(lines[1]!.box!.y).toBeGreaterThan(260);
  expect(reads).toHaveBeenCalledTimes(2);

  drag(notebook, 'eraser', [
    [90, 70],
    [90, 150],
  ]);
  await pause();
  expect(reads).toHaveBeenCalledTimes(3);
  expect(await database.all('SELECT inkKey FROM lineReadings')).toHaveLength(2);
});

it.each([
  ['in a pause', pause],
  ['for a request', prepare],
])('stops reading %s while the pen is down, and goes on once it lifts', async (_when, start) => {
  for (const line of [1, 2, 3, 4, 5]) writeByHand(notebook, line, '3(x - 2) = 2x + 5');
  const reading = start();
  while (steps === 0) await sleep(0);
  const lift = drag(
    notebook,
    'pen',
    [
      [600, 700],
      [610, 740],
    ],
    false,
  );
  const before = steps;
  await sleep(1000);
  expect(steps).toBe(before);
  lift();
  await reading;
  expect(steps).toBeGreaterThan(before);
});

it('lets search find what was written or typed on a page, until it is erased, with no call to the server', async () => {
  const standIn = connectStandIn();
  await notebook.addPage();
  writeByHand(notebook, 1, 'x^2 + 3x = 25');
  await currentWorkspace().handwriting.answer(pageId(), {
    key: 'typed:000001',
    text: 'sin θ = 0.5',
    ignored: false,
    strokes: [],
    leftOut: [],
  });
  await pause();
  expect(await found('x² + 3x')).toEqual([2]);
  expect(await found('solve θ 25')).toEqual([2]);
  expect(await found('solve')).toEqual([null]);
  expect(await found('x^3')).toEqual([]);

  drag(notebook, 'eraser', [
    [60, 112],
    [500, 112],
    [500, 100],
    [60, 100],
  ]);
  await pause();
  expect(await found('3x')).toEqual([]);
  expect(await countUnreadPages()).toBe(0);
  expect(standIn.calls).toEqual([]);
});

it('sends the readings of earlier pages, each with its place and confidence', async () => {
  writeByHand(notebook, 1, '2x = 4');
  await notebook.addPage();
  expect((await prepare()).asked.earlier).toEqual([
    { text: '2x=4', page: 1, line: 1, confidence: expect.any(Number) },
  ]);
});

it('leaves a dot, a scribble and a full page unread', async () => {
  drag(notebook, 'pen', [[100, 100]]);
  drag(
    notebook,
    'pen',
    Array.from({ length: 60 }, (_, turn) => [300 + (turn % 2) * 120, 400 + turn]),
  );
  expect((await prepare()).asked.pageRefs[0]!.lines).toEqual([]);
  for (let n = 2; n < MAX_STROKES; n++) {
    const [x, y] = [10 + (n % 100) * 15, 10 + Math.floor(n / 100) * 11];
    notebook.board.page!.add({
      id: `s${n}`,
      tool: 'pen',
      color: '#111827',
      width: 2,
      points: new Float32Array([x, y, 0.5, x + 8, y + 8, 0.5]),
    });
  }
  await expect(prepare()).rejects.toBeInstanceOf(PageTooFullError);
  await pause();
  expect(await countUnreadPages()).toBe(0);
  expect(reads).not.toHaveBeenCalled();
});

it("gives the reader the problem, the confirmed lines and the student's symbols, until local data is deleted", async () => {
  const { handwriting } = currentWorkspace();
  writeByHand(notebook, 1, '2x = 4');
  const [line] = await handwriting.readNow({ ...(await notebook.readPage(pageId())), sessionId: session.id });
  await handwriting.answer(pageId(), { ...line!, text: '2x=4', reading: line!.reading!.readings[0] });
  writeByHand(notebook, 2, 'x = 2');
  await prepare();
  expect(reads.mock.lastCall[1]).toEqual({
    problem: 'Solve for x',
    confirmed: ['2x=4'],
    samples: await listSamples(),
  });
  expect(await listSamples()).toHaveLength(4);

  await replaceWorkspace(wipeWorkspace);
  ({ notebook, session } = await openNewNotebook('Next'));
  writeByHand(notebook, 1, 'x = 2');
  await prepare();
  expect(reads.mock.lastCall[1]).toEqual({ problem: 'Next', confirmed: [], samples: [] });
});

it("keeps a label's newest samples, and only the last answer to a line", async () => {
  await saveSamples('line', [{ label: 'z', shape: 'mistaken' }]);
  await saveSamples('line', [{ label: '2', shape: 'meant' }]);
  for (let n = 0; n <= SAMPLES_PER_LABEL; n++)
    await saveSamples(`line ${n}`, [{ label: 'x', shape: `${n}` }]);
  expect((await listSamples()).map(({ shape }) => shape)).toEqual([
    'meant',
    ...Array.from({ length: SAMPLES_PER_LABEL }, (_, n) => `${n + 1}`),
  ]);
});

it.each([
  ['\\frac{x+1}{2}\\leq4', '(x+1)/2 ≤ 4'],
  ['x^{2}=\\sqrt{x+1}', 'x² = √(x+1)'],
])('starts a field from %s as plain text', (latex, typed) => expect(toTyped(latex)).toBe(typed));

it('never starts a field from text that says something else', () => {
  expect(toTyped('\\frac{3}{2x}')).not.toBe(toTyped('\\frac{3}{2}x'));
});
