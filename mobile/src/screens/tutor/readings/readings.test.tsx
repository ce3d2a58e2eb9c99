import { act, fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import type { RecheckRequest, TutorRequest } from '@whiteboard/contract';
import type { StandIn } from '@whiteboard/contract/stand-in';
import { signIn } from '../../../api/session';
import { answerConsent } from '../../../app/consent/consent';
import type { Notebook } from '../../../app/notebook/notebook';
import { NotebookContext } from '../../../app/notebook/NotebookContext';
import { listSamples } from '../../../storage/symbolSamples';
import { connectStandIn, flushAllSaves, freshWorkspace, renderInApp } from '../../../testing/harness';
import { drag, openNewNotebook, writeByHand } from '../../../testing/writing';
import { MarksLayer } from '../MarksLayer';
import { TutorPanel } from '../TutorPanel';
import { TutorButtons, TutorProvider } from '../TutorSlots';

let standIn: StandIn;
let notebook: Notebook;

const bodies = (path: RegExp) => standIn.calls.filter((call) => path.test(call.path)).map(({ body }) => body);
const sentLines = (index: number) => (bodies(/^\/tutor$/)[index] as TutorRequest).pageRefs[0]!.lines!;
const answers = () =>
  (bodies(/recheck$/) as RecheckRequest[]).map(({ lines }) => lines.map(({ text }) => text));
const press = async (name: string | RegExp, role = 'button') =>
  fireEventAsync.press((await screen.findAllByRole(role, { name, disabled: false }))[0]!);
const ring = (line: number) => screen.findByLabelText(`Ring around line ${line}: the first error`);

/** The stand-in asks about its last line only. This has it ask about every line that is not confirmed. */
function askAboutEveryLine() {
  const usual = standIn.feedback;
  standIn.feedback = (request) => {
    const [{ pageId, lines = [] }] = request.pageRefs;
    const confirm = lines.filter(({ text, ignore }) => !text && !ignore).map(({ id }) => ({ pageId, id }));
    return { ...usual(request), confirm };
  };
}

async function check() {
  await press('Check step', 'radio');
  await press('Send');
}

beforeEach(async () => {
  await freshWorkspace();
  standIn = connectStandIn();
  answerConsent(true);
  await signIn();
  const opened = await openNewNotebook('Solve $3(x - 2) = 2x + 5$');
  notebook = opened.notebook;
  writeByHand(notebook, 1, '3(x - 2) = 2x + 5');
  writeByHand(notebook, 2, '3x - 2 = 2x + 5');
  renderInApp(
    <NotebookContext value={opened}>
      <TutorProvider>
        <TutorButtons />
        <TutorPanel inSheet={false} />
        <MarksLayer />
      </TutorProvider>
    </NotebookContext>,
  );
  await press('Tutor');
});
afterEach(flushAllSaves);

it('goes from ink to a ring with one tap after Send, for one check, and never asks twice', async () => {
  await check();
  await screen.findByText('What did you write?');
  expect(screen.queryByLabelText(/^Ring around/)).toBeNull();
  expect(sentLines(0).map(({ reading }) => reading?.text)).toEqual(['3(x-2)=2x+5', '3x-2=2x+5']);
  expect(sentLines(0).map(Object.keys)).toEqual(Array(2).fill(['id', 'box', 'reading']));

  await press('Yes, I wrote that');
  await ring(2);
  expect(screen.queryByText('What did you write?')).toBeNull();
  expect(standIn.entitlement.checksUsed).toBe(1);
  expect((await listSamples()).map(({ label }) => label).sort()).toEqual([...'3x-2=2x+5'].sort());

  await press('Send');
  await screen.findByText('18 checks left');
  expect(sentLines(1)[1]).toMatchObject({ text: '3x-2=2x+5' });
  expect(screen.queryByText('What did you write?')).toBeNull();
});

it('asks all doubtful lines in one view, lets an answer be changed, and sends them together', async () => {
  askAboutEveryLine();
  await check();
  await waitFor(() => expect(screen.getAllByRole('button', { name: 'Yes, I wrote that' })).toHaveLength(2));
  await press('Leave it out');
  await press('Change');
  await press('Yes, I wrote that');
  expect(answers()).toEqual([]);
  await press(/^I wrote /);
  await ring(2);
  expect(answers()).toEqual([['3(x-2)=2x+5', expect.any(String)]]);
  expect(answers()[0]![1]).not.toBe('3x-2=2x+5');
});

it('offers the rivals of a symbol that is tapped in the reading, and learns the one that is chosen', async () => {
  await check();
  const area = within(await screen.findByTestId('reading')).getByTestId('tap-area');
  await fireEventAsync(area, 'pressIn', { nativeEvent: { locationX: 0.97, locationY: 0.5 } });
  await fireEventAsync.press(area);
  await screen.findByText('Change 5 to');
  await press(/^Change to /);
  await press('Yes, I wrote that');
  await ring(2);
  expect(answers()).toEqual([[expect.stringMatching(/^3x-2=2x\+[^5]/)]]);
  expect((await listSamples()).map(({ label }) => label)).not.toContain('5');
});

it('starts typing from the reading, with the maths keys, and Enter goes on to the next line', async () => {
  askAboutEveryLine();
  await check();
  await press('Type it');
  const first = screen.getByDisplayValue('3(x-2) = 2x+5');
  await press('Squared');
  await fireEventAsync(first, 'submitEditing');
  await fireEventAsync(screen.getByDisplayValue('3x-2 = 2x+5'), 'submitEditing');
  await ring(2);
  expect(answers()).toEqual([['3(x-2) = 2x+5^2', '3x-2=2x+5']]);
});

it('keeps the answers when sending them fails, and tries again', async () => {
  await check();
  await screen.findByText('What did you write?');
  standIn.fault = 'offline';
  await press('Yes, I wrote that');
  await screen.findByRole('button', { name: 'Retry' });
  standIn.fault = undefined;
  await press('Retry');
  await ring(2);
});

it('forgets a correction that failed and was then given up', async () => {
  await check();
  await press('Yes, I wrote that');
  await ring(2);
  await press('Correct line 1');
  standIn.fault = 'offline';
  await press(/^I wrote /);
  await screen.findByRole('button', { name: 'Retry' });
  await press('Close');
  standIn.fault = undefined;
  await press('Send');
  await screen.findByText('18 checks left');
  expect(sentLines(1)[0]!.text).toBeUndefined();
});

it('outdates feedback when a typed line changes, and drops that line once it is handwritten', async () => {
  await check();
  await press('Yes, I wrote that');
  await ring(2);
  await press('Type working');
  await press('Add a line');
  await fireEventAsync.changeText(screen.getByPlaceholderText('Line 3'), 'x = 7');
  await press('Cancel');
  await screen.findByText('outdated');

  await act(async () => writeByHand(notebook, 3, 'x = 7'));
  await press('Send');
  await screen.findByText('18 checks left');
  expect(sentLines(1).map(({ box }) => Boolean(box))).toEqual([true, true, true]);
});

it('can put the question off, and come back to it with nothing lost or charged', async () => {
  await check();
  await press('Type it');
  await fireEventAsync.changeText(screen.getByPlaceholderText('Line 2'), '3x - 6');
  await press('Close');
  expect(screen.queryByText('What did you write?')).toBeNull();
  await press('Confirm 1 line');
  await screen.findByDisplayValue('3x - 6');
  await press('Close');
  await press('Send');
  await press('Yes, I wrote that');
  await ring(2);
  expect(answers()).toEqual([['3x - 6']]);
  expect(standIn.entitlement.checksUsed).toBe(1);
});

it('leaves out a dot and a crossed-out line with nothing to dismiss, and can bring the line back', async () => {
  writeByHand(notebook, 3, 'x = 7 + 2');
  drag(notebook, 'pen', [
    [70, 292],
    [160, 290],
    [270, 288],
  ]);
  drag(notebook, 'pen', [
    [70, 302],
    [160, 299],
    [270, 298],
  ]);
  drag(notebook, 'pen', [[600, 700]]);
  await check();
  await press('Yes, I wrote that');
  await ring(2);
  expect(sentLines(0).map(({ role }) => role)).toEqual([undefined, undefined, 'crossed_out']);

  await press('Show 1 left out');
  await press('Check it as working');
  await screen.findByText('What did you write?');
  const type = await screen.findByRole('button', { name: 'Type it' });
  await fireEventAsync.press(type);
  await fireEventAsync.changeText(screen.getByPlaceholderText('Line 3'), 'x = 7 + 2');
  await press('Yes, I wrote that');
  await ring(3);
});

it('leaves a line of Type working unconfirmed until it is edited, and adds a line on Enter', async () => {
  await press('Type working');
  const second = await screen.findByDisplayValue('3x-2 = 2x+5');
  await fireEventAsync.changeText(second, '3x - 6 = 2x + 5');
  await fireEventAsync(second, 'submitEditing');
  await fireEventAsync.changeText(screen.getByPlaceholderText('Line 3'), 'x = 11');
  await fireEventAsync.press(screen.getAllByRole('button', { name: 'Send' }).at(-1)!);
  await screen.findByText('19 checks left');
  expect(sentLines(0).map(({ text }) => text)).toEqual([undefined, '3x - 6 = 2x + 5', 'x = 11']);
});
