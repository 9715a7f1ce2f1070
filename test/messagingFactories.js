import { randomUUID } from 'node:crypto';
import dayjs from 'dayjs';

export function buildStep(overrides) {
  return {
    id: randomUUID(),
    channel: 'sms',
    delayHours: 0,
    subject: null,
    body: 'Hi {firstName}',
    ...overrides,
  };
}

export function buildSequence(overrides) {
  return {
    id: randomUUID(),
    name: 'Welcome',
    kind: 'follow_up',
    quietDays: null,
    active: true,
    steps: [buildStep()],
    enrolledCount: 0,
    activeCount: 0,
    repliedCount: 0,
    ...overrides,
  };
}

export function buildEnrollment(overrides) {
  return {
    id: randomUUID(),
    sequenceId: randomUUID(),
    sequenceName: 'After the knock',
    stepCount: 4,
    status: 'active',
    stopReason: null,
    paused: false,
    nextStepOrder: 2,
    nextStepChannel: 'email',
    nextRunAt: dayjs().add(1, 'day').hour(8).minute(0).toISOString(),
    ...overrides,
  };
}

export function buildMessage(overrides) {
  return {
    id: randomUUID(),
    channel: 'sms',
    direction: 'out',
    origin: 'member',
    subject: null,
    body: 'On my way',
    status: 'delivered',
    failureReason: null,
    at: dayjs().hour(14).minute(5).toISOString(),
    ...overrides,
  };
}
