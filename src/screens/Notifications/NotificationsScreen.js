import { useDispatch, useSelector } from 'react-redux';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PushPermissionBanner } from '../../components/PushPermissionBanner';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { StackHeader } from '../../components/ui/StackHeader';
import { useAction } from '../../hooks/useAction';
import { formatNumber } from '../../lib/formatNumber';
import { selectUnreadNotifications } from '../../redux/notificationSelectors';
import { selectAreRecordsLoaded, selectNotifications } from '../../redux/selectors';
import { markNotificationsRead } from '../../redux/writes';
import { NotificationCard } from './NotificationCard';

const READ_SECTION_HEADER = { id: 'readSectionHeader' };

export function NotificationsScreen({ navigation }) {
  const notifications = useSelector(selectNotifications);
  const areRecordsLoaded = useSelector(selectAreRecordsLoaded);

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
    >
      <PagedList
        items={buildItems(notifications)}
        renderItem={renderItem}
        getItemType={(item) => (item === READ_SECTION_HEADER ? 'section' : 'notification')}
        isLoading={!areRecordsLoaded}
        header={
          <>
            <OfflineBanner />
            <PushPermissionBanner />
            <UnreadHeader />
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

function buildItems(notifications) {
  const unread = notifications.filter((notification) => !notification.readAt);
  const read = notifications.filter((notification) => notification.readAt);
  const hasBothSections = unread.length > 0 && read.length > 0;
  return hasBothSections ? [...unread, READ_SECTION_HEADER, ...read] : notifications;
}

function renderItem({ item }) {
  if (item === READ_SECTION_HEADER) return <SectionHeader title="Read" />;
  return <NotificationCard notification={item} />;
}

function UnreadHeader() {
  const dispatch = useDispatch();
  const runAction = useAction();
  const unreadIds = useSelector(selectUnreadNotifications).map(({ id }) => id);
  if (unreadIds.length === 0) return null;

  return (
    <SectionHeader
      title={`${formatNumber(unreadIds.length)} unread`}
      actionLabel="Mark all read"
      onAction={() => runAction(() => dispatch(markNotificationsRead(unreadIds)))}
    />
  );
}
