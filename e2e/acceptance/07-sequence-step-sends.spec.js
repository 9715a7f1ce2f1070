import { createAccount, createLead } from '../support/api';
import { listSentTexts, runScheduler } from '../support/console';
import { expect, test } from '../support/fixtures';
import { clickButton } from '../support/forms';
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
  await clickButton(page, '+ First name');
  await clickButton(page, 'Save sequence');
  await expect(page.getByRole('button', { name: /^Welcome/ })).toBeVisible();
  await clickButton(page, 'Back');

  await openLead(page, lead.name);
  await clickButton(page, /Start a sequence/);
  await clickButton(page, /Welcome/);
  await expect(page.getByText('Sequence started').first()).toBeVisible();
  await runScheduler(account);

  await expect(page.getByText('Text sent')).toBeVisible();
  expect(await listSentTexts(lead.phone)).toMatchObject([
    { body: 'Good to meet you Elena\nDesert Sun Solar: Reply STOP to opt out.' },
  ]);
});
