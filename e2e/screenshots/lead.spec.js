import { createAccount, createLead } from '../support/api';
import { expect, test } from '../support/fixtures';
import { clickButton } from '../support/forms';
import { failRequests, stallRequests } from '../support/network';
import { LONG_LEAD_FIELDS, filterDeals, getCard, openLead, showColumn } from '../support/pipeline';
import { captureScreen } from '../support/screenshots';
import { DEMO_MANAGER, DEMO_REP, openTab, signIn } from '../support/session';
import { inviteRep } from '../support/team';

async function openFirstCard(page, stageLabel) {
  await getCard(await showColumn(page, stageLabel), /day/i)
    .first()
    .click();
}

test('lead detail and its sheets', async ({ page }) => {
  await signIn(page, DEMO_REP);
  await openTab(page, 'Pipeline');
  await openFirstCard(page, 'Proposal Sent');
  await captureScreen(page, 'lead-detail');
  await page.getByRole('button', { name: 'Add note' }).click();
  await captureScreen(page, 'lead-note');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'More actions' }).click();
  await captureScreen(page, 'lead-menu');
  await page.getByRole('button', { name: 'Delete lead' }).click();
  await captureScreen(page, 'lead-delete');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Edit lead' }).click();
  await captureScreen(page, 'lead-form-edit');
});

test("a teammate's lead", async ({ page }) => {
  await signIn(page, DEMO_MANAGER);
  await openTab(page, 'Pipeline');
  await filterDeals(page, 'Luis');
  await openFirstCard(page, 'Lost');
  await captureScreen(page, 'lead-teammate-lost');
  await clickButton(page, 'More actions');
  await clickButton(page, 'Reassign');
  await captureScreen(page, 'lead-reassign');
  await page.getByRole('button', { name: 'Dismiss sheet' }).click({ position: { x: 20, y: 100 } });
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await stallRequests(page, '/leads/');
  await openFirstCard(page, 'Knocked');
  await captureScreen(page, 'lead-loading');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await failRequests(page, '/leads/');
  await openFirstCard(page, 'Interested');
  await captureScreen(page, 'lead-error');
});

test('a lead that was reassigned while open', async ({ page }) => {
  const manager = await createAccount();
  const rep = await inviteRep(manager);
  const lead = await createLead(rep);
  await signIn(page, rep);
  await openLead(page, lead.name);
  await manager.api.post(`/leads/${lead.id}/reassign`, { toMemberId: manager.member.id });
  await expect(page.getByText('You don’t have access')).toBeVisible();
  await captureScreen(page, 'lead-denied');
});

test('long text and a merged duplicate', async ({ page }) => {
  const account = await createAccount();
  await createLead(account, LONG_LEAD_FIELDS);
  await createLead(account, { address: LONG_LEAD_FIELDS.address, phone: '+14805550188' });
  await signIn(page, account);
  await openLead(page, LONG_LEAD_FIELDS.name);
  await captureScreen(page, 'lead-long-text');
  await page.getByText('Added by hand').scrollIntoViewIfNeeded();
  await captureScreen(page, 'lead-merge');
});

test('adding a lead offline', async ({ page, context }) => {
  const account = await createAccount();
  const lead = await createLead(account);
  await signIn(page, account);
  await openTab(page, 'Pipeline');
  await expect(getCard(page, lead.name)).toBeVisible();
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Add lead' }).click();
  await captureScreen(page, 'lead-form-new');
  await page.getByLabel('Address').fill(lead.address);
  await page.getByLabel('Phone').fill('555');
  await page.getByRole('button', { name: 'Save lead' }).click();
  await captureScreen(page, 'lead-form-invalid');
  await page.getByLabel('Address').fill('208 Cholla Rd, Mesa');
  await page.getByLabel('Phone').fill('480 555 0117');
  await page.getByRole('button', { name: 'Save lead' }).click();
  await captureScreen(page, 'lead-offline-pending');
});
