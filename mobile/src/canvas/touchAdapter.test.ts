import { HOME_VIEW } from '@whiteboard/ink';
import { TestBoard } from '@whiteboard/ink/testing';
import { PointerType } from 'react-native-gesture-handler';
import { touchGesture } from './touchAdapter';

// The events below come in the order in which gesture-handler's native sources send them.
const { STYLUS, TOUCH } = PointerType;
type Touch = [id: number, x: number, y: number];

function setUp() {
  const { board, page } = new TestBoard();
  const onResting = jest.fn();
  const { handlers } = touchGesture({ input: (sample) => board.input(sample), onResting });
  const fire = (name: keyof typeof handlers, ...args: unknown[]) =>
    (handlers[name] as (...all: unknown[]) => void)(...args);
  const touches =
    (name: keyof typeof handlers) =>
    (pointerType: PointerType, ...changed: Touch[]) =>
      fire(name, { pointerType, changedTouches: changed.map(([id, x, y]) => ({ id, x, y })) });
  return {
    board,
    onResting,
    samples: () => page.strokes().map(({ points }) => [...points]),
    down: touches('onTouchesDown'),
    move: touches('onTouchesMove'),
    up: touches('onTouchesUp'),
    cancel: touches('onTouchesCancelled'),
    begin: (pressure?: number) => fire('onBegin', { stylusData: pressure && { pressure } }),
    update: (pressure: number) => fire('onUpdate', { stylusData: { pressure } }),
    finalize: (succeeded: boolean) => fire('onFinalize', {}, succeeded),
  };
}

let native: ReturnType<typeof setUp>;
beforeEach(() => {
  jest.useFakeTimers();
  native = setUp();
});
afterEach(() => jest.useRealTimers());

it.each(['iOS', 'Android'])('writes from touch-down with pressure, in the order of %s', (platform) => {
  if (platform === 'Android') native.begin(0.25);
  native.down(STYLUS, [0, 10, 10]);
  if (platform === 'iOS') native.begin(0.25);
  native.update(0.75);
  native.move(STYLUS, [0, 11, 12]);
  native.up(STYLUS, [0, 11, 12]);
  native.finalize(true);
  expect(native.samples()).toEqual([[10, 10, 0.25, 11, 12, 0.75]]);
});

it.each([STYLUS, TOUCH])('keeps each quick tap of pointer type %i, though the pan never starts', (type) => {
  for (const x of [10, 20, 30]) {
    native.down(type, [0, x, 5]);
    native.up(type, [0, x, 5]);
    native.finalize(false);
  }
  expect(native.samples()).toEqual([10, 20, 30].map((x) => [x, 5, 0.5]));
});

it('takes a touch beside the stylus for a palm, although the event calls it a stylus', () => {
  native.begin(0.5);
  native.down(STYLUS, [0, 10, 10]);
  native.down(STYLUS, [1, 400, 400]);
  native.move(STYLUS, [0, 20, 10], [1, 300, 300]);
  native.up(STYLUS, [1, 300, 300]);
  native.up(STYLUS, [0, 20, 10]);
  expect([native.samples(), native.board.camera.view]).toEqual([[[10, 10, 0.5, 20, 10, 0.5]], HOME_VIEW]);
});

it('drops a palm that the system cancels when the stylus lands', () => {
  native.down(TOUCH, [0, 400, 400]);
  native.move(TOUCH, [0, 380, 380]);
  native.cancel(TOUCH, [0, 380, 380]);
  native.finalize(false);
  native.begin(0.5);
  native.down(STYLUS, [0, 10, 10]);
  native.up(STYLUS, [0, 10, 10]);
  expect(native.samples()).toEqual([[10, 10, 0.5]]);
});

it('pinches by the whole movement of two fingers, and leaves no mark', () => {
  native.down(TOUCH, [0, 350, 300]);
  native.down(TOUCH, [1, 450, 300]);
  native.move(TOUCH, [0, 320, 300], [1, 480, 300]);
  native.up(TOUCH, [0, 320, 300], [1, 480, 300]);
  expect([native.samples(), native.board.camera.view.zoom]).toEqual([[], 1.6]);
});

it("keeps a stylus's stroke when the gesture is interrupted", () => {
  native.down(STYLUS, [0, 10, 10]);
  native.move(STYLUS, [0, 20, 10]);
  native.finalize(false);
  expect([native.samples().length, native.board.isIdle]).toEqual([1, true]);
});

it.each([
  [2, 1],
  [40, 0],
])('reports a touch that moved %i points as resting %i times', (distance, times) => {
  native.down(TOUCH, [0, 400, 400]);
  native.move(TOUCH, [0, 400 + distance, 400]);
  jest.advanceTimersByTime(1000);
  expect(native.onResting).toHaveBeenCalledTimes(times);
});
