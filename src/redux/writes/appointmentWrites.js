import dayjs from 'dayjs';
import { randomUUID } from 'expo-crypto';
import { DEFAULT_APPOINTMENT_MINUTES } from '../../constants/appointments';
import { buildCreateEffect, buildUpdateEffect } from '../effects';
import { enqueueMutation } from '../outboxThunks';
import { selectAppointmentById, selectLeadById } from '../selectors';
import { buildStageEffect, selectLeadSubject } from './leadEffects';

const STAGES_BEFORE_BOOKING = ['knocked', 'interested'];

export function createAppointment({ leadId, start, end }) {
  return async (dispatch, getState) => {
    const lead = selectLeadById(getState(), leadId);
    const createdAt = new Date().toISOString();
    const body = {
      id: randomUUID(),
      leadId,
      start,
      end: end ?? dayjs(start).add(DEFAULT_APPOINTMENT_MINUTES, 'minute').toISOString(),
      createdAt,
    };

    const effects = [
      buildCreateEffect('appointments', {
        ...body,
        repId: lead?.ownerId ?? null,
        status: 'scheduled',
        bookedBy: 'rep',
        updatedAt: createdAt,
      }),
    ];
    if (STAGES_BEFORE_BOOKING.includes(lead?.stage)) {
      effects.push(buildStageEffect(leadId, { stage: 'appointment_set' }, createdAt));
    }

    await dispatch(
      enqueueMutation({
        type: 'createAppointment',
        subject: selectLeadSubject(getState(), leadId),
        request: { method: 'POST', url: '/appointments', body, expectedField: 'id' },
        effects,
      }),
    );
    return { appointmentId: body.id };
  };
}

export function updateAppointment(appointmentId, changes) {
  return (dispatch, getState) => {
    const appointment = selectAppointmentById(getState(), appointmentId);
    const url = `/appointments/${appointmentId}`;
    const body = { ...changes, updatedAt: new Date().toISOString() };
    return dispatch(
      enqueueMutation({
        type: 'updateAppointment',
        subject: selectLeadSubject(getState(), appointment?.leadId),
        request: { method: 'PATCH', url, body, expectedField: 'id' },
        effects: [buildUpdateEffect('appointments', appointmentId, body)],
      }),
    );
  };
}
