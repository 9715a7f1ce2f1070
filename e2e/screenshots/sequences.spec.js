import { createAccount } from '../support/api';
import { expect, test } from '../support/fixtures';
import { clickButton } from '../support/forms';
import { failRequests, stallRequests } from '../support/network';
import { captureScreen } from '../support/screenshots';
import { createSequence, openSequences } from '../support/sequences';
import { DEMO_MANAGER, DEMO_REP, signIn } from '../support/session';

async function openSequence(page, account, name) {
  await signIn(page, account);
  await openSequences(page);
  await clickButton(page, name);
  await expect(page.getByText(/^Step 1 ·/)).toBeVisible();
}

test('sequence list, online and offline', async ({ page, context }) => {
  await signIn(page, DEMO_MANAGER);
  await openSequences(page);
  await expect(page.getByText('After the proposal')).toBeVisible();
  await captureScreen(page, 'sequences');

  await context.setOffline(true);
  await clickButton(page, /^After the knock/);
  await captureScreen(page, 'sequence-editor-offline');
});

test('sequence list while loading and after a failure', async ({ page }) => {
  await signIn(page, DEMO_MANAGER);
  await failRequests(page, '/sequences');
  await openSequences(page);
  await captureScreen(page, 'sequences-error');

  await stallRequests(page, '/sequences');
  await clickButton(page, 'Try again');
  await captureScreen(page, 'sequences-loading');
});

test('editor and its sheets', async ({ page }) => {
  await openSequence(page, DEMO_MANAGER, /^After the knock/);
  await captureScreen(page, 'sequence-editor');

  for (const [buttonName, state] of [
    [/^Step 2 timing/, 'delay'],
    ['Step 2 options', 'step-menu'],
    ['Preview', 'text-preview'],
  ]) {
    await clickButton(page, buttonName);
    await captureScreen(page, `sequence-editor-${state}`);
    await page.getByLabel('Dismiss sheet').click({ position: { x: 8, y: 8 } });
  }

  await clickButton(page, /^Edit step 2/);
  await captureScreen(page, 'sequence-editor-editing');
  await clickButton(page, 'Preview');
  await captureScreen(page, 'sequence-editor-email-preview');
});

test('re-engagement editor and its audience', async ({ page }) => {
  await openSequence(page, DEMO_MANAGER, /^Check back in/);
  await page.getByLabel('Days without contact').fill('14');
  await captureScreen(page, 'sequence-editor-re-engagement');

  await clickButton(page, 'Save sequence');
  await expect(page.getByText(/^This will reach/)).toBeVisible();
  await captureScreen(page, 'sequence-editor-audience');
});

test('read-only sequence for a rep', async ({ page }) => {
  await openSequence(page, DEMO_REP, /^After the knock/);
  await captureScreen(page, 'sequence-detail');
});

test('empty list and an invalid draft', async ({ page }) => {
  await signIn(page, await createAccount());
  await openSequences(page);
  await expect(page.getByText('No sequences yet')).toBeVisible();
  await captureScreen(page, 'sequences-empty');

  await clickButton(page, 'Write your own');
  await page.getByLabel('Step 1 message').fill('Hi {lastName}');
  await clickButton(page, 'Save sequence');
  await captureScreen(page, 'sequence-editor-invalid');
});

test('long text', async ({ page }) => {
  const account = await createAccount();
  const name = 'Spring battery and panel upgrade offer for Superstition Mountain homeowners';
  const steps = [{ channel: 'email', delayHours: 719, subject: name, body: `${name}. `.repeat(3) }];
  await createSequence(account, {
    name,
    steps,
    kind: 're_engagement',
    quietDays: 180,
    active: false,
  });
  await openSequence(page, account, /^Spring/);
  await captureScreen(page, 'sequence-editor-long-text');

  await clickButton(page, 'Back');
  await captureScreen(page, 'sequences-long-text');
});
