import { randomUUID } from 'node:crypto';
import { TEAM_ID } from './factories';

export const LINE_NUMBER = '+14805550100';

export function buildCallAgentConfig(overrides) {
  return {
    teamId: TEAM_ID,
    lineNumber: LINE_NUMBER,
    greeting: 'Thanks for calling Mesa Solar.',
    questions: ['Do you own your home?', 'How much is your bill?', 'Does your roof get good sun?'],
    qualifyRule: 'q1 = yes and q2 >= 100',
    enabled: true,
    ...overrides,
  };
}

export function buildCall(overrides) {
  return {
    id: randomUUID(),
    teamId: TEAM_ID,
    fromNumber: '+14805550178',
    callerName: 'Grace Lindqvist',
    startedAt: new Date().toISOString(),
    durationSec: 112,
    outcome: 'qualified_booked',
    transcript: 'Agent: Do you own your home?\nCaller: Yeah, we do.',
    turns: [
      { speaker: 'agent', text: 'Do you own your home?' },
      { speaker: 'caller', text: 'Yeah, we do.' },
    ],
    answers: [],
    voicemailTranscript: null,
    leadId: null,
    lead: null,
    appointmentId: null,
    appointment: null,
    ...overrides,
  };
}
