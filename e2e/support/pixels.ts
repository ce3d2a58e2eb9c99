import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { screenMapping, type Sample } from './pen';

/** The red, green and blue that the screen shows at each point of the page. */
export async function coloursAt(page: Page, points: Sample[]) {
  const onScreen = await screenMapping(page);
  const { data, width } = PNG.sync.read(await page.screenshot({ scale: 'css' }));
  return points.map(onScreen).map(([x, y]) => {
    const at = (Math.floor(y) * width + Math.floor(x)) * 4;
    return [...data.subarray(at, at + 3)];
  });
}

/** Whether each point is darker than the paper and its grid. */
export const inkAt = async (page: Page, points: Sample[]) =>
  (await coloursAt(page, points)).map((colour) => Math.min(...colour) < 150);
