import { ROLE, ROLE_LABELS } from '../constants/roles';
import { formatInlineDay, formatRelativeTime } from './formatDate';
import { getFirstName, joinDetails } from './formatText';

export function listActiveMembers(members, excludedMemberId) {
  return members.filter((member) => member.active && member.id !== excludedMemberId);
}

export function hasManager(members) {
  return members.some((member) => member.role === ROLE.MANAGER);
}

export function describeMember({ role, lastSyncedAt }, now) {
  const syncStatus = lastSyncedAt
    ? `synced ${formatRelativeTime(lastSyncedAt, now)}`
    : 'not synced yet';
  return joinDetails([ROLE_LABELS[role], syncStatus]);
}

export function describeRemoval({ displayName, lastSyncedAt }, newOwner, now) {
  const syncStatus = lastSyncedAt
    ? `last synced ${formatRelativeTime(lastSyncedAt, now)}`
    : 'has never synced';
  return (
    `${newOwner.displayName} gets the leads, open tasks and upcoming appointments. ` +
    'Past knocks and commission stay in the team’s figures.\n\n' +
    `${getFirstName(displayName)}’s phone ${syncStatus}. Anything it hasn’t sent won’t reach the team.`
  );
}

export function isInviteExpired({ expiresAt }, now) {
  return Date.parse(expiresAt) <= now;
}

export function describeInvite(invite, now) {
  return isInviteExpired(invite, now)
    ? 'Resend for a new link'
    : `Expires ${formatInlineDay(invite.expiresAt, now)}`;
}
