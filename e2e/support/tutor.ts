import { expect, type Page } from '@playwright/test';
import { handwrite } from '@whiteboard/ink/hand';
import { PNG } from 'pngjs';
import { allowAi, button } from './app';
import { screenMapping, whiteboard, writeStrokes } from './pen';
import { radio } from './problems';

export type Mode = 'Hint' | 'Check step' | 'Explain concept' | 'Multi-page review';

export const panel = (page: Page) => page.getByTestId('tutor-panel');
export const requests = (page: Page) => page.getByTestId('tutor-request');
export const marks = (page: Page) => page.getByTestId('tutor-mark');

/** Working for the welcome problem, with a slip in line 2. */
export const SLIP = ['3(x - 2) = 2x + 5', '3x - 2 = 2x + 5', 'x = 7'];

/** Where `writeLines` puts a line, in page units. */
export const lineBox = (line: number) => ({
  left: 70,
  right: 184,
  top: 90 * line - 50,
  bottom: 90 * line - 14,
});

/** Each line is "3x = 2", in six strokes. */
export function writeLines(page: Page, ...lines: number[]) {
  const paths = handwrite('3x = 2', 0, 0, 36);
  return writeStrokes(
    page,
    lines
      .map(lineBox)
      .flatMap(({ left, top }) => paths.map((path) => path.map(([x, y]) => [left + x, top + y]))),
  );
}

/** Writes each line in pen strokes, and returns where it is. */
export async function writeByHand(page: Page, lines: string[]) {
  const written = lines.map((text, index) => handwrite(text, 70, 90 * index + 45));
  await writeStrokes(page, written.flat());
  return written.map((paths) => {
    const [xs = [], ys = []] = [0, 1].map((axis) => paths.flat().map((point) => point[axis]!));
    return { left: Math.min(...xs), right: Math.max(...xs), top: Math.min(...ys), bottom: Math.max(...ys) };
  });
}

/** Says yes to every line that the tutor asks about, and returns how many taps that took. */
export async function confirmLines(page: Page) {
  const yes = button(page, 'Yes, I wrote that');
  await expect(yes.first()).toBeVisible({ timeout: 60_000 });
  const count = await yes.count();
  for (let tap = 0; tap < count; tap++) await yes.first().click();
  await expect(page.getByRole('dialog')).toBeHidden();
  return count;
}

export async function openTutor(page: Page) {
  await button(page, 'Tutor').click();
  await expect(panel(page)).toBeVisible();
}

/** Opens the tutor for the first time, and allows it. */
export async function allowTutor(page: Page) {
  await openTutor(page);
  await radio(page, 'Hint').click();
  await allowAi(page);
}

export async function ask(page: Page, mode: Mode) {
  await radio(page, mode).click();
  await panel(page).getByRole('button', { name: 'Send', exact: true }).click();
}

/** The pixels of the whiteboard that are in the tutor's magenta, dimmed or not, in page units. */
export async function markPixels(page: Page) {
  const onScreen = await screenMapping(page);
  const [[originX, originY], [unitX]] = [onScreen([0, 0]), onScreen([1, 0])];
  const scale = unitX - originX;
  const clip = (await whiteboard(page).boundingBox())!;
  const { data, width } = PNG.sync.read(await page.screenshot({ scale: 'css', clip }));
  const found: { x: number; y: number; green: number }[] = [];
  for (let at = 0; at < data.length / 4; at++) {
    const [red, green, blue] = [data[4 * at]!, data[4 * at + 1]!, data[4 * at + 2]!];
    if (red - green < 40 || blue - green < 0.6 * (red - green) || red <= blue) continue;
    const [x, y] = [clip.x + (at % width) - originX, clip.y + Math.floor(at / width) - originY];
    found.push({ x: x / scale, y: y / scale, green });
  }
  return found;
}

/** The tutor's colour is close by on all four sides of the line's ink, and nowhere on it. */
export async function expectRingAround(page: Page, line: number | ReturnType<typeof lineBox>) {
  const { left, right, top, bottom } = typeof line === 'number' ? lineBox(line) : line;
  await expect(async () => {
    const pixels = await markPixels(page);
    const within = (x0: number, x1: number, y0: number, y1: number) =>
      pixels.some(({ x, y }) => x > x0 && x < x1 && y > y0 && y < y1);
    expect({
      left: within(left - 45, left, top, bottom),
      right: within(right, right + 45, top, bottom),
      above: within(left, right, top - 26, top),
      below: within(left, right, bottom, bottom + 26),
      onInk: within(left, right, top, bottom),
    }).toEqual({ left: true, right: true, above: true, below: true, onInk: false });
  }).toPass({ timeout: 30_000 });
}
