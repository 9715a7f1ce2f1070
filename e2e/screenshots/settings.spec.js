import { createAccount } from '../support/api';
import { expect, test } from '../support/fixtures';
import { clickButton } from '../support/forms';
import { logKnock } from '../support/knocks';
import { captureScreen } from '../support/screenshots';
import { DEMO_MANAGER, DEMO_REP, openFromMore, openTab, signIn } from '../support/session';

test('More for a manager', async ({ context, page }) => {
  await signIn(page, DEMO_MANAGER);
  await openTab(page, 'More');
  await expect(page.getByText('1 invited')).toBeVisible();
  await captureScreen(page, 'more');
  await context.setOffline(true);
  await captureScreen(page, 'more-offline');
});

test('More for a rep', async ({ page }) => {
  await signIn(page, DEMO_REP);
  await openTab(page, 'More');
  await captureScreen(page, 'more-rep');
});

test('settings', async ({ page }) => {
  await signIn(page, DEMO_MANAGER);
  await openFromMore(page, 'Settings');
  await captureScreen(page, 'settings');
  await clickButton(page, /dana@example.com/);
  await captureScreen(page, 'settings-profile-sheet');
  await clickButton(page, 'Cancel');
  await clickButton(page, /Change password/);
  await captureScreen(page, 'settings-password-sheet');
  await clickButton(page, 'Cancel');
  await page.getByText('Delete account').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-account');
  await clickButton(page, /Delete account/);
  await captureScreen(page, 'settings-last-manager-sheet');
  await clickButton(page, /Delete the team/);
  await captureScreen(page, 'settings-delete-dialog');
});

test('prompts of a new manager', async ({ page }) => {
  await signIn(page, await createAccount());
  await expect(page.getByText('0 of 4 done')).toBeVisible();
  await captureScreen(page, 'setup-checklist');
  await clickButton(page, 'Verify');
  await expect(page.getByText('Check your email')).toBeVisible();
  await captureScreen(page, 'verify-email-sheet');
});

test('sign-out with a queued write', async ({ context, page }) => {
  await signIn(page, await createAccount());
  await context.setOffline(true);
  await logKnock(page, { address: '12 Oak St', result: 'Maybe' });
  await openFromMore(page, 'Settings');
  await captureScreen(page, 'settings-offline');
  await clickButton(page, 'Sign out');
  await captureScreen(page, 'settings-sign-out-dialog');
  await clickButton(page, 'Sign out now');
  await expect(page.getByText('Sign in to the same account')).toBeVisible();
  await captureScreen(page, 'sign-in-unsent-changes');
});
