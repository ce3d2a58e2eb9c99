import { button, launchApp } from '../support/app';
import { expect, test } from '../support/fixtures';
import { allowTutor, ask, panel, requests } from '../support/tutor';

test('Acceptance check 7: a hint in airplane mode says so and uses no check', async ({
  page,
  context,
  apiCalls,
}) => {
  await launchApp(page);
  await allowTutor(page);
  await expect(panel(page)).toContainText('20 checks left');

  await context.setOffline(true);
  await ask(page, 'Hint');
  await expect(requests(page)).toContainText("You're offline");
  await expect(panel(page)).toContainText('20 checks left');
  expect(apiCalls).not.toContain('POST /tutor');

  await context.setOffline(false);
  await button(page, 'Retry').click();
  await expect(requests(page)).toContainText('Built-in tutor');
  await expect(panel(page)).toContainText('19 checks left');
});
