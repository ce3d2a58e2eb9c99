import { strFromU8, unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { launchApp } from '../support/app';
import { expect, test } from '../support/fixtures';
import { lineBetween, writeStrokes } from '../support/pen';
import { allowAiInSettings, exportBackup } from '../support/settings';

test('Acceptance check 11: Export backup offers a zip with the database file', async ({ page }) => {
  await launchApp(page);
  await writeStrokes(page, [lineBetween([100, 200], [300, 260])]);
  await allowAiInSettings(page);
  await expect(page.getByText('Signed in', { exact: true })).toBeVisible();
  const download = await exportBackup(page);

  expect(download.suggestedFilename()).toMatch(/\.zip$/);
  const entries = unzipSync(readFileSync(await download.path()));
  expect(strFromU8(entries['workspace.db'].subarray(0, 15))).toBe('SQLite format 3');

  const secrets = await page.evaluate(() =>
    Object.entries(localStorage).filter(([key]) => key.startsWith('secret.')),
  );
  expect(secrets).toHaveLength(3);
  for (const [, secret] of secrets)
    expect(Object.values(entries).some((bytes) => Buffer.from(bytes).includes(secret))).toBe(false);

  const [, svg] = Object.entries(entries).find(([path]) =>
    /^pages\/Welcome problem .*\/page-1\.svg$/.test(path),
  )!;
  await page.goto(`data:image/svg+xml;base64,${Buffer.from(svg).toString('base64')}`);
  const ink = (await page.locator('path').boundingBox())!;
  expect(Math.abs(ink.x + ink.width / 2 - 200) + Math.abs(ink.y + ink.height / 2 - 230)).toBeLessThan(2);
});
