import { buildCreateEffect, buildUpdateEffect } from '../effects';
import { selectLeadById } from '../selectors';
import { selectMember } from '../sessionSlice';

/** @param {{id: string, address: string, createdAt: string}} fields Any other Lead field too. */
export function buildNewLeadEffect(state, fields) {
  const member = selectMember(state);
  const definedFields = Object.entries(fields).filter(([, value]) => value !== undefined);
  return buildCreateEffect('leads', {
    teamId: member.teamId,
    ownerId: member.id,
    name: '',
    phone: null,
    email: null,
    source: 'manual',
    stage: 'knocked',
    stageChangedAt: fields.createdAt,
    lostReason: null,
    systemKw: null,
    dealValue: null,
    lastContactAt: fields.createdAt,
    smsConsent: true,
    optedOutSms: false,
    optedOutEmail: false,
    updatedAt: fields.createdAt,
    ...Object.fromEntries(definedFields),
  });
}

export function buildStageEffect(leadId, { stage, lostReason = null }, changedAt) {
  return buildUpdateEffect('leads', leadId, {
    stage,
    lostReason,
    stageChangedAt: changedAt,
    updatedAt: changedAt,
  });
}

/** Undefined for a teammate's lead, which the phone does not store. */
export function selectLeadSubject(state, leadId) {
  const lead = selectLeadById(state, leadId);
  return lead?.name || lead?.address;
}
