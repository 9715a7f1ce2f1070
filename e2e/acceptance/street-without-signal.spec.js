import { createAccount } from '../support/api';
import { expect, test } from '../support/fixtures';
import {
  getAddressInput,
  listKnockAddresses,
  openKnockCapture,
  saveKnock,
} from '../support/knocks';
import { signIn } from '../support/session';

const ADDRESSES = Array.from({ length: 20 }, (_, index) => `${1400 + 2 * index} Larkspur Dr`);
const NOT_HOME_ADDRESSES = ADDRESSES.filter((_, index) => index % 4 !== 3);

test('a street and its return visits are logged offline with one typed address', async ({
  page,
  context,
}) => {
  const account = await createAccount();
  await signIn(page, account);
  await expect(page.getByText('Synced', { exact: true })).toBeVisible();
  await context.setOffline(true);

  await test.step('knock 20 doors', async () => {
    await openKnockCapture(page);
    await getAddressInput(page).fill(ADDRESSES[0]);
    for (const address of ADDRESSES) {
      await expect(getAddressInput(page)).toHaveValue(address);
      const result = NOT_HOME_ADDRESSES.includes(address) ? 'Not home' : 'Not interested';
      await saveKnock(page, result, 'Save & next door');
    }
    await expect(page.getByText('#21')).toBeVisible();
    await page.getByRole('button', { name: 'Close' }).click();
  });

  await test.step('return to the doors that were not home', async () => {
    await page.getByRole('button', { name: /^20 knocks today/ }).click();
    await page.getByRole('tab', { name: 'Go back (15)' }).click();
    await page.getByRole('button', { name: NOT_HOME_ADDRESSES[0] }).click();
    for (const address of NOT_HOME_ADDRESSES) {
      await expect(getAddressInput(page)).toHaveValue(address);
      await expect(page.getByText(/^Not home today/)).toBeVisible();
      const isLastDoor = address === NOT_HOME_ADDRESSES.at(-1);
      await saveKnock(page, 'Maybe', isLastDoor ? 'Save' : 'Save & next door');
    }
    await expect(page.getByText('No doors to go back to')).toBeVisible();
  });

  await context.setOffline(false);

  await expect
    .poll(() => listKnockAddresses(account))
    .toEqual([...ADDRESSES, ...NOT_HOME_ADDRESSES]);
});

test('the next door starts at the top of a scrolled form', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await signIn(page, await createAccount());
  await openKnockCapture(page);
  await getAddressInput(page).fill(ADDRESSES[0]);
  await page.getByRole('radio', { name: 'Maybe' }).click();
  await page.getByLabel('Note', { exact: true }).fill('South roof');

  await page.getByRole('button', { name: 'Save & next door' }).click();

  await expect(getAddressInput(page)).toHaveValue(ADDRESSES[1]);
  await expect(getAddressInput(page)).toBeInViewport();
});
