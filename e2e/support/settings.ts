import { expect, type Page } from '@playwright/test';
import { allowAi, button, openTab } from './app';

export const aiSwitch = (page: Page) => page.getByRole('switch', { name: 'AI permission' });

export async function allowAiInSettings(page: Page) {
  await openTab(page, 'Settings');
  await aiSwitch(page).click();
  await allowAi(page);
}

export async function exportBackup(page: Page) {
  await openTab(page, 'Settings');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export backup').click(),
  ]);
  return download;
}

export async function chooseBackup(page: Page, file: string | Uint8Array) {
  await openTab(page, 'Settings');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Restore from backup').click(),
  ]);
  await chooser.setFiles(
    typeof file === 'string'
      ? file
      : { name: 'backup.zip', mimeType: 'application/zip', buffer: Buffer.from(file) },
  );
}

export async function restoreBackup(page: Page, file: string | Uint8Array) {
  await chooseBackup(page, file);
  await button(page, 'Replace').click();
  await expect(page.getByText('Your backup has been restored.')).toBeVisible();
}

export async function deleteLocalData(page: Page) {
  await openTab(page, 'Settings');
  await button(page, 'Delete local data').click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await button(page, 'Delete').click();
  await expect(page.getByText('Local data has been deleted.')).toBeVisible();
}
