import type { Page } from '@playwright/test';
import { allowAi, button, launchApp, openTab } from './app';
import { expect } from './fixtures';

export interface SourceFile {
  name: string;
  buffer: Buffer;
}

/** Uploads take a worker's start and a parse, on a machine that may be busy. */
export const SERVER_WORK = { timeout: 60_000 };

export const questionCard = (page: Page, number: number) =>
  page.getByRole('group', { name: `Question ${number}`, exact: true });

export async function launchPractice(page: Page, url?: string) {
  await launchApp(page, url);
  await openTab(page, 'Practice');
}

/** Picks a file on the Practice tab. `consent` answers the dialog that the first one brings up. */
export async function addSource(page: Page, file: SourceFile, { consent = false } = {}) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add source').click();
  if (consent) await allowAi(page);
  await (await chooser).setFiles({ ...file, mimeType: 'application/octet-stream' });
}

export async function openGenerateDialog(page: Page, count: number) {
  await button(page, 'Generate set').click(SERVER_WORK);
  await page.getByRole('textbox', { name: 'Number of questions' }).fill(String(count));
}

/** Ends on the new set's screen. */
export async function generateSet(page: Page, count: number) {
  await openGenerateDialog(page, count);
  await button(page, 'Generate').click();
  await expect(questionCard(page, 1)).toBeVisible(SERVER_WORK);
}
