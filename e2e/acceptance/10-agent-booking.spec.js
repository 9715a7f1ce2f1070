import { randomUUID } from 'node:crypto';
import { createAccount, createApiClient } from '../support/api';
import { listSentRecords } from '../support/console';
import { expect, test } from '../support/fixtures';
import { openTab, signIn } from '../support/session';
import { inviteRep } from '../support/team';

const EVERY_WEEKDAY = [1, 2, 3, 4, 5, 6, 7];

async function createTeamWithFreeRep() {
  const manager = await createAccount();
  const rep = await inviteRep(manager);
  const pushToken = randomUUID();
  await rep.api.patch('/me', { workDays: EVERY_WEEKDAY, pushToken, pushPlatform: 'ios' });
  return { manager, rep, pushToken };
}

async function postQualifiedCall(manager) {
  const { lineNumber } = await manager.api.get('/call-agent');
  return createApiClient().post('/dev/api/calls', {
    to: lineNumber,
    name: 'Grace Lindqvist',
    slot: 'Tomorrow at 10 AM',
  });
}

test('a qualified call creates a lead, an appointment and a push to the rep', async ({ page }) => {
  const { manager, rep, pushToken } = await createTeamWithFreeRep();
  await signIn(page, manager);
  await openTab(page, 'More');
  await page.getByRole('button', { name: /Call agent/ }).click();
  await expect(page.getByText('Choose a number')).toBeVisible();
  await page.getByRole('switch', { name: 'Answer calls' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('Your agent is answering calls.')).toBeVisible();

  const { leadId } = await postQualifiedCall(manager);

  expect(await rep.api.get(`/leads/${leadId}`)).toMatchObject({ source: 'inbound_call' });
  expect(await rep.api.get('/appointments', { params: { leadId } })).toMatchObject({
    items: [{ bookedBy: 'agent', repId: rep.member.id }],
  });
  await expect
    .poll(() => listSentRecords('pushes', pushToken))
    .toMatchObject([{ title: 'New lead: Grace Lindqvist', data: { leadId } }]);
});

test('the rep reads the call from the lead’s timeline', async ({ page }) => {
  const { manager, rep } = await createTeamWithFreeRep();
  const config = await manager.api.get('/call-agent');
  const { lineNumbers } = await manager.api.get('/call-agent/lines');
  await manager.api.put('/call-agent', { ...config, lineNumber: lineNumbers[0], enabled: true });
  await postQualifiedCall(manager);

  await signIn(page, rep);
  await page.getByRole('button', { name: /^Notifications/ }).click();
  await page.getByRole('button', { name: /New lead: Grace Lindqvist/ }).click();
  await page.getByRole('button', { name: /Call · Booked/ }).click();

  await expect(page.getByRole('button', { name: /Tomorrow, 10:00 AM.*With Luis/ })).toBeVisible();
  await expect(page.getByLabel('Caller: Tomorrow at 10 AM')).toBeVisible();
});
