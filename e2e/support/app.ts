import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

/** The first launch, which ends in the welcome problem's notebook. */
export async function launchApp(page: Page, url = '/') {
  await page.goto(url);
  await expect(page.getByLabel('Whiteboard', { exact: true })).toBeVisible({ timeout: 90_000 });
}

/** Goes back as far as the tabs, and opens one. */
export async function openTab(page: Page, name: 'Workspace' | 'Practice' | 'Settings') {
  const tab = page.getByRole('tab', { name });
  await expect(async () => {
    if (!(await tab.isVisible())) await button(page, 'Back').click({ timeout: 5000 });
    await expect(tab).toBeVisible({ timeout: 2000 });
  }).toPass({ timeout: 60_000 });
  await tab.click();
}

export async function allowAi(page: Page) {
  await button(page, 'Allow AI Tutor').click();
  await expect(button(page, 'Allow AI Tutor')).toBeHidden();
}

/** The browser's own font size setting at 200%. Call it before the app loads. */
export async function doubleTextSize(page: Page) {
  const cdp = await page.context().newCDPSession(page);
  await cdp.send('Page.setFontSizes', { fontSizes: { standard: 32, fixed: 26 } });
}

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(
    serious.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 300)).join('\n')}`),
  ).toEqual([]);
}
