import { createAccount, createUniqueEmail } from '../support/api';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { clickButton, fillFields } from '../support/forms';
import { captureScreen } from '../support/screenshots';
import { DEMO_REP, signIn } from '../support/session';
import { readEmailedCode } from '../support/team';

// Seeded by server/dev/demo/team.py.
const DEMO_INVITE_PATH = '/join/0123456789abcdef0123456789abcdef';
const UNKNOWN_INVITE_PATH = `/join/${'0'.repeat(32)}`;

async function requestCode(page, email, buttonName = 'Email me a code instead') {
  await page.goto('/');
  await fillFields(page, { Email: email });
  await clickButton(page, buttonName);
  await expect(page.getByText('We sent a code')).toBeVisible();
  return readEmailedCode(email);
}

test('sign-in', async ({ page }) => {
  await page.goto('/');
  await fillFields(page, { Email: 'dana@example.com', Password: 'wrong-password' });
  await captureScreen(page, 'sign-in');
  await clickButton(page, 'Sign in');
  await expect(page.getByText('don’t match')).toBeVisible();
  await captureScreen(page, 'sign-in-error');
});

test('code screens', async ({ page }) => {
  const { email } = await createAccount();
  await requestCode(page, email, 'Forgot password?');
  await captureScreen(page, 'reset-password');
  const code = await requestCode(page, email);
  await fillFields(page, { Code: code.slice(0, 4) });
  await captureScreen(page, 'enter-code');
  await fillFields(page, { Code: code });
  await expect(page.getByText('Choose a new password')).toBeVisible();
  await captureScreen(page, 'new-password');
});

test('sign-up', async ({ page }) => {
  await page.goto('/');
  await clickButton(page, 'Start or join a team');
  await captureScreen(page, 'sign-up');
  await clickButton(page, 'Create team');
  await captureScreen(page, 'sign-up-invalid');
  await page.getByRole('tab', { name: 'I have an invite' }).click();
  await captureScreen(page, 'sign-up-paste-invite');
});

test('sign-up after a sign-in without a team', async ({ page }) => {
  await fillFields(page, { Code: await requestCode(page, createUniqueEmail()) });
  await expect(page.getByText('isn’t on a team')).toBeVisible();
  await captureScreen(page, 'sign-up-no-team');
});

test('invite link', async ({ page }) => {
  await page.goto(`${API_URL}${DEMO_INVITE_PATH}`);
  await captureScreen(page, 'join-page');
  await page.goto(DEMO_INVITE_PATH);
  await expect(page.getByText('Join Mesa Solar')).toBeVisible();
  await captureScreen(page, 'sign-up-invite');
  await page.goto(UNKNOWN_INVITE_PATH);
  await expect(page.getByText('no longer works')).toBeVisible();
  await captureScreen(page, 'sign-up-invite-error');
});

test('invite link while signed in', async ({ page }) => {
  await signIn(page, DEMO_REP);
  await page.goto(DEMO_INVITE_PATH);
  await expect(page.getByText('Sign out to join')).toBeVisible();
  await captureScreen(page, 'invite-signed-in');
  await page.goto(UNKNOWN_INVITE_PATH);
  await expect(page.getByText('You’re already on Mesa Solar')).toBeVisible();
  await captureScreen(page, 'invite-used');
});
