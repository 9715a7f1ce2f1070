import { randomUUID } from 'node:crypto';
import { createAccount, createApiClient, createUniqueEmail } from './api';

async function readLatestEmail(recipient) {
  const { items } = await createApiClient().get('/dev/api/mail', { params: { to: recipient } });
  return items[0];
}

export async function readEmailedCode(recipient) {
  return (await readLatestEmail(recipient)).text.match(/\d{6}/)[0];
}

export async function readInviteLink(recipient) {
  return (await readLatestEmail(recipient)).text.match(/http\S+/)[0];
}

/** Invites a rep to the team of the account `manager`, and returns the rep's account. */
export async function inviteRep(manager, overrides = {}) {
  const { email = createUniqueEmail() } = overrides;
  await manager.api.post('/invites', { id: randomUUID(), email });
  const inviteToken = (await readInviteLink(email)).split('/').at(-1);
  return createAccount({ displayName: 'Luis Ortega', ...overrides, email, inviteToken });
}
