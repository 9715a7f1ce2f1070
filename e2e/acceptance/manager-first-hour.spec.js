import { createApiClient, createLead, createUniqueEmail } from '../support/api';
import { expect, test } from '../support/fixtures';
import { clickButtons, fillFields } from '../support/forms';
import { reviewImport, startImport } from '../support/imports';
import { getCard } from '../support/pipeline';
import { openFromMore, openTab, signUp } from '../support/session';
import { acceptInvite } from '../support/team';

const IMPORT_FILE_CONTENT = 'Name,Address\nMarisol Vega,418 Juniper Ct\nTom Okafor,92 W Alder St';

test('a new manager sets up a team, runs it and deletes it', async ({ page }) => {
  const expectText = (text) => expect(page.getByText(text).last()).toBeVisible();
  const selectMember = (name) => page.getByRole('radio', { name }).click();
  const repEmail = createUniqueEmail();
  await signUp(page);

  await test.step('set the commission rate', async () => {
    await clickButtons(page, /Set the commission rate/);
    await fillFields(page, { 'Default commission rate': '10' });
    await clickButtons(page, 'Save changes');
    await expectText('1 of 4 done');
  });

  await test.step('invite a rep', async () => {
    await clickButtons(page, /Invite a rep/, 'Invite a rep');
    await fillFields(page, { 'Their email': repEmail });
    await clickButtons(page, 'Send invite', 'Back');
    await expectText('2 of 4 done');
  });

  await test.step('save a starter sequence', async () => {
    await clickButtons(page, /Turn on a sequence/, /After the knock/, 'Save sequence');
    await expectText('Sequence saved');
    await clickButtons(page, 'Back');
    await expectText('3 of 4 done');
  });

  await test.step('turn on the call agent and read its first call', async () => {
    await clickButtons(page, /Set up the call agent/);
    await page.getByRole('switch', { name: 'Answer calls' }).click();
    const requestPromise = page.waitForRequest((request) => request.method() === 'PUT');
    await clickButtons(page, 'Save');
    await expectText('Your agent is answering calls');
    const { lineNumber } = (await requestPromise).postDataJSON();
    await createApiClient().post('/dev/api/calls', { to: lineNumber, name: 'Grace Lind' });
    await clickButtons(page, 'Dismiss alert');
    await openFromMore(page, 'Call log');
    await expect(page.getByRole('button', { name: /Grace Lind.*Booked/ })).toBeVisible();
    await clickButtons(page, 'Back');
  });

  const rep = await acceptInvite(repEmail);

  await test.step('import leads for the rep', async () => {
    await reviewImport(page, IMPORT_FILE_CONTENT);
    await clickButtons(page, /^Owner/);
    await selectMember('Luis Ortega');
    await startImport(page);
    await clickButtons(page, 'View pipeline');
    await expect(getCard(page, 'Marisol Vega')).toBeVisible();
  });

  await test.step('read the commission on the rep’s deal', async () => {
    await createLead(rep, { stage: 'signed', dealValue: 30000 });
    await openTab(page, 'Dashboard');
    await clickButtons(page, /^Commission.*\$3,000/i);
    await expectText('$30,000 × 10%');
    await clickButtons(page, 'Back');
  });

  await test.step('reassign the rep’s deals and remove the rep', async () => {
    await openFromMore(page, 'Team');
    await clickButtons(page, /Luis Ortega/, /Reassign all deals/);
    await selectMember('Dana Reed');
    await clickButtons(page, 'Reassign');
    await expectText('3 deals moved to Dana Reed');
    await clickButtons(page, 'Dismiss alert', /Luis Ortega.*synced/, /Remove from team/);
    await selectMember('Dana Reed');
    await clickButtons(page, 'Remove');
    await expectText('Just you so far');
    await clickButtons(page, 'Back');
  });

  await test.step('delete the account', async () => {
    await openFromMore(page, 'Settings');
    await clickButtons(page, 'Delete account', 'Delete');
    await expectText('Account deleted');
  });
});
