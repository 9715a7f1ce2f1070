import { randomUUID } from 'expo-crypto';
import { buildCreateEffect, buildDeleteEffect, buildUpdateEffect } from '../effects';
import { enqueueMutation } from '../outboxThunks';
import { selectAppointments, selectResolvedLeadId, selectTasks } from '../selectors';
import { buildNewLeadEffect, buildStageEffect, selectLeadSubject } from './leadEffects';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** @param {Partial<Schemas['LeadCreate']>} fields */
export function createLead(fields) {
  return async (dispatch, getState) => {
    const body = { ...fields, id: randomUUID(), createdAt: new Date().toISOString() };
    await dispatch(
      enqueueMutation({
        type: 'createLead',
        subject: body.name || body.address,
        request: { method: 'POST', url: '/leads', body, expectedField: 'merged' },
        effects: [buildNewLeadEffect(getState(), body)],
      }),
    );
    return { leadId: body.id };
  };
}

/**
 * @param {string} leadId
 * @param {Schemas['LeadUpdate']} changes Only the edited fields: conflicts are resolved per field.
 */
export function updateLead(leadId, changes) {
  return (dispatch, getState) => {
    const body = { ...changes, updatedAt: new Date().toISOString() };
    return dispatch(
      enqueueMutation({
        type: 'updateLead',
        subject: selectLeadSubject(getState(), leadId),
        request: { method: 'PATCH', url: `/leads/${leadId}`, body, expectedField: 'id' },
        effects: [buildUpdateEffect('leads', leadId, body)],
      }),
    );
  };
}

export function updateLeadStage(leadId, { stage, lostReason }) {
  return (dispatch, getState) => {
    const body = { stage, lostReason, updatedAt: new Date().toISOString() };
    return dispatch(
      enqueueMutation({
        type: 'updateLeadStage',
        subject: selectLeadSubject(getState(), leadId),
        request: { method: 'PATCH', url: `/leads/${leadId}/stage`, body, expectedField: 'id' },
        effects: [buildStageEffect(leadId, body, body.updatedAt)],
      }),
    );
  };
}

export function deleteLead(leadId) {
  return (dispatch, getState) => {
    const state = getState();
    const resolvedLeadId = selectResolvedLeadId(state, leadId);
    const buildCascadeEffects = (collection, records) =>
      records
        .filter((record) => record.leadId === resolvedLeadId)
        .map((record) => buildDeleteEffect(collection, record.id));

    return dispatch(
      enqueueMutation({
        type: 'deleteLead',
        subject: selectLeadSubject(state, leadId),
        // If this lead turns out to be a duplicate, the lead that it merges into must survive.
        request: {
          method: 'DELETE',
          url: `/leads/${resolvedLeadId}`,
          params: { followAlias: false },
        },
        effects: [
          buildDeleteEffect('leads', resolvedLeadId),
          ...buildCascadeEffects('appointments', selectAppointments(state)),
          ...buildCascadeEffects('tasks', selectTasks(state)),
        ],
      }),
    );
  };
}

export function createLeadNote(leadId, noteText) {
  return (dispatch, getState) => {
    const body = { id: randomUUID(), body: noteText, createdAt: new Date().toISOString() };
    return dispatch(
      enqueueMutation({
        type: 'createLeadNote',
        subject: selectLeadSubject(getState(), leadId),
        request: { method: 'POST', url: `/leads/${leadId}/notes`, body, expectedField: 'id' },
        effects: [buildCreateEffect('notes', { ...body, leadId })],
      }),
    );
  };
}
