import { button, launchApp } from '../support/app';
import { expect, test } from '../support/fixtures';
import { strokeCount } from '../support/pen';
import { radio } from '../support/problems';
import { allowTutor, panel, writeLines } from '../support/tutor';

test('Acceptance check 6: with 20 of 20 checks used the tutor is disabled and the notebook is not', async ({
  page,
  standIn,
}) => {
  Object.assign(standIn.entitlement, { checksUsed: 20, periodResetAt: '2099-03-15T12:00:00.000Z' });
  await launchApp(page);
  await allowTutor(page);

  await expect(panel(page)).toContainText(/Limit reached — resets 1[56] Mar 2099/);
  for (const mode of ['Hint', 'Check step', 'Explain concept', 'Multi-page review']) {
    await expect(radio(page, mode)).toBeDisabled();
  }
  await expect(button(page, 'Send')).toBeDisabled();
  await writeLines(page, 1);
  expect(await strokeCount(page)).toBe(6);
});
