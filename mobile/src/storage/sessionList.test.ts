import { freshWorkspace } from '../testing/harness';
import { readDraft, saveDraft } from './drafts';
import { listSessions, SESSIONS_PER_BATCH } from './sessionList';
import { createSession, deleteSession, updateSession } from './sessions';

const titles = async (search: string, subject?: 'physics') =>
  (await listSessions({ search, subject })).map(({ title }) => title);
const add = (title: string, problemText?: string, subject: 'maths' | 'physics' = 'maths') =>
  createSession({ title, problemText, subject, origin: 'typed' });

beforeEach(async () => {
  await freshWorkspace();
  let now = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => ++now);
});

test('search finds every word in the title or the problem, however it was written', async () => {
  await add('Équations', 'Solve x² + 3x = 10');
  await add('Ramp', 'A block is 50% of the way down', 'physics');
  expect(await titles('')).toEqual(['Ramp', 'Équations']);
  expect(await titles('EQUATION x^2+3x')).toEqual(['Équations']);
  expect(await titles('block solve')).toEqual([]);
  expect(await titles('%')).toEqual(['Ramp']);
  expect(await titles("_' OR 1 --")).toEqual([]);
  expect(await titles('', 'physics')).toEqual(['Ramp']);
});

test('an edit moves a session to the top and is found by search', async () => {
  const id = await add('First', 'about apples');
  await add('Second');
  await updateSession(id, { title: 'Renamed' });
  expect(await titles('')).toEqual(['Renamed', 'Second']);
  expect(await titles('renamed apples')).toEqual(['Renamed']);
  expect(await titles('first')).toEqual([]);
});

test('sessions come in batches', async () => {
  for (let number = 0; number <= SESSIONS_PER_BATCH; number++) await add(`No. ${number}`);
  expect(await titles('')).toHaveLength(SESSIONS_PER_BATCH);
  expect(await listSessions({ search: '' }, SESSIONS_PER_BATCH)).toMatchObject([
    { title: 'No. 0', pageCount: 1 },
  ]);
});

test("a session's draft is deleted with it", async () => {
  const id = await add('First');
  await saveDraft(id, { text: 'unsaved', title: null, subject: null });
  await deleteSession(id);
  expect(await readDraft(id)).toBeNull();
});
