import type { Page } from '@playwright/test';
import { drawLesson, drawPdf, drawScan } from '../server/test/makePdf';
import { allowAi, button, doubleTextSize, expectAccessible, openTab } from './support/app';
import { expect, PHONE, SIZES, test } from './support/fixtures';
import { strokeCount, waitForSaved, whiteboard, writeStrokes } from './support/pen';
import {
  addSource,
  generateSet,
  launchPractice,
  openGenerateDialog,
  questionCard,
  SERVER_WORK,
} from './support/practice';

const EXERCISES = {
  name: 'Équations.MD',
  buffer: Buffer.from(
    `# Linear equations\n\n${[2, 3, 4, 5, 6, 7, 8, 9]
      .map((a) => `Exercise ${a - 1}. Solve $${a}x + 1 = ${4 * a + 1}$.`)
      .join('\n\n')}\n`,
  ),
};

const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

async function startWithSet(page: Page) {
  await launchPractice(page);
  await addSource(page, EXERCISES, { consent: true });
  await generateSet(page, 5);
}

async function openQuestion(page: Page, number: number) {
  await button(page, `Open question ${number}`).click();
  await expect(whiteboard(page)).toBeVisible();
  await expect(button(page, 'Similar drill')).toBeVisible();
}

for (const [size, viewport] of SIZES) {
  test.describe(size, () => {
    test.use({ viewport });

    test('a PDF becomes a set whose references show the page, also offline', async ({ page, context }) => {
      await launchPractice(page);
      const pages = [1, 2, 3, 4, 5, 6, 7, 8].map((number) =>
        number === 2 ? drawScan : (sheet: Parameters<typeof drawLesson>[0]) => drawLesson(sheet, number),
      );
      await addSource(
        page,
        { name: 'A First Course in Mechanics.pdf', buffer: await drawPdf(pages) },
        { consent: true },
      );
      await expect(shown(page, 'Page 2 is a scan and was skipped.')).toBeVisible(SERVER_WORK);

      await openGenerateDialog(page, 21);
      await page.getByRole('radio', { name: 'Easy' }).click();
      await page.getByRole('textbox', { name: 'From page' }).fill('9');
      await button(page, 'Generate').click();
      await expect(page.getByRole('alert')).toHaveText([
        'Enter a whole number from 5 to 20.',
        'Enter a page from 1 to 8.',
      ]);
      await page.getByRole('textbox', { name: 'Number of questions' }).fill('5');
      await page.getByRole('textbox', { name: 'From page' }).fill('4');
      await expectAccessible(page);
      await button(page, 'Generate').click();
      await expect(shown(page, 'Pages 4–8')).toBeVisible(SERVER_WORK);
      await questionCard(page, 1).getByRole('checkbox', { name: 'Solved' }).click();
      await expect(shown(page, '1 of 5 solved')).toBeVisible();
      await expectAccessible(page);

      const reference = questionCard(page, 1).getByRole('button', { name: /^p\. [4-8]$/ });
      const picture = page.getByRole('img', { name: /^Page \d of the source$/ }).first();
      await reference.click();
      await expect(picture).toBeAttached(SERVER_WORK);
      await expectAccessible(page);
      await button(page, 'Close').click();
      await context.setOffline(true);
      await reference.click();
      await expect(picture).toBeAttached();
      await button(page, 'Close').click();
      await context.setOffline(false);

      await openTab(page, 'Practice');
      await expect(button(page, 'Study set 1 · Easy, 1 of 5 solved')).toBeVisible();
      await expectAccessible(page);
    });

    test('a question keeps its notebook, checks an answer and leads on until the limit', async ({ page }) => {
      await startWithSet(page);
      await openQuestion(page, 1);
      await writeStrokes(page, [
        [
          [100, 100],
          [200, 160],
        ],
      ]);
      await waitForSaved(page);
      await button(page, 'Back').click();
      await openQuestion(page, 1);
      await expect.poll(() => strokeCount(page)).toBe(1);

      await button(page, /^¶ \d+$/).click();
      await expect(page.getByRole('dialog')).toContainText('Linear equations');
      await button(page, 'Close').click();

      await button(page, 'Answer').click();
      for (const [answer, verdict] of [
        ['x = 5', 'That does not match'],
        ['4.0', 'That matches'],
      ] as const) {
        await page.getByRole('textbox', { name: 'Your final answer' }).fill(answer);
        await button(page, 'Check answer').click();
        await expect(shown(page, verdict)).toBeVisible(SERVER_WORK);
      }
      await button(page, 'Reveal answer').click();
      await expect(page.getByRole('group', { name: 'Answer key' })).toBeVisible();
      await expectAccessible(page);
      await button(page, 'Close').click();
      await expect(page.getByRole('checkbox', { name: 'Solved' })).toBeChecked();

      await button(page, 'Similar drill').click();
      await expect(questionCard(page, 6)).toBeVisible(SERVER_WORK);
      await button(page, 'Related next').click();
      await expect(questionCard(page, 7)).toBeVisible(SERVER_WORK);
      await expect(shown(page, /^Limit reached — resets/)).toBeVisible();
      await expect(button(page, 'Similar drill')).toBeDisabled();
      await button(page, 'Back').click();
      await expect(shown(page, '1 of 7 solved')).toBeVisible();
    });
  });
}

