// Each version's fixtures were made by the app that wrote that version. They never change: a later release must still open them whole.
import { finish } from '@whiteboard/handwriting';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { workingLinesOf } from '../app/reading/workingLines';
import { currentWorkspace } from '../app/workspace/workspace';
import { database } from '../storage/database';
import { files } from '../storage/files';
import { migrate } from '../storage/migrations';
import { listPages } from '../storage/pages';
import { countUnreadPages } from '../storage/pageSearch';
import { listShelf, readQuestion } from '../storage/practice';
import { listSessions } from '../storage/sessionList';
import { readSession } from '../storage/sessions';
import { listSources } from '../storage/sources';
import { loadStrokes } from '../storage/strokes';
import { listSamples } from '../storage/symbolSamples';
import { listMarks, listRequests, readSnapshots } from '../storage/tutorRequests';
import { readTypedLines } from '../storage/typedLines';
import { freshWorkspace } from '../testing/harness';
import expected from './fixtures/workspace-v1.json';
import expectedOfVersion2 from './fixtures/workspace-v2.json';
import { readBackup } from './readBackup';
import { restoreBackup } from './restoreBackup';

const fixture = (name: string) => join(__dirname, 'fixtures', name);
const sum = (numbers: Iterable<number>) => [...numbers].reduce((total, each) => total + each, 0);

async function describePage({
  id,
  revision,
  backgroundImagePath,
}: Awaited<ReturnType<typeof listPages>>[number]) {
  const { strokes, damaged } = await loadStrokes(id);
  return {
    revision,
    backgroundImagePath,
    damaged,
    strokes: strokes.length,
    inkSum: sum(strokes.map(({ points }) => sum(points))),
  };
}

async function describeRequest({
  id,
  asked,
  state,
  reply,
}: Awaited<ReturnType<typeof listRequests>>[number]) {
  const { snapshots } = await readSnapshots(id);
  const marks = (await listMarks(id)).map(({ shape }) => shape);
  return { mode: asked.mode, state, reply, marks, strokesSeen: snapshots.map(({ ink }) => ink.length) };
}

/** What a student would find, read as the app reads it. */
async function describeWorkspace() {
  const sessions = (await listSessions({ search: '' })).map(async ({ id }) => {
    const { title, subject, problemText, origin, questionId } = (await readSession(id))!;
    return {
      title,
      subject,
      problemText,
      origin,
      question: questionId && (await readQuestion(questionId)),
      pages: await Promise.all((await listPages(id)).map(describePage)),
      requests: await Promise.all((await listRequests(id)).map(describeRequest)),
    };
  });
  return { sessions: await Promise.all(sessions), shelf: await listShelf() };
}

const openDatabase = async (name: string) => {
  await database.replaceWith(new Uint8Array(readFileSync(fixture(name))));
  await migrate(database);
};
const restore = async (name: string) => restoreBackup(await readBackup(`file://${fixture(name)}`));
const found = async (search: string) =>
  (await listSessions({ search })).map(({ title, foundOnPage }) => [title, foundOnPage]);

beforeEach(freshWorkspace);

it('opens a device database of version 1', async () => {
  await openDatabase('workspace-v1.db');
  expect(await describeWorkspace()).toMatchObject(expected);
});

it('restores a backup of version 1, with its files', async () => {
  await restore('backup-v1.zip');
  const workspace = await describeWorkspace();
  expect(workspace).toMatchObject(expected);

  const [source] = await listSources();
  expect(Buffer.from(await files.read(source.localPath)).toString()).toContain('Solve 3x + 4 = 19.');
  const [photo] = workspace.sessions.flatMap(({ pages }) =>
    pages.flatMap((page) => page.backgroundImagePath ?? []),
  );
  expect([...(await files.read(photo)).subarray(0, 2)]).toEqual([0xff, 0xd8]);
});

it.each([
  ['device database', () => openDatabase('workspace-v1.db')],
  ['backup', () => restore('backup-v1.zip')],
])('reads the pages of a %s of version 1 for search, and changes nothing else', async (_name, open) => {
  await open();
  expect(await found('x = 7')).toEqual([]);
  expect(await countUnreadPages()).toBeGreaterThan(0);
  await currentWorkspace().backgroundReading.catchUp();
  expect(await countUnreadPages()).toBe(0);
  expect(await found('x = 7')).toEqual([['Welcome problem', 1]]);
  expect(await describeWorkspace()).toMatchObject(expected);
});

it('finds the text that was typed for each written line under version 1', async () => {
  await openDatabase('workspace-v1.db');
  const [welcome] = await listSessions({ search: 'Welcome' });
  const [{ id }] = await listPages(welcome.id);
  const lines = finish(workingLinesOf((await loadStrokes(id)).strokes, await readTypedLines(id)));
  expect(lines.map(({ text }) => text)).toEqual(['3(x - 2) = 2x + 5', '3x - 2 = 2x + 5', 'x = 7']);
});

it.each([
  ['device database', () => openDatabase('workspace-v2.db')],
  ['backup', () => restore('backup-v2.zip')],
])(
  "opens a %s of version 2, with the student's symbols, the book's answer and the words for search",
  async (_name, open) => {
    await open();
    const { samples, ...workspace } = expectedOfVersion2;
    expect(await describeWorkspace()).toMatchObject(workspace);
    expect(await listSamples()).toEqual(samples);
    expect(await found('3x - 2')).toEqual([['T', 1]]);
    expect(await readSession((await listSessions({ search: '' }))[0].id)).toMatchObject({
      answerKey: 'x = 11',
    });
  },
);
