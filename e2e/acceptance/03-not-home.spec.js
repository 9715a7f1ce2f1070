import { createAccount } from '../support/api';
import { expect, test } from '../support/fixtures';
import { listKnockAddresses, logKnock } from '../support/knocks';
import { signIn } from '../support/session';

test('a Not home knock is saved and creates no lead', async ({ page }) => {
  const account = await createAccount();
  await signIn(page, account);

  await logKnock(page, { address: '1426 Larkspur Dr', result: 'Not home' });

  await expect.poll(() => listKnockAddresses(account)).toEqual(['1426 Larkspur Dr']);
  expect((await account.api.get('/leads')).items).toEqual([]);
});
