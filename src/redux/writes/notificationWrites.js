import { buildUpdateEffect } from '../effects';
import { enqueueMutation } from '../outboxThunks';

const MAX_IDS_PER_REQUEST = 200;

export function markNotificationsRead(notificationIds) {
  return async (dispatch) => {
    const readAt = new Date().toISOString();
    for (let offset = 0; offset < notificationIds.length; offset += MAX_IDS_PER_REQUEST) {
      const ids = notificationIds.slice(offset, offset + MAX_IDS_PER_REQUEST);
      await dispatch(
        enqueueMutation({
          type: 'markNotificationsRead',
          request: { method: 'POST', url: '/notifications/read', body: { ids } },
          effects: ids.map((id) => buildUpdateEffect('notifications', id, { readAt })),
        }),
      );
    }
  };
}
