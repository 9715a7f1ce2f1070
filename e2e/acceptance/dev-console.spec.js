import { createAccount, createLead } from '../support/api';
import { runScheduler } from '../support/console';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { createSequence, createUniquePhone, enrollLead } from '../support/sequences';

test('the dev console shows a new text and replies STOP to it', async ({ page }) => {
  const account = await createAccount();
  const lead = await createLead(account, { phone: createUniquePhone() });
  await page.goto(`${API_URL}/dev`);
  await enrollLead(account, lead, await createSequence(account));
  await runScheduler(account);

  const sentText = page.getByRole('article').filter({ hasText: lead.phone });
  await sentText.getByRole('button', { name: 'STOP' }).click();

  await expect(sentText.getByRole('status')).toHaveText('Done');
  expect(await account.api.get(`/leads/${lead.id}`)).toMatchObject({ optedOutSms: true });
});
