import { createAccount, createLead } from '../support/api';
import { listSentTexts, runScheduler } from '../support/console';
import { expect, test } from '../support/fixtures';
import { openLead } from '../support/pipeline';
import { createUniquePhone, draftSequence } from '../support/sequences';
import { signIn } from '../support/session';

test('a text step with no delay is sent at the next run and appears on the timeline', async ({
  page,
}) => {
  const account = await createAccount();
  const lead = await createLead(account, { phone: createUniquePhone() });
  await signIn(page, account);
  await draftSequence(page, 'Welcome', 'Good to meet you');
  await page.getByRole('button', { name: '+ First name' }).click();
  await page.getByRole('button', { name: 'Save sequence' }).click();
  await expect(page.getByRole('button', { name: /^Welcome/ })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await openLead(page, lead.name);
  await page.getByRole('button', { name: /Start a sequence/ }).click();
  await page.getByRole('button', { name: /Welcome/ }).click();
  await expect(page.getByText('Sequence started').first()).toBeVisible();
  await runScheduler(account);

  await expect(page.getByText('Text sent')).toBeVisible();
  expect(await listSentTexts(lead.phone)).toMatchObject([
    { body: 'Good to meet you Elena\nDesert Sun Solar: Reply STOP to opt out.' },
  ]);
});
