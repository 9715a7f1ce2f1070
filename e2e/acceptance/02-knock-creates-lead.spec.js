import { createAccount } from '../support/api';
import { expect, test } from '../support/fixtures';
import { logKnock } from '../support/knocks';
import { getColumn } from '../support/pipeline';
import { openTab, signIn } from '../support/session';

test('an Interested knock creates a card in Knocked and counts on the dashboard', async ({
  page,
}) => {
  await signIn(page, await createAccount());

  await logKnock(page, { address: '1426 Larkspur Dr', result: 'Interested', name: 'Elena Brooks' });

  await openTab(page, 'Pipeline');
  await expect(getColumn(page, 'Knocked').getByText('Elena Brooks')).toBeVisible();
  await openTab(page, 'Dashboard');
  await expect(page.getByLabel('Knocks: 1', { exact: true }).first()).toBeVisible();
});
