import { button, launchApp, openTab } from '../support/app';
import { expect, test } from '../support/fixtures';

test('Acceptance check 10: after a reinstall, Restore purchases brings back Study with its limits', async ({
  page,
  browser,
  baseURL,
}) => {
  await launchApp(page);
  await openTab(page, 'Settings');
  await button(page, 'Upgrade').click();
  await expect(page.getByText('no money is charged')).toBeVisible();
  await button(page, 'Choose Study').click();
  await expect(button(page, 'Current plan')).toBeVisible();

  // A new browser profile has none of the app's data. Only the store's own record comes along.
  const storeRecord = await page.evaluate(() => localStorage.getItem('secret.localStorePurchase')!);
  const reinstalled = await browser.newPage({ baseURL });
  await reinstalled.addInitScript(
    (record) => localStorage.setItem('secret.localStorePurchase', record),
    storeRecord,
  );
  await launchApp(reinstalled);
  await openTab(reinstalled, 'Settings');
  await expect(reinstalled.getByText('Free plan')).toBeVisible();
  await button(reinstalled, 'Restore purchases').click();

  for (const text of ['Study plan', '0/150', '0/20'])
    await expect(reinstalled.getByText(text, { exact: true })).toBeVisible();
  await reinstalled.close();
});
