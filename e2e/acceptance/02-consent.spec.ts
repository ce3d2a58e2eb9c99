import { button, launchApp } from '../support/app';
import { expect, test } from '../support/fixtures';
import { strokeCount } from '../support/pen';
import { radio } from '../support/problems';
import { openTutor, writeLines } from '../support/tutor';

test('Acceptance check 2: Hint asks for consent, and Not Now sends nothing and leaves the pen working', async ({
  page,
  apiCalls,
}) => {
  await launchApp(page);
  await openTutor(page);
  await radio(page, 'Hint').click();
  await expect(button(page, 'Allow AI Tutor')).toBeVisible();
  await button(page, 'Not Now').click();
  await expect(button(page, 'Not Now')).toBeHidden();

  await writeLines(page, 1);
  expect(await strokeCount(page)).toBe(6);
  expect(apiCalls).toEqual([]);
});
