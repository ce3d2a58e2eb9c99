import { waitFor } from '@testing-library/react-native';
import { spotsAlong, TestBoard } from '@whiteboard/ink/testing';
import { signIn } from '../../api/session';
import { database } from '../../storage/database';
import { createSession, readSession } from '../../storage/sessions';
import { loadStrokes } from '../../storage/strokes';
import { listRequests } from '../../storage/tutorRequests';
import { wipeWorkspace } from '../../storage/wipe';
import { connectStandIn, flushAllSaves, freshWorkspace, holdNotebook } from '../../testing/harness';
import { answerConsent } from '../consent/consent';
import type { Notebook } from '../notebook/notebook';
import { prepareRequest } from '../tutor/prepareRequest';
import { replaceWorkspace } from './replaceWorkspace';
import { currentWorkspace } from './workspace';

let sessionId: string;
let pageId: string;
let notebook: Notebook;
let write: (y: number) => void;
/** A database in which the page holds one stroke. */
let saved: Uint8Array;

const storedCount = async () => (await loadStrokes(pageId)).strokes.length;
const restore = (onReplaced: () => void) => database.replaceWith(saved).then(onReplaced);
const wipeThenRestore = () => replaceWorkspace(wipeWorkspace).then(() => replaceWorkspace(restore));

async function withFullDisk(work: () => Promise<unknown>) {
  const full = jest.spyOn(database, 'transaction').mockRejectedValue(new Error('disk full'));
  await work().finally(() => full.mockRestore());
}

beforeEach(async () => {
  await freshWorkspace();
  sessionId = await createSession({ title: 'Test', subject: 'maths', origin: 'drawn' });
  notebook = await holdNotebook(sessionId).notebook;
  pageId = notebook.store.getState().currentPageId;
  await notebook.goToPage(pageId);
  const rig = new TestBoard(notebook.board);
  write = (y) => rig.pen.trace(spotsAlong([100, y], [200, y + 30]));
  write(100);
  await flushAllSaves();
  saved = await database.serialize();
});

it('lets no ink that failed to save land on a restored page, and opens that page afresh', async () => {
  write(200);
  await withFullDisk(() => replaceWorkspace(restore));
  await notebook.autosave.flush();
  expect(await storedCount()).toBe(1);
  const reopened = await holdNotebook(sessionId).notebook;
  expect((await reopened.readPage(pageId)).strokes).toHaveLength(1);
});

it('lets no old notebook write after a wipe', async () => {
  await wipeThenRestore();
  write(200);
  await notebook.autosave.flush();
  await expect(notebook.addPage()).rejects.toThrow();
  expect(await storedCount()).toBe(1);
  expect(await database.all('SELECT id FROM pages')).toEqual([{ id: pageId }]);
});

it('keeps unsaved ink when the restore fails', async () => {
  write(200);
  await withFullDisk(() =>
    expect(replaceWorkspace(() => Promise.reject(new Error('Failed')))).rejects.toThrow('Failed'),
  );
  await flushAllSaves();
  expect(await storedCount()).toBe(2);
});

it('ends a tutor request before the restore, which then holds the request as it was saved', async () => {
  const standIn = connectStandIn();
  answerConsent(true);
  await signIn();
  standIn.fault = 'timeout';
  const { tutor, handwriting } = currentWorkspace();
  const session = (await readSession(sessionId))!;
  const request = await prepareRequest(notebook, handwriting, session, [], {
    mode: 'hint',
    pageIds: [pageId],
  });
  const sending = tutor.send(notebook, request);
  await waitFor(() => expect(standIn.calls.map(({ path }) => path)).toContain('/tutor'));
  saved = await database.serialize();

  await replaceWorkspace(restore);
  expect(tutor.isSending(request.id)).toBe(false);
  await sending;
  await expect(tutor.send(notebook, { ...request, id: 'late' })).rejects.toThrow();
  expect(await listRequests(sessionId)).toMatchObject([{ id: request.id, state: 'sending' }]);
});
