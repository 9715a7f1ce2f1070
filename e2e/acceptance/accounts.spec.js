import { randomUUID } from 'node:crypto';
import { createAccount, createLead, createUniqueEmail } from '../support/api';
import { expect, test } from '../support/fixtures';
import { clickButton, clickButtons, fillFields } from '../support/forms';
import { openFromMore, openTab, signIn } from '../support/session';
import { inviteRep, readEmailedCode, readInviteLink } from '../support/team';

async function expectMembership(page, description) {
  await openTab(page, 'More');
  await expect(page.getByText(description)).toBeVisible();
}

async function openInviteLink(page, manager, email) {
  await manager.api.post('/invites', { id: randomUUID(), email });
  await page.goto(new URL(await readInviteLink(email)).pathname);
}

async function submitInviteForm(page) {
  await fillFields(page, { 'Your name': 'Luis Ortega', Password: 'test-password' });
  await clickButton(page, 'Join team');
}

test('an invited rep joins the team through the emailed link', async ({ page }) => {
  await openInviteLink(page, await createAccount(), createUniqueEmail());

  await submitInviteForm(page);

  await expectMembership(page, 'Desert Sun Solar · Rep');
});

test('a signed-in solo rep leaves their own team to accept an invite', async ({ page }) => {
  const soloRep = await createAccount({ teamName: 'Ortega Solar' });
  await signIn(page, soloRep);
  await openInviteLink(page, await createAccount(), soloRep.email);

  await clickButtons(page, 'Open Settings', 'Leave team', 'Delete');
  await submitInviteForm(page);

  await expectMembership(page, 'Desert Sun Solar · Rep');
});

test('the first sign-in by code replaces the password', async ({ page }) => {
  const { email } = await createAccount();
  await page.goto('/');
  await fillFields(page, { Email: email });
  await clickButton(page, 'Email me a code instead');
  await expect(page.getByText('Check your email')).toBeVisible();

  await fillFields(page, { Code: await readEmailedCode(email), 'New password': 'new-password' });
  await clickButton(page, 'Save and continue');

  await expectMembership(page, 'Desert Sun Solar · Manager');
});

test('a removed rep is signed out and starts a new team', async ({ page }) => {
  const manager = await createAccount();
  const rep = await inviteRep(manager);
  await signIn(page, rep);

  await manager.api.delete(`/members/${rep.member.id}?toMemberId=${manager.member.id}`);
  await expect(page.getByText('You were signed out.')).toBeVisible();
  await fillFields(page, { Email: rep.email, Password: rep.password });
  await clickButton(page, 'Sign in');
  await fillFields(page, { 'Your name': 'Luis Ortega', 'Team name': 'Ortega Solar' });
  await clickButton(page, 'Create team');

  await expectMembership(page, 'Ortega Solar · Manager');
});

test('the last manager deletes the account after naming a successor', async ({ page }) => {
  const manager = await createAccount();
  const rep = await inviteRep(manager);
  const lead = await createLead(manager);
  await signIn(page, manager);

  await openFromMore(page, 'Settings');
  await clickButton(page, 'Delete account');
  await clickButton(page, /Choose a new manager/);
  await page.getByRole('radio', { name: 'Luis Ortega' }).click();
  await clickButton(page, 'Delete');

  await expect(page.getByText('Account deleted')).toBeVisible();
  expect((await rep.api.get('/me')).member.role).toBe('manager');
  expect((await rep.api.get(`/leads/${lead.id}`)).ownerId).toBe(rep.member.id);
});

test('a session revoked while a sheet is open returns to Sign-in', async ({ page }) => {
  const manager = await createAccount();
  const successor = await inviteRep(manager);
  await manager.api.patch(`/members/${successor.member.id}`, { role: 'manager' });
  await signIn(page, manager);
  await openTab(page, 'Pipeline');
  await clickButton(page, 'Filter deals');
  await expect(page.getByRole('radio', { name: 'Luis Ortega' })).toBeInViewport();

  await successor.api.delete(`/members/${manager.member.id}?toMemberId=${successor.member.id}`);

  await expect(page.getByText('You were signed out.')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});
