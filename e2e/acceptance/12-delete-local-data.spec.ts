import { button, launchApp, openTab } from '../support/app';
import { expect, test } from '../support/fixtures';
import { deleteLocalData } from '../support/settings';

test('Acceptance check 12: Delete local data needs DELETE and leaves an empty workspace', async ({
  page,
  apiCalls,
}) => {
  await launchApp(page);
  await openTab(page, 'Settings');
  await button(page, 'Delete local data').click();
  await page.getByLabel('Type DELETE to confirm').fill('delete it');
  await expect(button(page, 'Delete')).toBeDisabled();
  await button(page, 'Cancel').click();

  await deleteLocalData(page);
  await openTab(page, 'Workspace');
  await expect(page.getByText('No sessions yet')).toBeVisible();
  await page.reload();
  await expect(page.getByText('No sessions yet')).toBeVisible();
  expect(apiCalls).toEqual([]);
});
