import { createAccount } from '../support/api';
import { expect, test } from '../support/fixtures';
import { listKnockAddresses, logKnock } from '../support/knocks';
import { signIn } from '../support/session';

const ADDRESSES = ['1426 Larkspur Dr', '1428 Larkspur Dr'];

test('knocks logged offline synchronize once after reconnecting', async ({ page, context }) => {
  const account = await createAccount();
  await signIn(page, account);
  await context.setOffline(true);
  await logKnock(page, { address: ADDRESSES[0], result: 'Interested', name: 'Elena Brooks' });
  await logKnock(page, { address: ADDRESSES[1], result: 'Maybe', name: 'Tom Okafor' });
  expect(await listKnockAddresses(account)).toEqual([]);

  await context.setOffline(false);

  await expect(page.getByText('Synced', { exact: true })).toBeVisible();
  expect(await listKnockAddresses(account)).toEqual(ADDRESSES);
  expect((await account.api.get('/leads')).items).toHaveLength(2);
  await expect(page.getByRole('button', { name: /^2 knocks today/ })).toBeVisible();
  await expect(page.getByText('Elena Brooks')).toHaveCount(1);
});
