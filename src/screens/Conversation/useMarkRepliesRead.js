import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { selectNotifications } from '../../redux/selectors';
import { markNotificationsRead } from '../../redux/writes';

function selectUnreadReplyIds(state, leadId) {
  return selectNotifications(state)
    .filter((alert) => alert.kind === 'reply' && alert.leadId === leadId && !alert.readAt)
    .map((alert) => alert.id);
}

/** Clears the lead's reply alerts while its conversation is on screen. */
export function useMarkRepliesRead(leadId) {
  const dispatch = useDispatch();
  const runAction = useAction();
  const isFocused = useIsFocused();
  const unreadIds = useSelector((state) => selectUnreadReplyIds(state, leadId), shallowEqual);
  const markRead = useEffectEvent((ids) => runAction(() => dispatch(markNotificationsRead(ids))));

  useEffect(() => {
    if (isFocused && unreadIds.length > 0) {
      markRead(unreadIds);
    }
  }, [isFocused, unreadIds]);
}
