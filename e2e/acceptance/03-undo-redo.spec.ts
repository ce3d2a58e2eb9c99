import { button, launchApp } from '../support/app';
import { expect, test } from '../support/fixtures';
import { lineBetween, strokeCount, writeStrokes } from '../support/pen';
import { inkAt } from '../support/pixels';

test('Acceptance check 3: three strokes, undo twice and redo once leave two', async ({ page }) => {
  await launchApp(page);
  const rows = [100, 180, 260];
  await writeStrokes(
    page,
    rows.map((y) => lineBetween([100, y], [300, y])),
  );
  expect(await strokeCount(page)).toBe(3);

  await button(page, 'Undo').click();
  await button(page, 'Undo').click();
  await button(page, 'Redo').click();

  expect(await strokeCount(page)).toBe(2);
  expect(
    await inkAt(
      page,
      rows.map((y) => [180, y]),
    ),
  ).toEqual([true, true, false]);
});
