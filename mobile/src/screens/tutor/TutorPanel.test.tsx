import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { LIMITS } from '@whiteboard/contract';
import { refreshEntitlement } from '../../api/entitlement';
import { NotebookContext } from '../../app/notebook/NotebookContext';
import { readSession } from '../../storage/sessions';
import { listMarks, readSnapshots } from '../../storage/tutorRequests';
import { renderInApp } from '../../testing/harness';
import {
  ask,
  changeSession,
  notebook,
  pageId,
  sent,
  session,
  setUpTutorTests,
  standIn,
  writeLine,
} from '../../testing/tutorRig';
import { MarksLayer } from './MarksLayer';
import { TutorPanel } from './TutorPanel';
import { TutorButtons, TutorProvider } from './TutorSlots';

// These tests hold whatever is read, so here the weights fail to load. readings.test.tsx has the reader.
jest.mock('@whiteboard/handwriting', () => ({
  ...jest.requireActual('@whiteboard/handwriting'),
  loadReader: () => Promise.reject(new Error('No weights')),
}));

setUpTutorTests();

describe('the panel', () => {
  const SLOW = { timeout: 30_000 };
  const show = () =>
    renderInApp(
      <NotebookContext value={{ notebook, session }}>
        <TutorProvider>
          <TutorButtons />
          <TutorPanel inSheet={false} />
          <MarksLayer />
        </TutorProvider>
      </NotebookContext>,
    );
  const press = async (name: string) =>
    fireEventAsync.press(await screen.findByRole('button', { name, disabled: false }, SLOW));
  const sees = (text: string | RegExp) => screen.findByText(text, undefined, SLOW);

  it.each([
    ['rate_limited', /Too many requests/, 'Retry'],
    ['provider_failed', /did not answer/, 'Retry'],
    ['unauthorized', /signed out/, 'Sign in'],
  ] as const)('explains %s, and recovers for one check', async (fault, message, remedy) => {
    show();
    await sees('20 checks left');
    standIn.fault = fault;
    await press('Send');
    await sees(message);
    await screen.findByRole('button', { name: 'Send', disabled: false }, SLOW);
    standIn.fault = undefined;
    await press(remedy);
    await sees('19 checks left');
    await screen.findByLabelText('Ring around line 2: the first error', undefined, SLOW);
  });

  it('says that the reader did not load, and takes typed lines instead', async () => {
    standIn.feedback = () => ({ refusal: 'I cannot read that.', reason: 'cannot_read_ink' }) as never;
    show();
    await press('Tutor');
    await press('Send');
    await screen.findAllByText(/reader did not load/);
    await fireEventAsync.changeText(await screen.findByLabelText('Line 1'), '2x = 8');
    await fireEventAsync.press(screen.getAllByRole('button', { name: 'Send' }).at(-1)!);
    await waitFor(() => expect(sent()[1]?.pageRefs[0]!.lines![0]!.text).toBe('2x = 8'), SLOW);
  });

  it("states each part's answer and what was assumed, sends the book's answer, and draws the quiet mark", async () => {
    standIn.feedback = () => ({
      text: 'Hello',
      engine: 'stand-in',
      lines: [],
      answer: 'unconfirmed',
      parts: [
        { label: 'a', answer: 'right' },
        { label: 'b', answer: 'unconfirmed' },
      ],
      assumed: ['angles in degrees'],
      annotations: [
        { pageId: pageId(), lineId: 1, kind: 'tick' },
        { pageId: pageId(), lineId: 2, kind: 'follows' },
      ],
    });
    show();
    await fireEventAsync.press(await screen.findByRole('radio', { name: 'Check step' }));
    await press("Add the book's answer");
    await fireEventAsync.changeText(screen.getByLabelText('Answer'), ' x = 4 ');
    await press('Save');
    await waitFor(() => expect(screen.queryByLabelText('Answer')).toBeNull());
    changeSession((await readSession(session.id))!);
    await act(() => ask());
    expect(sent()[0]!.answerKey).toBe('x = 4');
    await sees('(a) Your answer is right.');
    await sees('(b) I could not confirm your answer.');
    await sees(/degrees/);
    await screen.findByLabelText(/^Tick beside line 1/);
    await screen.findByLabelText(/^Arrow beside line 2/);
  });

  it('refreshes the count after a cancelled request, and says what Retry would do on a changed page', async () => {
    standIn.fault = 'timeout';
    show();
    await sees('20 checks left');
    await press('Send');
    await waitFor(() => expect(sent()).toHaveLength(1), SLOW);
    standIn.entitlement.checksUsed = 1;
    await press('Cancel');
    await sees('19 checks left');
    await sees('If the answer was ready, Retry fetches it for free.');
    act(() => writeLine(3));
    await sees(/the page as it was then/);
  });

  it('stops saying that the allowance is used up once there are checks again', async () => {
    standIn.entitlement.checksUsed = 20;
    await ask();
    show();
    await sees('Your allowance is used up.');
    standIn.entitlement.checksLimit = 200;
    await act(refreshEntitlement);
    await sees(/no checks left then/);
    expect(screen.queryByText(/used up|Limit reached/)).toBeNull();
  });

  it('removes the pictures of a deleted page, and says how the pages of a review have changed', async () => {
    const firstPage = pageId();
    await notebook.addPage();
    writeLine(1);
    const { id } = await ask({ mode: 'review', pageIds: [firstPage, pageId()] });
    show();
    await act(() => notebook.deletePage(firstPage));
    await sees('Page 1 here has been deleted. Page 2 here is now page 1.');
    expect((await readSnapshots(id)).snapshots).toMatchObject([
      { picture: null, ink: [], lines: [] },
      { picture: expect.any(String) },
    ]);
    await press('Page as seen');
    await sees('The picture was deleted with the page.');
  });

  it("ticks a page that is added after the review's picker was touched", async () => {
    await notebook.addPage();
    show();
    await fireEventAsync.press(await screen.findByRole('radio', { name: 'Multi-page review' }));
    await fireEventAsync.press(screen.getByRole('checkbox', { name: 'Page 1' }));
    await act(() => notebook.addPage());
    expect(
      screen.getAllByRole('checkbox', { checked: true }).map(({ props }) => props.accessibilityLabel),
    ).toEqual(['Page 2', 'Page 3']);
  });

  it('says a sentence once, and says before Send that the built-in tutor cannot help with code', async () => {
    const usual = standIn.feedback;
    standIn.feedback = (request) => ({ ...usual(request), text: 'This line does not follow.' });
    await ask();
    changeSession({ subject: 'coding' });
    show();
    await sees('What I read');
    expect(screen.getAllByText('This line does not follow.')).toHaveLength(1);
    await sees(/cannot help with code/);
  });

  it('takes a question about a reply, and sends the conversation so far with it', async () => {
    let turn = 0;
    standIn.feedback = () => ({ text: `Reply ${++turn}`, engine: 'stand-in', lines: [], annotations: [] });
    await ask({ mode: 'hint' });
    await ask({ mode: 'hint' });
    show();
    for (const question of ['Why?', 'And then?']) {
      await press('Ask about this');
      await fireEventAsync.changeText(screen.getByLabelText('Your question'), question);
      await press('Send question');
      await sees(`You asked: ${question}`);
    }
    expect(sent()[3]).toMatchObject({ mode: 'explain', ask: 'And then?' });
    expect(sent().map(({ thread }) => thread?.map(({ from, text }) => `${from}: ${text}`))).toEqual([
      undefined,
      ['tutor: Reply 1'],
      ['tutor: Reply 1', 'tutor: Reply 2'],
      ['tutor: Reply 1', 'tutor: Reply 2', 'student: Why?', 'tutor: Reply 3'],
    ]);
    await sees('16 checks left');
  });

  it('fails with Retry after 60 seconds', async () => {
    const timers = jest.spyOn(globalThis, 'setTimeout');
    standIn.fault = 'timeout';
    show();
    await press('Send');
    await waitFor(() => expect(sent()).toHaveLength(1), SLOW);
    const due = timers.mock.calls.filter(([, delay]) => delay === LIMITS.appTimeoutMs);
    timers.mockRestore();
    act(() => due.forEach(([expire]) => expire()));
    await sees(/took too long/);
    expect(screen.getByRole('button', { name: 'Retry' })).toBeTruthy();
  });

  it('shows a refusal as text, uncharged, and reports it', async () => {
    standIn.fault = 'refusal';
    show();
    await press('Send');
    await sees(/Nothing was charged/);
    expect(standIn.entitlement.checksUsed).toBe(0);
    await press('Report');
    await press('Send report');
    await waitFor(
      () =>
        expect(standIn.calls.find(({ path }) => path === '/reports')?.body).toMatchObject({
          feedback: 'I cannot help with that.',
        }),
      SLOW,
    );
  });

  it('shows a note on an unknown line as text only, and says when the page is gone', async () => {
    standIn.feedback = () => ({
      text: 'Hello',
      engine: 'stand-in',
      lines: [],
      annotations: [{ pageId: pageId(), lineId: 9, kind: 'error', note: 'Stray' }],
    });
    expect(await listMarks((await ask()).id)).toEqual([]);
    show();
    await sees('Stray');
    await act(() => notebook.deletePage(pageId()));
    await sees('Deleted page · Revision 1');
  });
});
