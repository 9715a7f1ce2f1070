import { useDispatch, useSelector } from 'react-redux';
import { PushPermissionBanner } from '../../components/PushPermissionBanner';
import { SectionedList } from '../../components/SectionedList';
import { SyncStatusBanner } from '../../components/SyncStatusBanner';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { useAction } from '../../hooks/useAction';
import { selectUnreadNotifications } from '../../redux/notificationSelectors';
import { selectAreRecordsLoaded, selectNotifications } from '../../redux/selectors';
import { markNotificationsRead } from '../../redux/writes';
import { commonStyles } from '../../styles/common';
import { NotificationCard } from './NotificationCard';

export function NotificationsScreen({ navigation }) {
  const dispatch = useDispatch();
  const runAction = useAction();
  const notifications = useSelector(selectNotifications);
  const unreadNotifications = useSelector(selectUnreadNotifications);
  const areRecordsLoaded = useSelector(selectAreRecordsLoaded);
  const sections = [
    { title: 'Unread', items: unreadNotifications },
    { title: 'Read', items: notifications.filter((notification) => notification.readAt) },
  ];

  const markAllRead = () =>
    runAction(() => dispatch(markNotificationsRead(unreadNotifications.map(({ id }) => id))));

  return (
    <Screen
      header={
        <StackHeader title="Notifications">
          <IconButton
            icon="settings-outline"
            label="Notification settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </StackHeader>
      }
      footer={
        unreadNotifications.length > 0 && (
          <Button
            icon="checkmark-done"
            label="Mark all read"
            onPress={markAllRead}
            style={commonStyles.fill}
          />
        )
      }
    >
      <SectionedList
        sections={sections}
        renderItem={(notification) => <NotificationCard notification={notification} />}
        isLoading={!areRecordsLoaded}
        header={
          <>
            <SyncStatusBanner />
            <PushPermissionBanner />
          </>
        }
        emptyState={
          <EmptyState
            icon="notifications-outline"
            title="No alerts yet"
            message="New leads, bookings, replies and reassigned deals show up here."
          />
        }
      />
    </Screen>
  );
}
