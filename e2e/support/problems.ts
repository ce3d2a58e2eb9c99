import { expect, type Page } from '@playwright/test';
import { button, openTab } from './app';

export const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

export async function openNewProblem(page: Page) {
  await openTab(page, 'Workspace');
  await button(page, 'New problem').click();
  await expect(field(page, 'Problem')).toBeVisible();
}

export async function startSolving(page: Page) {
  await button(page, 'Start solving').click();
  await expect(page.getByLabel('Whiteboard', { exact: true })).toBeVisible();
}

/** Makes a session from any screen and ends in its notebook. Without text it starts on a blank page. */
export async function startProblem(page: Page, text?: string) {
  await openNewProblem(page);
  await (text === undefined ? radio(page, 'Draw').click() : field(page, 'Problem').fill(text));
  await startSolving(page);
}

export async function chooseFromSessionMenu(page: Page, title: string, choice: 'Rename' | 'Delete') {
  await button(page, `Options for ${title}`).click();
  await button(page, choice).click();
}
