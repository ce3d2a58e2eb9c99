import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { StandIn } from '@whiteboard/contract/stand-in';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { tryOwedDeletions, useOwedDeletions } from '../../api/owedDeletions';
import { answerConsent } from '../../app/consent/consent';
import { sessionForQuestion } from '../../app/practice/creations';
import { currentWorkspace } from '../../app/workspace/workspace';
import type { StackRoutes } from '../../navigation/routes';
import { files } from '../../storage/files';
import { listShelf, readSet } from '../../storage/practice';
import { readSession } from '../../storage/sessions';
import { keepSource } from '../../storage/sources';
import { connectStandIn, freshWorkspace, renderInApp } from '../../testing/harness';
import { connectUploads, HeldUpload } from '../../testing/uploadRequest';
import { PracticeScreen } from './PracticeScreen';
import { QuestionPanel } from './QuestionPanel';
import { StudySetScreen } from './StudySetScreen';

jest.mock('expo-document-picker');

const Stack = createNativeStackNavigator<StackRoutes>();
const OPTIONS = { count: 5, difficulty: 'easy' } as const;
let standIn: StandIn;

const callsTo = (path: string) => standIn.calls.filter((call) => call.path === path);
const idsSentTo = (path: string) => callsTo(path).map(({ body }) => (body as { id: string }).id);

async function press(name: string) {
  const control = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(control));
}

function pickedFile() {
  const file = new File(Paths.cache, 'picked');
  file.write('Momentum is mass times velocity.');
  return file.uri;
}

function willPick(name: string, size = 32) {
  const assets = [{ name, size, uri: pickedFile(), lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets });
}

async function uploadedSource() {
  const sourceId = await keepSource({ uri: pickedFile(), filename: 'Notes.md', kind: 'md', sizeBytes: 32 });
  await currentWorkspace().uploads.upload(sourceId);
  return sourceId;
}

async function savedSet() {
  const { id } = (await currentWorkspace().creations.generateSet(await uploadedSource(), OPTIONS)) as {
    id: string;
  };
  return (await readSet(id))!;
}

/** Makes the server answer the next call to `path` itself. */
function answerOnce(path: string, status: number, body: object) {
  const passOn = globalThis.fetch;
  let answered = false;
  globalThis.fetch = (async (url: string, init: RequestInit) => {
    if (answered || !url.endsWith(path)) return passOn(url, init);
    answered = true;
    return { status, text: async () => JSON.stringify(body) };
  }) as typeof fetch;
}

function renderPractice() {
  return renderInApp(
    <Stack.Navigator>
      <Stack.Screen name="Tabs" component={PracticeScreen} />
      <Stack.Screen name="StudySet" component={StudySetScreen} />
    </Stack.Navigator>,
  );
}

beforeEach(async () => {
  await freshWorkspace();
  standIn = connectStandIn();
  connectUploads();
  answerConsent(true);
});

it('uploads from disk without the name of the file, with progress, cancel and retry', async () => {
  HeldUpload.hold = true;
  willPick('My Notes.TXT');
  renderPractice();
  await screen.findByText('No sources yet');
  await press('Add source');
  await screen.findByText('Uploading… 50%');
  expect(HeldUpload.latest?.form?.getAll('file')).toEqual([
    expect.objectContaining({ name: 'source.txt', uri: expect.stringMatching(/^file:.*source\.txt$/) }),
  ]);

  await press('Cancel');
  HeldUpload.hold = false;
  await press('Retry');
  await screen.findByRole('button', { name: 'Generate set' });
  expect(callsTo('/sources')).toHaveLength(1);
});

it.each([
  ['slides.pptx', 32, /Only PDF/],
  ['book.pdf', 21 * 2 ** 20, /larger than 20 MB/],
  ['empty.txt', 0, /No readable text/],
])('refuses %s on the device', async (name, size, message) => {
  willPick(name, size);
  renderPractice();
  await screen.findByText('No sources yet');
  await press('Add source');
  await screen.findByText(message);
  expect(await files.list()).toEqual([]);
  expect(HeldUpload.latest).toBeUndefined();
});

