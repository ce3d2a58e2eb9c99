import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { button, doubleTextSize, expectAccessible, launchApp } from './support/app';
import { expect, PHONE, SIZES, test } from './support/fixtures';
import { cdpOf, chooseTool, fillPage, lineBetween, penEvent, screenMapping, shown } from './support/pen';
import { strokeCount, touchEvent, waitForSaved, whiteboard, writeStrokes } from './support/pen';
import { coloursAt, inkAt } from './support/pixels';
import { openNewProblem, radio, startSolving } from './support/problems';

const dash = (y: number) => lineBetween([100, y], [300, y], 4);
const viewOf = async (page: Page) => (await shown(page)).view;

test('every quick stroke, dot and sample is kept, through a reload that comes at once', async ({ page }) => {
  await launchApp(page);
  const dots = Array.from({ length: 10 }, (_, i) => [[105 + 20 * i, 300]]);
  const wave = Array.from({ length: 241 }, (_, i) => [100 + 2 * i, 180 + 30 * Math.sin(i / 5)]);
  await chooseTool(page, 'Thick');
  await writeStrokes(page, [wave]);
  await waitForSaved(page);
  await writeStrokes(page, dots);
  expect(await shown(page)).toMatchObject({ strokes: 11, points: 251 });

  await launchApp(page, page.url());
  expect(await shown(page)).toMatchObject({ strokes: 11, points: 251 });
  expect(await inkAt(page, [...dots.flat(), wave[240]!])).not.toContain(false);
  await expect(radio(page, 'Thick')).toBeChecked();
});

test('a palm leaves no mark, a second finger pinches, and finger drawing can be had back', async ({
  page,
}) => {
  await launchApp(page);
  const [cdp, at, home] = [await cdpOf(page), await screenMapping(page), await viewOf(page)];
  const slide = async (end: 'touchEnd' | 'stay' = 'touchEnd') => {
    await touchEvent(cdp, 'touchStart', [at([500, 500])]);
    await touchEvent(cdp, 'touchMove', [at([450, 440])]);
    if (end === 'touchEnd') await touchEvent(cdp, end);
  };
  const fingerSwitch = page.getByRole('switch', { name: 'Draw with finger' });

  await expect(fingerSwitch).toBeHidden();
  for (const y of [100, 200]) {
    await slide('stay');
    await writeStrokes(page, [dash(y)]);
    await touchEvent(cdp, 'touchEnd');
  }
  await penEvent(cdp, 'down', at([100, 300]));
  await slide();
  await penEvent(cdp, 'up', at([200, 300]));
  expect(await shown(page)).toMatchObject({ strokes: 3, view: home });

  await fingerSwitch.click();
  // Longer than a touch is taken for the writing hand.
  await page.waitForTimeout(500);
  await slide();
  expect(await strokeCount(page)).toBe(4);

  await slide('stay');
  await touchEvent(cdp, 'touchStart', [at([450, 440]), at([550, 440])]);
  await touchEvent(cdp, 'touchMove', [at([400, 440]), at([600, 440])]);
  await touchEvent(cdp, 'touchEnd');
  expect(await strokeCount(page)).toBe(4);
  expect((await viewOf(page)).scale / home.scale).toBeCloseTo(2, 1);
});

test('the mouse, wheel and keys work, and each page keeps its ink and view', async ({ page }) => {
  await launchApp(page);
  const at = await screenMapping(page);
  const [x, y] = at([100, 100]);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + 150, y, { steps: 4 });
  await page.mouse.up();
  for (const [keys, left] of [
    ['Control+z', 0],
    ['Control+Shift+z', 1],
    ['Meta+z', 0],
    ['Control+y', 1],
  ] as const) {
    await page.keyboard.press(keys);
    expect(await strokeCount(page), keys).toBe(left);
  }
  await page.mouse.wheel(0, 50);
  await expect.poll(async () => (await viewOf(page)).offsetY).toBe(-50);
  const { scale } = await viewOf(page);
  await page.keyboard.down('Control');
  await page.mouse.wheel(0, -100);
  await page.keyboard.up('Control');
  await expect.poll(async () => (await viewOf(page)).scale).toBeGreaterThan(scale);
  const first = await shown(page);

  await button(page, 'Add page').click();
  await expect(radio(page, 'Page 2')).toBeChecked();
  await expect.poll(() => shown(page)).toMatchObject({ strokes: 0, view: { scale } });
  await button(page, 'Delete page').click();
  await expect(radio(page, 'Page 2')).toBeHidden();
  await expect.poll(() => shown(page)).toEqual(first);
  await launchApp(page, page.url());
  expect(await shown(page)).toEqual(first);

  await button(page, 'Delete page').click();
  await button(page, 'Delete').click();
  await expect.poll(() => strokeCount(page)).toBe(0);
});

