import { lessonPage, makeTextPdf } from '../../server/test/makePdf';
import { button } from '../support/app';
import { expect, test } from '../support/fixtures';
import { addSource, generateSet, launchPractice, questionCard } from '../support/practice';

test('Acceptance check 8: five questions from a 10-page PDF each cite a page from 1 to 10', async ({
  page,
}) => {
  await launchPractice(page);
  await addSource(page, { name: 'Mechanics.pdf', buffer: await makeTextPdf(10) }, { consent: true });
  await generateSet(page, 5);
  await expect(page.getByText('0 of 5 solved').last()).toBeVisible();

  for (let number = 1; number <= 5; number++) {
    const reference = questionCard(page, number).getByRole('button', { name: /^p\. \d+$/ });
    const cited = Number((await reference.innerText()).replace('p. ', ''));
    expect(cited).toBeGreaterThanOrEqual(1);
    expect(cited).toBeLessThanOrEqual(10);

    await reference.click();
    expect(lessonPage(cited).join(' ')).toContain(await page.getByTestId('excerpt').innerText());
    await button(page, 'Close').click();
  }
});
