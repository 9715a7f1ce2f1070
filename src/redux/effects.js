import { weakMapMemoize } from '@reduxjs/toolkit';

/**
 * The expected result of a queued write on one record. Effects are plain data, so they are stored
 * with the write and applied again after a restart.
 *
 * @typedef {object} Effect
 * @property {'create' | 'update' | 'delete'} operation
 * @property {string} collection
 * @property {string} id
 * @property {object} [fields]
 */

export function buildCreateEffect(collection, record) {
  return { operation: 'create', collection, id: record.id, fields: record };
}

export function buildUpdateEffect(collection, id, fields) {
  return { operation: 'update', collection, id, fields };
}

export function buildDeleteEffect(collection, id) {
  return { operation: 'delete', collection, id };
}

export function resolveLeadId(leadAliases, leadId) {
  return leadAliases[leadId]?.leadId ?? leadId;
}

// Memoized so that a record keeps its reference while other writes join or leave the outbox.
const mergeFields = weakMapMemoize((fields, record, isPending, leadId) => ({
  ...record,
  ...fields,
  ...(leadId && { leadId }),
  isPending,
}));

function applyEffect(record, { operation, fields }, isPending, leadAliases) {
  if (operation === 'delete') return null;
  // A create yields to the server's copy, and an update never restores a deleted record.
  const isApplicable = operation === 'create' ? !record : Boolean(record);
  if (!isApplicable) return record;
  return mergeFields(fields, record, isPending, resolveLeadId(leadAliases, fields.leadId));
}

/**
 * Applies the effects of `mutations` on one collection, without copying the collection.
 *
 * @param {string} collection
 * @param {Record<string, object>} recordsById
 * @param {import('./outboxSlice').Mutation[]} mutations
 * @param {Record<string, {leadId: string}>} leadAliases
 * @returns {Record<string, object | null>} The affected records by id; null for a deleted one.
 */
export function computeChangedRecords(collection, recordsById, mutations, leadAliases) {
  const changedRecords = {};
  for (const { effects, status } of mutations) {
    for (const effect of effects) {
      const id = resolveLeadId(leadAliases, effect.id);
      // Of the writes to a merged lead, only updates apply to the surviving lead.
      const isSuperseded = id !== effect.id && effect.operation !== 'update';
      if (effect.collection !== collection || isSuperseded) continue;

      const record = getCurrentRecord(recordsById, changedRecords, id);
      changedRecords[id] = applyEffect(record, effect, status === 'pending', leadAliases);
    }
  }
  return changedRecords;
}

export function getCurrentRecord(recordsById, changedRecords, id) {
  return (id in changedRecords ? changedRecords[id] : recordsById[id]) ?? null;
}
