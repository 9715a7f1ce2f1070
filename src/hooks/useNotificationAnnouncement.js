import { useCallback, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectUnannouncedNotifications } from '../redux/notificationSelectors';
import { notificationsAnnounced, selectLastAnnouncedAt } from '../redux/preferencesSlice';
import { selectNotifications } from '../redux/selectors';
import { selectLastSyncedAt } from '../redux/syncStatusSelectors';

const DISPLAY_DURATION_MS = 8000;
const EARLIEST_TIMESTAMP = new Date(0).toISOString();

const selectNewestCreatedAt = (state) =>
  selectNotifications(state)[0]?.createdAt ?? EARLIEST_TIMESTAMP;
const selectIsFirstPull = (state) =>
  selectLastSyncedAt(state) !== null && selectLastAnnouncedAt(state) === null;

/** Returns the newest notification that has not been announced, until it is dismissed. */
export function useNotificationAnnouncement() {
  const dispatch = useDispatch();
  const [notification, ...otherNotifications] = useSelector(selectUnannouncedNotifications);
  const newestCreatedAt = useSelector(selectNewestCreatedAt);
  const isFirstPull = useSelector(selectIsFirstPull);
  const title = notification?.title;

  const dismissAnnouncement = useCallback(
    () => dispatch(notificationsAnnounced(newestCreatedAt)),
    [dispatch, newestCreatedAt],
  );

  // A member's first pull on this phone returns past notifications, which only the bell counts.
  useEffect(() => {
    if (isFirstPull) dismissAnnouncement();
  }, [dismissAnnouncement, isFirstPull]);

  useEffect(() => {
    if (!title) return undefined;
    AccessibilityInfo.announceForAccessibility(title);
    const timeoutId = setTimeout(dismissAnnouncement, DISPLAY_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [dismissAnnouncement, title]);

  return { notification, otherCount: otherNotifications.length, dismissAnnouncement };
}