it('retries a failed set under the same id, and opens it', async () => {
  await uploadedSource();
  standIn.fault = 'provider_failed';
  renderPractice();
  await press('Generate set');
  await press('Fewer questions');
  await press('Generate');
  await screen.findByText(/did not answer/);
  standIn.fault = undefined;
  await press('Retry');
  await screen.findByRole('button', { name: 'Work on question 1' });
  const [{ sets, unanswered }] = await listShelf();
  expect(idsSentTo('/sets')).toEqual([sets[0].id, sets[0].id]);
  expect(sets[0].solved).toHaveLength(9);
  expect(unanswered).toBeUndefined();
});

it('takes a new id for other options, and keeps none after a refusal', async () => {
  const sourceId = await uploadedSource();
  standIn.fault = 'provider_failed';
  await expect(currentWorkspace().creations.generateSet(sourceId, OPTIONS)).rejects.toMatchObject({
    code: 'provider_failed',
  });
  standIn.fault = 'refusal';
  await expect(
    currentWorkspace().creations.generateSet(sourceId, { ...OPTIONS, count: 6 }),
  ).resolves.toHaveProperty('refusal');
  expect(new Set(idsSentTo('/sets')).size).toBe(2);
  expect(await listShelf()).toEqual([{ source: expect.anything(), sets: [] }]);
});

it('sends the source and the set again when the server has forgotten them', async () => {
  const { set, questions } = await savedSet();
  const notFound = { code: 'not_found', message: 'Gone.' };
  answerOnce('/similar', 404, notFound);
  answerOnce('/sets/restore', 404, notFound);
  await currentWorkspace().creations.generateFollowUp(questions[1], 'similar');

  const after = (await readSet(set.id))!;
  expect(callsTo('/sources')).toHaveLength(2);
  expect(callsTo('/sets/restore')[0].body).toMatchObject({ setId: set.id, sourceId: after.source.remoteId });
  expect(after.questions[5]).toMatchObject({
    number: 6,
    relation: 'similar',
    parentQuestionId: questions[1].id,
  });
});

it('owes a deletion while offline, and keeps the notebooks', async () => {
  const { source, questions } = await savedSet();
  const sessionId = await sessionForQuestion(questions[0].id);
  expect(await sessionForQuestion(questions[0].id)).toBe(sessionId);
  standIn.fault = 'offline';
  await currentWorkspace().uploads.deleteSource(source);
  await tryOwedDeletions();
  expect(useOwedDeletions.getState().paths).toEqual([`/sources/${source.remoteId}`]);
  expect([await listShelf(), await files.list()]).toEqual([[], []]);
  expect(await readSession(sessionId)).toMatchObject({
    origin: 'practice',
    problemText: questions[0].prompt,
  });

  standIn.fault = undefined;
  await tryOwedDeletions();
  expect(callsTo(`/sources/${source.remoteId}`)).toHaveLength(1);
  expect(useOwedDeletions.getState().paths).toEqual([]);
});

it('at the limit pauses follow-ups, and still checks an answer and marks it solved', async () => {
  const { questions } = await savedSet();
  standIn.entitlement.creationsUsed = 3;
  answerOnce('/answers/check', 200, { verdict: 'right' });
  renderInApp(<QuestionPanel questionId={questions[0].id} />);
  await screen.findByText(/^Limit reached/);
  expect(screen.getByRole('button', { name: 'Related next' })).toBeDisabled();

  await press('Answer');
  fireEvent.changeText(screen.getByLabelText('Your final answer'), '-1');
  await press('Check answer');
  await screen.findByText(/That matches/);
  await press('Close');
  await waitFor(() => expect(screen.getByRole('checkbox', { name: 'Solved' })).toBeChecked());
});
