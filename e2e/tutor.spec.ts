import type { Page } from '@playwright/test';
import { ProviderMock } from '../server/test/providerMock';
import { button, expectAccessible, launchApp } from './support/app';
import { expect, PHONE, SIZES, test } from './support/fixtures';
import { strokeCount, waitForSaved } from './support/pen';
import { field } from './support/problems';
import {
  allowTutor,
  ask,
  confirmLines,
  expectRingAround,
  markPixels,
  marks,
  openTutor,
  panel,
  requests,
  SLIP,
  writeByHand,
  writeLines,
} from './support/tutor';

const dialog = (page: Page) => page.getByRole('dialog');
const picture = (page: Page, name: string) =>
  page.screenshot({ path: test.info().outputPath(`${name}.png`) });

async function expectKeptAfterReload(
  page: Page,
  engine: string,
  ring: Parameters<typeof expectRingAround>[1],
) {
  const strokes = await strokeCount(page);
  await waitForSaved(page);
  await page.reload();
  await expect(marks(page)).toHaveCount(4, { timeout: 60_000 });
  expect(await strokeCount(page)).toBe(strokes);
  await expectRingAround(page, ring);
  await openTutor(page);
  await expect(requests(page).first()).toContainText('Does not follow');
  await expect(requests(page).first()).toContainText(engine);
}

test('a model and the device agree on the ink, the wrong line is ringed unasked, and a corrected reading withdraws the ring', async ({
  page,
  startServer,
}) => {
  const mock = (await ProviderMock.start()).reads(SLIP);
  try {
    await launchApp(page, (await startServer(mock.env())).url);
    const [, slip] = await writeByHand(page, SLIP);
    await allowTutor(page);
    await ask(page, 'Check step');
    await expect(requests(page)).toContainText('Checked by calculation', { timeout: 60_000 });
    await expectRingAround(page, slip);
    expect(mock.calls[0]!.images).toHaveLength(1);
    await expectKeptAfterReload(page, 'AI model', slip);

    await button(page, 'Correct line 2').click();
    await button(page, 'Type it').click();
    await field(page, 'Line 2').fill('3x - 6 = 2x + 5');
    await page.keyboard.press('Enter');
    await expect(page.getByRole('img', { name: /^Tick beside line 2/ })).toBeAttached();
    await expect(page.getByRole('img', { name: /^Ring around line 2/ })).toHaveCount(0);
    await expect(panel(page)).toContainText('19 checks left');
  } finally {
    await mock.close();
  }
});

for (const [name, viewport] of SIZES) {
  test.describe(name, () => {
    test.use({ viewport });

    test('when the weights do not load each line can be typed, and the marks land on the ink', async ({
      page,
    }) => {
      await page.route(/weights.*\.js/, (route) => route.abort());
      await launchApp(page);
      const [, slip] = await writeByHand(page, SLIP);
      await allowTutor(page);
      await picture(page, 'composer');
      await ask(page, 'Check step');
      await expect(dialog(page).getByRole('img', { name: /^Your handwriting/ })).toHaveCount(3, {
        timeout: 60_000,
      });
      await expect(dialog(page)).toContainText('The handwriting reader did not load');
      await field(page, 'Line 1').click();
      await page.keyboard.type(SLIP.join('\n'));
      await picture(page, 'typing');
      await dialog(page).getByRole('button', { name: 'Send' }).click();

      await expect(marks(page)).toHaveCount(4);
      await expectRingAround(page, slip);
      await expect(panel(page)).toContainText('19 checks left');
      await expect(page.getByText('AI feedback may be wrong — verify')).toBeInViewport();
      await picture(page, 'feedback');
      await expectAccessible(page);
      await expectKeptAfterReload(page, 'Built-in tutor', slip);

      await ask(page, 'Hint');
      await expect(marks(page)).toHaveCount(1);
      await expect(marks(page)).toHaveAccessibleName(/^Pin 2/);
      await expect(page.getByRole('img', { name: 'Your handwriting for line 2' })).toBeVisible();
    });

    test('marks lead to their feedback, dim when outdated, and can be hidden or cleared', async ({
      page,
      standIn: _,
    }) => {
      const darkest = async () => Math.min(255, ...(await markPixels(page)).map(({ green }) => green));
      await page.emulateMedia({ reducedMotion: 'reduce' });
      await launchApp(page);
      await writeLines(page, 1, 2);
      await allowTutor(page);
      await ask(page, 'Check step');
      await confirmLines(page);
      await expect(marks(page)).toHaveCount(3);
      await button(page, 'Close the tutor').click();
      await expect.poll(darkest).toBeLessThan(110);

      await page.getByRole('img', { name: /^Pin 2/ }).click({ force: true });
      await expect(page.getByTestId('focused-line')).toContainText('This line does not follow.');
      await expect(page.getByTestId('focused-line')).toBeInViewport();
      expect(await strokeCount(page)).toBe(12);
      await expectRingAround(page, 2);
      await picture(page, 'tapped');

      await button(page, 'Close the tutor').click();
      await button(page, 'Undo').click();
      await expect.poll(darkest).toBeGreaterThan(150);
      await expectRingAround(page, 2);
      await page.getByRole('switch', { name: 'Tutor marks' }).click();
      await expect.poll(darkest).toBe(255);
      await page.getByRole('switch', { name: 'Tutor marks' }).click();

      await openTutor(page);
      await button(page, 'Page as seen').click();
      await expect(dialog(page).getByRole('img', { name: 'Page 1 · Revision 1' }).first()).toBeVisible();
      await picture(page, 'seen');
      await button(page, 'Close').click();
      await button(page, 'Hide marks').click();
      await expect(marks(page)).toHaveCount(0);
      await button(page, 'Show marks').click();
      await expect(marks(page)).toHaveCount(3);
      await button(page, 'Clear marks').click();
      await button(page, 'Clear').click();
      await expect.poll(darkest).toBe(255);
      await expect(requests(page)).toContainText('Look again at your last line.');
    });
  });
}

test('a request cut off by closing the app comes back failed, and Retry sends the same snapshot', async ({
  page,
  standIn,
}) => {
  const sent = () => standIn.calls.filter(({ path }) => path === '/tutor').map(({ body }) => body);
  await launchApp(page);
  await writeLines(page, 1);
  await allowTutor(page);
  standIn.fault = 'timeout';
  await ask(page, 'Check step');
  await expect.poll(sent).toHaveLength(1);
  await expect(requests(page)).toContainText('Looking at your work');

  await page.reload();
  standIn.fault = undefined;
  await openTutor(page);
  await expect(requests(page)).toContainText('Failed');
  await button(page, 'Retry').click();
  await confirmLines(page);
  await expectRingAround(page, 1);
  expect(sent()[1]).toEqual(sent()[0]);
});

test('the built-in tutor answers a question about its hint, and refuses for free what it has no lesson on', async ({
  page,
}) => {
  const askBack = async (question: string) => {
    await button(page, 'Ask about this').click();
    await field(page, 'Your question').fill(question);
    await picture(page, 'asking-back');
    await page.keyboard.press('Enter');
    await expect(requests(page).first()).toContainText(`You asked: ${question}`);
  };
  await page.setViewportSize(PHONE);
  await launchApp(page);
  await allowTutor(page);
  await ask(page, 'Hint');
  await askBack('What is a derivative?');
  await expect(requests(page).first()).toContainText(/rate of change|slope|gradient/);
  await expect(panel(page)).toContainText('18 checks left');
  await askBack('Who won the cup in 1966?');
  await expect(requests(page).first()).toContainText('Nothing was charged.');
  await expect(panel(page)).toContainText('18 checks left');
});