test('nothing is sent without consent, or for a file of the wrong type or size', async ({
  page,
  apiCalls,
}) => {
  await launchPractice(page);
  await button(page, 'Add source').click();
  await button(page, 'Not Now').click();
  expect(apiCalls).toEqual([]);

  await addSource(page, { name: 'notes.docx', buffer: Buffer.from('x') }, { consent: true });
  await expect(page.getByRole('alert')).toContainText('Only PDF');
  await addSource(page, { name: 'notes.txt', buffer: Buffer.alloc(20 * 2 ** 20 + 1, 'a') });
  await expect(page.getByRole('alert')).toContainText('larger than 20 MB');
  expect(apiCalls).not.toContain('POST /sources');
});

test('a slow upload shows its progress, and can be cancelled and retried', async ({ page, context }) => {
  await launchPractice(page);
  const cdp = await context.newCDPSession(page);
  const throttle = (uploadThroughput: number) =>
    cdp.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput,
    });
  await cdp.send('Network.enable');
  await throttle(20_000);
  const notes = Buffer.from(
    'Momentum is the product of the mass of a body and its velocity.\n\n'.repeat(15_000),
  );
  await addSource(page, { name: 'Long.txt', buffer: notes }, { consent: true });
  await expect(shown(page, /^Uploading… [1-9]\d?%$/)).toBeVisible(SERVER_WORK);
  await button(page, 'Cancel').click();
  await expect(shown(page, 'The upload was stopped')).toBeVisible();

  await throttle(-1);
  await button(page, 'Retry').click();
  await expect(button(page, 'Generate set')).toBeVisible(SERVER_WORK);
});

test('a set whose reply was lost arrives after a restart, and is charged once', async ({ page }) => {
  await launchPractice(page);
  await addSource(page, EXERCISES, { consent: true });
  await page.route('**/sets', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await openGenerateDialog(page, 6);
  await button(page, 'Generate').click();
  await expect(button(page, 'Retry')).toBeVisible(SERVER_WORK);

  await page.reload();
  await button(page, 'Ask again').click(SERVER_WORK);
  await button(page, 'Generate').click();
  await expect(shown(page, '0 of 6 solved')).toBeVisible(SERVER_WORK);
  await page.goto('/practice');
  await expect(shown(page, '2 creations left')).toBeVisible(SERVER_WORK);
  await expect(button(page, 'Ask again')).toBeHidden();
});

test('follow-ups work after consent was withdrawn and given again', async ({ page, apiCalls }) => {
  await startWithSet(page);
  await openTab(page, 'Settings');
  await page.getByRole('switch').first().click();
  await expect.poll(() => apiCalls).toContain('DELETE /account/content');

  await openTab(page, 'Practice');
  await button(page, /^Study set 1/).click();
  await openQuestion(page, 2);
  await button(page, 'Similar drill').click();
  await allowAi(page);
  await expect(questionCard(page, 6)).toBeVisible(SERVER_WORK);
  expect(apiCalls.filter((call) => call === 'POST /sources')).toHaveLength(2);
  await expect(shown(page, /Each uses 1 creation · 1 creation left/)).toBeVisible();
});

test('deleting offline reaches the server later, and keeps the notebooks', async ({ page, context }) => {
  await startWithSet(page);
  await openQuestion(page, 1);
  const notebook = page.url();
  await button(page, 'Back').click();
  const deleted: string[] = [];
  page.on('response', (response) => {
    if (response.request().method() === 'DELETE' && response.ok())
      deleted.push(new URL(response.url()).pathname.split('/')[1]!);
  });

  await context.setOffline(true);
  await button(page, 'Delete set').click();
  await button(page, 'Delete').click();
  await button(page, `Delete ${EXERCISES.name}`).click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'No sources yet')).toBeVisible();
  await expect(shown(page, /as soon as it can be reached/)).toBeVisible();

  await context.setOffline(false);
  await expect.poll(() => deleted, SERVER_WORK).toEqual(['sets', 'sources']);
  await expect(shown(page, /as soon as it can be reached/)).toBeHidden();
  await page.goto(notebook);
  await expect(whiteboard(page)).toBeVisible(SERVER_WORK);
  await expect(button(page, 'Similar drill')).toBeHidden();
});

test('the screens fit a phone at 200% text', async ({ page }) => {
  await page.setViewportSize(PHONE);
  await doubleTextSize(page);
  await launchPractice(page);
  await addSource(page, EXERCISES, { consent: true });
  await openGenerateDialog(page, 5);
  await button(page, 'Generate').click();
  await expect(questionCard(page, 1)).toBeVisible(SERVER_WORK);
  await button(page, 'Open question 1').scrollIntoViewIfNeeded();
  await expect(button(page, 'Open question 1')).toBeInViewport({ ratio: 0.99 });
  await openTab(page, 'Practice');
  await button(page, 'Generate set').scrollIntoViewIfNeeded();
  await expect(button(page, 'Generate set')).toBeInViewport({ ratio: 0.99 });
});
