import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { IconCircle } from '../../components/ui/IconCircle';
import { getNotificationIconProps } from '../../constants/notificationIcons';
import { RADIUS, SPACING } from '../../constants/theme';
import { useOpenNotification } from '../../hooks/useOpenNotification';
import { formatDayAndTime } from '../../lib/formatDate';
import { commonStyles } from '../../styles/common';
import { createThemedStyles } from '../../styles/createThemedStyles';

const UNREAD_DOT_SIZE = 10;

/** @param {{notification: import('../../api/schema').components['schemas']['NotificationResponse']}} props */
export function NotificationCard({ notification }) {
  const styles = useStyles();
  const openNotification = useOpenNotification();
  const { kind, title, body, createdAt, readAt } = notification;
  const timeLabel = formatDayAndTime(createdAt);

  return (
    <Card
      isCompact
      accessibilityLabel={`${readAt ? '' : 'Unread: '}${title}. ${body}. ${timeLabel}`}
      onPress={() => openNotification(notification)}
      style={commonStyles.row}
    >
      <IconCircle {...getNotificationIconProps(kind)} />
      <View style={commonStyles.fill}>
        <AppText variant={readAt ? 'body' : 'bodyStrong'} numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="secondary" numberOfLines={3}>
          {body}
        </AppText>
        <AppText variant="caption" style={styles.time}>
          {timeLabel}
        </AppText>
      </View>
      {!readAt && <View style={styles.unreadDot} />}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  time: { marginTop: SPACING.xs },
  unreadDot: {
    width: UNREAD_DOT_SIZE,
    height: UNREAD_DOT_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
}));
