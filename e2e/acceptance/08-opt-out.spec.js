import { createAccount, createLead } from '../support/api';
import { listSentTexts, postInboundText, runScheduler } from '../support/console';
import { expect, test } from '../support/fixtures';
import { openLead } from '../support/pipeline';
import {
  createSequence,
  createUniquePhone,
  enrollLead,
  listEnrollments,
} from '../support/sequences';
import { signIn } from '../support/session';

test('STOP opts the lead out, stops the enrollment and prevents further texts', async ({
  page,
}) => {
  const account = await createAccount();
  const lead = await createLead(account, { phone: createUniquePhone() });
  await enrollLead(account, lead, await createSequence(account));
  await runScheduler(account);
  await signIn(page, account);
  await openLead(page, lead.name);
  await expect(page.getByText(/^Step 2 of 2/)).toBeVisible();

  await postInboundText(lead.phone, 'STOP');
  await runScheduler(account, 10);

  await expect(page.getByText('Only they can undo it.')).toBeVisible();
  await expect(page.getByRole('button', { name: /Welcome · They opted out/ })).toBeVisible();
  expect(await account.api.get(`/leads/${lead.id}`)).toMatchObject({ optedOutSms: true });
  expect(await listEnrollments(account, lead)).toMatchObject([{ status: 'stopped' }]);
  expect(await listSentTexts(lead.phone)).toHaveLength(1);
});
