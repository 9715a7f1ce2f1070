import { randomUUID } from 'expo-crypto';
import { buildCreateEffect, buildDeleteEffect, buildUpdateEffect } from '../effects';
import { enqueueMutation } from '../outboxThunks';
import { selectTaskById } from '../selectors';
import { selectMember } from '../sessionSlice';

export function createTask({ title, dueAt, leadId }) {
  return async (dispatch, getState) => {
    const createdAt = new Date().toISOString();
    const body = { id: randomUUID(), leadId, title, dueAt, createdAt };
    const task = {
      ...body,
      leadId: leadId ?? null,
      assigneeId: selectMember(getState()).id,
      note: '',
      completedAt: null,
      updatedAt: createdAt,
    };
    await dispatch(
      enqueueMutation({
        type: 'createTask',
        subject: title,
        request: { method: 'POST', url: '/tasks', body, expectedField: 'id' },
        effects: [buildCreateEffect('tasks', task)],
      }),
    );
    return { taskId: body.id };
  };
}

export function updateTask(taskId, changes) {
  return (dispatch, getState) => {
    const body = { ...changes, updatedAt: new Date().toISOString() };
    return dispatch(
      enqueueMutation({
        type: 'updateTask',
        subject: selectTaskById(getState(), taskId)?.title,
        request: { method: 'PATCH', url: `/tasks/${taskId}`, body, expectedField: 'id' },
        effects: [buildUpdateEffect('tasks', taskId, body)],
      }),
    );
  };
}

export function deleteTask(taskId) {
  return (dispatch, getState) =>
    dispatch(
      enqueueMutation({
        type: 'deleteTask',
        subject: selectTaskById(getState(), taskId)?.title,
        request: { method: 'DELETE', url: `/tasks/${taskId}` },
        effects: [buildDeleteEffect('tasks', taskId)],
      }),
    );
}
