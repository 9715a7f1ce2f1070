import { randomUUID } from 'node:crypto';
import dayjs from 'dayjs';
import { COLLECTIONS } from '../src/redux/recordsSlice';

export const TEAM_ID = '7ea30000-0000-4000-8000-000000000001';
export const MEMBER_ID = '3e3be400-0000-4000-8000-000000000001';

const getCurrentTimestamp = () => new Date().toISOString();

export function buildTeam(overrides) {
  return {
    id: TEAM_ID,
    name: 'Mesa Solar',
    timeZone: 'America/Phoenix',
    defaultCommissionRate: 0.1,
    postalAddress: null,
    dailyKnockGoal: 60,
    createdAt: getCurrentTimestamp(),
    ...overrides,
  };
}

export function buildMember(overrides) {
  return {
    id: MEMBER_ID,
    teamId: TEAM_ID,
    userId: randomUUID(),
    role: 'manager',
    displayName: 'Dana Reyes',
    email: 'dana@example.com',
    emailVerified: true,
    hasPassword: true,
    commissionRate: null,
    workStart: '09:00',
    workEnd: '20:00',
    workDays: [1, 2, 3, 4, 5, 6],
    mutedNotificationKinds: [],
    active: true,
    lastSyncedAt: null,
    ...overrides,
  };
}

export function buildCapabilities(overrides) {
  return { realtimeUrl: null, telephonyConnected: true, pushConnected: true, ...overrides };
}

export function buildSession(overrides) {
  return { token: 'session-token', member: buildMember(), team: buildTeam(), ...overrides };
}

export function buildLead(overrides) {
  const createdAt = getCurrentTimestamp();
  return {
    id: randomUUID(),
    teamId: TEAM_ID,
    ownerId: MEMBER_ID,
    name: 'Priya Nair',
    phone: '+14805550142',
    email: null,
    address: '1420 E Juniper Ave',
    source: 'knock',
    stage: 'knocked',
    stageChangedAt: createdAt,
    lostReason: null,
    systemKw: null,
    dealValue: null,
    lastContactAt: createdAt,
    smsConsent: true,
    optedOutSms: false,
    optedOutEmail: false,
    createdAt,
    updatedAt: createdAt,
    ...overrides,
  };
}

export function buildKnock(overrides) {
  return {
    id: randomUUID(),
    teamId: TEAM_ID,
    repId: MEMBER_ID,
    address: '1420 E Juniper Ave',
    lat: null,
    lng: null,
    interest: 'not_home',
    note: '',
    leadId: null,
    createdAt: getCurrentTimestamp(),
    ...overrides,
  };
}

export function buildAppointment(overrides) {
  const start = overrides?.start ?? dayjs().add(1, 'day').startOf('hour').toISOString();
  return {
    id: randomUUID(),
    leadId: randomUUID(),
    repId: MEMBER_ID,
    start,
    end: dayjs(start).add(1, 'hour').toISOString(),
    status: 'scheduled',
    bookedBy: 'rep',
    createdAt: getCurrentTimestamp(),
    updatedAt: getCurrentTimestamp(),
    ...overrides,
  };
}

export function buildTask(overrides) {
  return {
    id: randomUUID(),
    leadId: null,
    assigneeId: MEMBER_ID,
    title: 'Send the proposal',
    note: '',
    dueAt: getCurrentTimestamp(),
    completedAt: null,
    createdAt: getCurrentTimestamp(),
    updatedAt: getCurrentTimestamp(),
    ...overrides,
  };
}

export function buildNotification(overrides) {
  return {
    id: randomUUID(),
    kind: 'new_lead',
    title: 'New lead from a call',
    body: 'Priya Nair, 1420 E Juniper Ave',
    leadId: null,
    createdAt: getCurrentTimestamp(),
    readAt: null,
    pushStatus: 'sent',
    ...overrides,
  };
}

export function buildDoNotKnockAddress(overrides) {
  return {
    id: randomUUID(),
    address: '1500 E Juniper Ave',
    note: '',
    addedById: MEMBER_ID,
    createdAt: getCurrentTimestamp(),
    ...overrides,
  };
}

export function buildSyncPage(overrides) {
  return {
    cursor: 'cursor-1',
    hasMore: false,
    team: null,
    member: null,
    ...Object.fromEntries(COLLECTIONS.map((collection) => [collection, []])),
    tombstones: [],
    capabilities: buildCapabilities(),
    ...overrides,
  };
}

export function buildPage(items, nextCursor = null) {
  return { items, nextCursor };
}
