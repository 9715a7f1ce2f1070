import { randomUUID } from 'node:crypto';
import { createAccount, createUniqueEmail } from './api';
import { listSentRecords } from './console';

async function readLatestEmail(recipient) {
  const [email] = await listSentRecords('mail', recipient);
  return email;
}

export async function readEmailedCode(recipient) {
  return (await readLatestEmail(recipient)).text.match(/\d{6}/)[0];
}

export async function readInviteLink(recipient) {
  return (await readLatestEmail(recipient)).text.match(/http\S+/)[0];
}

/** Signs up a rep with the latest invite that was sent to `email`. */
export async function acceptInvite(email, overrides = {}) {
  const inviteToken = (await readInviteLink(email)).split('/').at(-1);
  return createAccount({ displayName: 'Luis Ortega', ...overrides, email, inviteToken });
}

/** Invites a rep to the team of the account `manager`, and returns the rep's account. */
export async function inviteRep(manager, overrides = {}) {
  const { email = createUniqueEmail() } = overrides;
  await manager.api.post('/invites', { id: randomUUID(), email });
  return acceptInvite(email, overrides);
}
