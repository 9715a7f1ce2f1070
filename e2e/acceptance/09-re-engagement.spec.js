import dayjs from 'dayjs';
import { createAccount, createLead } from '../support/api';
import { runScheduler } from '../support/console';
import { expect, test } from '../support/fixtures';
import { clickButton } from '../support/forms';
import { createUniquePhone, draftSequence, listEnrollments } from '../support/sequences';
import { signIn } from '../support/session';

test('a lead with no contact for 15 days is enrolled once when quietDays is 14', async ({
  page,
}) => {
  const account = await createAccount();
  const lead = await createLead(account, {
    phone: createUniquePhone(),
    stage: 'interested',
    lastContactAt: dayjs().subtract(15, 'day').toISOString(),
  });
  await signIn(page, account);
  await draftSequence(page, 'Second look', 'Still thinking about solar?');
  await page.getByRole('tab', { name: 'Re-engagement' }).click();
  await page.getByLabel('Days without contact').fill('14');
  await clickButton(page, 'Save sequence');
  await expect(page.getByText('This will reach 1 lead now')).toBeVisible();
  await clickButton(page, 'Save and start');
  await expect(page.getByRole('button', { name: /^Second look/ })).toBeVisible();

  await runScheduler(account);
  // By then the lead has been quiet for 14 days again, but 30 days have not passed.
  await runScheduler(account, 20);

  await expect(page.getByRole('button', { name: /^Second look.* 1 enrolled/ })).toBeVisible();
  expect(await listEnrollments(account, lead)).toHaveLength(1);
});
