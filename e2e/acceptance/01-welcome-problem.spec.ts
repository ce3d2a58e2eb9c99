import { button, launchApp, openTab } from '../support/app';
import { expect, test } from '../support/fixtures';
import { chooseFromSessionMenu } from '../support/problems';

test('Acceptance check 1: a fresh install has the Welcome problem, and deleting it leaves an empty list', async ({
  page,
}) => {
  await launchApp(page);
  await expect(page.getByRole('heading', { name: 'Welcome problem' })).toBeVisible();
  await openTab(page, 'Workspace');
  await expect(button(page, 'Welcome problem')).toBeVisible();

  await chooseFromSessionMenu(page, 'Welcome problem', 'Delete');
  await button(page, 'Delete').click();
  await expect(page.getByText('No sessions yet')).toBeVisible();

  await page.reload();
  await expect(page.getByText('No sessions yet')).toBeVisible();
  await expect(button(page, 'New problem')).toBeVisible();
  await expect(button(page, 'Welcome problem')).toBeHidden();
});
