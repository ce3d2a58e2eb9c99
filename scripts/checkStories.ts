// Opens every story of the built Storybook, since one that throws still builds.
import { chromium } from '@playwright/test';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { preview } from 'vite';
import { chromiumOptions } from './chromium';
import { ROOT } from './shell';

const outDir = join(ROOT, 'mobile/storybook-static');
const ids = Object.keys(JSON.parse(readFileSync(join(outDir, 'index.json'), 'utf8')).entries);
const server = await preview({
  configFile: false,
  build: { outDir },
  preview: { host: '127.0.0.1', port: 0 },
});
const browser = await chromium.launch(chromiumOptions());
try {
  const page = await browser.newPage();
  const errors: string[] = [];
  page.on('pageerror', ({ message }) => errors.push(message));
  for (const id of ids) {
    await page.goto(`${server.resolvedUrls?.local[0]}iframe.html?id=${id}`);
    await page
      .getByTestId('story')
      .locator('> *')
      .or(page.getByRole('dialog'))
      .first()
      .waitFor({ state: 'attached' })
      .catch(() => errors.push('Nothing was drawn'));
    assert.deepEqual(errors, [], `${id}: ${errors.join('; ')}`);
  }
  console.log(`${ids.length} stories open without an error.`);
} finally {
  await Promise.all([browser.close(), server.close()]);
}
