import { randomUUID } from 'expo-crypto';
import { buildCreateEffect, buildDeleteEffect } from '../effects';
import { enqueueMutation } from '../outboxThunks';
import { knockAddressRecorded } from '../preferencesSlice';
import { selectKnockById, selectLeadById } from '../selectors';
import { selectMember } from '../sessionSlice';
import { buildNewLeadEffect, buildStageEffect } from './leadEffects';

const REOPENING_INTERESTS = ['maybe', 'interested'];

/** @param {Partial<import('../../api/schema').components['schemas']['KnockCreate']>} fields */
export function createKnock(fields) {
  return async (dispatch, getState) => {
    const isAnswered = fields.interest !== 'not_home';
    const leadId = fields.leadId ?? (isAnswered ? randomUUID() : null);
    const body = { ...fields, id: randomUUID(), leadId, createdAt: new Date().toISOString() };

    await dispatch(
      enqueueMutation({
        type: 'createKnock',
        subject: body.address,
        request: { method: 'POST', url: '/knocks', body, expectedField: 'knock' },
        effects: [
          buildKnockEffect(getState(), body),
          ...(isAnswered ? buildLeadEffects(getState(), body) : []),
        ],
      }),
    );
    dispatch(knockAddressRecorded(body.address));
    return { knockId: body.id, leadId };
  };
}

export function deleteKnock(knockId) {
  return (dispatch, getState) =>
    dispatch(
      enqueueMutation({
        type: 'deleteKnock',
        subject: selectKnockById(getState(), knockId)?.address,
        request: { method: 'DELETE', url: `/knocks/${knockId}` },
        effects: [buildDeleteEffect('knocks', knockId)],
      }),
    );
}

function buildKnockEffect(state, knock) {
  const { id, leadId, address, interest, createdAt, note = '', lat = null, lng = null } = knock;
  const { id: repId, teamId } = selectMember(state);
  const record = { id, teamId, repId, leadId, address, interest, note, lat, lng, createdAt };
  return buildCreateEffect('knocks', record);
}

function buildLeadEffects(state, knock) {
  const { leadId, interest, address, name, phone, email, createdAt } = knock;
  const lead = selectLeadById(state, leadId);
  if (lead) {
    const isReopened = lead.stage === 'lost' && REOPENING_INTERESTS.includes(interest);
    return isReopened ? [buildStageEffect(leadId, { stage: 'knocked' }, createdAt)] : [];
  }

  const smsConsent = knock.smsConsent ?? interest !== 'not_interested';
  const fields = { id: leadId, address, name, phone, email, smsConsent, createdAt };
  return [buildNewLeadEffect(state, { ...fields, source: 'knock' })];
}
