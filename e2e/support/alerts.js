import { expect } from '@playwright/test';
import { createAccount, createLead } from './api';
import { signIn } from './session';
import { inviteRep } from './team';

/** Signs in a new rep, then reassigns a lead to them from the manager's session. */
export async function reassignLeadToSignedInRep(page, leadOverrides) {
  const manager = await createAccount();
  const rep = await inviteRep(manager);
  const lead = await createLead(manager, leadOverrides);
  await signIn(page, rep);
  await expect(page.getByRole('button', { name: 'Sync status: Synced' })).toBeVisible();
  await manager.api.post(`/leads/${lead.id}/reassign`, { toMemberId: rep.member.id });
  return lead;
}

export function getAlertBanner(page) {
  return page.getByRole('button', { name: /^New alert/ });
}
