import { makeScanPdf } from '../../server/test/makePdf';
import { button } from '../support/app';
import { expect, test } from '../support/fixtures';
import { addSource, launchPractice, SERVER_WORK } from '../support/practice';

test('Acceptance check 9: a scanned PDF gets "No readable text" and costs no creation', async ({ page }) => {
  await launchPractice(page);
  await addSource(page, { name: 'Scan.pdf', buffer: await makeScanPdf() }, { consent: true });
  await expect(page.getByRole('alert')).toContainText('No readable text', SERVER_WORK);
  await expect(button(page, 'Generate set')).toBeHidden();

  const entitlement = page.waitForResponse('**/entitlement');
  await page.reload();
  expect(await (await entitlement).json()).toMatchObject({ creationsUsed: 0 });
  await expect(page.getByText('3 creations left')).toBeVisible();
});
