// The fixtures were made by the released app. They never change: a later release must still open them whole.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { database } from '../storage/database';
import { files } from '../storage/files';
import { migrate } from '../storage/migrations';
import { listPages } from '../storage/pages';
import { listShelf, readQuestion } from '../storage/practice';
import { listSessions } from '../storage/sessionList';
import { readSession } from '../storage/sessions';
import { listSources } from '../storage/sources';
import { loadStrokes } from '../storage/strokes';
import { listMarks, listRequests, readSnapshots } from '../storage/tutorRequests';
import { freshWorkspace } from '../testing/harness';
import expected from './fixtures/workspace-v1.json';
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

beforeEach(freshWorkspace);

it('opens a device database of version 1', async () => {
  await database.replaceWith(new Uint8Array(readFileSync(fixture('workspace-v1.db'))));
  await migrate(database);
  expect(await describeWorkspace()).toMatchObject(expected);
});

it('restores a backup of version 1, with its files', async () => {
  await restoreBackup(await readBackup(`file://${fixture('backup-v1.zip')}`));
  const workspace = await describeWorkspace();
  expect(workspace).toMatchObject(expected);

  const [source] = await listSources();
  expect(Buffer.from(await files.read(source.localPath)).toString()).toContain('Solve 3x + 4 = 19.');
  const [photo] = workspace.sessions.flatMap(({ pages }) =>
    pages.flatMap((page) => page.backgroundImagePath ?? []),
  );
  expect([...(await files.read(photo)).subarray(0, 2)]).toEqual([0xff, 0xd8]);
});
