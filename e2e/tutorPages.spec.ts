import type { Page } from '@playwright/test';
import type { TutorRequest } from '@whiteboard/contract';
import type { StandIn } from '@whiteboard/contract/stand-in';
import { PNG } from 'pngjs';
import { button, doubleTextSize, expectAccessible, launchApp } from './support/app';
import { expect, PHONE, test } from './support/fixtures';
import { openNewProblem, radio, startSolving } from './support/problems';
import {
  allowTutor,
  ask,
  confirmLines,
  expectRingAround,
  marks,
  panel,
  requests,
  writeLines,
} from './support/tutor';

const lastSent = ({ calls }: StandIn) =>
  calls.findLast(({ path }) => path === '/tutor')!.body as TutorRequest;
const picture = (page: Page, name: string) =>
  page.screenshot({ path: test.info().outputPath(`${name}.png`) });

test('a review marks each page for one check, and its feedback leads to the page', async ({
  page,
  standIn,
}) => {
  await launchApp(page);
  await writeLines(page, 1);
  await button(page, 'Add page').click();
  await expect(page.getByLabel('Whiteboard', { exact: true })).toHaveAttribute('data-strokes', '0');
  await writeLines(page, 1, 2);
  await allowTutor(page);
  await ask(page, 'Multi-page review');
  await confirmLines(page);
  await expectRingAround(page, 2);
  expect(lastSent(standIn).image).toHaveLength(2);
  await expect(panel(page)).toContainText('19 checks left');
  await picture(page, 'review');

  await button(page, /^Page 1, line 1: Follows/).click();
  await expect(marks(page)).toHaveCount(1);
  await expect(marks(page)).toHaveAccessibleName(/^Tick beside line 1/);
});

test('a page with only a photo sends it, and gets text without marks', async ({ page, standIn }) => {
  const photo = new PNG({ width: 900, height: 600 });
  photo.data.fill(200);
  await launchApp(page);
  await openNewProblem(page);
  const chooser = page.waitForEvent('filechooser');
  await radio(page, 'Photo library').click();
  await (await chooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer: PNG.sync.write(photo) });
  await button(page, 'Use picture').click();
  await startSolving(page);
  await allowTutor(page);
  await ask(page, 'Hint');

  await expect(requests(page)).toContainText('Look again');
  expect(lastSent(standIn).photo).toMatch(/^\/9j\//);
  expect(lastSent(standIn).image).toBeUndefined();
  await expect(marks(page)).toHaveCount(0);
  await button(page, 'Next hint').click();
  await expect(requests(page).first()).toContainText('Hint 2 of 3');
});

for (const [name, viewport, largeText] of [
  ['with text at 200%', PHONE, true],
  ['on its side', { width: PHONE.height, height: PHONE.width }, false],
] as const) {
  test(`the tutor works on a phone ${name}`, async ({ page, standIn: _ }) => {
    await page.setViewportSize(viewport);
    if (largeText) await doubleTextSize(page);
    await launchApp(page);
    await writeLines(page, 1);
    await allowTutor(page);
    await picture(page, 'asking');
    await ask(page, 'Check step');
    await confirmLines(page);
    await expect(marks(page)).toHaveCount(2);
    await expect(marks(page).first()).toBeInViewport();
    await picture(page, 'answered');
    await button(page, 'Report').scrollIntoViewIfNeeded();
    await expect(button(page, 'Report')).toBeInViewport();
    await expectAccessible(page);
  });
}
