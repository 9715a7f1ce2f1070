import { createStableSelector } from './createStableSelector';
import { selectLastAnnouncedAt } from './preferencesSlice';
import { selectNotifications } from './selectors';

export const selectUnreadNotifications = createStableSelector(
  [selectNotifications],
  (notifications) => notifications.filter((notification) => !notification.readAt),
);

/** The notifications that the in-app banner has yet to show, newest first. */
export const selectUnannouncedNotifications = createStableSelector(
  [selectUnreadNotifications, selectLastAnnouncedAt],
  (notifications, lastAnnouncedAt) =>
    notifications.filter(
      ({ createdAt, pushStatus }) =>
        lastAnnouncedAt !== null && createdAt > lastAnnouncedAt && pushStatus !== 'muted',
    ),
);
