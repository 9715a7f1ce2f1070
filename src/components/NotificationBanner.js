import { View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getNotificationIconProps } from '../constants/notificationIcons';
import { RADIUS, SPACING } from '../constants/theme';
import { useNotificationAnnouncement } from '../hooks/useNotificationAnnouncement';
import { useOpenNotification } from '../hooks/useOpenNotification';
import { usePushNotifications } from '../hooks/usePushNotifications';
import { useUnsavedWriteToast } from '../hooks/useUnsavedWriteToast';
import { formatCount } from '../lib/formatNumber';
import { commonStyles } from '../styles/common';
import { createThemedStyles } from '../styles/createThemedStyles';
import { AppText } from './ui/AppText';
import { IconButton } from './ui/IconButton';
import { IconCircle } from './ui/IconCircle';
import { Touchable } from './ui/Touchable';

/** Mounted once above the signed-in screens. It also handles pushes and rejected writes. */
export function NotificationBanner() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const openNotification = useOpenNotification();
  const { notification, otherCount, dismissAnnouncement } = useNotificationAnnouncement();
  usePushNotifications();
  useUnsavedWriteToast();
  if (!notification) return null;

  function handlePress() {
    dismissAnnouncement();
    openNotification(notification);
  }

  return (
    <Animated.View entering={FadeInUp} exiting={FadeOutUp} style={[styles.banner, { top }]}>
      <Touchable
        accessibilityLabel={`New alert: ${notification.title}. ${notification.body}`}
        onPress={handlePress}
        style={[commonStyles.row, commonStyles.fill]}
      >
        <IconCircle {...getNotificationIconProps(notification.kind)} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {notification.title}
          </AppText>
          <AppText variant="secondary" numberOfLines={2}>
            {notification.body}
          </AppText>
          {otherCount > 0 && (
            <AppText variant="captionStrong" color="primary">
              {formatCount(otherCount, 'more alert')}
            </AppText>
          )}
        </View>
      </Touchable>
      <IconButton
        icon="close"
        label="Dismiss alert"
        variant="plain"
        onPress={dismissAnnouncement}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows, tones }) => ({
  banner: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    marginTop: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: tones.primary.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  text: { flex: 1, paddingVertical: SPACING.lg },
}));
