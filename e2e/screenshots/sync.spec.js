import { createAccount, createLead } from '../support/api';
import { expect, test } from '../support/fixtures';
import { logKnock } from '../support/knocks';
import { failRequests } from '../support/network';
import { dragCard } from '../support/pipeline';
import { captureScreen } from '../support/screenshots';
import { openTab, signIn } from '../support/session';

const LONG_KNOCK = {
  address: '18250 North Thompson Peak Parkway Building 12 Apartment 2044',
  result: 'Maybe',
  name: 'Maximiliana Featherstonehaugh-Villanueva',
};

async function openSyncStatus(page) {
  await page.getByRole('button', { name: /^Sync status/ }).click();
}

test('synced and delayed', async ({ page }) => {
  await signIn(page, await createAccount());
  await openSyncStatus(page);
  await expect(page.getByText('Everything is synced')).toBeVisible();
  await captureScreen(page, 'sync-empty');

  await failRequests(page, '/sync');
  await page.getByRole('button', { name: 'Sync now' }).click();
  await expect(page.getByText('Sync is delayed')).toBeVisible();
  await captureScreen(page, 'sync-error');
});

test('pending writes while offline', async ({ page, context }) => {
  await signIn(page, await createAccount());
  await context.setOffline(true);
  await logKnock(page, { address: '1424 Larkspur Dr', result: 'Not interested' });
  await logKnock(page, { address: '1426 Larkspur Dr', result: 'Interested', name: 'Elena Brooks' });
  await logKnock(page, LONG_KNOCK);
  await captureScreen(page, 'sync-badge-offline');

  await openSyncStatus(page);
  await captureScreen(page, 'sync-pending');
});

test('failed write', async ({ page }) => {
  await signIn(page, await createAccount());
  await failRequests(page, '/knocks');
  await logKnock(page, LONG_KNOCK);
  await expect(page.getByRole('button', { name: 'Review' })).toBeVisible({ timeout: 40_000 });
  await captureScreen(page, 'sync-badge-failed');

  await openSyncStatus(page);
  await expect(page.getByRole('button', { name: 'Review' })).toBeHidden();
  await captureScreen(page, 'sync-failed');
});

test('rejected write', async ({ page, context }) => {
  const account = await createAccount();
  const lead = await createLead(account);
  await signIn(page, account);
  await expect(page.getByRole('button', { name: 'Sync status: Synced' })).toBeVisible();
  await context.setOffline(true);
  await account.api.delete(`/leads/${lead.id}`);
  await openTab(page, 'Pipeline');
  await dragCard(page, lead.name, 'Interested');
  await context.setOffline(false);

  await page.getByRole('button', { name: 'Review' }).click();
  await captureScreen(page, 'sync-rejected');

  await page.getByRole('button', { name: 'Discard' }).click();
  await captureScreen(page, 'sync-discard');
});
