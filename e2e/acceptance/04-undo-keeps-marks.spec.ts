import { button, launchApp } from '../support/app';
import { expect, test } from '../support/fixtures';
import { strokeCount } from '../support/pen';
import { allowTutor, ask, confirmLines, expectRingAround, marks, writeLines } from '../support/tutor';

test("Acceptance check 4: undo changes the student's strokes and leaves the tutor's marks", async ({
  page,
  standIn: _,
}) => {
  await launchApp(page);
  await writeLines(page, 1, 2);
  await allowTutor(page);
  await ask(page, 'Check step');
  await confirmLines(page);
  await expect(marks(page)).toHaveCount(3);
  await button(page, 'Close the tutor').click();

  await button(page, 'Undo').click();

  expect(await strokeCount(page)).toBe(11);
  await expect(marks(page)).toHaveCount(3);
  await expectRingAround(page, 2);
});
