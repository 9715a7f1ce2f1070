import { randomUUID } from 'expo-crypto';
import { INTEREST, isAnswered } from '../../constants/interests';
import { STAGE } from '../../constants/stages';
import { resolveSmsConsent } from '../../lib/knockForm';
import { buildCreateEffect, buildDeleteEffect, buildUpdateEffect } from '../effects';
import { enqueueMutation } from '../outboxThunks';
import { selectKnockById, selectLeadById } from '../selectors';
import { selectMember } from '../sessionSlice';
import { buildNewLeadEffect, buildStageEffect } from './leadEffects';

const REOPENING_INTERESTS = [INTEREST.MAYBE, INTEREST.INTERESTED];
const CONTACT_FIELD_NAMES = ['name', 'phone', 'email'];

/** @param {Partial<import('../../api/schema').components['schemas']['KnockCreate']>} fields */
export function createKnock(fields) {
  return async (dispatch, getState) => {
    const leadId = fields.leadId ?? (isAnswered(fields) ? randomUUID() : null);
    const body = { ...fields, id: randomUUID(), leadId, createdAt: new Date().toISOString() };

    await dispatch(
      enqueueMutation({
        type: 'createKnock',
        subject: body.address,
        request: { method: 'POST', url: '/knocks', body, expectedField: 'knock' },
        effects: [
          buildKnockEffect(getState(), body),
          ...(isAnswered(body) ? buildLeadEffects(getState(), body) : []),
        ],
      }),
    );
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
  const { leadId, address, name, phone, email, createdAt } = knock;
  const lead = selectLeadById(state, leadId);
  if (lead) return buildReturnVisitEffects(lead, knock);

  const smsConsent = resolveSmsConsent(knock);
  const fields = { id: leadId, address, name, phone, email, smsConsent, createdAt };
  return [buildNewLeadEffect(state, { ...fields, source: 'knock' })];
}

/** As on the server, the knock fills only the empty fields of `lead`. */
function buildReturnVisitEffects(lead, knock) {
  const filledNames = CONTACT_FIELD_NAMES.filter((name) => knock[name] && !lead[name]);
  const changes = Object.fromEntries(filledNames.map((name) => [name, knock[name]]));
  if (changes.phone) changes.smsConsent = resolveSmsConsent(knock);

  const effects = [buildUpdateEffect('leads', lead.id, changes)];
  if (lead.stage === STAGE.LOST && REOPENING_INTERESTS.includes(knock.interest)) {
    effects.push(buildStageEffect(lead.id, { stage: STAGE.KNOCKED }, knock.createdAt));
  }
  return effects;
}
