import { randomUUID } from 'expo-crypto';
import { buildCreateEffect, buildDeleteEffect } from '../effects';
import { enqueueMutation } from '../outboxThunks';
import { selectDoNotKnockAddressById } from '../selectors';
import { selectMember } from '../sessionSlice';

export function createDoNotKnockAddress({ address, note = '' }) {
  return (dispatch, getState) => {
    const body = { id: randomUUID(), address, note, createdAt: new Date().toISOString() };
    const record = { ...body, addedById: selectMember(getState()).id };
    return dispatch(
      enqueueMutation({
        type: 'createDoNotKnockAddress',
        subject: address,
        request: { method: 'POST', url: '/do-not-knock', body, expectedField: 'id' },
        effects: [buildCreateEffect('doNotKnockAddresses', record)],
      }),
    );
  };
}

export function deleteDoNotKnockAddress(addressId) {
  return (dispatch, getState) =>
    dispatch(
      enqueueMutation({
        type: 'deleteDoNotKnockAddress',
        subject: selectDoNotKnockAddressById(getState(), addressId)?.address,
        request: { method: 'DELETE', url: `/do-not-knock/${addressId}` },
        effects: [buildDeleteEffect('doNotKnockAddresses', addressId)],
      }),
    );
}
