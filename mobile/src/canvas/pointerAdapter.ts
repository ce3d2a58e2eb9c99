import { NEUTRAL_PRESSURE, type Board, type PointerSample } from '@whiteboard/ink';

const BUTTON = { main: 0, middle: 1, eraser: 5 };
const POINTS_PER_WHEEL_LINE = 16;
const ZOOM_PER_WHEEL_POINT = 0.01;
/** One notch of a mouse wheel reports about 100, where a trackpad's pinch reports a few. */
const LARGEST_ZOOM_WHEEL = 25;
const KEY_ZOOM = 1.25;
const KEY_PAN = 80;
const ARROWS: Record<string, [number, number]> = {
  arrowleft: [1, 0],
  arrowright: [-1, 0],
  arrowup: [0, 1],
  arrowdown: [0, -1],
};

/** Safari's trackpad pinch. */
interface GestureEvent extends MouseEvent {
  scale: number;
}

function listeners() {
  const stop = new AbortController();
  const on = <E extends Event>(target: EventTarget, type: string, handle: (event: E) => void) =>
    target.addEventListener(type, handle as EventListener, { signal: stop.signal, passive: false });
  return { on, stop: () => stop.abort() };
}

/** Feeds the board from DOM pointer and wheel events. Returns a function that stops it. */
export function attachPointers(element: HTMLElement, board: Board): () => void {
  const { on, stop } = listeners();
  const down = new Set<number>();
  let origin = { left: 0, top: 0 };
  let spaceHeld = false;
  let gestureScale = 1;

  const positionOf = (event: MouseEvent) => ({
    x: event.clientX - origin.left,
    y: event.clientY - origin.top,
  });

  function send(
    phase: PointerSample['phase'],
    event: PointerEvent,
    intent?: PointerSample['intent'],
    at = event,
  ) {
    const kind = event.pointerType === 'pen' || event.pointerType === 'touch' ? event.pointerType : 'mouse';
    board.input({
      phase,
      id: event.pointerId,
      kind,
      ...positionOf(at),
      pressure: kind === 'pen' ? at.pressure : NEUTRAL_PRESSURE,
      time: event.timeStamp,
      size: Math.max(event.width, event.height),
      intent,
    });
  }

  function zoomAt(event: MouseEvent, factor: number) {
    origin = element.getBoundingClientRect();
    board.camera.pinch(positionOf(event), positionOf(event), factor);
  }

  on<PointerEvent>(element, 'pointerdown', (event) => {
    const { button } = event;
    if (!Object.values(BUTTON).includes(button)) return;
    event.preventDefault();
    element.focus({ preventScroll: true });
    element.setPointerCapture(event.pointerId);
    origin = element.getBoundingClientRect();
    down.add(event.pointerId);
    const pans = spaceHeld || button === BUTTON.middle;
    send('down', event, pans ? 'pan' : button === BUTTON.eraser ? 'erase' : undefined);
  });
  on<PointerEvent>(element, 'pointermove', (event) => {
    if (!down.has(event.pointerId)) return;
    // A browser sends one event a frame; a fast pen's other samples are folded into it.
    const samples = event.getCoalescedEvents?.() ?? [];
    for (const sample of samples.length > 0 ? samples : [event]) send('move', event, undefined, sample);
  });
  on<PointerEvent>(element, 'pointerup', (event) => down.delete(event.pointerId) && send('up', event));
  for (const type of ['pointercancel', 'lostpointercapture'])
    on<PointerEvent>(element, type, (event) => down.delete(event.pointerId) && send('cancel', event));

  on<WheelEvent>(element, 'wheel', (event) => {
    event.preventDefault();
    if (!board.isIdle) return;
    const unit = event.deltaMode === event.DOM_DELTA_PIXEL ? 1 : POINTS_PER_WHEEL_LINE;
    const [dx, dy] = [event.deltaX * unit, event.deltaY * unit];
    if (event.ctrlKey || event.metaKey) {
      const amount = Math.sign(dy) * Math.min(Math.abs(dy), LARGEST_ZOOM_WHEEL);
      zoomAt(event, Math.exp(-amount * ZOOM_PER_WHEEL_POINT));
    } else if (event.shiftKey && dx === 0) board.camera.panBy(-dy, 0);
    else board.camera.panBy(-dx, -dy);
  });
  on(element, 'gesturestart', (event) => {
    event.preventDefault();
    gestureScale = 1;
  });
  on<GestureEvent>(element, 'gesturechange', (event) => {
    event.preventDefault();
    if (down.size === 0) zoomAt(event, event.scale / gestureScale);
    gestureScale = event.scale;
  });
  // Safari otherwise takes a pencil's quick second touch for a double tap, and drops its stroke.
  for (const type of ['touchstart', 'contextmenu']) on(element, type, (event) => event.preventDefault());

  for (const type of ['keydown', 'keyup'])
    on<KeyboardEvent>(element, type, (event) => {
      if (event.key === ' ') spaceHeld = type === 'keydown';
    });
  on(element, 'blur', () => (spaceHeld = false));
  return stop;
}

function shortcutFor(event: KeyboardEvent, board: Board, onPage: boolean): (() => void) | undefined {
  const key = event.key.toLowerCase();
  if (event.altKey) return undefined;
  if (event.ctrlKey || event.metaKey) {
    if (key === 'z') return () => (event.shiftKey ? board.redo() : board.undo());
    return key === 'y' ? () => board.redo() : undefined;
  }
  if (board.selection && (key === 'delete' || key === 'backspace')) return () => board.deleteSelection();
  if (!onPage || !board.isIdle) return undefined;
  const arrow = ARROWS[key];
  if (arrow) return () => board.camera.panBy(arrow[0] * KEY_PAN, arrow[1] * KEY_PAN);
  if (key === '+' || key === '=') return () => board.camera.zoomBy(KEY_ZOOM);
  if (key === '-') return () => board.camera.zoomBy(1 / KEY_ZOOM);
  return key === 'escape' ? () => board.settle() : undefined;
}

/** Undo, redo and delete work anywhere on the screen but in a field or a dialog; the rest, on the page. */
export function attachShortcuts(element: HTMLElement, board: Board): () => void {
  const { on, stop } = listeners();
  on<KeyboardEvent>(element.ownerDocument, 'keydown', (event) => {
    const target = event.target as HTMLElement;
    if (target.closest('input, textarea, [contenteditable], [aria-modal="true"]')) return;
    const action = shortcutFor(event, board, target === element);
    if (!action) return;
    event.preventDefault();
    action();
  });
  return stop;
}