test('the eraser and the lasso work on a page of many saved strokes', async ({ page }) => {
  await launchApp(page);
  const far = Array.from({ length: 600 }, (_, i) => dash(1000 + 2 * i));
  await fillPage(page, [dash(100), dash(180), dash(260), ...far]);
  await waitForSaved(page);
  await launchApp(page, page.url());

  await chooseTool(page, 'Eraser');
  await writeStrokes(page, [
    [
      [210, 60],
      [210, 220],
    ],
  ]);
  await chooseTool(page, 'Lasso');
  await writeStrokes(page, [
    [
      [60, 230],
      [340, 230],
      [340, 290],
      [60, 290],
    ],
    lineBetween([200, 260], [200, 420], 3),
  ]);
  expect(
    await inkAt(
      page,
      [100, 180, 260, 420].map((y) => [150, y]),
    ),
  ).toEqual([false, false, false, true]);
  await button(page, 'Delete selection').click();
  expect(await strokeCount(page)).toBe(far.length);
  for (let i = 0; i < 3; i++) await button(page, 'Undo').click();
  expect(
    await inkAt(
      page,
      [100, 180, 260, 420].map((y) => [150, y]),
    ),
  ).toEqual([true, true, true, false]);
});

test("a problem's photo lies under the ink, cannot be erased, and outlasts a lost GPU context", async ({
  page,
}) => {
  const photo = new PNG({ width: 400, height: 200 });
  photo.data.fill(Buffer.from([0, 0, 255, 255]));
  await launchApp(page);
  await openNewProblem(page);
  const chooser = page.waitForEvent('filechooser');
  await radio(page, 'Photo library').click();
  await (
    await chooser
  ).setFiles({ name: 'problem.png', mimeType: 'image/png', buffer: PNG.sync.write(photo) });
  await button(page, 'Use picture').click();
  await startSolving(page);

  await chooseTool(page, 'Highlighter');
  await writeStrokes(page, [dash(100)]);
  await chooseTool(page, 'Eraser');
  await writeStrokes(page, [dash(300)]);
  const lost = await whiteboard(page).locator('canvas').elementHandle();
  await lost!.evaluate((canvas: HTMLCanvasElement) =>
    canvas.getContext('webgl2')!.getExtension('WEBGL_lose_context')!.loseContext(),
  );
  await page.waitForFunction((canvas) => !canvas!.isConnected, lost);

  await expect(async () => {
    const [highlighted, rubbed] = await coloursAt(page, [
      [200, 100],
      [200, 300],
    ]);
    expect(highlighted![0]).toBeGreaterThan(60);
    expect(highlighted![2]).toBeGreaterThan(120);
    expect(rubbed!.map((channel) => channel > 200)).toEqual([false, false, true]);
    expect(rubbed![0]).toBeLessThan(20);
  }).toPass({ timeout: 20_000 });
});

test('a browser without WebGL still shows ink', async ({ page }) => {
  await page.addInitScript(() => {
    const { getContext } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = function (
      this: HTMLCanvasElement,
      kind: string,
      options: unknown,
    ) {
      return kind.startsWith('webgl') ? null : getContext.call(this, kind, options);
    } as typeof getContext;
  });
  await launchApp(page);
  await writeStrokes(page, [dash(100)]);
  expect(
    await inkAt(page, [
      [150, 100],
      [150, 140],
    ]),
  ).toEqual([true, false]);
});

test('a second tab says that the workspace is open, and takes over with the ink', async ({
  page,
  context,
}) => {
  await launchApp(page);
  await writeStrokes(page, [dash(100)]);
  const second = await context.newPage();
  await second.goto(page.url());
  await expect(second.getByText('Already open in another tab')).toBeVisible({ timeout: 60_000 });
  await page.close();
  expect(await strokeCount(second)).toBe(1);
});

for (const [name, size] of SIZES) {
  test(`on a ${name} the tools are in reach, change sides and pass axe`, async ({ page }) => {
    await page.setViewportSize(size);
    await launchApp(page);
    await button(page, 'Dismiss the guide').click();
    const sheet = (await whiteboard(page).boundingBox())!;
    expect(sheet.width * sheet.height).toBeGreaterThan(0.5 * size.width * size.height);

    const penX = async () => (await radio(page, 'Pen').boundingBox())!.x;
    expect(await penX()).toBeLessThan(sheet.x + 20);
    await button(page, /options$/).click();
    await button(page, 'Move tools to the right').click();
    expect(await penX()).toBeGreaterThan(size.width - 130);
    for (const choice of await page.getByRole('radio').all()) {
      await expect(choice).toBeInViewport({ ratio: 1 });
      const { width, height } = (await choice.boundingBox())!;
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
    }
    await expectAccessible(page);
  });
}

test('a phone with doubled text keeps room to write, upright and on its side', async ({ page }) => {
  await doubleTextSize(page);
  await page.setViewportSize(PHONE);
  await launchApp(page);
  for (const size of [PHONE, { width: PHONE.height, height: PHONE.width }]) {
    await page.setViewportSize(size);
    await expect.poll(async () => (await whiteboard(page).boundingBox())!.height).toBeGreaterThan(250);
    for (const label of ['Undo', 'Pages']) await expect(button(page, label)).toBeInViewport({ ratio: 1 });
    await writeStrokes(page, [dash(100)]);
  }
  expect(await strokeCount(page)).toBe(2);
});
