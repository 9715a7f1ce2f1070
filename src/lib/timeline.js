import { getChangedFields } from './leadForm';

// The server corrects a write's time for the device's clock offset, which includes the latency.
const TIME_TOLERANCE_MS = 15_000;

/** Builders of the entry that the server will write, by the type of a queued mutation. */
const ENTRY_BUILDERS = {
  createLead: () => ({ type: 'created', source: 'manual' }),
  createKnock: ({ id, interest, note }) => ({ type: 'knock', id, interest, note }),
  createLeadNote: ({ id, body }) => ({ type: 'note', id, body }),
  updateLead: (changes) => ({ type: 'edit', changes }),
  updateLeadStage: ({ stage, lostReason }) => ({ type: 'stage_change', to: stage, lostReason }),
  createAppointment: ({ start }) => ({ type: 'appointment', action: 'booked', start }),
  createTask: ({ title }) => ({ type: 'task', action: 'created', title }),
};

/** Returns a timeline entry for each of the queued `mutations` that adds one. */
export function buildQueuedEntries(mutations, memberId) {
  return mutations
    .filter((mutation) => mutation.type in ENTRY_BUILDERS)
    .map(({ id, type, request, effects: [effect], status, createdAt }) => ({
      id,
      leadId: effect.collection === 'leads' ? effect.id : effect.fields.leadId,
      at: createdAt,
      byId: memberId,
      isPending: status === 'pending',
      ...ENTRY_BUILDERS[type](request.body),
    }));
}

export function buildKnockEntry(knock) {
  return { ...knock, type: 'knock', at: knock.createdAt, byId: knock.repId };
}

/** Only knocks and notes share their id with the server's entry; other types match by time. */
function isSameEntry(localEntry, entry) {
  if (localEntry.id === entry.id) return true;
  const timeDifferenceMs = Math.abs(Date.parse(localEntry.at) - Date.parse(entry.at));
  return (
    !localEntry.isPending && localEntry.type === entry.type && timeDifferenceMs < TIME_TOLERANCE_MS
  );
}

/** Puts the `queuedEntries` (oldest first) that `entries` (newest first) lacks before them. */
export function mergeTimelineEntries(entries, queuedEntries) {
  return queuedEntries
    .filter((queuedEntry) => !entries.some((entry) => isSameEntry(queuedEntry, entry)))
    .reverse()
    .concat(entries);
}

/** Returns the values that a merge `entry` did not apply and that still differ from `lead`. */
export function getUnappliedDetails({ details, differingFields }, lead) {
  return getChangedFields(
    lead,
    Object.fromEntries(differingFields.map((name) => [name, details[name]])),
  );
}
