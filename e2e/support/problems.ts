import { expect, type Locator, type Page } from '@playwright/test';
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

/** Drags from the middle of an element by so many pixels. */
export async function drag(target: Locator, dx: number, dy: number) {
  const { mouse } = target.page();
  await target.hover();
  const box = (await target.boundingBox())!;
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await mouse.down();
  await mouse.move(x + dx, y + dy, { steps: 20 });
  await mouse.up();
}
