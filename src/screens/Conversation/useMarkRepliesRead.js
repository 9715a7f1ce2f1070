import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { selectUnreadNotifications } from '../../redux/notificationSelectors';
import { markNotificationsRead } from '../../redux/writes';

function selectUnreadReplyIds(state, leadId) {
  return selectUnreadNotifications(state)
    .filter((notification) => notification.kind === 'reply' && notification.leadId === leadId)
    .map((notification) => notification.id);
}

/** Marks the lead's reply notifications as read while its conversation is focused. */
export function useMarkRepliesRead(leadId) {
  const dispatch = useDispatch();
  const runAction = useAction();
  const isFocused = useIsFocused();
  const unreadIds = useSelector((state) => selectUnreadReplyIds(state, leadId), shallowEqual);
  const markRepliesRead = useEffectEvent((ids) =>
    runAction(() => dispatch(markNotificationsRead(ids))),
  );
  // A failed or rejected write makes its ids unread again, and queuing them again would loop.
  const requestedIdsRef = useRef([]);

  useEffect(() => {
    const newIds = unreadIds.filter((id) => !requestedIdsRef.current.includes(id));
    if (isFocused && newIds.length > 0) {
      requestedIdsRef.current.push(...newIds);
      markRepliesRead(newIds);
    }
  }, [isFocused, unreadIds]);
}
