import { NEUTRAL_PRESSURE, type Point, type PointerSample } from '@whiteboard/ink';
import { Gesture, PointerType, type GestureTouchEvent, type PanGesture } from 'react-native-gesture-handler';

/** A touch that has stayed within this many points for this long is resting. */
const RESTING = { points: 10, ms: 300 };

interface Contact {
  kind: PointerSample['kind'];
  start: Point;
  last: Point;
}

export interface TouchSink {
  input(sample: PointerSample): void;
  /** Every touch that is down has come to rest without going anywhere. */
  onResting(): void;
}

/**
 * Turns gesture-handler's events into samples. Positions come from the touch callbacks, which start at
 * touch-down and report each pointer apart; the pan around them is there only for the stylus's pressure.
 */
export function touchGesture(sink: TouchSink): PanGesture {
  const contacts = new Map<number, Contact>();
  let pressure: number | undefined;
  /** On iOS a stylus's first pressure follows its touch-down, which waits here for it. */
  let heldDown: number | undefined;
  let restTimer: ReturnType<typeof setTimeout> | undefined;

  function send(phase: PointerSample['phase'], id: number) {
    const { kind, last } = contacts.get(id)!;
    const force = kind === 'pen' ? (pressure ?? NEUTRAL_PRESSURE) : NEUTRAL_PRESSURE;
    sink.input({ phase, id, kind, x: last.x, y: last.y, pressure: force, time: performance.now() });
    if (phase === 'up' || phase === 'cancel') contacts.delete(id);
  }

  function releaseHeld() {
    const id = heldDown;
    heldDown = undefined;
    if (id !== undefined) send('down', id);
  }

  /** The pointer type belongs to the event, not the touch: beside a stylus, a new touch is the hand. */
  function kindOf({ pointerType }: GestureTouchEvent): Contact['kind'] {
    if (pointerType === PointerType.MOUSE) return 'mouse';
    const penIsDown = [...contacts.values()].some(({ kind }) => kind === 'pen');
    return pointerType === PointerType.STYLUS && !penIsDown ? 'pen' : 'touch';
  }

  function press(event: GestureTouchEvent) {
    for (const touch of event.changedTouches) {
      releaseHeld();
      const kind = kindOf(event);
      contacts.set(touch.id, { kind, start: touch, last: touch });
      if (kind === 'pen' && pressure === undefined) heldDown = touch.id;
      else send('down', touch.id);
    }
    clearTimeout(restTimer);
    if ([...contacts.values()].every(({ kind }) => kind === 'touch'))
      restTimer = setTimeout(() => contacts.size > 0 && sink.onResting(), RESTING.ms);
  }

  const follow = (phase: PointerSample['phase']) => (event: GestureTouchEvent) => {
    releaseHeld();
    for (const touch of event.changedTouches) {
      const contact = contacts.get(touch.id);
      if (!contact) continue;
      if (phase !== 'cancel') contact.last = touch;
      if (Math.hypot(touch.x - contact.start.x, touch.y - contact.start.y) > RESTING.points)
        clearTimeout(restTimer);
      send(phase, touch.id);
    }
  };

  function notePressure({ stylusData }: { stylusData?: { pressure: number } }) {
    if (stylusData && stylusData.pressure > 0) pressure = stylusData.pressure;
    releaseHeld();
  }

  // Not one chain: Babel would make worklets of the callbacks, each with its own copy of the state above.
  const pan = Gesture.Pan();
  return pan
    .withTestId('whiteboard')
    .runOnJS(true)
    .minDistance(0)
    .shouldCancelWhenOutside(false)
    .onTouchesDown(press)
    .onTouchesMove(follow('move'))
    .onTouchesUp(follow('up'))
    .onTouchesCancelled(follow('cancel'))
    .onBegin(notePressure)
    .onUpdate(notePressure)
    .onFinalize((_event, succeeded) => {
      releaseHeld();
      clearTimeout(restTimer);
      for (const id of [...contacts.keys()]) send(succeeded ? 'up' : 'cancel', id);
      pressure = undefined;
    });
}
