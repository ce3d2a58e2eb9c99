import type { Page } from '@playwright/test';
import { allowAi, button, expectAccessible, launchApp, openTab } from './support/app';
import { expect, SIZES, test } from './support/fixtures';
import { waitForSaved, writeStrokes } from './support/pen';
import { radio } from './support/problems';
import {
  allowTutor,
  ask,
  confirmLines,
  expectRingAround,
  marks,
  openTutor,
  panel,
  requests,
  SLIP,
  writeByHand,
} from './support/tutor';

const picture = (page: Page, name: string) =>
  page.screenshot({ path: test.info().outputPath(`${name}.png`) });

for (const [name, viewport] of [...SIZES, ['small phone', { width: 360, height: 640 }] as const]) {
  test.describe(name, () => {
    test.use({ viewport });

    test('faulty working in pen strokes is ringed with no provider and no key press', async ({ page }) => {
      await launchApp(page);
      const [, slip] = await writeByHand(page, SLIP);
      await openTutor(page);
      await radio(page, 'Check step').click();
      await allowAi(page);
      await button(page, 'Send').click();

      await expect(button(page, 'Yes, I wrote that').first()).toBeVisible({ timeout: 60_000 });
      await expect(page.getByRole('img', { name: /^Ring around/ })).toHaveCount(0);
      await expectAccessible(page);
      await picture(page, 'asked');
      expect(await confirmLines(page)).toBeLessThanOrEqual(2);

      await expectRingAround(page, slip);
      await expect(requests(page)).toContainText('Your answer is not right yet.');
      await expect(requests(page)).toContainText('Built-in tutor');
      await expect(panel(page)).toContainText('19 checks left');
      await picture(page, 'ringed');
    });

    test('a misread symbol is corrected by tapping it, and the working is then right', async ({ page }) => {
      await launchApp(page);
      await writeByHand(page, ['3x - ø = 2x + 5', 'x = 11']);
      await allowTutor(page);
      await ask(page, 'Check step');

      const line = page.getByRole('dialog').getByRole('group', { name: 'Line 1' });
      const reading = line.getByTestId('reading').getByRole('img', { name: '3x-0=2x+5' });
      const { x, y, width, height } = (await reading.boundingBox({ timeout: 60_000 }))!;
      await page.touchscreen.tap(x + 0.36 * width, y + height / 2);
      await expect(line).toContainText('Change 0 to');
      await expectAccessible(page);
      await picture(page, 'rivals');
      await button(page, 'Change to 6').click();
      await confirmLines(page);

      await expect(requests(page)).toContainText('Your answer is right.');
      await expect(page.getByRole('img', { name: /^Tick beside/ })).toHaveCount(2);
      await expect(panel(page)).toContainText('19 checks left');
      await picture(page, 'right');
    });
  });
}

test('search finds handwriting, offline and without consent', async ({ page, context, apiCalls }) => {
  const weights = page.waitForResponse(/weights.*\.js/, { timeout: 60_000 });
  await launchApp(page);
  await (await weights).finished();
  await context.setOffline(true);
  await writeByHand(page, ['7x + 4 = 25']);
  await waitForSaved(page);
  await openTab(page, 'Workspace');
  await page.getByRole('searchbox').fill('7x + 4');
  await expect(page.getByText('Found on page 1')).toBeVisible({ timeout: 60_000 });
  await picture(page, 'found');
  await page.getByRole('searchbox').fill('7x + 4 = 81');
  await expect(page.getByText('Nothing matches')).toBeVisible();
  expect(apiCalls).toEqual([]);
});

test('a dot and a scribble are left unread, for free', async ({ page }) => {
  await launchApp(page);
  await writeStrokes(page, [
    [[100, 100]],
    Array.from({ length: 60 }, (_, turn) => [300 + (turn % 2) * 120, 200 + turn]),
  ]);
  await allowTutor(page);
  await ask(page, 'Check step');
  await expect(requests(page)).toContainText('Nothing was charged.');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(marks(page)).toHaveCount(0);
  await expect(panel(page)).toContainText('20 checks left');
});

test('Send loads the weights that failed to load before', async ({ page }) => {
  await page.route(/weights.*\.js/, (route) => route.abort());
  await launchApp(page);
  await allowTutor(page);
  await expect(panel(page)).toContainText('The handwriting reader did not load');
  await page.unrouteAll();
  const [, slip] = await writeByHand(page, SLIP);
  await ask(page, 'Check step');
  await confirmLines(page);
  await expectRingAround(page, slip);
  await expect(panel(page)).not.toContainText('The handwriting reader did not load');
});
