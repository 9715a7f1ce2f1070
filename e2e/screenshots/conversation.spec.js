import { createAccount, createLead, createUniqueEmail } from '../support/api';
import {
  listSentTexts,
  postInboundText,
  readUnsubscribeLink,
  runScheduler,
} from '../support/console';
import { expect, test } from '../support/fixtures';
import { clickButton } from '../support/forms';
import { failRequests, stallRequests } from '../support/network';
import { LONG_LEAD_FIELDS, openLead } from '../support/pipeline';
import { captureScreen } from '../support/screenshots';
import { createSequence, createUniquePhone, enrollLead } from '../support/sequences';
import { DEMO_MANAGER, signIn } from '../support/session';

// server/dev/fakes.py fails every text to this number.
const FAILING_PHONE = '+14805550002';

async function openNewLead(page, overrides) {
  const account = await createAccount();
  const lead = await createLead(account, { phone: createUniquePhone(), ...overrides });
  await signIn(page, account);
  await openLead(page, lead.name);
  return lead;
}

async function sendText(page, text) {
  await page.getByLabel('Text message').fill(text);
  await clickButton(page, 'Send');
}

test('conversation, online and offline', async ({ page, context }) => {
  await signIn(page, DEMO_MANAGER);
  await openLead(page, 'Walter Hsu');
  await clickButton(page, 'Text');
  await expect(page.getByText(/^Automatic/)).toBeVisible();
  await captureScreen(page, 'conversation');

  await context.setOffline(true);
  await page.getByLabel('Text message').fill('Thursday at 5 works.');
  await captureScreen(page, 'conversation-offline');
});

test('first text and a live reply', async ({ page }) => {
  const lead = await openNewLead(page);
  await clickButton(page, 'Text');
  await expect(page.getByText('No messages yet')).toBeVisible();
  await captureScreen(page, 'conversation-empty');

  await sendText(page, 'Hi Elena, is Friday still good?');
  await expect.poll(() => listSentTexts(lead.phone)).toHaveLength(1);
  await postInboundText(lead.phone, 'Yes, see you then');
  await expect(page.getByText('Yes, see you then').filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, 'conversation-reply');
});

test('failed text to a lead with a long name', async ({ page }) => {
  await openNewLead(page, { ...LONG_LEAD_FIELDS, phone: FAILING_PHONE });
  await clickButton(page, 'Text');
  await sendText(page, `I am outside ${LONG_LEAD_FIELDS.address}. Which gate should I use?`);
  await expect(page.getByText(/Couldn’t send/)).toBeVisible();
  await captureScreen(page, 'conversation-failed');
});

test('conversation while loading and after a failure', async ({ page }) => {
  const lead = await openNewLead(page);
  await failRequests(page, `/leads/${lead.id}/messages`);
  await clickButton(page, 'Text');
  await captureScreen(page, 'conversation-error');

  await stallRequests(page, `/leads/${lead.id}/messages`);
  await clickButton(page, 'Try again');
  await captureScreen(page, 'conversation-loading');
});

test('lead who opted out', async ({ page }) => {
  await signIn(page, DEMO_MANAGER);
  await openLead(page, 'June Castellano');
  await captureScreen(page, 'lead-opted-out');

  await clickButton(page, 'Text');
  await captureScreen(page, 'conversation-opted-out');
});

test('sequence picker', async ({ page }) => {
  await signIn(page, DEMO_MANAGER);
  await openLead(page, 'Marisol Vega');
  await clickButton(page, /After the knock.*Step/);
  await captureScreen(page, 'lead-sequence-picker');
});

test('unsubscribe page', async ({ page }) => {
  const account = await createAccount();
  const lead = await createLead(account, { email: createUniqueEmail() });
  const steps = [
    { channel: 'email', delayHours: 0, subject: 'Your quote', body: 'Hi {firstName}' },
  ];
  await enrollLead(account, lead, await createSequence(account, { steps }));
  await runScheduler(account);

  await page.goto(await readUnsubscribeLink(lead.email));
  await captureScreen(page, 'unsubscribe');
  await clickButton(page, 'Unsubscribe');
  await expect(page.getByText('You’re unsubscribed')).toBeVisible();
  await captureScreen(page, 'unsubscribe-done');
});
