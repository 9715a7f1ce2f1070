import { createAccount, createApiClient } from '../support/api';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { clickButton } from '../support/forms';
import { failRequests, stallRequests } from '../support/network';
import { captureScreen } from '../support/screenshots';
import { DEMO_MANAGER, openFromMore, signIn } from '../support/session';

async function openScreen(page, title, account = DEMO_MANAGER) {
  await signIn(page, account);
  await openFromMore(page, title);
}

async function captureWithText(page, text, name) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, name);
}

async function sendUtterances(page, utterances) {
  for (const utterance of utterances) {
    await page.getByLabel('Your answer').fill(utterance);
    await clickButton(page, 'Send');
  }
}

test('call agent setup', async ({ page }) => {
  await openScreen(page, 'Call agent');
  await captureWithText(page, 'Answer calls', 'call-agent');
  await clickButton(page, /Your business line/);
  await captureWithText(page, 'Homeowners call it', 'call-agent-line-sheet');
  await page.getByRole('radio').click();
  await clickButton(page, 'Question 2 options');
  await captureWithText(page, 'Move up', 'call-agent-question-menu');
  await clickButton(page, /Move down/);
  await clickButton(page, /Add question/);
  await clickButton(page, 'Save');
  await page.getByText('Booked in working hours').scrollIntoViewIfNeeded();
  await captureWithText(page, 'Write the question', 'call-agent-invalid');
});

test('call agent setup without a line', async ({ page }) => {
  await page.route(`${API_URL}/call-agent/lines`, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { lineNumbers: [] } }),
  );
  await openScreen(page, 'Call agent', await createAccount());
  await captureWithText(page, 'Your team has no number yet.', 'call-agent-no-line');
  await failRequests(page, '/call-agent');
  await clickButton(page, 'Save');
  await captureWithText(page, 'Something went wrong', 'call-agent-save-error');
});

test('simulation', async ({ page, context }) => {
  await openScreen(page, 'Call agent');
  await clickButton(page, 'Test your agent');
  await sendUtterances(page, ['Yeah, we do', 'About two fifty', 'All day']);
  await captureWithText(page, 'your name?', 'call-simulation');
  await context.setOffline(true);
  await sendUtterances(page, ['It’s Ann Lee']);
  await captureWithText(page, 'Retry', 'call-simulation-offline');
  await context.setOffline(false);
  await clickButton(page, 'Retry');
  await sendUtterances(page, ['12 Elm Street', 'The last one', 'Yes please']);
  await captureWithText(page, 'A real call would', 'call-simulation-booked');
});

test('call log and details', async ({ page }) => {
  await openScreen(page, 'Call log');
  await captureWithText(page, 'Mei Tanaka', 'call-log');
  for (const [caller, name] of [
    [/Grace Lindqvist/, 'call-detail'],
    [/555-0177/, 'call-detail-voicemail'],
    [/555-0174/, 'call-detail-unqualified'],
  ]) {
    await clickButton(page, caller);
    await captureWithText(page, /^Transcript$/i, name);
    await clickButton(page, 'Back');
  }
});

test('call detail after an error and while loading', async ({ page }) => {
  await failRequests(page, '/calls/');
  await openScreen(page, 'Call log');
  await clickButton(page, /Grace Lindqvist/);
  await captureWithText(page, 'Try again', 'call-detail-error');
  await stallRequests(page, '/calls/');
  await clickButton(page, 'Try again');
  await captureScreen(page, 'call-detail-loading');
});

test('call with custom questions and long text', async ({ page }) => {
  const account = await createAccount();
  const { lineNumbers } = await account.api.get('/call-agent/lines');
  await account.api.put('/call-agent', {
    lineNumber: lineNumbers[0],
    enabled: true,
    greeting: 'Hello.',
    questions: [
      'Roughly how many years ago was the roof of the main house last replaced?',
      'Does a homeowners association have to approve changes?',
      'Did one of our reps knock on your door?',
    ],
    qualifyRule: 'q1 <= 15 and q2 = no',
  });
  await openScreen(page, 'Call log', account);
  await captureWithText(page, 'No calls yet', 'call-log-empty');
  await createApiClient().post('/dev/api/calls', {
    to: lineNumbers[0],
    name: 'Maximiliana Featherstonehaugh-Villanueva',
    address: '18450 North Superstition Mountain Parkway',
  });
  await clickButton(page, 'Dismiss alert');
  await clickButton(page, /Maximiliana.*Booked/);
  await captureWithText(page, /^Transcript$/i, 'call-detail-long-text');
  await clickButton(page, 'Back');
  await clickButton(page, 'Missed');
  await captureWithText(page, 'No matching calls', 'call-log-no-results');
});

for (const [title, path, name] of [
  ['Call agent', '/call-agent', 'call-agent'],
  ['Call log', '/calls', 'call-log'],
]) {
  test(`${title} while loading`, async ({ page }) => {
    await stallRequests(page, path);
    await openScreen(page, title);
    await captureScreen(page, `${name}-loading`);
  });

  test(`${title} after an error`, async ({ page }) => {
    await failRequests(page, path);
    await openScreen(page, title);
    await captureWithText(page, 'Try again', `${name}-error`);
  });
}
