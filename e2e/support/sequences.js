import { randomInt, randomUUID } from 'node:crypto';
import { clickButton } from './forms';
import { openFromMore } from './session';

/** An opt-out on the default line applies to every team, so tests must not share a number. */
export function createUniquePhone() {
  return `+16232${randomInt(200_000, 1_000_000)}`;
}

export function createSequence(account, overrides = {}) {
  return account.api.post('/sequences', {
    id: randomUUID(),
    name: 'Welcome',
    kind: 'follow_up',
    steps: [
      { channel: 'sms', delayHours: 0, body: 'Hi {firstName}, good to meet you.' },
      { channel: 'sms', delayHours: 168, body: 'Any questions, {firstName}?' },
    ],
    ...overrides,
  });
}

export function enrollLead(account, lead, sequence) {
  const body = { id: randomUUID(), leadId: lead.id, sequenceId: sequence.id };
  return account.api.post('/enrollments', body);
}

export async function listEnrollments(account, lead) {
  const { items } = await account.api.get('/enrollments', { params: { leadId: lead.id } });
  return items;
}

export function openSequences(page) {
  return openFromMore(page, 'Sequences');
}

/** Opens a blank editor and writes a sequence of one text with no delay. */
export async function draftSequence(page, name, text) {
  await openSequences(page);
  await clickButton(page, 'New sequence');
  await page.getByLabel('Sequence name').fill(name);
  await page.getByLabel('Step 1 message').fill(text);
}
