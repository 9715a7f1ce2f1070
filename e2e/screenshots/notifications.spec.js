import { getAlertBanner, reassignLeadToSignedInRep } from '../support/alerts';
import { createAccount } from '../support/api';
import { expect, test } from '../support/fixtures';
import { stallRequests } from '../support/network';
import { captureScreen } from '../support/screenshots';
import { DEMO_MANAGER, signIn } from '../support/session';

async function openNotifications(page) {
  await page.getByRole('button', { name: /^Notifications/ }).click();
}

test('list with the permission denied, and offline', async ({ page, context }) => {
  await signIn(page, DEMO_MANAGER);
  await openNotifications(page);
  await expect(page.getByText('Notifications are off.')).toBeVisible();
  await captureScreen(page, 'notifications-denied');

  await context.setOffline(true);
  await captureScreen(page, 'notifications-offline');
});

test('empty, before the permission is requested', async ({ page }) => {
  await page.addInitScript(() => {
    globalThis.previewPushPermission = 'undetermined';
  });
  await signIn(page, await createAccount());
  await expect(page.getByRole('button', { name: 'Turn on', exact: true })).toBeVisible();
  await captureScreen(page, 'notifications-prompt');

  await openNotifications(page);
  await captureScreen(page, 'notifications-empty');
});

test('loading', async ({ page }) => {
  await stallRequests(page, '/sync');
  await signIn(page, DEMO_MANAGER);
  await openNotifications(page);
  await captureScreen(page, 'notifications-loading');
});

test('in-app banner with long text', async ({ page }) => {
  await reassignLeadToSignedInRep(page, { name: 'Maximiliana Featherstonehaugh-Villanueva' });
  await expect(getAlertBanner(page)).toBeVisible();
  await captureScreen(page, 'notifications-banner');
});
