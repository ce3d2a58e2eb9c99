import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import * as picker from 'expo-image-picker';
import { Linking } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { database } from '../../storage/database';
import { readDraft } from '../../storage/drafts';
import { files } from '../../storage/files';
import { listSessions } from '../../storage/sessionList';
import { readSession } from '../../storage/sessions';
import { freshWorkspace, renderInApp } from '../../testing/harness';
import { CaptureScreen } from './CaptureScreen';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

// A picture here is a file that holds its size and what was done to it, as JSON.
jest.mock('expo-image-manipulator', () => {
  const { File, Paths } = require('expo-file-system');
  let saved = 0;
  const manipulate = (uri: string) => {
    const steps: Record<string, unknown>[] = [];
    const step = (name: string) => (options: unknown) => (steps.push({ [name]: options }), context);
    const context: Record<string, unknown> = {
      rotate: step('rotate'),
      crop: step('crop'),
      resize: step('resize'),
      release() {},
      async renderAsync() {
        const original = JSON.parse(Buffer.from(await new File(uri).bytes()).toString());
        const { width, height } = Object.assign(
          {},
          original,
          ...steps.map(({ crop, resize }) => crop ?? resize),
        );
        async function saveAsync() {
          const file = new File(Paths.cache, `saved-${saved++}`);
          file.write(JSON.stringify({ width, height, steps }));
          return { uri: file.uri, width, height };
        }
        return { width, height, saveAsync, release() {} };
      },
    };
    return context;
  };
  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg', PNG: 'png' } };
});

const navigation = { replace: jest.fn(), setOptions: jest.fn() };
const press = async (name: string) => fireEvent.press(await screen.findByLabelText(name));
const type = (name: string, text: string) => fireEvent.changeText(screen.getByLabelText(name), text);

async function open() {
  renderInApp(<CaptureScreen navigation={navigation as never} />);
  await screen.findByLabelText('Problem');
}

async function start() {
  await press('Start solving');
  await waitFor(() => expect(navigation.replace).toHaveBeenCalled());
  await waitFor(() => expect(screen.getByLabelText('Start solving')).toBeEnabled());
  return (await readSession(navigation.replace.mock.calls[0][1].sessionId))!;
}

function offer(launch: typeof picker.launchCameraAsync, content: string) {
  const file = new File(Paths.cache, 'picked.jpg');
  file.write(content);
  jest
    .mocked(launch)
    .mockResolvedValue({ canceled: false, assets: [{ uri: file.uri, width: 0, height: 0 }] });
}

const allowCamera = (granted: boolean) =>
  jest.mocked(picker.requestCameraPermissionsAsync).mockResolvedValue({ granted } as never);

beforeEach(async () => {
  jest.clearAllMocks();
  await freshWorkspace();
});

test('stores a problem exactly as typed, with the suggested title and subject', async () => {
  const text = '  A 2\u00a0kg mass accelerates at 3 m/s².\n\tFind the force. ';
  await open();
  type('Problem', text);
  expect(await start()).toMatchObject({
    problemText: text,
    subject: 'physics',
    title: 'A 2 kg mass accelerates at 3 m/s²',
  });
  expect(await readDraft(null)).toBeNull();
});

test('refuses an empty problem, and keeps and explains one that is too long', async () => {
  await open();
  await press('Start solving');
  await screen.findByText('Type or paste a problem first.');
  type('Problem', 'a'.repeat(5003));
  await screen.findByText(/this has 3 more/);
  await press('Start solving');
  expect(screen.getByLabelText('Problem').props.value).toHaveLength(5003);
  await act(async () => expect(await listSessions({ search: '' })).toEqual([]));
});

test('a draft comes back, and outlives a session that was drawn instead', async () => {
  await open();
  type('Problem', 'Half a thought');
  await press('Coding');
  screen.unmount();
  await open();
  expect(screen.getByLabelText('Problem').props.value).toBe('Half a thought');
  await press('Draw');
  expect(await start()).toMatchObject({ origin: 'drawn', subject: 'coding', problemText: null });
  expect(await readDraft(null)).toEqual({ text: 'Half a thought', title: null, subject: null });
});

test('a failed save is shown, and the text stays', async () => {
  await open();
  type('Problem', 'Keep me');
  jest.spyOn(database, 'transaction').mockRejectedValueOnce(new Error('disk full'));
  await press('Start solving');
  await screen.findByText(/could not be saved/);
  expect((await start()).problemText).toBe('Keep me');
});

test('a 48-megapixel photo is scaled down, turned, cropped and stored, and no other copy stays', async () => {
  allowCamera(true);
  offer(picker.launchCameraAsync, JSON.stringify({ width: 8000, height: 6000, location: 'home' }));
  await open();
  await press('Camera');
  await press('Rotate right');
  fireEvent(screen.getByTestId('crop-stage'), 'layout', {
    nativeEvent: { layout: { width: 344, height: 444 } },
  });
  await act(async () =>
    fireGestureHandler(getByGestureTestId('crop-bottomRight'), [
      {},
      {},
      { translationX: 0, translationY: -200 },
    ]),
  );
  await press('Use picture');
  const { id, origin } = await start();
  screen.unmount();

  expect(origin).toBe('camera');
  const path = `sessions/${id}/problem.jpeg`;
  expect(await database.all('SELECT backgroundImagePath FROM pages')).toEqual([
    { backgroundImagePath: path },
  ]);
  expect(JSON.parse(Buffer.from(await files.read(path)).toString()).steps).toEqual([
    { rotate: 90 },
    { crop: { originX: 0, originY: 0, width: 2400, height: 1600 } },
    { resize: { width: 2048, height: 1365 } },
  ]);
  expect(Paths.cache.list()).toEqual([]);
});

test('a denied camera says how to enable it, and the library still works', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  allowCamera(false);
  await open();
  await press('Camera');
  await screen.findByText(/open Settings, find this app and allow Camera/);
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalled();
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();

  offer(picker.launchImageLibraryAsync, JSON.stringify({ width: 40, height: 30 }));
  await press('Photo library');
  await press('Use picture');
  expect((await start()).origin).toBe('image');
});

test('an unreadable picture gets a message and cannot start a session', async () => {
  offer(picker.launchImageLibraryAsync, 'not a picture');
  await open();
  await press('Photo library');
  await screen.findByText(/could not be read/);
  expect(screen.getByLabelText('Start solving')).toBeDisabled();
});

test('a session that cannot be saved leaves no picture behind', async () => {
  offer(picker.launchImageLibraryAsync, JSON.stringify({ width: 40, height: 30 }));
  await open();
  await press('Photo library');
  await press('Use picture');
  jest.spyOn(database, 'transaction').mockRejectedValueOnce(new Error('disk full'));
  await press('Start solving');
  await screen.findByText(/could not be saved/);
  expect(await files.list()).toEqual([]);
});
