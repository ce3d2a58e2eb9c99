import { expect, type CDPSession, type Page } from '@playwright/test';

/** x and y, and optionally the pressure. */
export type Sample = readonly number[];

export const whiteboard = (page: Page) => page.getByLabel('Whiteboard', { exact: true });

const sessions = new WeakMap<Page, Promise<CDPSession>>();

export function cdpOf(page: Page): Promise<CDPSession> {
  if (!sessions.has(page)) sessions.set(page, page.context().newCDPSession(page));
  return sessions.get(page)!;
}

export const twoFrames = (page: Page) =>
  page.evaluate(() => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))));

/** What the whiteboard's last frame showed. */
export async function shown(page: Page) {
  await expect(whiteboard(page)).toHaveAttribute('data-view', / /);
  await twoFrames(page);
  const { view, strokes, points } = await whiteboard(page).evaluate(({ dataset }) => ({ ...dataset }));
  const [scale, offsetX, offsetY] = view!.split(' ').map(Number) as [number, number, number];
  return { view: { scale, offsetX, offsetY }, strokes: Number(strokes), points: Number(points) };
}

export const strokeCount = async (page: Page) => (await shown(page)).strokes;

/** A function from page units to the browser's viewport, as the page lies now. */
export async function screenMapping(page: Page) {
  const { scale, offsetX, offsetY } = (await shown(page)).view;
  const box = (await whiteboard(page).boundingBox())!;
  return ([x, y, ...rest]: Sample) =>
    [box.x + offsetX + x! * scale, box.y + offsetY + y! * scale, ...rest] as [number, number, ...number[]];
}

export const toScreen = async (page: Page, point: Sample) => (await screenMapping(page))(point);

const PEN_EVENTS = { down: 'mousePressed', move: 'mouseMoved', up: 'mouseReleased' } as const;

/** One pen event, in the viewport's coordinates. */
export function penEvent(cdp: CDPSession, phase: keyof typeof PEN_EVENTS, [x, y, force = 0.5]: Sample) {
  return cdp.send('Input.dispatchMouseEvent', {
    type: PEN_EVENTS[phase],
    x: x!,
    y: y!,
    pointerType: 'pen',
    button: 'left',
    buttons: phase === 'up' ? 0 : 1,
    force: phase === 'up' ? 0 : force,
    clickCount: phase === 'move' ? 0 : 1,
  });
}

/** Sends the fingers that are down, in the viewport's coordinates; `touchEnd` lifts them all. */
export function touchEvent(
  cdp: CDPSession,
  type: 'touchStart' | 'touchMove' | 'touchEnd',
  fingers: Sample[] = [],
) {
  return cdp.send('Input.dispatchTouchEvent', {
    type,
    touchPoints: fingers.map(([x, y], id) => ({ id, x: x!, y: y! })),
  });
}

/** Uses the chosen tool along each stroke. They are in page units, and must start in view. */
export async function writeStrokes(page: Page, strokes: readonly (readonly Sample[])[]) {
  const cdp = await cdpOf(page);
  const onScreen = await screenMapping(page);
  for (const stroke of strokes) {
    const samples = stroke.map(onScreen);
    await Promise.all([
      ...samples.map((sample, index) => penEvent(cdp, index === 0 ? 'down' : 'move', sample)),
      penEvent(cdp, 'up', samples.at(-1)!),
    ]);
  }
  await twoFrames(page);
}

export const waitForSaved = (page: Page) => expect(page.getByTestId('ink-saved').last()).toBeAttached();

export const lineBetween = ([x0, y0]: Sample, [x1, y1]: Sample, steps = 8): Sample[] =>
  Array.from({ length: steps + 1 }, (_, i) => [
    x0! + ((x1! - x0!) * i) / steps,
    y0! + ((y1! - y0!) * i) / steps,
  ]);

/** A tool, colour or width, by its name. On a phone, colours and widths are behind the options button. */
export const chooseTool = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true }).click();

/** Writes thousands of strokes in seconds, anywhere on the page, with events made inside the browser. */
export async function fillPage(page: Page, strokes: readonly (readonly Sample[])[]) {
  const onScreen = await screenMapping(page);
  for (let start = 0; start < strokes.length; start += 1000) {
    const batch = strokes.slice(start, start + 1000).map((stroke) => stroke.map(onScreen));
    await whiteboard(page).evaluate((element, json) => {
      for (const stroke of JSON.parse(json) as number[][][]) {
        const samples = stroke.map(([clientX, clientY, pressure = 0.5]) => ({
          pointerId: 1,
          pointerType: 'pen',
          clientX,
          clientY,
          pressure,
        }));
        const coalescedEvents = samples.slice(1).map((sample) => new PointerEvent('pointermove', sample));
        element.dispatchEvent(new PointerEvent('pointerdown', samples[0]));
        if (samples.length > 1)
          element.dispatchEvent(new PointerEvent('pointermove', { ...samples.at(-1), coalescedEvents }));
        element.dispatchEvent(new PointerEvent('pointerup', samples.at(-1)));
      }
    }, JSON.stringify(batch));
  }
  await twoFrames(page);
}
