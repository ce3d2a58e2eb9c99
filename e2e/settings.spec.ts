import { strToU8, unzipSync, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { button, doubleTextSize, expectAccessible, launchApp, openTab } from './support/app';
import { expect, PHONE, SIZES, test } from './support/fixtures';
import { lineBetween, strokeCount, writeStrokes } from './support/pen';
import { startProblem } from './support/problems';
import {
  aiSwitch,
  allowAiInSettings,
  chooseBackup,
  deleteLocalData,
  exportBackup,
  restoreBackup,
} from './support/settings';

test('a backup restores whole, and a bad one leaves the workspace alone', async ({ page }) => {
  await launchApp(page);
  await writeStrokes(page, [lineBetween([100, 200], [300, 260]), [[400, 200]]]);
  const zip = readFileSync(await (await exportBackup(page)).path());
  await deleteLocalData(page);
  await startProblem(page, 'A later problem');

  await chooseBackup(page, zip.subarray(0, zip.length / 2));
  await expect(page.getByText('That file is damaged')).toBeVisible();
  await chooseBackup(page, zipSync({ ...unzipSync(zip), '../outside': strToU8('x') }));
  await expect(page.getByText('lead outside its folder')).toBeVisible();
  await openTab(page, 'Workspace');
  await expect(button(page, 'A later problem')).toBeVisible();

  await restoreBackup(page, zip);
  await openTab(page, 'Workspace');
  await expect(button(page, 'Welcome problem')).toBeVisible();
  await expect(button(page, 'A later problem')).toBeHidden();
  await page.reload();
  await button(page, 'Welcome problem').click();
  await expect.poll(() => strokeCount(page)).toBe(2);
});

test('a purge owed while offline shows until it is done', async ({ page, context, apiCalls }) => {
  await launchApp(page);
  await allowAiInSettings(page);
  await expect(page.getByText('0/20')).toBeVisible();
  await context.setOffline(true);
  await aiSwitch(page).click();
  await expect(page.getByText('still to be deleted')).toBeVisible();
  await button(page, 'Sign out').click();
  await deleteLocalData(page);
  await expect(page.getByText('still to be deleted')).toBeVisible();

  await context.setOffline(false);
  await expect(page.getByText('still to be deleted')).toBeHidden();
  expect(apiCalls).toContain('DELETE /account/content');
  await expect(page.getByText('Signed out', { exact: true })).toBeVisible();
});

test('signing in again returns to the same account, and erasing it starts a new one', async ({ page }) => {
  await launchApp(page);
  await allowAiInSettings(page);
  await button(page, 'Upgrade').click();
  await page.getByRole('radio', { name: 'Annual' }).click();
  await button(page, 'Choose Pro').click();
  await expect(button(page, 'Current plan')).toBeVisible();
  await openTab(page, 'Settings');
  await button(page, 'Sign out').click();
  await Promise.all([page.waitForResponse('**/entitlement'), button(page, 'Sign in').click()]);
  await expect(button(page, 'Sign out')).toBeEnabled();
  await expect(page.getByText('0/600')).toBeVisible();

  await button(page, 'Manage subscription').click();
  await expect(page.getByText('Pro (Annual)')).toBeVisible();
  await button(page, 'Close').click();

  await button(page, 'Erase account').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Erase account' }).click();
  await expect(page.getByText('Not signed in')).toBeVisible();
  await expect(aiSwitch(page)).not.toBeChecked();
  await allowAiInSettings(page);
  await expect(page.getByText('0/3', { exact: true })).toBeVisible();
});

const LAYOUTS = [
  ...SIZES.map(([name, viewport]) => ({ name, viewport, largeText: false })),
  { name: 'phone with large text', viewport: PHONE, largeText: true },
  { name: 'phone on its side', viewport: { width: PHONE.height, height: PHONE.width }, largeText: false },
];

for (const { name, viewport, largeText } of LAYOUTS) {
  test(`Settings, consent and the paywall are accessible: ${name}`, async ({ page }, info) => {
    const check = async (screen: string) => {
      await expectAccessible(page);
      await page.screenshot({ path: info.outputPath(`${screen}.png`) });
    };
    await page.setViewportSize(viewport);
    if (largeText) await doubleTextSize(page);
    await launchApp(page);
    await openTab(page, 'Settings');
    await aiSwitch(page).click();
    await expect(page.getByText('Use the AI tutor?')).toBeInViewport();
    await check('consent');
    await button(page, 'Allow AI Tutor').click();
    await expect(page.getByText('0/20')).toBeVisible();
    await check('settings');
    await button(page, 'Delete local data').click();
    await check('delete');
    await button(page, 'Cancel').click();
    await button(page, 'Upgrade').click();
    await expect(button(page, 'Choose Pro')).toBeVisible();
    await check('paywall');
  });
}
