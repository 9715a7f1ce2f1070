import { createAccount } from '../support/api';
import { expect, test } from '../support/fixtures';
import { createKnock } from '../support/knocks';
import { openTab, signIn } from '../support/session';
import { inviteRep } from '../support/team';

test('a rep’s knock changes the manager’s open dashboard', async ({ page }) => {
  const manager = await createAccount();
  const rep = await inviteRep(manager);
  await signIn(page, manager);
  await openTab(page, 'Dashboard');
  await expect(page.getByText('Whole team · live')).toBeVisible();
  await expect(page.getByLabel('Knocks: 0')).toBeVisible();

  await createKnock(rep, { address: '92 W Alder St' });

  await expect(page.getByLabel('Knocks: 1')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Luis Ortega 1' })).toBeVisible();
});
