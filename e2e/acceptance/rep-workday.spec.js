import { getAlertBanner } from '../support/alerts';
import { createAccount } from '../support/api';
import { listSentTexts, postInboundText } from '../support/console';
import { expect, test } from '../support/fixtures';
import { clickButton, clickButtons, fillFields } from '../support/forms';
import { getAddressInput, openKnockCapture, saveKnock } from '../support/knocks';
import { dragCard, getCard, getColumn, showColumn } from '../support/pipeline';
import { createUniquePhone } from '../support/sequences';
import { openTab, signIn } from '../support/session';
import { inviteRep } from '../support/team';

const LEAD_NAME = 'Elena Brooks';

test('a new rep takes a lead from an offline knock to its commission', async ({
  page,
  context,
}) => {
  const phone = createUniquePhone();
  const manager = await createAccount();
  const rep = await inviteRep(manager);
  await manager.api.patch(`/members/${rep.member.id}`, { commissionRate: 0.1 });
  const syncedBadge = page.getByRole('button', { name: 'Sync status: Synced' });
  await signIn(page, rep);
  await expect(syncedBadge).toBeVisible();
  await context.setOffline(true);

  await test.step('booking at a door returns to the next door', async () => {
    await openKnockCapture(page);
    await getAddressInput(page).fill('1424 Larkspur Dr');
    await saveKnock(page, 'Maybe', 'Save & next door');
    await expect(getAddressInput(page)).toHaveValue('1426 Larkspur Dr');
    await fillFields(page, { 'Homeowner’s name': LEAD_NAME, Phone: phone });
    await saveKnock(page, 'Interested', 'Book appointment');
    await clickButtons(page, 'Tomorrow', '5 PM', 'Book appointment');
    await expect(getAddressInput(page)).toHaveValue('1428 Larkspur Dr');
  });

  await test.step('a second knock at a lead updates its card', async () => {
    await fillFields(page, { Address: '1424 Larkspur Drive', 'Homeowner’s name': 'Omar Reyes' });
    await saveKnock(page, 'Not interested');
    await openTab(page, 'Pipeline');
    await expect(getCard(getColumn(page, 'Knocked'), 'Larkspur')).toHaveText([
      /Omar Reyes.*Not interested/,
    ]);
  });

  await test.step('a note and a task are queued', async () => {
    await getCard(await showColumn(page, 'Appointment Set'), LEAD_NAME).click();
    await clickButton(page, 'Add note');
    await fillFields(page, { Note: 'South roof' });
    await clickButton(page, 'Save note');
    await clickButton(page, /Plan the next step/);
    await clickButtons(page, 'Get power bill', 'Save task', 'Back');
  });

  await test.step('every queued write reaches the server', async () => {
    await openTab(page, 'Today');
    await context.setOffline(false);
    await expect(syncedBadge).toBeVisible();
    const { leads, knocks, appointments, tasks } = await rep.api.get('/sync');
    expect([leads, knocks, appointments, tasks].map(({ length }) => length)).toEqual([2, 3, 1, 1]);
  });

  await test.step('a text reaches the homeowner', async () => {
    await openTab(page, 'Pipeline');
    await getCard(getColumn(page, 'Appointment Set'), LEAD_NAME).click();
    await expect(page.getByText('South roof')).toBeVisible();
    await clickButton(page, 'Text');
    await fillFields(page, { 'Text message': 'See you at 5' });
    await clickButton(page, 'Send');
    await expect.poll(() => listSentTexts(phone)).toHaveLength(1);
    await expect(page.getByLabel('Text message')).toHaveValue('');
    await clickButtons(page, 'Back', 'Back');
  });

  await test.step('the alert for a reply opens the lead', async () => {
    await postInboundText(phone, 'Bring the contract');
    await getAlertBanner(page).click();
    await expect(page.getByRole('button', { name: /Text received/ })).toBeVisible();
    await clickButton(page, 'Back');
  });

  await test.step('signing the deal shows its commission', async () => {
    await dragCard(page, LEAD_NAME, 'Signed');
    await fillFields(page, { 'Deal value': '$30,000' });
    await clickButton(page, 'Save value');
    await openTab(page, 'Dashboard');
    await expect(page.getByRole('button', { name: /^Commission/i })).toContainText('$3,000');
  });

  await test.step('a rejected write is listed until it is discarded', async () => {
    await context.setOffline(true);
    const { items } = await rep.api.get('/leads', { params: { stage: 'knocked' } });
    await manager.api.delete(`/leads/${items[0].id}`);
    await openTab(page, 'Pipeline');
    await showColumn(page, 'Knocked');
    await dragCard(page, 'Omar Reyes', 'Interested');
    await context.setOffline(false);
    await clickButtons(page, 'Review', 'Discard', 'Discard change');
    await expect(page.getByText('Everything is synced')).toBeVisible();
  });
});
