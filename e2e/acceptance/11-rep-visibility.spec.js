import { createAccount, createLead } from '../support/api';
import { expect, test } from '../support/fixtures';
import { filterDeals, getCard, openLead, searchDeals } from '../support/pipeline';
import { openTab, signIn } from '../support/session';
import { inviteRep } from '../support/team';

async function createTeamWithLeads() {
  const manager = await createAccount();
  const repA = await inviteRep(manager, { displayName: 'Ana Ruiz' });
  const repB = await inviteRep(manager, { displayName: 'Ben Cole' });
  const leadA = await createLead(repA, { name: 'Walter Hsu', address: '3050 E Mesquite St' });
  const leadB = await createLead(repB, { name: 'Omar Reyes', address: '208 Cholla Rd' });
  return { manager, repA, repB, leadA, leadB };
}

test("rep B sees none of rep A's leads on the board or in its search", async ({ page }) => {
  const { repB, leadA, leadB } = await createTeamWithLeads();

  await signIn(page, repB);
  await openTab(page, 'Pipeline');

  await expect(getCard(page, leadB.name)).toBeVisible();
  await expect(getCard(page, leadA.name)).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Filter deals' })).toHaveCount(0);
  await searchDeals(page, leadA.name);
  await expect(page.getByRole('heading', { name: 'No matching deals' })).toBeVisible();
});

test("the manager sees rep A's lead and reassigns it to rep B", async ({ page }) => {
  const { manager, repA, repB, leadA } = await createTeamWithLeads();
  await signIn(page, manager);
  await openTab(page, 'Pipeline');
  await filterDeals(page, 'Whole team');
  await openLead(page, leadA.name);

  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Reassign' }).click();
  await page.getByRole('radio', { name: 'Ben Cole' }).click();

  await expect(page.getByLabel('Rep: Ben Cole')).toBeVisible();
  await expect(repB.api.get(`/leads/${leadA.id}`)).resolves.toMatchObject({ name: leadA.name });
  await expect(repA.api.get('/leads')).resolves.toMatchObject({ items: [] });
});
