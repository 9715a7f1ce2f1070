import { STAGE_LABELS } from '../constants/stages';

// The default statuses of SalesRabbit, SPOTIO, Pipedrive and HubSpot.
const STAGE_SYNONYMS = {
  knocked: ['New', 'Lead', 'Open'],
  interested: ['Callback', 'Follow Up', 'Qualified', 'Hot Lead', 'In Progress', 'Open Deal'],
  appointment_set: ['Appointment', 'Appointment Scheduled', 'Appt Set', 'Demo Scheduled'],
  proposal_sent: ['Proposal', 'Proposal Made', 'Quoted', 'Contract Sent', 'Negotiations Started'],
  signed: ['Sold', 'Won', 'Closed Won', 'Customer', 'Contract Signed'],
  lost: [
    'Closed Lost',
    'Not Interested',
    'Not Qualified',
    'Unqualified',
    'Cancelled',
    'Do Not Knock',
  ],
};

function normalizeLabel(text) {
  return text.toLowerCase().replace(/[\s_-]/g, '');
}

const STAGES_BY_LABEL = new Map(
  Object.entries(STAGE_LABELS).flatMap(([stage, label]) =>
    [label, ...(STAGE_SYNONYMS[stage] ?? [])].map((text) => [normalizeLabel(text), stage]),
  ),
);
const SOURCES_BY_LABEL = new Map([
  ['knock', 'knock'],
  ['doorknock', 'knock'],
  ['inboundcall', 'inbound_call'],
]);

/** Returns the stage that a status from any supported product stands for, or null. */
export function parseStage(text) {
  return STAGES_BY_LABEL.get(normalizeLabel(text)) ?? null;
}

export function parseSource(text) {
  return SOURCES_BY_LABEL.get(normalizeLabel(text)) ?? 'manual';
}
