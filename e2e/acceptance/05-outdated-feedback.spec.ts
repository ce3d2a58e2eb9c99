import { launchApp } from '../support/app';
import { expect, test } from '../support/fixtures';
import { allowTutor, ask, confirmLines, marks, requests, writeLines } from '../support/tutor';

test('Acceptance check 5: a new stroke makes the check of revision 2 outdated', async ({
  page,
  standIn: _,
}) => {
  await launchApp(page);
  await allowTutor(page);
  await ask(page, 'Hint');
  await expect(requests(page)).toContainText('Test stand-in');
  await writeLines(page, 1);
  await ask(page, 'Check step');
  await confirmLines(page);
  await expect(marks(page)).toHaveCount(2);
  const check = requests(page).first();
  await expect(check).toContainText('Page 1 · Revision 2');
  await expect(check).not.toContainText('outdated');

  await writeLines(page, 2);

  await expect(check).toContainText('outdated');
  await expect(check).toContainText('Page 1 · Revision 2');
});
