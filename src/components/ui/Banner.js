import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { commonStyles } from '../../styles/common';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextButton } from './TextButton';
import { Touchable } from './Touchable';

/** An inline notice. `title` is a bold lead-in on the same line as `message`. */
export function Banner({
  tone = 'warning',
  icon,
  title,
  message,
  onPress,
  actionLabel,
  onAction,
  onDismiss,
  style,
  ...contentProps
}) {
  const { tones } = useTheme();
  const Content = onPress ? Touchable : View;
  useAnnouncement(contentProps.role === 'alert' && [title, message].filter(Boolean).join(' '));

  return (
    <View style={[commonStyles.row, styles.banner, { backgroundColor: tones[tone].fill }, style]}>
      <Content
        accessible
        onPress={onPress}
        style={[commonStyles.row, styles.content]}
        {...contentProps}
      >
        {icon && <Icon name={icon} color={tone} />}
        <AppText variant="control" color={tone} style={styles.message}>
          {Boolean(title) && (
            <AppText variant="control" color={tone}>
              {title}
            </AppText>
          )}
          {Boolean(title && message) && ' '}
          {message}
        </AppText>
        {onPress && <Icon name="chevron-forward" size={18} color={tone} />}
      </Content>
      {Boolean(actionLabel) && <TextButton label={actionLabel} color={tone} onPress={onAction} />}
      {onDismiss && (
        <IconButton
          variant="plain"
          icon="close"
          label="Dismiss"
          onPress={onDismiss}
          style={styles.dismissButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 14, borderRadius: RADIUS.control },
  content: { flex: 1, gap: 10, minHeight: MIN_TOUCH_SIZE, paddingVertical: 10 },
  message: { flex: 1, fontWeight: '400' },
  dismissButton: { marginHorizontal: -SPACING.md },
});
