import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';

export function getAddressInput(page) {
  return page.getByRole('textbox', { name: 'Address', exact: true });
}

export async function openKnockCapture(page) {
  await page.getByRole('button', { name: 'Log knock' }).click();
  await expect(getAddressInput(page)).toBeVisible();
}

export async function saveKnock(page, result, buttonLabel = 'Save') {
  await page.getByRole('radio', { name: result, exact: true }).click();
  await page.getByRole('button', { name: buttonLabel, exact: true }).click();
}

/** Logs one knock from Today or Pipeline. `result` is a label, such as "Not home". */
export async function logKnock(page, { address, result, name = '' }) {
  await openKnockCapture(page);
  await getAddressInput(page).fill(address);
  await page.getByLabel('Homeowner’s name').fill(name);
  await saveKnock(page, result);
  await expect(getAddressInput(page)).toBeHidden();
}

export function createKnock(account, overrides) {
  return account.api.post('/knocks', { id: randomUUID(), interest: 'not_home', ...overrides });
}

/** Returns the addresses of the knocks on the server, oldest first. */
export async function listKnockAddresses(account) {
  const { items } = await account.api.get('/knocks', { params: { limit: 200 } });
  return items.map((knock) => knock.address).reverse();
}
