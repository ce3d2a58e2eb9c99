import { button, doubleTextSize, expectAccessible, launchApp, openTab } from './support/app';
import { expect, PHONE, SIZES, test } from './support/fixtures';
import {
  chooseFromSessionMenu,
  drag,
  field,
  openNewProblem,
  radio,
  startProblem,
  startSolving,
} from './support/problems';
import { EXPOSE_DATABASE, seedSessions } from './support/seedSessions';

const RAMP =
  'A 2 kg block slides down a ramp with acceleration 3 m/s².\n(a) Find sqrt(2)/2 of the force. It costs $5 and $6.';

for (const [name, viewport] of SIZES) {
  test.describe(name, () => {
    test.use({ viewport });

    test('a problem is typed, kept as a draft, started and edited', async ({ page }) => {
      await launchApp(page);
      await openNewProblem(page);
      const problem = field(page, 'Problem');
      const preview = page.getByRole('region', { name: 'Preview' });

      await problem.pressSequentially('Solve x = 9');
      for (let step = 0; step < 4; step++) await problem.press('ArrowLeft');
      await button(page, 'Squared').click();
      await button(page, 'Plus').click();
      await button(page, 'Square root').click();
      await page.keyboard.type('25');
      await expect(problem).toHaveValue('Solve x^2+sqrt(25) = 9');
      await expect(preview.getByRole('img', { name: 'x²+√(25) = 9' })).toBeVisible();

      await problem.fill('word '.repeat(1002));
      await expect(page.getByText('5,010 / 5,000')).toBeVisible();
      await expect(page.getByRole('alert').filter({ hasText: 'this has 10 more' })).toBeVisible();

      await problem.fill(RAMP);
      await expect(preview).toContainText('It costs $5 and $6.');
      await expect(radio(page, 'Physics')).toBeChecked();
      await field(page, 'Title').fill('Ramp');
      await expectAccessible(page);
      await button(page, 'Back').click();
      await page.reload();
      await button(page, 'New problem').click();
      await expect(problem).toHaveValue(RAMP);

      await startSolving(page);
      await expect(page.getByRole('heading', { name: 'Ramp' })).toBeVisible();
      await expect(page.getByRole('img', { name: '√(2)/2' })).toBeVisible();
      await button(page, 'Edit problem').click();
      await expect(problem).toHaveValue(RAMP);
      await problem.fill('Now solve y^3 = 8');
      await button(page, 'Save').click();
      await expect(problem).toBeHidden();
      await expect(page.getByRole('img', { name: 'y³ = 8' })).toBeVisible();

      await openNewProblem(page);
      await expect(problem).toHaveValue('');
    });

    test('sessions are searched, filtered, renamed and deleted', async ({ page }) => {
      await launchApp(page);
      await startProblem(page, 'Find the velocity after 3 s. Ignore the air.');
      await openTab(page, 'Workspace');
      const velocity = button(page, 'Find the velocity after 3 s');
      const welcome = button(page, 'Welcome problem');
      await expect(velocity).toContainText('1 page');
      await expectAccessible(page);

      await page.getByRole('searchbox').pressSequentially('AIR ignore');
      await expect(welcome).toBeHidden();
      await expect(velocity).toBeVisible();
      await radio(page, 'Maths').click();
      await button(page, 'Show all').click();

      await chooseFromSessionMenu(page, 'Welcome problem', 'Rename');
      await field(page, 'Title').fill('Warm-up');
      await button(page, 'Save').click();
      await expect(page.getByRole('button', { name: /^Options for/ })).toHaveCount(2);
      await expect(button(page, 'Warm-up')).toBeVisible();

      await drag(velocity, -200, 0);
      await button(page, 'Delete').click();
      await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
      await expect(velocity).toBeHidden();
      await button(page, 'Warm-up').click();
      await expect(page.getByLabel('Whiteboard', { exact: true })).toBeVisible();
    });
  });
}

test.describe('on a phone', () => {
  test.use({ viewport: PHONE });

  test('maths sits on the baseline, a long formula scrolls, and the card folds', async ({ page }) => {
    await launchApp(page);
    await startProblem(page, `Before $L$ and $\\frac{L}{\\frac{1}{2}}$ after\n$$${'y + '.repeat(30)}1$$`);
    const long = page.getByRole('img', { name: /^y \+ y/ });
    await long.locator('svg').waitFor();
    const baseline = await page.getByText('Before', { exact: true }).evaluate((word) => {
      const probe = word.appendChild(
        Object.assign(document.createElement('span'), { style: 'display: inline-block' }),
      );
      return probe.getBoundingClientRect().bottom;
    });
    const letter = (await page.getByRole('img', { name: 'L', exact: true }).boundingBox())!;
    expect(Math.abs(letter.y + letter.height - baseline)).toBeLessThan(1);

    const scroller = long.locator('xpath=ancestor::*[@tabindex="0"][1]');
    expect((await scroller.boundingBox())!.width).toBeLessThan(PHONE.width);
    expect(await scroller.evaluate((box) => box.scrollWidth)).toBeGreaterThan(2 * PHONE.width);

    await button(page, 'Hide the problem').click();
    await expect(long).toBeHidden();
    await button(page, 'Show the problem').click();
    await expect(long).toBeVisible();
  });

  test('a long list is read on as it is scrolled', async ({ page }) => {
    await page.addInitScript(EXPOSE_DATABASE);
    await launchApp(page);
    await openTab(page, 'Workspace');
    await seedSessions(page, 45, 100);
    await page.reload();
    await button(page, 'Estimate 44').hover();
    await expect(async () => {
      await page.mouse.wheel(0, 3000);
      await expect(button(page, 'Quadratic 0')).toBeInViewport({ timeout: 500 });
    }).toPass({ timeout: 60_000, intervals: [100] });
  });

  test('a problem can be started at 200% text', async ({ page }) => {
    await doubleTextSize(page);
    await launchApp(page);
    await openNewProblem(page);
    await field(page, 'Problem').fill(RAMP);
    for (const method of ['Type/paste', 'Camera', 'Photo library', 'Draw']) {
      await expect(radio(page, method)).toBeInViewport({ ratio: 1 });
    }
    await radio(page, 'Engineering').click();
    await startSolving(page);
  });
});
