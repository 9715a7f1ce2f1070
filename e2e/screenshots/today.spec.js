import { createAccount } from '../support/api';
import { expect, test } from '../support/fixtures';
import { logKnock } from '../support/knocks';
import { failRequests, stallRequests } from '../support/network';
import { captureScreen } from '../support/screenshots';
import { DEMO_MANAGER, signIn } from '../support/session';

test('Today with a day of activity', async ({ page }) => {
  await signIn(page, DEMO_MANAGER);
  await expect(page.getByText('Synced', { exact: true })).toBeVisible();
  await captureScreen(page, 'today');
  await page.getByText('New since your last visit').evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'today-new-leads');
});

test('Today while loading', async ({ page }) => {
  await stallRequests(page, '/sync');
  await signIn(page, DEMO_MANAGER);
  await captureScreen(page, 'today-loading');
});

test('Today after a failed first load', async ({ page }) => {
  await failRequests(page, '/sync');
  await signIn(page, DEMO_MANAGER);
  await captureScreen(page, 'today-error');
});

test('Today for a new team, then offline', async ({ page, context }) => {
  await signIn(page, await createAccount({ displayName: 'Maximiliana-Guadalupe Villanueva' }));
  await expect(page.getByText('No new leads')).toBeVisible();
  await captureScreen(page, 'today-empty');
  await context.setOffline(true);
  await logKnock(page, { address: '1426 Larkspur Dr', result: 'Not home' });
  await captureScreen(page, 'today-offline');
});
