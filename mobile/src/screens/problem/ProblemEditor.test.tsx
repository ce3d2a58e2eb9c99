import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readDraft } from '../../storage/drafts';
import { createSession, readSession } from '../../storage/sessions';
import { freshWorkspace, renderInApp } from '../../testing/harness';
import { ProblemEditor } from './ProblemEditor';

const id = 'session';
const handlers = { onTextChanged: jest.fn(async () => {}), onClose: jest.fn() };

async function open() {
  renderInApp(<ProblemEditor session={(await readSession(id))!} {...handlers} />);
  await screen.findByLabelText('Problem');
}

async function change(field: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(field), text);
  await screen.findByDisplayValue(text);
}

async function save() {
  fireEvent.press(screen.getByLabelText('Save'));
  await waitFor(() => expect(handlers.onClose).toHaveBeenCalled());
  await waitFor(() => expect(screen.getByLabelText('Save')).toBeEnabled());
}

beforeEach(async () => {
  jest.clearAllMocks();
  await freshWorkspace();
  await createSession({ id, title: 'Mine', subject: 'other', origin: 'typed', problemText: 'Old text' });
  await open();
});

test('a new text counts as a change of the pages, and keeps the title and subject', async () => {
  await change('Problem', 'Find the velocity');
  await save();
  expect(await readSession(id)).toMatchObject({
    problemText: 'Find the velocity',
    title: 'Mine',
    subject: 'other',
  });
  expect(handlers.onTextChanged).toHaveBeenCalledTimes(1);
  expect(await readDraft(id)).toBeNull();
});

test('a new title does not', async () => {
  await change('Title', 'Renamed');
  await save();
  expect((await readSession(id))?.title).toBe('Renamed');
  expect(handlers.onTextChanged).not.toHaveBeenCalled();
});

test('an unsaved edit comes back until it is discarded', async () => {
  await change('Problem', 'Unsaved');
  screen.unmount();
  await open();
  expect(screen.getByLabelText('Problem').props.value).toBe('Unsaved');
  fireEvent.press(screen.getByLabelText('Discard draft'));
  fireEvent.press(screen.getByLabelText('Discard'));
  await screen.findByDisplayValue('Old text');
  expect(await readDraft(id)).toBeNull();
});
