import { createAccount } from '../support/api';
import { getLocalTimestamp } from '../support/calendar';
import { expect, test } from '../support/fixtures';
import { getAddressInput, openKnockCapture, saveKnock } from '../support/knocks';
import { signIn } from '../support/session';

test('an appointment booked offline after a knock reaches the server', async ({
  page,
  context,
}) => {
  const account = await createAccount();
  const start = getLocalTimestamp(2, '17:30');
  await signIn(page, account);
  await context.setOffline(true);

  await openKnockCapture(page);
  await getAddressInput(page).fill('418 Juniper Ct');
  await saveKnock(page, 'Interested', 'Book appointment');
  await page.getByRole('button', { name: /^Date/ }).click();
  await page.getByLabel('Date picker').fill(start.split('T')[0]);
  await page.getByRole('button', { name: /^Time/ }).click();
  await page.getByLabel('Time picker').fill('17:30');
  await page.getByRole('button', { name: 'Book appointment' }).click();
  await expect(page.getByText(/^Booked for .*5:30 PM/)).toBeVisible();
  await context.setOffline(false);

  const listStartTimes = async () =>
    (await account.api.get('/appointments')).items.map((item) => Date.parse(item.start));
  await expect.poll(listStartTimes).toEqual([Date.parse(start)]);
  expect((await account.api.get('/leads')).items).toMatchObject([{ stage: 'appointment_set' }]);
});
