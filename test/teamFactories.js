import { randomUUID } from 'node:crypto';
import dayjs from 'dayjs';
import { buildMember } from './factories';

export function buildRep(overrides) {
  return buildMember({
    id: randomUUID(),
    role: 'rep',
    displayName: 'Luis Ortega',
    email: 'luis@example.com',
    ...overrides,
  });
}

export function buildInvite(overrides) {
  return {
    id: randomUUID(),
    email: 'sam@example.com',
    expiresAt: dayjs().add(7, 'day').toISOString(),
    ...overrides,
  };
}

/** The overview of a new one-person team. */
export function buildTeamOverview(overrides) {
  return {
    memberCount: 1,
    pendingInviteCount: 0,
    activeSequenceCount: 0,
    activeEnrollmentCount: 0,
    todayCallCount: 0,
    callAgentEnabled: false,
    callAgentLineNumber: null,
    ...overrides,
  };
}
