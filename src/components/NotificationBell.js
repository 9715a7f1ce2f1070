import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { RADIUS, SPACING } from '../constants/theme';
import { selectUnreadNotifications } from '../redux/notificationSelectors';
import { createThemedStyles } from '../styles/createThemedStyles';
import { AppText } from './ui/AppText';
import { IconButton } from './ui/IconButton';

const MAX_DISPLAYED_COUNT = 9;
const COUNT_SIZE = 20;

export function NotificationBell() {
  const styles = useStyles();
  const navigation = useNavigation();
  const unreadCount = useSelector(selectUnreadNotifications).length;

  return (
    <IconButton
      icon="notifications-outline"
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      onPress={() => navigation.navigate('Notifications')}
    >
      {unreadCount > 0 && (
        <View style={styles.count}>
          <AppText variant="captionStrong" color="surface">
            {unreadCount > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : unreadCount}
          </AppText>
        </View>
      )}
    </IconButton>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  count: {
    position: 'absolute',
    top: -SPACING.xs,
    right: -SPACING.xs,
    minWidth: COUNT_SIZE,
    minHeight: COUNT_SIZE,
    paddingHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.danger,
  },
}));
